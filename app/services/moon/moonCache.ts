import {
    addDays,
    DAY_MS,
    lunationById,
    lunationIdsAround,
    lunationsIn,
    MOON_DAY_REACH,
    moonDay,
    moonEventsBetween,
    startOfDay,
    type CalendarDate,
    type Lunation,
    type MoonDay,
    type MoonEvent,
} from '@phaseleaf/astro';

/** Works at any time: it computes what it lacks, and keeps that in memory. */
export type MoonCache = {
    day(date: CalendarDate, zone: string): MoonDay;
    /** The new and full moons from one local date to the other. It computes nothing else. */
    lunations(from: CalendarDate, to: CalendarDate, zone: string): Lunation[];
    /** In order, covering both dates in any zone. It holds whole weeks, so usually more. */
    events(from: CalendarDate, to: CalendarDate): MoonEvent[];
    eventsOf(week: Week): MoonEvent[];
    /** Takes in a week that was computed earlier. */
    remember(week: Week, events: MoonEvent[]): void;
};

/**
 * Seven UTC days, counted from 1 January 1970. A week is computed within one frame, and is the
 * same wherever the phone goes.
 */
type Week = number;

const WEEK_MS = 7 * DAY_MS;

export function weekAt(timestamp: number): Week {
    return Math.floor(timestamp / WEEK_MS);
}

export function createMoonCache(): MoonCache {
    const knownWeeks = new Map<Week, MoonEvent[]>();
    const knownLunations = new Map<string, Lunation | null>();

    function remember(week: Week, weekEvents: MoonEvent[]) {
        knownWeeks.set(week, weekEvents);
        for (const lunation of lunationsIn(weekEvents)) knownLunations.set(lunation.id, lunation);
    }

    function eventsOf(week: Week): MoonEvent[] {
        const known = knownWeeks.get(week);
        if (known) return known;
        const computed = moonEventsBetween(
            new Date(week * WEEK_MS),
            new Date((week + 1) * WEEK_MS),
        );
        remember(week, computed);
        return computed;
    }

    /** Reaches past both ends, because a local day overlaps the UTC day before or after it. */
    function events(from: CalendarDate, to: CalendarDate): MoonEvent[] {
        const first = weekAt(Date.parse(from) - DAY_MS);
        const length = weekAt(Date.parse(to) + DAY_MS) - first + 1;
        return Array.from({ length }, (_, index) => eventsOf(first + index)).flat();
    }

    function lunationsBetween(from: number, to: number): Lunation[] {
        const found: Lunation[] = [];
        for (const id of lunationIdsAround(from, to)) {
            if (!knownLunations.has(id)) knownLunations.set(id, lunationById(id));
            const lunation = knownLunations.get(id);
            if (!lunation) continue;
            const at = lunation.moment.getTime();
            if (at >= from && at < to) found.push(lunation);
        }
        return found;
    }

    function lunations(from: CalendarDate, to: CalendarDate, zone: string): Lunation[] {
        const end = startOfDay(addDays(to, 1), zone);
        return lunationsBetween(startOfDay(from, zone).getTime(), end.getTime());
    }

    /** A day needs the two weeks nearest to it, and beyond those only the new and full moons. */
    function day(date: CalendarDate, zone: string): MoonDay {
        const midnight = Date.parse(date);
        const first = weekAt(midnight - WEEK_MS / 2);
        const reach = midnight + (MOON_DAY_REACH.daysAfter + 1) * DAY_MS;
        const later = lunationsBetween((first + 2) * WEEK_MS, reach).map(asEvent);
        return moonDay(date, zone, eventsOf(first).concat(eventsOf(first + 1), later));
    }

    return { day, lunations, events, eventsOf, remember };
}

function asEvent({ kind, moment, sign }: Lunation): MoonEvent {
    return { type: 'quarter', at: moment.getTime(), name: kind, sign };
}
