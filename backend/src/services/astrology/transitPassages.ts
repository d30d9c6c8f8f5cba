import type { Chart, Planet } from '@phaseleaf/astro';

import { DATED_SENTENCES, type TransitLines } from '../../content/transitLines';
import type { LocalDay } from './localDays';
import { exactTransits, toneOf, type DatedTransit } from './transits';
import { capitalised, dateWithYear, explainedTransitClause, transitClause } from './wording';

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
export function transitPassages(transits: readonly DatedTransit[], lines: TransitLines): string[] {
    return transits.map(
        (transit, index) => `${datedSentence(transits, index)} ${adviceFor(transit, lines)}`,
    );
}

export function adviceFor(transit: DatedTransit, lines: TransitLines): string {
    return lines[transit.passing]?.[transit.natal]?.[toneOf(transit)] ?? '';
}

function datedSentence(transits: readonly DatedTransit[], index: number): string {
    const transit = transits[index];
    const isNew = transits.findIndex(({ natal }) => natal === transit.natal) === index;
    const clause = isNew ? explainedTransitClause(transit) : transitClause(transit);
    const date = dateWithYear(transit.date);

    if (transits[index - 1]?.date === transit.date) return DATED_SENTENCES.sameDate(clause);
    if (index % 2 === 0) return DATED_SENTENCES.dateFirst(clause, date);
    if (isNew) return DATED_SENTENCES.following(clause, date);
    return DATED_SENTENCES.dateLast(capitalised(clause), date);
}

function planetsIn(table: Partial<Record<Planet, unknown>> = {}): Planet[] {
    return Object.keys(table) as Planet[];
}
