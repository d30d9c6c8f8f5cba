/** A day on the wall calendar, as `YYYY-MM-DD`. It has no zone, and sorts as text. */
export type CalendarDate = string;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function utcDateAt(timestamp: number): CalendarDate {
    return new Date(timestamp).toISOString().slice(0, 10);
}

export function isCalendarDate(text: string): boolean {
    if (!/^\d{4}-\d{2}-\d{2}$/.test(text)) return false;
    const midnight = Date.parse(text);
    // Date.parse rolls 30 February over into March instead of refusing it.
    return !Number.isNaN(midnight) && utcDateAt(midnight) === text;
}

export function addDays(date: CalendarDate, days: number): CalendarDate {
    return utcDateAt(Date.parse(date) + days * DAY_MS);
}

export function daysBetween(from: CalendarDate, to: CalendarDate): number {
    return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Both ends are included. There are none if `last` is before `first`. */
export function datesBetween(first: CalendarDate, last: CalendarDate): CalendarDate[] {
    return Array.from({ length: daysBetween(first, last) + 1 }, (_, day) => addDays(first, day));
}

/** 0 is Sunday. */
export function weekdayOf(date: CalendarDate): number {
    return new Date(date).getUTCDay();
}

export function dayOfMonth(date: CalendarDate): number {
    return new Date(date).getUTCDate();
}

export function firstOfMonth(date: CalendarDate): CalendarDate {
    return `${date.slice(0, 7)}-01`;
}

/** Keeps the day of the month, or takes the last day of a month that is too short for it. */
export function addMonths(date: CalendarDate, months: number): CalendarDate {
    const start = new Date(date);
    const year = start.getUTCFullYear();
    const month = start.getUTCMonth() + months;
    const sameDay = Date.UTC(year, month, start.getUTCDate());
    const lastDay = Date.UTC(year, month + 1, 0);
    return utcDateAt(Math.min(sameDay, lastDay));
}
