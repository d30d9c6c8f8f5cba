import { addDays, type CalendarDate } from '@phaseleaf/astro';
import { anyOf } from '@phaseleaf/contract';

import {
    COUNT,
    DAY,
    FIXED_HOLIDAYS,
    MONTH,
    MOVABLE_TIME,
    ORDINAL,
    PHRASE_END,
    SEASON,
    TIME_CUE,
    UNIT,
    WEEKDAY,
    YEAR,
} from '../../../content/timeWords';
import { moonlitDays } from '../../astrology/localDays';
import { daysFrom, daysUpTo, monthsFrom, weekOf, widened, type Span } from '../../astrology/spans';
import {
    addUnits,
    countOf,
    dayIn,
    monthNamed,
    monthNumber,
    nextOrLast,
    ordinalOf,
    seasonNamed,
    stepsOf,
    weekdayNumber,
    weekdaysIn,
    yearNamed,
} from './dates';
import { during, every, NOT_UNDERSTOOD, on, type Asker, type Period } from './period';

/** `anchor` is a date named earlier in the question: "in March, after the 20th" means 20 March. */
export type Context = Asker & { anchor?: CalendarDate };

type Read = (words: Record<string, string>, context: Context) => Period;

function rule(patterns: string, read: Read) {
    return { pattern: new RegExp(`${anyOf(patterns)}\\b`, 'y'), read };
}

const AFTER_CUE = `(?<=\\b${TIME_CUE}[ -](the |a )?)`;
const WHICH = '((?<which>this coming|this|next|last) )';
const IN_YEAR = `(,? (of |in )?(?<year>${YEAR}))?`;

/** How many days either side of the exact date "in two weeks" may mean. */
const LEEWAY: Record<string, number> = { day: 0, week: 3, fortnight: 3, month: 6, year: 6 };

const FROM_TODAY = [
    rule(
        'today, tonight, this (morning|afternoon|arvo|evening), right now, (?<=\\b(is|between|from) )now, now(?=\\W*$)',
        (_, { today }) => on(today),
    ),
    rule('tomorrow', (_, { today }) => on(addDays(today, 1))),
    rule('(the |(?<!best |good ))day after tomorrow', (_, { today }) => on(addDays(today, 2))),
    rule('(the day before )?yesterday, last night', (_, { today }) => on(addDays(today, -1))),
    rule('asap, as soon as (possible|i can), urgently', (_, { today }) =>
        during(daysFrom(today, 7)),
    ),
    rule('soon', (_, { today }) => during(daysFrom(today, 14))),
    rule(`${WHICH}(?<unit>weekend|week|month|year)`, ({ which, unit }, { today }) =>
        during(wholeUnit(unit, addUnits(today, stepsOf(which), unit))),
    ),
    rule(
        '(?<=\\b((end|start|beginning|middle|rest|half|day|week|weekend|\\w+day|\\d\\w+) of|(later|late|early) in|within) )(the )?(?<unit>week|month|year)(?! party)',
        ({ unit }, { today }) => during(wholeUnit(unit, today)),
    ),
    rule('(the )?(?<unit>weekend|week|month|year) after next', ({ unit }, { today }) =>
        during(wholeUnit(unit, addUnits(today, 2, unit))),
    ),
    rule(
        `(the next|(the|this) coming|next(?= ${COUNT} )|within) ((?<count>${COUNT}) )?(?<unit>${UNIT})(?<plural>s)?`,
        ({ unit, plural, count = plural ? 'few' : 'a' }, { today }) =>
            during({ from: today, to: addDays(addUnits(today, countOf(count), unit), -1) }),
    ),
    rule(
        `(in (about |around |like )?|(?=${COUNT} \\w+ from (now|today)))(?<count>${COUNT}) (?<unit>${UNIT})s?('?s? time| from (now|today))?`,
        ({ count, unit }, { today }) =>
            during(widened(daysFrom(addUnits(today, countOf(count), unit), 1), LEEWAY[unit])),
    ),
    rule(`(?<count>${COUNT}) (?<unit>${UNIT})s? ago`, ({ count, unit }, { today }) =>
        on(addUnits(today, -countOf(count), unit)),
    ),
];

