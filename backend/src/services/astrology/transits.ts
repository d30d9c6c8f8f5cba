import {
    aspectBetween,
    angleBetween,
    type AspectName,
    type CalendarDate,
    type Chart,
    type Planet,
} from '@phaseleaf/astro';

import type { Tone } from '../../content/transitLines';
import type { LocalDay } from './localDays';
import { longitudeAt } from './skyBlocks';

/** A planet in the sky (`passing`) at an angle to a planet of the birth chart (`natal`). */
export type Transit = { passing: Planet; natal: Planet; aspect: AspectName };

export type DatedTransit = Transit & { date: CalendarDate };

const GENTLE_PLANETS: readonly Planet[] = ['Sun', 'Moon', 'Mercury', 'Venus', 'Jupiter'];

export function toneOf({ passing, aspect }: Transit): Tone {
    if (aspect === 'conjunction') return GENTLE_PLANETS.includes(passing) ? 'easy' : 'hard';
    return aspect === 'sextile' || aspect === 'trine' ? 'easy' : 'hard';
}

/** Without a birth time the chart's Moon may be seven degrees out, too far to date anything by. */
export function wellPlaced(planets: readonly Planet[], chart: Chart): readonly Planet[] {
    return chart.ascendant === null ? planets.filter((planet) => planet !== 'Moon') : planets;
}

/** Each transit on the day when it is exact, in order of date. */
export function exactTransits(
    passing: Planet,
    natalPlanets: readonly Planet[],
    days: readonly LocalDay[],
    chart: Chart,
): DatedTransit[] {
    const targets = wellPlaced(natalPlanets, chart);
    const transits: DatedTransit[] = [];
    for (const { date, start, end } of days) {
        const from = longitudeAt(passing, start);
        const halfStep = angleBetween(from, longitudeAt(passing, end)) / 2;
        const halfway = (from + halfStep + 360) % 360;
        for (const natal of targets) {
            // An angle within half a step of the halfway point is crossed during the day.
            const aspect = aspectBetween(halfway, chart.longitudes[natal], Math.abs(halfStep));
            if (aspect) transits.push({ passing, natal, aspect: aspect.name, date });
        }
    }
    return transits;
}
