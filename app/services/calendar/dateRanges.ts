import { addDays, daysBetween, type CalendarDate } from '@phaseleaf/astro';
import type { Span } from '../entries/span';

export type DateRange = { first: CalendarDate; last: CalendarDate };

/** Listing a few days too many costs less than another call to each calendar. */
const JOINED_WITHIN_DAYS = 7;

/** iOS lists at most four years at once, and drops the rest without a word. */
const LONGEST_DAYS = 1000;

/** A date or a moment, which both sort as text. */
export const startOf = (span: Span) => (span.allDay ? span.first : span.start);

export function widened({ first, last }: DateRange, days: number): DateRange {
    return { first: addDays(first, -days), last: addDays(last, days) };
}

/** Few ranges that cover all of `ranges`, none too long to be listed. */
export function rangesToList(ranges: DateRange[]): DateRange[] {
    const joined: DateRange[] = [];
    for (const range of [...ranges].sort((a, b) => (a.first < b.first ? -1 : 1))) {
        const previous = joined.at(-1);
        const isNear = previous && daysBetween(previous.last, range.first) <= JOINED_WITHIN_DAYS;
        if (!isNear) joined.push({ ...range });
        else if (range.last > previous.last) previous.last = range.last;
    }
    return joined.flatMap(inPieces);
}

function inPieces({ first, last }: DateRange): DateRange[] {
    const next = addDays(first, LONGEST_DAYS);
    if (next > last) return [{ first, last }];
    return [{ first, last: addDays(next, -1) }, ...inPieces({ first: next, last })];
}
