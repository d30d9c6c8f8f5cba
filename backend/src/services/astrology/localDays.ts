import {
    addDays,
    DAY_MS,
    MOON_DAY_REACH,
    moonDay,
    startOfDay,
    type CalendarDate,
    type MoonDay,
} from '@phaseleaf/astro';

import { moonEventsCovering } from './skyBlocks';

/** A date in the user's zone, with the timestamps at which it starts, is half over and ends. */
export type LocalDay = { date: CalendarDate; start: number; middle: number; end: number };

export type MoonlitDay = LocalDay & { moon: MoonDay };

/** From `first` to `last`, both included. */
export function localDays(first: CalendarDate, last: CalendarDate, zone: string): LocalDay[] {
    const days: LocalDay[] = [];
    let date = first;
    let start = startOfDay(first, zone).getTime();
    while (date <= last) {
        const next = addDays(date, 1);
        const end = startOfDay(next, zone).getTime();
        days.push({ date, start, middle: (start + end) / 2, end });
        date = next;
        start = end;
    }
    return days;
}

/** The same days, each with the moon facts that its sheet shows. */
export function moonlitDays(first: CalendarDate, last: CalendarDate, zone: string): MoonlitDay[] {
    // The spare days cover the last date itself and any zone's distance from UTC.
    const events = moonEventsCovering(
        Date.parse(first) - (MOON_DAY_REACH.daysBefore + 1) * DAY_MS,
        Date.parse(last) + (MOON_DAY_REACH.daysAfter + 2) * DAY_MS,
    );
    return localDays(first, last, zone).map((day) => ({
        moon: moonDay(day.date, zone, events),
        ...day,
    }));
}
