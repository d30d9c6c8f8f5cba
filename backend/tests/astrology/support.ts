import {
    addDays,
    aspectBetween,
    castChart,
    HOUR_MS,
    longitudeOf,
    startOfDay,
    type CalendarDate,
    type Chart,
    type Planet,
} from '@phaseleaf/astro';
import fc from 'fast-check';

import { ASPECT_VERBS } from '../../src/content/skyWords';

export const LONDON = 'Europe/London';

/** Seeded, so that every run tries the same cases. */
export const QUICK = { seed: 2027, numRuns: 60 };

/** Both ends of the clock, odd offsets, and clocks that change at midnight or by half an hour. */
export const anyZone = fc.constantFrom(
    LONDON,
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
    'Asia/Kathmandu',
    'America/Santiago',
    'Australia/Lord_Howe',
);

export const anyDate = daysFrom('2027-01-01', 365);
export const anyBirthDate = daysFrom('1945-01-01', 24_000);
export const timedChart = anyBirthDate.map((date) => chartOf(date, '14:20'));
export const untimedChart = anyBirthDate.map((date) => chartOf(date, null));

export function chartOf(birthDate: CalendarDate, birthTime: string | null): Chart {
    return castChart({ birthDate, birthTime, birthPlace: { lat: 51.5, lon: -0.1, tz: LONDON } });
}

const TRANSIT = new RegExp(
    `(\\w+) (${Object.values(ASPECT_VERBS).join('|')}) your (?:own )?(\\w+)`,
);

export function namesTransit(sentence: string): boolean {
    return TRANSIT.test(sentence);
}

/** By the ephemeris itself, how near to exact the sentence's transit comes on that date. */
export function closestOrb(
    sentence: string,
    date: CalendarDate,
    zone: string,
    chart: Chart,
): number {
    const [, name, verb, natal] = TRANSIT.exec(sentence)!;
    const passing = (name[0].toUpperCase() + name.slice(1)) as Planet;
    const orbs = Array.from({ length: 13 }, (_, step) => {
        const moment = new Date(startOfDay(date, zone).getTime() + step * 2 * HOUR_MS);
        const aspect = aspectBetween(
            longitudeOf(passing, moment),
            chart.longitudes[natal as Planet],
            15,
        );
        return aspect && ASPECT_VERBS[aspect.name] === verb ? aspect.orb : Infinity;
    });
    return Math.min(...orbs);
}

export function sentencesOf(text: string): string[] {
    return text.split(/(?<=\.)\s+/);
}

function daysFrom(first: CalendarDate, count: number): fc.Arbitrary<CalendarDate> {
    return fc.noBias(fc.nat(count - 1)).map((days) => addDays(first, days));
}
