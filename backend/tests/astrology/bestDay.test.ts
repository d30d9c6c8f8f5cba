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
import fc from 'fast-check';

import { HOUSES, PHASE_WORDS } from '../../src/content/skyWords';
import { findBestDay } from '../../src/services/astrology/bestDay';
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

const HAIRCUT = {
    text: 'a haircut',
    windowDays: 90,
    zone: LONDON,
    chart: chartOf('1990-06-15', '08:30'),
    now: new Date('2027-01-07T10:00:00Z'),
};

const anyQuestion = fc.record({
    text: fc.constantFrom(
        'haircut',
        'wedding',
        'job',
        'bank',
        'trip',
        'house',
        'spa',
        'exam',
        'party',
        'gym',
        'quit',
        'puppy',
    ),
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
    test('are searched from the local today, for as many days as asked', () => {
        for (const { now, zone, windowDays, from, to } of asks) {
            expect(from).toBe(localDate(now, zone));
            expect(to).toBe(addDays(from, windowDays - 1));
        }
    });

    test('are three different days inside the window', () => {
        for (const { from, to, best, alternatives } of asks) {
            const inside = [best, ...alternatives].filter((date) => from <= date && date <= to);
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
            .map((chart) =>
                weekdayOf(findBestDay({ ...HAIRCUT, text: 'an interview', chart }).best),
            );

        expect(weekdays.filter((day) => day === 0 || day === 6)).toEqual([]);
    });

    test('differ between topics', () => {
        const plans = ['haircut', 'wedding', 'job', 'bank', 'trip', 'house', 'spa', 'quit'];
        const dates = plans.map((text) => findBestDay({ ...HAIRCUT, text }).best);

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

    test('own up to a retrograde that fills the window', () => {
        const now = new Date('2027-02-15T10:00:00Z');
        const { best, reasons } = findBestDay({
            ...HAIRCUT,
            text: 'a contract',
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