const DAYS_OF_THE_WEEK = [
    rule(`(?<name>${WEEKDAY})`, ({ name }, { today, anchor }) => {
        const weekday = weekdayNumber(name);
        const from = anchor ? weekOf(anchor).from : addDays(today, 1);
        const date = weekdaysIn(daysFrom(from, 14), weekday).find((each) => each >= today);
        return { ...on(date), weekdays: [weekday] };
    }),
    rule(`${WHICH}(?<name>${WEEKDAY})`, ({ which, name }, { today }) => {
        const steps = stepsOf(which);
        const week = steps === 0 ? daysFrom(today, 7) : weekOf(addUnits(today, steps, 'week'));
        return on(weekdaysIn(week, weekdayNumber(name))[0]);
    }),
    rule(
        `(a|any|every|one|some|which|what|(the |a )?(best|good)) (?<one>${WEEKDAY}), (?<many>${WEEKDAY})s`,
        ({ one, many }) => every(weekdayNumber(one ?? many)),
    ),
    rule('the weekend', (_, { today }) => ({
        spans: [wholeUnit('weekend', today)],
        weekdays: [6, 0],
    })),
    rule('((any|every|one|which|what|(the |a )?(best|good)) )?weekends?', () => every(6, 0)),
    rule('(any )?(week ?(day|night)|work(ing )?day)s?, during the week', () =>
        every(1, 2, 3, 4, 5),
    ),
    rule('mid[ -]?week', () => every(2, 3, 4)),
];

const ON_THE_CALENDAR = [
    rule(`${WHICH}?(?<month>${MONTH})${IN_YEAR}`, ({ which, month, year }, { today }) =>
        during(nextOrLast(which, monthNamed(monthNumber(month), year, today), today)),
    ),
    rule(
        `(?<month>${MONTH})\\.? ?(the )?(?<day>${DAY})${IN_YEAR}`,
        ({ month, day, year }, { today }) =>
            on(dayIn(monthNamed(monthNumber(month), year, today), ordinalOf(day))),
    ),
    rule(
        `(the |(?<=\\b(${TIME_CUE}|${WEEKDAY}|and|or|to|\\d\\w+)( |-))(?=\\d))(?<day>${ORDINAL})${PHRASE_END}`,
        ({ day }, { today, anchor = today }) => {
            const { from, to } = monthsFrom(anchor, 3);
            return on(dayIn({ from: from > today ? from : today, to }, ordinalOf(day)));
        },
    ),
    rule(
        '(?<year>20\\d\\d)-(?<month>0\\d|1[0-2])-(?<day>\\d\\d)',
        ({ year, month, day }, { today }) =>
            on(dayIn(monthNamed(Number(month), year, today), Number(day))),
    ),
    rule(
        '(?<a>\\d\\d?)(/|[.-](?=\\d+[.-]\\d))(?<b>\\d\\d?)([/.-](20)?(?<yy>\\d\\d))?',
        numericDate,
    ),
    rule(
        `${AFTER_CUE}(?<year>20[1-9]\\d)${PHRASE_END}, (?<last>20[23]\\d)(?=\\W*$)`,
        ({ year, last }, { today }) => during(yearNamed(year ?? last, today)),
    ),
    rule(
        `(${WHICH}|${AFTER_CUE}(the )?|(?=\\w+ (wedding|${YEAR})))(?<season>${SEASON})${IN_YEAR}(${PHRASE_END}|(?= wedding))`,
        ({ which, season, year }, asker) =>
            during(nextOrLast(which, seasonNamed(season, year, asker), asker.today)),
    ),
];

