import fc from 'fast-check';
import { tz } from 'moment-timezone';

import { addDays, daysBetween, type CalendarDate } from '../src';

/** Seeded, so that every run tries the same cases. */
export const QUICK = { seed: 2027, numRuns: 300 };

export const anyZone = fc.constantFrom(...tz.names());

export function anyDate(from: CalendarDate, to: CalendarDate): fc.Arbitrary<CalendarDate> {
    return fc.nat(daysBetween(from, to)).map((days) => addDays(from, days));
}
