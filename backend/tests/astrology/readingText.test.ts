import type { CalendarDate } from '@phaseleaf/astro';
import { READING_KINDS, type ReadingKind } from '@phaseleaf/contract';
import fc from 'fast-check';

import { WEEKLY_KINDS } from '../../src/content/weeklyReadings';
import { readingPeriod } from '../../src/services/astrology/readingPeriod';
import { wholeTextOf, writeReading } from '../../src/services/astrology/readingText';
import { datesIn } from '../../src/services/astrology/spans';
import {
    anyBirthDate,
    anyDate,
    anyZone,
    chartOf,
    closestOrb,
    LONDON,
    namesTransit,
    QUICK,
    sentencesOf,
    timedChart,
    untimedChart,
} from './support';

const BIRTH_DATE = '1990-06-15';

const textOf = (order) => wholeTextOf(writeReading(order));

function readingOn(kind: ReadingKind, today: CalendarDate, zone = LONDON): string {
    return textOf({
        kind,
        ...readingPeriod(kind, today, BIRTH_DATE),
        zone,
        chart: chartOf(BIRTH_DATE, '08:30'),
    });
}

/** A date written without its year is taken as the first such date from `from` on. */
function datesWrittenIn(text: string, from: CalendarDate): CalendarDate[] {
    const firstYear = Number(from.slice(0, 4));
    return [...text.matchAll(/\b(\d{1,2} [A-Z][a-z]+)(?: (\d{4}))?/g)].map(([, day, written]) => {
        const inYear = (year: number) => new Date(`${day} ${year} UTC`).toISOString().slice(0, 10);
        if (written) return inYear(Number(written));
        return inYear(firstYear) >= from ? inYear(firstYear) : inYear(firstYear + 1);
    });
}

describe.each(READING_KINDS)('a %s reading', (kind) => {
    const anyReader = fc.tuple(anyDate, anyBirthDate, anyZone, fc.oneof(timedChart, untimedChart));
    const readings = fc.sample(anyReader, QUICK).map(([today, birthDate, zone, chart]) => {
        const order = { kind, ...readingPeriod(kind, today, birthDate), zone, chart };
        return { ...order, text: textOf(order) };
    });

    test('has a few short paragraphs', () => {
        for (const { text } of readings) {
            const lengths = text.split('\n\n').map((paragraph) => paragraph.split(' ').length);
            expect(lengths.length).toBeGreaterThanOrEqual(2);
            expect(Math.min(...lengths)).toBeGreaterThan(7);
            expect(Math.max(...lengths)).toBeLessThan(100);
        }
    });

    test('is made of whole sentences', () => {
        for (const sentence of readings.flatMap(({ text }) => sentencesOf(text))) {
            expect(sentence).toMatch(/^[A-Z].*\.$/);
            expect(sentence).not.toMatch(/undefined|null| {2}| [,.]|['—]/);
        }
    });

    test('repeats no sentence', () => {
        for (const { text } of readings) {
            expect([...new Set(sentencesOf(text))]).toEqual(sentencesOf(text));
        }
    });

    test('gives dates, all inside its period', () => {
        for (const { text, periodStart, periodEnd } of readings) {
            const dates = datesWrittenIn(text, periodStart);
            expect(dates).not.toEqual([]);
            expect(dates.filter((date) => date < periodStart || date > periodEnd)).toEqual([]);
        }
    });

    test('dates each transit to the local day when it is exact', () => {
        for (const { text, periodStart, zone, chart } of readings) {
            for (const sentence of sentencesOf(text).filter(namesTransit)) {
                // A sentence that opens "At the same time" leans on the date before it.
                const readSoFar = text.slice(0, text.indexOf(sentence)) + sentence;
                const date = datesWrittenIn(readSoFar, periodStart).at(-1)!;
                const degreesAnHour = /the moon/i.test(sentence) ? 0.65 : 0.1;
                expect(closestOrb(sentence, date, zone, chart)).toBeLessThan(degreesAnHour);
            }
        }
    });

    test('leaves out houses and the chart’s Moon without a birth time', () => {
        for (const { text } of readings.filter(({ chart }) => chart.risingSign === null)) {
            expect(text).not.toMatch(/\bhouse|your (own )?Moon/);
        }
    });

    test('differs between charts', () => {
        const period = readingPeriod(kind, '2027-03-10', BIRTH_DATE);
        const texts = fc
            .sample(timedChart, { ...QUICK, numRuns: 20 })
            .map((chart) => textOf({ kind, ...period, zone: LONDON, chart }));

        expect(new Set(texts).size).toBe(20);
    });
});

describe('Week, Career and Love', () => {
    const weeks = fc
        .sample(fc.tuple(anyDate, anyZone, fc.oneof(timedChart, untimedChart)), {
            ...QUICK,
            numRuns: 300,
        })
        .map(([today, zone, chart]) => {
            const period = readingPeriod('week', today, BIRTH_DATE);
            return {
                ...period,
                readings: WEEKLY_KINDS.map((kind) =>
                    writeReading({ kind, ...period, zone, chart }),
                ),
            };
        });

    test('have one row for each day, in order', () => {
        for (const { periodStart, periodEnd, readings } of weeks) {
            for (const { days } of readings) {
                expect(days.map(({ date }) => date)).toEqual(
                    datesIn({ from: periodStart, to: periodEnd }),
                );
            }
        }
    });

    test('keep each row short', () => {
        const rows = weeks.flatMap(({ readings }) => readings.flatMap(({ days }) => days));

        expect(rows.filter(({ text }) => text.split(' ').length > 50)).toEqual([]);
    });

    test('share no sentence', () => {
        for (const { readings } of weeks) {
            const sentences = readings
                .flatMap(({ overview, days }) => [overview, ...days.map(({ text }) => text)])
                .flatMap(sentencesOf);
            expect([...new Set(sentences)]).toEqual(sentences);
        }
    });
});

test('the full moon of 22 January 2027, 12:17 UTC, is dated by the reader’s zone', () => {
    expect(readingOn('week', '2027-01-20')).toContain('Friday 22 January: The moon is full in Leo');
    expect(readingOn('week', '2027-01-20', 'Pacific/Auckland')).toContain(
        'Saturday 23 January: The moon is full in Leo',
    );
});

test('a full moon in Leo is in the first house for Leo rising', () => {
    expect(readingOn('week', '2027-01-20')).toContain('first house');
});

test.each([
    ['2027-02-08', 'Tuesday 9 February: Mercury goes retrograde'],
    ['2027-02-15', 'Mercury is retrograde all week'],
    ['2027-03-01', 'Wednesday 3 March: Mercury ends its retrograde'],
])('the week of %s follows Mercury’s retrograde', (monday, words) => {
    expect(readingOn('week', monday)).toContain(words);
});

test('the year 2027 has Jupiter’s move into Virgo', () => {
    expect(readingOn('year', '2027-01-07')).toContain('from Leo into Virgo on 26 July 2027');
});

test('a year that starts and ends in a retrograde gives both part spells', () => {
    const text = textOf({
        kind: 'year',
        periodStart: '2027-02-12',
        periodEnd: '2028-02-11',
        zone: LONDON,
        chart: chartOf('1990-02-12', null),
    });

    expect(text).toContain('until 3 March 2027, from 10 June to 4 July 2027');
    expect(text).toContain('for three weeks from 24 January 2028');
});
