import { signAt, wholeSignHouse, type Chart, type Sign } from '@phaseleaf/astro';

import { PLACEMENT_LINES, type GuidePlanet } from '../../content/placementLines';
import type { DayNote } from './dayNote';
import type { LocalDay } from './localDays';
import { isRetrogradeAt, longitudeAt } from './skyBlocks';
import { dateWithYear, listOf } from './wording';

/** The signs and houses that a planet passes through in the year, and what it means there. */
export function placementOfYear(
    planet: GuidePlanet,
    days: readonly LocalDay[],
    chart: Chart,
): string {
    const first = signWhen(planet, days[0].start);
    const changes = signChangesOf(planet, days);
    if (changes.length === 0) {
        return withHouses(PLACEMENT_LINES.stays(planet, 'year', first), planet, [first], chart);
    }

    const signs = [...new Set([first, ...changes.map(({ sign }) => sign)])];
    const moves = changes.map((change) =>
        PLACEMENT_LINES.datedMove(change, dateWithYear(change.date)),
    );
    return withHouses(PLACEMENT_LINES.travels(planet, signs, listOf(moves)), planet, signs, chart);
}

/** Where a planet starts the week. A move to another sign is told on its own day. */
export function placementOfWeek(
    planet: GuidePlanet,
    days: readonly LocalDay[],
    chart: Chart,
): string {
    const sign = signWhen(planet, days[0].start);
    const line =
        signChangesOf(planet, days).length > 0 ? PLACEMENT_LINES.starts : PLACEMENT_LINES.stays;
    return withHouses(line(planet, 'week', sign), planet, [sign], chart);
}

export function signChangeNotes(planet: GuidePlanet, days: readonly LocalDay[]): DayNote[] {
    return signChangesOf(planet, days).map((change) => ({
        date: change.date,
        fact: PLACEMENT_LINES.moves(planet, change),
        advice: PLACEMENT_LINES.meaningThere(planet, change.sign),
    }));
}

/** "your chart’s fourth house (home and roots)" */
export function housesOf(signs: readonly Sign[], risingSign: Sign): string {
    const houses = signs.map((sign) => PLACEMENT_LINES.house(wholeSignHouse(sign, risingSign)));
    return PLACEMENT_LINES.ofChart(listOf(houses));
}

function withHouses(
    text: string,
    planet: GuidePlanet,
    signs: Sign[],
    { risingSign }: Chart,
): string {
    if (!risingSign) return text;
    const line = signs.length > 1 ? PLACEMENT_LINES.throughHouses : PLACEMENT_LINES.inHouse;
    return `${text} ${line(planet, housesOf(signs, risingSign))}`;
}

function signChangesOf(planet: GuidePlanet, days: readonly LocalDay[]) {
    return days
        .filter(({ start, end }) => signWhen(planet, start) !== signWhen(planet, end))
        .map(({ date, end }) => ({
            date,
            sign: signWhen(planet, end),
            isBackwards: isRetrogradeAt(planet, end),
        }));
}

function signWhen(planet: GuidePlanet, timestamp: number): Sign {
    return signAt(longitudeAt(planet, timestamp));
}
