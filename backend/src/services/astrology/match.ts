import { aspectBetween, type AspectName, type Chart, type Planet } from '@phaseleaf/astro';
import type { Match } from '@phaseleaf/contract';

import {
    AREA_LINES,
    LINK_NAMES,
    MATCH_TIPS,
    NO_LINK_LINE,
    UNLINKED_LINES,
    type MatchArea,
} from '../../content/matchLines';
import { degreesFrom } from './skyBlocks';
import { lineAt } from './wording';

type Pairing = { planets: [Planet, Planet]; name: string };
type Link = {
    area: MatchArea;
    name: string;
    aspect: AspectName | 'none';
    orb: number;
    score: number;
};

const PAIRINGS: Record<MatchArea, Pairing[]> = {
    emotion: [{ planets: ['Moon', 'Moon'], name: LINK_NAMES.moons }],
    communication: [{ planets: ['Mercury', 'Mercury'], name: LINK_NAMES.mercuries }],
    attraction: [
        { planets: ['Venus', 'Mars'], name: LINK_NAMES.venusAndMars },
        { planets: ['Mars', 'Venus'], name: LINK_NAMES.venusAndMars },
        { planets: ['Venus', 'Venus'], name: LINK_NAMES.venuses },
    ],
};

const MAX_ORB = 10;

/** Planets with no aspect score from 40 to 60, so only a square ranks below them. */
const ASPECT_SCORES: Record<AspectName, { widest: number; exact: number }> = {
    conjunction: { widest: 82, exact: 100 },
    trine: { widest: 78, exact: 97 },
    sextile: { widest: 72, exact: 90 },
    opposition: { widest: 61, exact: 72 },
    square: { widest: 38, exact: 12 },
};

const TIP_BELOW = 50;

export function matchCharts(a: Chart, b: Chart): Match {
    const emotion = closestLink('emotion', a, b);
    const communication = closestLink('communication', a, b);
    const attraction = closestLink('attraction', a, b);
    return {
        score: Math.round((emotion.score + communication.score + attraction.score) / 3),
        subScores: {
            emotion: emotion.score,
            communication: communication.score,
            attraction: attraction.score,
        },
        text: matchText([emotion, communication, attraction]),
    };
}

function closestLink(area: MatchArea, a: Chart, b: Chart): Link {
    const [closest] = PAIRINGS[area]
        .map(({ planets: [ofA, ofB], name }) => ({
            area,
            name,
            ...measure(a.longitudes[ofA], b.longitudes[ofB]),
        }))
        .sort((one, other) => one.orb - other.orb || other.score - one.score);
    return closest;
}

function measure(a: number, b: number): Pick<Link, 'aspect' | 'orb' | 'score'> {
    // In a fixed order, so that not even rounding depends on whose chart came first.
    const [low, high] = [Math.min(a, b), Math.max(a, b)];
    const aspect = aspectBetween(low, high, MAX_ORB);
    if (!aspect) return { aspect: 'none', orb: MAX_ORB, score: unlinkedScore(low, high) };

    const { widest, exact } = ASPECT_SCORES[aspect.name];
    const score = Math.round(exact + ((widest - exact) * aspect.orb) / MAX_ORB);
    return { aspect: aspect.name, orb: aspect.orb, score };
}

/** The agreeable angles are the multiples of 60°, and a near miss beats a wide one. */
function unlinkedScore(a: number, b: number): number {
    const past = Math.abs(degreesFrom(a, b)) % 60;
    return Math.round(70 - Math.min(past, 60 - past));
}

function matchText(links: Link[]): string {
    const ranked = [...links].sort((a, b) => b.score - a.score);
    const strongest = ranked.find(({ aspect }) => aspect !== 'none') ?? ranked[0];
    const weakest = ranked[ranked.length - 1];

    const passages = [strongest, ...ranked.filter((link) => link !== strongest)].map((link) => {
        const line = areaLine(link);
        return link === weakest && link.score < TIP_BELOW
            ? `${line} ${MATCH_TIPS[link.area]}`
            : line;
    });
    return [opening(strongest), ...passages].join(' ');
}

function areaLine({ area, aspect, score }: Link): string {
    return aspect === 'none' ? lineAt(UNLINKED_LINES[area], score) : AREA_LINES[area][aspect];
}

function opening({ aspect, name }: Link): string {
    if (aspect === 'none') return NO_LINK_LINE;
    return aspect === 'square'
        ? `Your strongest link is also your most testing, and runs ${name}.`
        : `Your strongest link runs ${name}.`;
}
