import { signAt, wholeSignHouse, type Chart, type Sign } from '@phaseleaf/astro';

import { PLACEMENTS, type GuidePlanet } from '../../content/placementLines';
import { HOUSES } from '../../content/skyWords';
import type { LocalDay } from './localDays';
import { isRetrogradeAt, longitudeAt } from './skyBlocks';
import { dateWithWeekday, dateWithYear, listOf } from './wording';

/** The signs and houses that a planet passes through in these days, and what it means there. */
export function placementPassage(
    planet: GuidePlanet,
    span: 'week' | 'year',
    days: readonly LocalDay[],
    chart: Chart,
): string {
    const { role, verb, signs: meanings } = PLACEMENTS[planet];
    const signWhen = (timestamp: number) => signAt(longitudeAt(planet, timestamp));
    const first = signWhen(days[0].start);
    const moveDays = days.filter(({ start, end }) => signWhen(start) !== signWhen(end));
    const signs = [...new Set([first, ...moveDays.map(({ end }) => signWhen(end))])];
    const houses = chart.risingSign && housesOf(signs, chart.risingSign);

    if (moveDays.length === 0) {
        const stay = `${planet}, ${role}, spends the ${span} in ${first}, where it ${verb} ${meanings[first]}.`;
        return houses ? `${stay} That puts it in ${houses}.` : stay;
    }

    const sayDate = span === 'week' ? dateWithWeekday : dateWithYear;
    const moves = moveDays.map(({ date, end }) => {
        const way = isRetrogradeAt(planet, end) ? 'back into' : 'into';
        return `${way} ${signWhen(end)} on ${sayDate(date)}`;
    });
    const later = signs.slice(1).map((sign) => `in ${sign}, ${meanings[sign]}`);
    const path = `${planet}, ${role}, moves from ${first} ${listOf(moves)}. In ${first} it ${verb} ${meanings[first]}; ${later.join('; ')}.`;
    return houses ? `${path} That takes it through ${houses}.` : path;
}

/** "your chart’s fourth house (home and roots)" */
export function housesOf(signs: readonly Sign[], risingSign: Sign): string {
    const houses = signs.map((sign) => HOUSES[wholeSignHouse(sign, risingSign) - 1]);
    return `your chart’s ${listOf(houses.map(({ ordinal, subject }) => `${ordinal} house (${subject})`))}`;
}
