import { readingPeriod } from '../../src/services/astrology/readingPeriod';

describe.each(['week', 'career', 'love'] as const)('a %s reading', (kind) => {
    test('lasts until Sunday', () => {
        expect(readingPeriod(kind, '2027-01-03', '1990-06-15')).toEqual({
            periodStart: '2026-12-28',
            periodEnd: '2027-01-03',
        });
    });

    test('renews on Monday', () => {
        expect(readingPeriod(kind, '2027-01-04', '1990-06-15').periodStart).toBe('2027-01-04');
    });
});

describe('a year reading', () => {
    test.each([
        ['2027-01-01', '2027-01-01'],
        ['2027-06-14', '2027-01-01'],
        ['2027-06-15', '2027-06-15'],
        ['2027-12-31', '2027-06-15'],
    ])('renews on 1 January and the birthday, so on %s it dates from %s', (today, start) => {
        expect(readingPeriod('year', today, '1990-06-15').periodStart).toBe(start);
    });

    test.each([
        ['2027-02-28', '2027-02-28'],
        ['2028-02-28', '2028-01-01'],
        ['2028-02-29', '2028-02-29'],
    ])('keeps a leap-day birthday in February, so on %s it dates from %s', (today, start) => {
        expect(readingPeriod('year', today, '1992-02-29').periodStart).toBe(start);
    });

    test.each([
        ['1990-01-03', '2027-01-02', '2027-12-31'],
        ['1990-12-30', '2027-12-31', '2028-12-29'],
    ])('covers twelve months for someone born on %s', (birthDate, today, end) => {
        expect(readingPeriod('year', today, birthDate).periodEnd).toBe(end);
    });
});
