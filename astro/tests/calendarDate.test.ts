import fc from 'fast-check';

import { addDays, addMonths, daysBetween, firstOfMonth, isCalendarDate, weekdayOf } from '../src';
import { anyDate, QUICK } from './arbitraries';

describe('isCalendarDate', () => {
    it.each(['2027-03-22', '2028-02-29', '1900-01-01'])('accepts %s', (text) => {
        expect(isCalendarDate(text)).toBe(true);
    });

    it.each(['', 'today', '2027-02-29', '2027-13-01', '2027-3-2', '2027-03-22T10:00'])(
        'refuses "%s"',
        (text) => {
            expect(isCalendarDate(text)).toBe(false);
        },
    );
});

describe('addDays', () => {
    it.each([
        ['2027-12-31', 1, '2028-01-01'],
        ['2028-03-01', -1, '2028-02-29'],
        ['2027-03-18', 366, '2028-03-18'],
    ])('moves %s by %i to %s', (date, days, expected) => {
        expect(addDays(date, days)).toBe(expected);
    });

    it('is undone by daysBetween', () => {
        fc.assert(
            fc.property(
                anyDate('1900-01-01', '2100-01-01'),
                fc.integer({ min: -999, max: 999 }),
                (date, days) => {
                    expect(daysBetween(date, addDays(date, days))).toBe(days);
                },
            ),
            QUICK,
        );
    });
});

describe('addMonths', () => {
    it('keeps the day across a new year', () => {
        expect(addMonths('2027-01-15', -2)).toBe('2026-11-15');
    });

    it('stops at the end of a shorter month', () => {
        expect(addMonths('2028-01-31', 1)).toBe('2028-02-29');
    });
});

it('finds the first of the month', () => {
    expect(firstOfMonth('2027-03-22')).toBe('2027-03-01');
});

it('counts weekdays from Sunday', () => {
    expect(['2027-03-21', '2027-03-22', '2027-03-27'].map(weekdayOf)).toEqual([0, 1, 6]);
});
