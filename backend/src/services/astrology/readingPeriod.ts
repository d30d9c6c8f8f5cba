import { addDays, addMonths, type CalendarDate } from '@phaseleaf/astro';
import type { ReadingKind } from '@phaseleaf/contract';

import { weekOf } from './spans';

export type ReadingPeriod = { periodStart: CalendarDate; periodEnd: CalendarDate };

/**
 * A reading is renewed when `periodStart` changes. A Year reading covers twelve months even though
 * it is renewed sooner, or a birthday on 3 January would leave one that is two days long.
 */
export function readingPeriod(
    kind: ReadingKind,
    today: CalendarDate,
    birthDate: CalendarDate,
): ReadingPeriod {
    if (kind === 'year') {
        const periodStart = lastYearRenewal(today, birthDate);
        return { periodStart, periodEnd: addDays(addMonths(periodStart, 12), -1) };
    }
    const { from, to } = weekOf(today);
    return { periodStart: from, periodEnd: to };
}

function lastYearRenewal(today: CalendarDate, birthDate: CalendarDate): CalendarDate {
    const birthday = addMonths(birthDate, 12 * (yearOf(today) - yearOf(birthDate)));
    return birthday <= today ? birthday : `${yearOf(today)}-01-01`;
}

function yearOf(date: CalendarDate): number {
    return Number(date.slice(0, 4));
}
