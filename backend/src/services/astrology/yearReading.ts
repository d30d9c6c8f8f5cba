import { localDate, lunationsIn, angleBetween, type Chart, type Lunation } from '@phaseleaf/astro';

import { ownNewMoonLines, SLOW_TRANSITS } from '../../content/yearLines';
import { groupsOf } from './groupsOf';
import type { LocalDay } from './localDays';
import { placementOfYear } from './placements';
import { mercuryRetrogradesOfYear } from './retrogrades';
import { longitudeAt, moonEventsCovering } from './skyBlocks';
import { byDate, pairOf, transitPassages, transitsWithLines } from './transitPassages';
import type { DatedTransit } from './transits';
import { uniqueBy } from './uniqueBy';
import { dateWithYear } from './wording';

/** A third of a year. */
const PART_DAYS = 122;
const TRANSITS_A_PART = 2;

export function yearParagraphs(days: LocalDay[], chart: Chart, zone: string): string[] {
    const passages = transitPassages(transitsAcrossYear(days, chart), SLOW_TRANSITS);
    return [
        placementOfYear('Jupiter', days, chart),
        placementOfYear('Saturn', days, chart),
        ...groupsOf(TRANSITS_A_PART, passages).map((group) => group.join(' ')),
        ownNewMoonPassage(days, chart, zone),
        mercuryRetrogradesOfYear(days),
    ];
}

/** Chosen from each part of the year, so that someone who reads it late still has dates ahead. */
function transitsAcrossYear(days: LocalDay[], chart: Chart): DatedTransit[] {
    const chosen: DatedTransit[] = [];
    for (const part of groupsOf(PART_DAYS, days)) {
        const told = chosen.map(pairOf);
        const untold = transitsWithLines(SLOW_TRANSITS, part, chart).filter(
            (transit) => !told.includes(pairOf(transit)),
        );
        chosen.push(...uniqueBy(untold, ({ passing }) => passing).slice(0, TRANSITS_A_PART));
    }
    return chosen.sort(byDate);
}

function ownNewMoonPassage(days: LocalDay[], chart: Chart, zone: string): string {
    const { start } = days[0];
    const { end } = days[days.length - 1];
    const distance = ({ moment }: Lunation) =>
        Math.abs(angleBetween(chart.longitudes.Sun, longitudeAt('Sun', moment.getTime())));

    const events = moonEventsCovering(start, end).filter(({ at }) => start <= at && at < end);
    const [nearest] = lunationsIn(events)
        .filter(({ kind }) => kind === 'new')
        .sort((a, b) => distance(a) - distance(b));
    const date = dateWithYear(localDate(nearest.moment, zone));
    return ownNewMoonLines(date, nearest.sign);
}