const SPECIAL_DAYS = [
    ...FIXED_HOLIDAYS.map(({ words, month, day }) =>
        rule(`${words}${IN_YEAR}${PHRASE_END}`, ({ year }, { today }) =>
            on(dayIn(monthNamed(month, year, today), day)),
        ),
    ),
    rule('(?<=\\bin )the new year', (_, { today }) => during(monthNamed(1, undefined, today))),
    rule(
        `(?<=\\b(on|by|before|after|around) )my birthday${PHRASE_END}(?! (on|in|next|this)\\b)`,
        (_, { today, birthDate }) => on(nextBirthday(birthDate, today)),
    ),
    rule(
        `(the )?(next )?(?<phase>new|full) moon${PHRASE_END}(?! in)`,
        ({ phase }, { today, zone }) => {
            const days = moonlitDays(today, addDays(today, 30), zone);
            return on(days.find(({ moon }) => moon.phaseName === phase)?.date);
        },
    ),
];

/** These catch time words that the other rules cannot read, so that none is silently passed over. */
const NOT_READ = rule(
    `${AFTER_CUE}${MOVABLE_TIME}${PHRASE_END}, (?<!a )(good|black|easter) ${WEEKDAY}, (new|full) moon,
    (next|coming|following|previous|past) ([\\w-]+ ){0,3}(${UNIT}s|weekends), (following|previous) (${UNIT}|weekend|${WEEKDAY}),
    [\\w-]+ ${UNIT}s (from (now|today)|ago), (this|next|last) (quarter|season|fortnight|decade),
    (in|within|after) (${COUNT}|\\w+(ty|teen)|several|half|under|over|less|more|at least)\\b[\\w -]{0,16} ${UNIT}s?\\b(?! of)( (or|and) (a )?\\w+)?,
    (?<!\\bday )(the|${COUNT}(?<!\\ba(?= day))) (${UNIT}s?|weekend|night) (before|after|later|from(?= (tomorrow|next|the \\d))),
    the ${WEEKDAY} (before|after), ${WEEKDAY} (after next|week), ${COUNT} weeks? ((on|from|next|this) ${WEEKDAY}|today|tomorrow),
    ${COUNT} (${WEEKDAY}|weekend)s( from now| time)?, week \\d\\d?, (?<=\\b(on|by|before|after) )(the \\d\\d?|1[3-9]|[23]\\d)(?![:.]\\d)${PHRASE_END},
    (?<=\\b(on|by|before|after|until) )the \\d\\d?(st|nd|rd|th)(?! (floor|time|try|attempt|date|round|birthday|anniversary))`,
    () => NOT_UNDERSTOOD,
);

/** The longest match wins, and of equal ones the first. */
export const PERIOD_RULES = [
    ...FROM_TODAY,
    ...DAYS_OF_THE_WEEK,
    ...ON_THE_CALENDAR,
    ...SPECIAL_DAYS,
    NOT_READ,
];

function wholeUnit(unit: string, date: CalendarDate): Span {
    if (unit === 'week') return weekOf(date);
    if (unit === 'weekend') return daysUpTo(weekOf(date).to, 2);
    return unit === 'month' ? monthsFrom(date, 1) : yearNamed('this year', date);
}

/** "14/2" and "2/14" can be read only one way. "3/4" is April in London and March in New York. */
function numericDate({ a, b, yy }: Record<string, string>, { today }: Context): Period {
    const month = Math.min(Number(a), Number(b));
    const day = Math.max(Number(a), Number(b));
    const isClear = month >= 1 && month <= 12 && (day > 12 || day === month);
    return isClear ? on(dayIn(monthNamed(month, yy && `20${yy}`, today), day)) : NOT_UNDERSTOOD;
}

function nextBirthday(birthDate: CalendarDate, today: CalendarDate): CalendarDate {
    const age = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
    const thisYear = addUnits(birthDate, age, 'year');
    return thisYear >= today ? thisYear : addUnits(birthDate, age + 1, 'year');
}
