import { moonEventsBetween } from '../src';
import swissQuarters from './fixtures/swissQuarters.generated.json';
import swissSignChanges from './fixtures/swissSignChanges.generated.json';

const events = moonEventsBetween(new Date('2025-01-01'), new Date('2029-01-01'));
const quarters = events.filter((event) => event.type === 'quarter');
const signChanges = events.filter((event) => event.type === 'signChange');

function worstErrorInSeconds(found: { at: number }[], reference: { utc: string }[]): number {
    const errors = reference.map(({ utc }, index) => (found[index]?.at ?? NaN) - Date.parse(utc));
    return Math.max(...errors.map(Math.abs)) / 1000;
}

describe('against Swiss Ephemeris, 2025 to 2028', () => {
    it('finds the same quarters in the same signs', () => {
        expect(quarters).toMatchObject(
            swissQuarters.rows.map(({ name, sign }) => ({ name, sign })),
        );
    });

    it('times every quarter within 60 seconds', () => {
        expect(worstErrorInSeconds(quarters, swissQuarters.rows)).toBeLessThanOrEqual(60);
    });

    it('finds the same sign changes', () => {
        expect(signChanges).toMatchObject(swissSignChanges.rows.map(({ sign }) => ({ sign })));
    });

    it('times every sign change within 30 seconds', () => {
        expect(worstErrorInSeconds(signChanges, swissSignChanges.rows)).toBeLessThanOrEqual(30);
    });
});
