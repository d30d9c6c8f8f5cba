import type { Planet, Sign } from '@phaseleaf/astro';

export type Tone = 'easy' | 'hard';

/** What to make of a transit, by the passing planet and then the planet of the birth chart. */
export type TransitLines = Partial<Record<Planet, Partial<Record<Planet, Record<Tone, string>>>>>;

/** The words of a reading that is renewed every Monday. */
export type WeeklyLines = {
    transits: TransitLines;
    /** For the days when the moon touches the chart. There are more easy ones than a week has days. */
    moonDays: Record<Tone, readonly string[]>;
    /** For any other day. There are three for each sign, since the moon can stay for three days. */
    moonSigns: Record<Sign, readonly [string, string, string]>;
};

/** The ways in which a Year reading dates a transit. */
export const DATED_SENTENCES = {
    sameDate: (clause: string) => `At the same time, ${clause}.`,
    dateFirst: (clause: string, date: string) => `Around ${date}, ${clause}.`,
    following: (clause: string, date: string) => `Then around ${date}, ${clause}.`,
    dateLast: (clause: string, date: string) => `${clause} around ${date}.`,
};
