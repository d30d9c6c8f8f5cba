import { utcDateAt, type CalendarDate } from './calendarDate';
import SOUTHERN_ZONES from './southernZones.generated.json';
import {
    firstTimestampOf,
    timeShownAt,
    timestampByEarlierOffset,
    timestampsShowing,
    wallClockAt,
    wallClockOf,
} from './wallClock';
import { rulesOf } from './zoneRules';

export type Hemisphere = 'north' | 'south';

/** Where the zone's main city lies. A zone without one, such as UTC, counts as northern. */
export function hemisphereOf(zone: string): Hemisphere {
    return SOUTHERN_ZONES.includes(zone) ? 'south' : 'north';
}

export function localDate(moment: Date, zone: string): CalendarDate {
    return utcDateAt(wallClockAt(moment.getTime(), rulesOf(zone)));
}

/** `HH:MM`, cut to the minute so that no time rounds into the next day. */
export function localTime(moment: Date, zone: string): string {
    return timeShownAt(moment.getTime(), rulesOf(zone));
}

/** Every moment at which the clocks show `HH:MM`: none if they skip it, two if they repeat it. */
export function momentsAt(date: CalendarDate, time: string, zone: string): Date[] {
    return timestampsShowing(wallClockOf(date, time), rulesOf(zone)).map((at) => new Date(at));
}

/** A repeated time is its first occurrence. A skipped one is read with the earlier offset. */
export function momentAt(date: CalendarDate, time: string, zone: string): Date {
    const rules = rulesOf(zone);
    const wallClock = wallClockOf(date, time);
    const [first] = timestampsShowing(wallClock, rules);
    return new Date(first ?? timestampByEarlierOffset(wallClock, rules));
}

/** Midnight, or where the clocks skip midnight, the moment at which they jump. */
export function startOfDay(date: CalendarDate, zone: string): Date {
    return new Date(firstTimestampOf(date, rulesOf(zone)));
}
