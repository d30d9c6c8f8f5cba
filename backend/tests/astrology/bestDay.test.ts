import {
    addDays,
    HOUR_MS,
    isRetrograde,
    localDate,
    localTime,
    momentAt,
    moonDay,
    moonEventsBetween,
    weekdayOf,
    wholeSignHouse,
    type CalendarDate,
} from '@phaseleaf/astro';
import { TOPIC_IDS } from '@phaseleaf/contract';
import fc from 'fast-check';

import { HOUSES, PHASE_WORDS, PLANET_GIFTS } from '../../src/content/skyWords';
import { TOPICS } from '../../src/content/topics';
import { WEEKLY_KINDS } from '../../src/content/weeklyReadings';
import { findBestDays } from '../../src/services/astrology/bestDay';
import { readingPeriod } from '../../src/services/astrology/readingPeriod';
import { writeReading } from '../../src/services/astrology/readingText';
import { datesIn, daysFrom } from '../../src/services/astrology/spans';
import {
    anyDate,
    anyZone,
    chartOf,
    closestOrb,
    LONDON,
    namesTransit,
    QUICK,
    timedChart,
    untimedChart,
} from './support';

function findBestDay({ windowDays, ...search }) {
    const span = daysFrom(localDate(search.now, search.zone), windowDays);
    const days = findBestDays({
        dates: datesIn(span),
        uses24Hours: true,
        toldGentleDays: [],
        ...search,
    });
    return { ...span, days, best: days[0].date, reasons: days[0].reasons };
}

const HAIRCUT = {
    topicId: 'looks',
    windowDays: 90,
    zone: LONDON,
    chart: chartOf('1990-06-15', '08:30'),
    now: new Date('2027-01-07T10:00:00Z'),
};

const anyQuestion = fc.record({
    topicId: fc.constantFrom(...TOPIC_IDS),
    windowDays: fc.constantFrom(3, 7, 30, 90, 366),
    zone: anyZone,
    chart: timedChart,
    now: fc
        .tuple(anyDate, fc.nat(23))
        .map(([date, hour]) => new Date(Date.parse(date) + hour * HOUR_MS)),
});

const asks = fc
    .sample(anyQuestion, QUICK)
    .map((question) => ({ ...question, ...findBestDay(question) }));

function sheetOf(date: CalendarDate, zone: string) {
    return moonDay(
        date,
        zone,
        moonEventsBetween(new Date(addDays(date, -5)), new Date(addDays(date, 33))),
    );
}

describe('the dates', () => {
    test('are three different days inside the window', () => {
        for (const { from, to, days } of asks) {
            const inside = days
                .map(({ date }) => date)
                .filter((date) => from <= date && date <= to);
            expect(new Set(inside).size).toBe(3);
        }
    });

    test('pass over today once it is evening', () => {
        const { best } = findBestDay(HAIRCUT);
        const askAt = (time: string) =>
            findBestDay({ ...HAIRCUT, windowDays: 3, now: momentAt(best, time, LONDON) });

        expect(askAt('09:00').best).toBe(best);
        expect(askAt('22:00').best).not.toBe(best);
    });

    test('keep an interview off the weekend', () => {
        const weekdays = fc
            .sample(timedChart, QUICK)
            .map((chart) => weekdayOf(findBestDay({ ...HAIRCUT, topicId: 'work', chart }).best));

        expect(weekdays.filter((day) => day === 0 || day === 6)).toEqual([]);
    });

    test('differ between topics', () => {
        const dates = TOPIC_IDS.map((topicId) => findBestDay({ ...HAIRCUT, topicId }).best);

        expect(new Set(dates).size).toBeGreaterThanOrEqual(6);
    });

    test('differ between charts', () => {
        const dates = fc
            .sample(timedChart, QUICK)
            .map((chart) => findBestDay({ ...HAIRCUT, chart }).best);

        expect(new Set(dates).size).toBeGreaterThanOrEqual(12);
    });
});

