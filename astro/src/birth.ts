import type { CalendarDate } from './calendarDate';
import { timestampByEarlierOffset, timestampsShowing, wallClockOf } from './wallClock';
import { historicalRulesOf } from './zoneRules';

/** In degrees, with north and east positive. `tz` is an IANA zone. */
export type BirthPlace = { name: string; lat: number; lon: number; tz: string };

export type Birth = {
    birthDate: CalendarDate;
    /** `HH:MM` on the clocks of the place, or null when it is unknown. */
    birthTime: string | null;
    /** Which one is meant when the clocks showed that time twice. The first, unless given. */
    birthTimeOccurrence?: 'first' | 'second';
    birthPlace: BirthPlace;
};

/** As `momentsAt`, with the zone's own history before 1970: none if skipped, two if repeated. */
export function birthMoments(date: CalendarDate, time: string, zone: string): Date[] {
    const timestamps = timestampsShowing(wallClockOf(date, time), historicalRulesOf(zone));
    return timestamps.map((at) => new Date(at));
}

/** An unknown time is local noon. A skipped one is read with the earlier offset. */
export function momentOfBirth(birth: Birth): Date {
    const rules = historicalRulesOf(birth.birthPlace.tz);
    const wallClock = wallClockOf(birth.birthDate, birth.birthTime ?? '12:00');
    const [first, second] = timestampsShowing(wallClock, rules);
    if (birth.birthTimeOccurrence === 'second' && second !== undefined) return new Date(second);
    return new Date(first ?? timestampByEarlierOffset(wallClock, rules));
}
