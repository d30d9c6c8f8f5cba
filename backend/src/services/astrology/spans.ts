import {
    addDays,
    addMonths,
    datesBetween,
    daysBetween,
    firstOfMonth,
    weekdayOf,
    type CalendarDate,
} from '@phaseleaf/astro';

/** Both dates are included. */
export type Span = { from: CalendarDate; to: CalendarDate };

export function daysFrom(from: CalendarDate, count: number): Span {
    return { from, to: addDays(from, count - 1) };
}

export function daysUpTo(to: CalendarDate, count: number): Span {
    return { from: addDays(to, 1 - count), to };
}

export function widened({ from, to }: Span, days: number): Span {
    return { from: addDays(from, -days), to: addDays(to, days) };
}

/** From Monday to Sunday. */
export function weekOf(date: CalendarDate): Span {
    const daysSinceMonday = (weekdayOf(date) + 6) % 7;
    return daysFrom(addDays(date, -daysSinceMonday), 7);
}

/** Whole months, starting with that of `date`. */
export function monthsFrom(date: CalendarDate, count: number): Span {
    const from = firstOfMonth(date);
    return { from, to: addDays(addMonths(from, count), -1) };
}

export function lengthOf({ from, to }: Span): number {
    return daysBetween(from, to) + 1;
}

export function datesIn({ from, to }: Span): CalendarDate[] {
    return datesBetween(from, to);
}