describe('the reasons', () => {
    const sheets = asks.map((ask) => ({
        ...ask,
        said: ask.reasons.join(' '),
        sheet: sheetOf(ask.best, ask.zone),
    }));

    test('give the phase and sign on that day’s sheet', () => {
        for (const { said, sheet } of sheets) {
            expect(said).toContain(`falls ${PHASE_WORDS[sheet.phaseName]},`);
            expect(said).toContain(` in ${sheet.moonSign},`);
        }
    });

    test('give the local time when the moon changes sign that day', () => {
        for (const { said, sheet, zone } of sheets) {
            expect(said).toContain(
                sheet.signChange ? localTime(sheet.signChange.moment, zone) : 'spends the day',
            );
        }
    });

    test('name only the house that the moon is in', () => {
        const withHouse = sheets.filter(({ said }) => said.includes(' house'));

        expect(withHouse.length).toBeGreaterThan(5);
        for (const { said, sheet, chart } of withHouse) {
            const house = wholeSignHouse(sheet.moonSign, chart.risingSign!);
            expect(said).toContain(`${HOUSES[house - 1].ordinal} house`);
        }
    });

    test('name only transits that are within two degrees that day', () => {
        const orbs = asks.flatMap(({ reasons, best, zone, chart }) =>
            reasons.filter(namesTransit).map((reason) => closestOrb(reason, best, zone, chart)),
        );

        expect(orbs.length).toBeGreaterThan(30);
        expect(Math.max(...orbs)).toBeLessThan(2);
    });

    test('give that time on a 12-hour clock where the user has one', () => {
        const [{ reasons }] = findBestDay({
            ...HAIRCUT,
            dates: ['2027-01-16'],
            uses24Hours: false,
        }).days;

        expect(reasons.join(' ')).toMatch(/(From|Until) [1-9]\d?:\d\d\s[ap]m the moon/);
    });

    test('include one from the user’s own chart, with or without a birth time', () => {
        fc.assert(
            fc.property(anyQuestion, fc.oneof(timedChart, untimedChart), (question, chart) => {
                for (const { reasons } of findBestDay({ ...question, chart }).days) {
                    expect(
                        reasons.some(
                            (reason) => namesTransit(reason) || /your own chart/.test(reason),
                        ),
                    ).toBe(true);
                }
            }),
            QUICK,
        );
    });

    test('say to go gently on exactly the days that a weekly reading does', () => {
        const offered = asks.flatMap(({ days, zone, chart }) =>
            days.map(({ date, reasons }) => ({ date, reasons, zone, chart })),
        );
        const gentleByReading = offered.filter(({ date, zone, chart }) =>
            WEEKLY_KINDS.flatMap(
                (kind) =>
                    writeReading({ kind, ...readingPeriod(kind, date, date), zone, chart }).days,
            ).some((day) => day.date === date && day.text.includes('Go gently')),
        );

        expect(gentleByReading.length).toBeGreaterThan(5);
        expect(offered.filter(({ reasons }) => /go gently/.test(reasons.join()))).toEqual(
            gentleByReading,
        );
    });

    test('give the meaning of a phase or a planet as tradition', () => {
        const meanings = [
            ...Object.values(TOPICS).flatMap(({ waxing, waning }) => [waxing, waning]),
            ...Object.values(PLANET_GIFTS).flat(),
        ];

        expect(
            meanings.filter((line) => !/tradition|custom|astrologers|said to|read as/i.test(line)),
        ).toEqual([]);
    });

    test('own up to a retrograde that fills the window', () => {
        const now = new Date('2027-02-15T10:00:00Z');
        const { best, reasons } = findBestDay({
            ...HAIRCUT,
            topicId: 'study',
            windowDays: 7,
            now,
        });

        expect(isRetrograde('Mercury', new Date(best))).toBe(true);
        expect(reasons.at(-1)).toMatch(/^Mercury is retrograde/);
    });

    test('leave out houses and the chart’s Moon without a birth time', () => {
        fc.assert(
            fc.property(anyQuestion, untimedChart, (question, chart) => {
                expect(findBestDay({ ...question, chart }).reasons.join(' ')).not.toMatch(
                    /\bhouse|your (own )?Moon/,
                );
            }),
            QUICK,
        );
    });
});
