import { addDays, dayOfMonth, weekdayOf, type CalendarDate } from '@phaseleaf/astro';

import { MONTHS, WEEKDAYS } from '../../../content/timeWords';
import { lengthOf, type Span } from '../../astrology/spans';
import { listOf } from '../../astrology/wording';

/** "11 to 17 January", or with only some of the weekdays, "Saturdays in March". */
export function describeDates(
    dates: CalendarDate[],
    weekdays: number[],
    today: CalendarDate,
): string {
    const names = unbrokenSpans(dates).map((span) => nameOfSpan(span, today));
    if (weekdays.length === WEEKDAYS.length) return listOf(names);

    const places = names.map((name) => `${name.includes(' to ') ? 'from' : 'in'} ${name}`);
    return `${nameOfWeekdays(weekdays)} ${listOf(places)}`;
}

function unbrokenSpans(dates: CalendarDate[]): Span[] {
    const spans: Span[] = [];
    for (const date of dates) {
        const last = spans.at(-1);
        if (last && addDays(last.to, 1) === date) last.to = date;
        else spans.push({ from: date, to: date });
    }
    return spans;
}

function nameOfSpan(span: Span, today: CalendarDate): string {
    const { from, to } = span;
    const month = (date: CalendarDate) => monthOf(date, today);
    const isOneMonth = month(from) === month(to);
    if (dayOfMonth(from) === 1 && dayOfMonth(addDays(to, 1)) === 1) {
        return isOneMonth ? month(to) : `${month(from)} to ${month(to)}`;
    }

    const isShort = lengthOf(span) <= 2;
    const day = (date: CalendarDate) =>
        isShort ? `${WEEKDAYS[weekdayOf(date)]} ${dayOfMonth(date)}` : dayOfMonth(date);
    const first = isOneMonth ? day(from) : `${day(from)} ${month(from)}`;
    const last = `${day(to)} ${month(to)}`;
    return from === to ? last : `${first} ${isShort ? 'and' : 'to'} ${last}`;
}

/** Names the year only where it is not the present one. */
function monthOf(date: CalendarDate, today: CalendarDate): string {
    const [year, month] = date.split('-');
    const name = MONTHS[Number(month) - 1];
    return today.startsWith(year) ? name : `${name} ${year}`;
}

function nameOfWeekdays(weekdays: number[]): string {
    if (weekdays.join() === '1,2,3,4,5') return 'weekdays';
    if (weekdays.join() === '6,0') return 'weekends';
    const leftOut = WEEKDAYS.filter((_, day) => !weekdays.includes(day));
    if (leftOut.length <= 2) return `every day but ${listOf(leftOut)}`;
    return listOf(weekdays.map((day) => `${WEEKDAYS[day]}s`));
}
