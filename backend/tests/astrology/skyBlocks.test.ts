import { isRetrograde, longitudeOf, PLANETS, angleBetween } from '@phaseleaf/astro';
import fc from 'fast-check';

import { isRetrogradeAt, longitudeAt } from '../../src/services/astrology/skyBlocks';
import { QUICK } from './support';

const anyPlanet = fc.constantFrom(...PLANETS);

/** More years than the cache holds, so that blocks are also dropped and worked out again. */
const anyMoment = fc.noBias(
    fc.date({ min: new Date('2026-01-01'), max: new Date('2034-01-01'), noInvalidDate: true }),
);

test('longitudes are within a tenth of a degree of the ephemeris', () => {
    fc.assert(
        fc.property(anyPlanet, anyMoment, (planet, moment) => {
            const error = angleBetween(
                longitudeOf(planet, moment),
                longitudeAt(planet, moment.getTime()),
            );
            expect(Math.abs(error)).toBeLessThan(0.1);
        }),
        QUICK,
    );
});

test('retrogrades agree with the ephemeris', () => {
    fc.assert(
        fc.property(anyPlanet, anyMoment, (planet, moment) => {
            expect(isRetrogradeAt(planet, moment.getTime())).toBe(isRetrograde(planet, moment));
        }),
        QUICK,
    );
});
