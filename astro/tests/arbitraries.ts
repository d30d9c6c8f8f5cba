import fc from 'fast-check';
import { tz } from 'moment-timezone';

import { addDays, daysBetween, type BirthPlace, type CalendarDate } from '../src';

/** Seeded, so that every run tries the same cases. */
export const QUICK = { seed: 2027, numRuns: 300 };

export const anyZone = fc.constantFrom(...tz.names());

export function anyDate(from: CalendarDate, to: CalendarDate): fc.Arbitrary<CalendarDate> {
    return fc.nat(daysBetween(from, to)).map((days) => addDays(from, days));
}

/** Evenly spread, where `fc.double` would crowd around zero. */
export function anyDegrees(min: number, max: number): fc.Arbitrary<number> {
    return fc.noBias(fc.nat(1e6)).map((step) => min + ((max - min) * step) / 1e6);
}

/** A place between two latitudes, in either hemisphere. */
export function anyPlace(minLatitude: number, maxLatitude: number): fc.Arbitrary<BirthPlace> {
    return fc.record({
        name: fc.constant('Anywhere'),
        lat: fc.oneof(anyDegrees(minLatitude, maxLatitude), anyDegrees(-maxLatitude, -minLatitude)),
        lon: anyDegrees(-180, 180),
        tz: anyZone,
    });
}
