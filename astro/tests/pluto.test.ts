import { Body, Ecliptic, GeoVector } from 'astronomy-engine';
import fc from 'fast-check';

import { longitudeOf } from '../src';
import { angleBetween } from '../src/angles';
import { anyDate, QUICK } from './arbitraries';

function arcsecondsFromLibrary(date: string): number {
    const moment = new Date(date);
    const simulated = Ecliptic(GeoVector(Body.Pluto, moment, true)).elon;
    return Math.abs(angleBetween(simulated, longitudeOf('Pluto', moment))) * 3600;
}

it('keeps Pluto within an arcsecond of astronomy-engine from 1900 to 2100', () => {
    fc.assert(
        fc.property(anyDate('1900-01-01', '2100-12-31'), (date) => {
            expect(arcsecondsFromLibrary(date)).toBeLessThan(1);
        }),
        QUICK,
    );
});

it.each(['1850-01-01', '2150-01-01'])('still places Pluto on %s, beyond the table', (date) => {
    expect(arcsecondsFromLibrary(date)).toBeLessThan(1);
});
