import type { CalendarDate } from '@phaseleaf/astro';

import type { Span } from '../../astrology/spans';

/**
 * What some time words stand for. "March" has a span and "Saturdays" a weekday. "Saturday" has both,
 * since the rest of the question decides between the coming one and any. Words that are not
 * understood have neither.
 */
export type Period = { spans: Span[]; weekdays: number[] };

/** What is needed to turn time words into dates. */
export type Asker = { today: CalendarDate; zone: string; birthDate: CalendarDate };

export const NOT_UNDERSTOOD: Period = { spans: [], weekdays: [] };

export function during(span: Span): Period {
    return { spans: [span], weekdays: [] };
}

export function on(date: CalendarDate | undefined): Period {
    return date ? during({ from: date, to: date }) : NOT_UNDERSTOOD;
}

export function every(...weekdays: number[]): Period {
    return { spans: [], weekdays };
}

export function isPast({ spans }: Period, today: CalendarDate): boolean {
    return spans.length > 0 && spans.every(({ to }) => to < today);
}

/** "Friday or Saturday" */
export function eitherOf(first: Period, second: Period): Period {
    const ifBoth = <Item>(a: Item[], b: Item[]) => (a.length && b.length ? [...a, ...b] : []);
    return {
        spans: ifBoth(first.spans, second.spans).sort((a, b) => a.from.localeCompare(b.from)),
        weekdays: ifBoth(first.weekdays, second.weekdays),
    };
}

/** "Monday to Friday" */
export function rangeOf(first: Period, last: Period): Period {
    const from = first.spans.at(0)?.from;
    const to = last.spans.at(-1)?.to;
    return {
        spans: from && to && from <= to ? [{ from, to }] : [],
        weekdays: weekdaysBetween(first.weekdays.at(0), last.weekdays.at(-1)),
    };
}

function weekdaysBetween(first: number | undefined, last: number | undefined): number[] {
    if (first === undefined || last === undefined) return [];
    return Array.from({ length: ((last - first + 7) % 7) + 1 }, (_, day) => (first + day) % 7);
}
