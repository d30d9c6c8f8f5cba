import type { Planet } from '@phaseleaf/astro';

import { CAREER_LINES } from './careerLines';
import { LOVE_LINES } from './loveLines';
import type { GuidePlanet } from './placementLines';
import type { QuickPlanet } from './topics';
import type { WeeklyLines } from './transitLines';
import { WEEK_LINES } from './weekLines';

export const WEEKLY_KINDS = ['week', 'career', 'love'] as const;

export type WeeklyKind = (typeof WEEKLY_KINDS)[number];

type WeeklyReading = {
    lines: WeeklyLines;
    chartPlanets: readonly Planet[];
    /** The planet whose sign it follows. Without one, it follows the moon's phases. */
    guide?: GuidePlanet;
    retrograde: QuickPlanet;
};

/** No planet has the same part in two of these, so no two readings can say the same thing. */
export const WEEKLY_READINGS: Record<WeeklyKind, WeeklyReading> = {
    week: { lines: WEEK_LINES, chartPlanets: ['Sun', 'Moon'], retrograde: 'Mercury' },
    career: {
        lines: CAREER_LINES,
        chartPlanets: ['Mercury', 'Jupiter', 'Saturn'],
        guide: 'Mercury',
        retrograde: 'Mars',
    },
    love: {
        lines: LOVE_LINES,
        chartPlanets: ['Venus', 'Mars'],
        guide: 'Venus',
        retrograde: 'Venus',
    },
};

export const WEEKLY_SENTENCES = {
    follows: (planets: string) => `This reading follows ${planets}.`,
    goGently: (cause: string) => `Go gently, as ${cause}.`,
};
