import type { Chart } from '@phaseleaf/astro';

import { QUARTER_LINES, quarterSentence } from '../../content/phaseLines';
import type { DayNote } from './dayNote';
import type { MoonlitDay } from './localDays';
import { housesOf } from './placements';
import { lineOfDay } from './wording';

/** The new, half and full moons of these days. */
export function quarterNotes(days: readonly MoonlitDay[], { risingSign }: Chart): DayNote[] {
    return days.flatMap(({ date, moon }) => {
        const lines = QUARTER_LINES[moon.phaseName];
        if (!lines) return [];
        const house = moon.lunation && risingSign && housesOf([moon.moonSign], risingSign);
        return {
            date,
            fact: quarterSentence(lines.event, moon.moonSign, house),
            advice: lineOfDay(lines.advice, date),
        };
    });
}
