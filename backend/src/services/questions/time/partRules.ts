import { addDays } from '@phaseleaf/astro';
import { anyOf } from '@phaseleaf/contract';

import { COUNT, MONTH, ORDINAL, WEEKDAY } from '../../../content/timeWords';
import { daysFrom, daysUpTo, lengthOf, weekOf, type Span } from '../../astrology/spans';
import { countOf, dayIn, ordinalOf, weekdayNumber, weekdaysIn } from './dates';
import { during, NOT_UNDERSTOOD, on, type Period } from './period';

type Read = (whole: Span, words: Record<string, string>) => Period;

function rule(patterns: string, read: Read) {
    return { pattern: new RegExp(`(the )?${anyOf(patterns)}( of| in)?[ -]?`, 'y'), read };
}

const NTH = `(?<nth>${ORDINAL}|last)`;

/** Words that pick out a part of the period that follows them: "the end of" March. */
export const PART_RULES = [
    rule('rest, later, month', (whole) => during(whole)),
    rule('start(?= of), beginning(?= of)', (whole) => during(daysFrom(whole.from, edgeOf(whole)))),
    rule(`end(?= of| ${MONTH})`, (whole) => during(daysUpTo(whole.to, edgeOf(whole)))),
    rule('early', (whole) => during(daysFrom(whole.from, thirdOf(whole)))),
    rule('late', (whole) => during(daysUpTo(whole.to, thirdOf(whole)))),
    rule('middle, mid', (whole) => {
        const skipped = Math.floor((lengthOf(whole) - thirdOf(whole)) / 2);
        return during(daysFrom(addDays(whole.from, skipped), thirdOf(whole)));
    }),
    rule('first half', (whole) => during(daysFrom(whole.from, halfOf(whole)))),
    rule('(second|last|latter) half', (whole) => during(daysUpTo(whole.to, halfOf(whole)))),
    rule('(?<unit>weekend|week) (of|commencing|beginning|starting)', ({ from }, { unit }) =>
        during(daysUpTo(weekOf(from).to, unit === 'week' ? 7 : 2)),
    ),
    rule(
        `${NTH} ((?<count>${COUNT}) )?(?<unit>day|week)s?(?= of| in)`,
        (whole, { nth, count = 'a', unit }) => {
            const days = countOf(count) * (unit === 'week' ? 7 : 1);
            if (nth === 'last') return during(daysUpTo(whole.to, days));
            return during(daysFrom(addDays(whole.from, (ordinalOf(nth) - 1) * days), days));
        },
    ),
    rule(`${NTH} (?<name>${WEEKDAY}|weekend)`, (whole, { nth, name }) => {
        const isWeekend = name === 'weekend';
        const starts = weekdaysIn(whole, weekdayNumber(isWeekend ? 'saturday' : name));
        const start = starts.at(nth === 'last' ? -1 : ordinalOf(nth) - 1);
        return start ? during(daysFrom(start, isWeekend ? 2 : 1)) : NOT_UNDERSTOOD;
    }),
    rule(
        `(?<!(my|his|her|'s) )(?<day>${ORDINAL}(?= (of |in )?(${MONTH}|\\w+ month)\\b)|\\d\\d?(?= ?(of )?${MONTH}\\b))`,
        (whole, { day }) => on(dayIn(whole, ordinalOf(day))),
    ),
];

/** Three days of a week, a week of a month, and a month of anything longer. */
function edgeOf(whole: Span): number {
    const days = lengthOf(whole);
    if (days <= 7) return Math.min(days, 3);
    return days <= 31 ? 7 : 31;
}

function thirdOf(whole: Span): number {
    return Math.max(Math.floor(lengthOf(whole) / 3), edgeOf(whole));
}

function halfOf(whole: Span): number {
    return Math.ceil(lengthOf(whole) / 2);
}
