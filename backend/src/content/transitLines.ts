import type { Planet } from '@phaseleaf/astro';

export type Tone = 'easy' | 'hard';

/** What to make of a transit, by the passing planet and then the planet of the birth chart. */
export type TransitLines = Partial<Record<Planet, Partial<Record<Planet, Record<Tone, string>>>>>;

/** The words of a reading that is renewed every Monday. */
export type WeeklyLines = {
    transits: TransitLines;
    /** For a week with none of those transits. */
    quiet: string;
    /** For the days when the moon touches the chart. Successive weeks take them in turn. */
    moonDays: Record<Tone, readonly string[]>;
};
