import {
    addDays,
    addMonths,
    datesBetween,
    localDate,
    weekdayOf,
    type CalendarDate,
    type Lunation,
} from '@phaseleaf/astro';
import { agendaOn, type AgendaSources } from '../agenda/agenda';
import type { MoonCache } from '../moon/moonCache';

const WEEK_DAYS = 7;
const A_SUNDAY = '2000-01-02';

export type MonthDay = { date: CalendarDate; lunation: Lunation | null; itemCount: number };

/** `month` is the month's first day. */
export function monthDays(
    month: CalendarDate,
    zone: string,
    moon: MoonCache,
    sources: AgendaSources,
): MonthDay[] {
    const lastDay = addDays(addMonths(month, 1), -1);
    const lunations = moon.lunations(month, lastDay, zone);
    const byDate = new Map(
        lunations.map((lunation) => [localDate(lunation.moment, zone), lunation]),
    );

    return datesBetween(month, lastDay).map((date) => ({
        date,
        lunation: byDate.get(date) ?? null,
        itemCount: agendaOn(date, zone, sources).length,
    }));
}

/** Rows of seven, with null for the places that belong to other months. */
export function inWeeks(days: MonthDay[], firstWeekday: number): (MonthDay | null)[][] {
    const blanks = (weekdayOf(days[0].date) - firstWeekday + WEEK_DAYS) % WEEK_DAYS;
    return Array.from({ length: Math.ceil((blanks + days.length) / WEEK_DAYS) }, (_, week) =>
        Array.from(
            { length: WEEK_DAYS },
            (_, place) => days[week * WEEK_DAYS + place - blanks] ?? null,
        ),
    );
}

/** Seven dates whose weekdays head the columns. */
export function sampleWeek(firstWeekday: number): CalendarDate[] {
    return Array.from({ length: WEEK_DAYS }, (_, place) => addDays(A_SUNDAY, firstWeekday + place));
}
