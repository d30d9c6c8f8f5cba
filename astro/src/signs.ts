import { sectorAt } from './angles';

export const SIGNS = [
    'Aries',
    'Taurus',
    'Gemini',
    'Cancer',
    'Leo',
    'Virgo',
    'Libra',
    'Scorpio',
    'Sagittarius',
    'Capricorn',
    'Aquarius',
    'Pisces',
] as const;

export type Sign = (typeof SIGNS)[number];

/** The tropical sign at an ecliptic longitude in degrees. */
export function signAt(longitude: number): Sign {
    return sectorAt(longitude, SIGNS);
}
