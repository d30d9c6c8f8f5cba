import type { CalendarDate, Chart, Planet } from '@phaseleaf/astro';

import type { TransitLines } from '../../content/transitLines';
import type { LocalDay } from './localDays';
import { exactTransits, toneOf, type DatedTransit } from './transits';
import { capitalised, explainedTransitClause, transitClause } from './wording';

/** The transits of these days that `lines` has words for, in the table's order of planets. */
export function transitsWithLines(
    lines: TransitLines,
    days: readonly LocalDay[],
    chart: Chart,
): DatedTransit[] {
    return planetsIn(lines).flatMap((passing) =>
        exactTransits(passing, planetsIn(lines[passing]), days, chart),
    );
}

export function pairOf({ passing, natal }: DatedTransit): string {
    return `${passing} ${natal}`;
}

export function byDate(a: DatedTransit, b: DatedTransit): number {
    return a.date.localeCompare(b.date);
}

/**
 * For each transit, what happens and what to make of it. Neighbours differ in shape, and a
 * planet of the chart is explained only the first time.
 */
export function transitPassages(
    transits: readonly DatedTransit[],
    lines: TransitLines,
    sayWhen: (date: CalendarDate) => string,
): string[] {
    return transits.map((transit, index) => {
        const { passing, natal, date } = transit;
        const advice = lines[passing]?.[natal]?.[toneOf(transit)];
        const isNew = transits.findIndex((other) => other.natal === natal) === index;
        const clause = isNew ? explainedTransitClause(transit) : transitClause(transit);

        if (transits[index - 1]?.date === date) return `At the same time, ${clause}. ${advice}`;
        if (index % 2 === 0) return `${capitalised(sayWhen(date))}, ${clause}. ${advice}`;
        if (isNew) return `Then ${sayWhen(date)}, ${clause}. ${advice}`;
        return `${capitalised(clause)} ${sayWhen(date)}. ${advice}`;
    });
}

function planetsIn(table: Partial<Record<Planet, unknown>> = {}): Planet[] {
    return Object.keys(table) as Planet[];
}
