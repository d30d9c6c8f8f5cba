import fc from 'fast-check';

import {
    aspectBetween,
    HOUR_MS,
    isRetrograde,
    longitudeOf,
    PLANETS,
    retrogradesOn,
    skyAt,
    type Planet,
} from '../src';
import { anyDate, anyDegrees, QUICK } from './arbitraries';
import swissStations from './fixtures/swissStations.generated.json';

const anyMoment = anyDate('2025-01-01', '2028-12-31').map((date) => new Date(date));

describe('against the stations of Swiss Ephemeris, 2025 to 2028', () => {
    it('reverses every planet within two hours', () => {
        const missed = swissStations.rows.filter(({ utc, planet, turns }) => {
            const directionAfter = (hours: number) =>
                isRetrograde(planet as Planet, new Date(Date.parse(utc) + hours * HOUR_MS))
                    ? 'retrograde'
                    : 'direct';
            return directionAfter(-2) === turns || directionAfter(2) !== turns;
        });

        expect(missed).toEqual([]);
    });

    it('lists the planets whose last station was retrograde', () => {
        fc.assert(
            fc.property(anyDate('2026-01-01', '2028-12-31'), (date) => {
                const pastStations = swissStations.rows.filter(({ utc }) => utc < date);
                const expected = PLANETS.filter(
                    (planet) =>
                        pastStations.findLast((row) => row.planet === planet)?.turns ===
                        'retrograde',
                );

                expect(skyAt(new Date(date)).retrogrades).toEqual(expected);
            }),
            QUICK,
        );
    });
});

describe('retrogradesOn', () => {
    it.each([
        ['2027-05-07', 'Pluto', undefined],
        ['2027-05-08', 'Pluto', 'begins'],
        ['2027-05-09', 'Pluto', 'continues'],
        ['2027-04-13', 'Jupiter', 'ends'],
        ['2027-04-14', 'Jupiter', undefined],
    ])('on %s in London gives the retrograde of %s as %s', (date, planet, stage) => {
        const found = retrogradesOn(date, 'Europe/London').find((row) => row.planet === planet);

        expect(found?.stage).toBe(stage);
    });

    it('goes by the local date', () => {
        expect(retrogradesOn('2027-04-12', 'America/Los_Angeles')).toEqual([
            { planet: 'Jupiter', stage: 'ends' },
        ]);
    });
});

describe('aspectBetween', () => {
    it.each([
        [10, 11, 'conjunction', 1],
        [10, 68, 'sextile', 2],
        [10, 100, 'square', 0],
        [10, 132, 'trine', 2],
        [10, 191, 'opposition', 1],
    ])('finds %d° and %d° in %s', (a, b, name, orb) => {
        expect(aspectBetween(a, b, 3)).toEqual({ name, orb });
    });

    it('counts an aspect across 0° Aries', () => {
        expect(aspectBetween(359, 1, 3)).toEqual({ name: 'conjunction', orb: 2 });
    });

    it('leaves out an orb of exactly the limit', () => {
        expect(aspectBetween(0, 93, 3)).toBeNull();
    });

    it('takes the nearer aspect when the limit admits two', () => {
        expect(aspectBetween(0, 80, 25)).toEqual({ name: 'square', orb: 10 });
    });

    it('finds the same aspect in either order', () => {
        fc.assert(
            fc.property(anyDegrees(0, 360), anyDegrees(0, 360), (a, b) => {
                expect(aspectBetween(a, b, 8)?.name).toBe(aspectBetween(b, a, 8)?.name);
            }),
            QUICK,
        );
    });
});

describe('skyAt', () => {
    const fullMoon = new Date('2027-03-22T10:44:00Z');

    it('puts the full moon of 22 March 2027 in Libra', () => {
        expect(skyAt(fullMoon).moonSign).toBe('Libra');
    });

    it('has the sun and a full moon in opposition', () => {
        expect(skyAt(fullMoon).aspects[0]).toMatchObject({
            planets: ['Sun', 'Moon'],
            name: 'opposition',
        });
    });

    it('lists aspects tightest first', () => {
        fc.assert(
            fc.property(anyMoment, (moment) => {
                const orbs = skyAt(moment).aspects.map(({ orb }) => orb);

                expect(orbs).toEqual([...orbs].sort((a, b) => a - b));
            }),
            QUICK,
        );
    });

    it('lists each pair within 3° of an aspect once', () => {
        const pairs = PLANETS.flatMap((a, index) =>
            PLANETS.slice(index + 1).map((b) => [a, b] as const),
        );

        fc.assert(
            fc.property(anyMoment, (moment) => {
                const expected = pairs.filter(([a, b]) =>
                    aspectBetween(longitudeOf(a, moment), longitudeOf(b, moment), 3),
                );
                const listed = skyAt(moment).aspects.map(({ planets }) => planets);

                expect(listed.sort()).toEqual(expected.sort());
            }),
            { ...QUICK, numRuns: 50 },
        );
    });
});
