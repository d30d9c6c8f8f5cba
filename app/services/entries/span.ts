import { addDays, localDate, startOfDay, type CalendarDate } from '@phaseleaf/astro';
import { z } from 'zod';

/** The dates that the calendar covers. */
export const FIRST_DATE = '1900-01-01';
export const LAST_DATE = '2100-12-31';

export const isCovered = (date: CalendarDate) => date >= FIRST_DATE && date <= LAST_DATE;

export const dateSchema = z.iso.date().refine(isCovered);

const AS_DATE_WRITES_IT = /\.\d{3}Z$/;

/** Comes out as `Date.toISOString` writes it, so that moments compare and sort as text. */
export const momentSchema = z.iso
    .datetime({ offset: true, abort: true })
    .overwrite((text) => (AS_DATE_WRITES_IT.test(text) ? text : new Date(text).toISOString()));

const allDaySpanSchema = z
    .object({ allDay: z.literal(true), first: dateSchema, last: dateSchema })
    .refine(({ first, last }) => first <= last);

const timedSpanSchema = z
    .object({ allDay: z.literal(false), start: momentSchema, end: momentSchema })
    .refine(({ start, end }) => start <= end)
    // The covered dates, in any zone, lie between these years.
    .refine(({ start, end }) => start > '1899' && end < '2102');

export const spanSchema = z.discriminatedUnion('allDay', [allDaySpanSchema, timedSpanSchema]);

/** When something happens: on whole dates wherever one is, or between two moments. */
export type Span = z.infer<typeof spanSchema>;

export function wholeDay(date: CalendarDate): Span {
    return { allDay: true, first: date, last: date };
}

export function timedSpan(start: Date, end: Date): Span {
    return { allDay: false, start: start.toISOString(), end: end.toISOString() };
}

export function isSameSpan(a: Span, b: Span): boolean {
    if (a.allDay) return b.allDay && a.first === b.first && a.last === b.last;
    return !b.allDay && a.start === b.start && a.end === b.end;
}

/** The first and last date that a span touches. Ending at midnight does not touch the new day. */
export function datesOf(span: Span, zone: string): { first: CalendarDate; last: CalendarDate } {
    if (span.allDay) return span;
    const start = new Date(span.start);
    const lastMoment = new Date(Math.max(start.getTime(), Date.parse(span.end) - 1));
    return { first: localDate(start, zone), last: localDate(lastMoment, zone) };
}

/** A test for spans that touch `date`. It works out the day's bounds once for all of them. */
export function spansTouching(date: CalendarDate, zone: string): (span: Span) => boolean {
    const { from, to } = momentsOf(wholeDay(date), zone);
    const [dayStart, dayEnd] = [from.toISOString(), to.toISOString()];
    return (span) =>
        span.allDay
            ? span.first <= date && date <= span.last
            : span.start < dayEnd && (span.end > dayStart || span.start === dayStart);
}

export function momentsOf(span: Span, zone: string): { from: Date; to: Date } {
    if (!span.allDay) return { from: new Date(span.start), to: new Date(span.end) };
    return { from: startOfDay(span.first, zone), to: startOfDay(addDays(span.last, 1), zone) };
}
