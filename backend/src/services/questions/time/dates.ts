import {
    addDays,
    addMonths,
    dayOfMonth,
    hemisphereOf,
    weekdayOf,
    type CalendarDate,
} from '@phaseleaf/astro';

import { MONTHS, NUMBERS, ORDINALS, SEASON_STARTS, WEEKDAYS } from '../../../content/timeWords';
import { datesIn, monthsFrom, type Span } from '../../astrology/spans';
import type { Asker } from './period';
import { indexOfName } from './spelling';

const DAYS_IN: Record<string, number> = { day: 1, week: 7, weekend: 7, fortnight: 14 };

export function countOf(words: string): number {
    if (words.includes('couple')) return 2;
    if (words.includes('few')) return 3;
    if (words === 'a' || words === 'an') return 1;
    return NUMBERS.includes(words) ? NUMBERS.indexOf(words) + 1 : Number(words);
}

/** "3", "3rd" or "third" */
export function ordinalOf(word: string): number {
    return ORDINALS.includes(word) ? ORDINALS.indexOf(word) + 1 : parseInt(word, 10);
}

/** How many weeks, months or years away "next", "last" or "this" is. */
export function stepsOf(words: string | undefined): number {
    if (words?.startsWith('next')) return 1;
    return words?.startsWith('last') ? -1 : 0;
}

export function weekdayNumber(word: string): number {
    return indexOfName(word, WEEKDAYS);
}

export function monthNumber(word: string): number {
    return indexOfName(word, MONTHS) + 1;
}

export function addUnits(date: CalendarDate, count: number, unit: string): CalendarDate {
    if (unit in DAYS_IN) return addDays(date, count * DAYS_IN[unit]);
    return addMonths(date, unit === 'year' ? count * 12 : count);
}

export function weekdaysIn(span: Span, weekday: number): CalendarDate[] {
    return datesIn(span).filter((date) => weekdayOf(date) === weekday);
}

/** Undefined for a day that the month lacks, such as 30 February. */
export function dayIn(span: Span, day: number): CalendarDate | undefined {
    return datesIn(span).find((date) => dayOfMonth(date) === day);
}

/** "2028" or "next year" */
export function yearNamed(words: string, today: CalendarDate): Span {
    const year = Number(words) || Number(today.slice(0, 4)) + stepsOf(words);
    return monthsFrom(`${year}-01-01`, 12);
}

/** Without a year it is the first such month that is not yet over. */
export function monthNamed(month: number, year: string | undefined, today: CalendarDate): Span {
    const inYear = (words: string) =>
        monthsFrom(addMonths(yearNamed(words, today).from, month - 1), 1);
    if (year) return inYear(year);
    return inYear(inYear('this year').to >= today ? 'this year' : 'next year');
}

/** Three whole months, in the asker's half of the world. */
export function seasonNamed(season: string, year: string | undefined, asker: Asker): Span {
    const monthsLater = hemisphereOf(asker.zone) === 'south' ? 6 : 0;
    const lastMonth = ((SEASON_STARTS[season] + monthsLater + 1) % 12) + 1;
    return monthsFrom(addMonths(monthNamed(lastMonth, year, asker.today).from, -2), 3);
}

/** "Next March" is the coming one, unless it is March now. "Last March" is the one before. */
export function nextOrLast(which: string | undefined, coming: Span, today: CalendarDate): Span {
    const years = which === 'next' && coming.from > today ? 0 : stepsOf(which);
    return {
        from: addUnits(coming.from, years, 'year'),
        to: monthsFrom(addUnits(coming.to, years, 'year'), 1).to,
    };
}
