import { aspectBetween, type AspectName, type Chart } from '@phaseleaf/astro';
import type { Match } from '@phaseleaf/contract';

import {
    AREA_LINES,
    MATCH_TIPS,
    PERSONAL_PLANETS,
    strongestLinkLine,
    UNLINKED_LINES,
    type MatchArea,
    type PersonalPlanet,
} from '../../content/matchLines';
import { lineAt } from './wording';

/** One planet from each chart, either way round. */
type Pairing = [PersonalPlanet, PersonalPlanet];

/** The aspect that two planets come nearest to, however wide its orb. */
type Link = { pairing: Pairing; aspect: AspectName; orb: number; score: number };

type AreaLink = Link & { area: MatchArea };

const AREA_PAIRINGS: Record<MatchArea, Pairing[]> = {
    emotion: [['Moon', 'Moon']],
    communication: [['Mercury', 'Mercury']],
    attraction: [
        ['Venus', 'Mars'],
        ['Venus', 'Venus'],
    ],
};

const ALL_PAIRINGS = PERSONAL_PLANETS.flatMap((first, index) =>
    PERSONAL_PLANETS.slice(index).map((second): Pairing => [first, second]),
);

const MAX_ORB = 10;

/** Planets that are out of orb score from 40 to 60, so only a square ranks below them. */
const ASPECT_SCORES: Record<AspectName, { widest: number; exact: number }> = {
    conjunction: { widest: 82, exact: 100 },
    trine: { widest: 78, exact: 97 },
    sextile: { widest: 72, exact: 90 },
    opposition: { widest: 61, exact: 72 },
    square: { widest: 38, exact: 12 },
};

const BEST_UNLINKED_SCORE = 60;

/** The weakest area gets a tip if it scores less than this. */
const TIP_BELOW = 50;

export function matchCharts(a: Chart, b: Chart): Match {
    const linkIn = (area: MatchArea) => ({ area, ...closestLink(AREA_PAIRINGS[area], a, b) });
    const emotion = linkIn('emotion');
    const communication = linkIn('communication');
    const attraction = linkIn('attraction');

    const ranked = [emotion, communication, attraction].sort(highestFirst);
    const linkedArea = ranked.find(({ orb }) => orb < MAX_ORB);
    const strongest = linkedArea ?? closestLink(ALL_PAIRINGS, a, b);
    const [highest, , weakest] = ranked;
    const opening = strongestLinkLine(strongest.pairing, strongest.aspect);

    return {
        score: Math.round((emotion.score + communication.score + attraction.score) / 3),
        subScores: {
            emotion: emotion.score,
            communication: communication.score,
            attraction: attraction.score,
        },
        text: `${opening} ${areaPassage(linkedArea ?? highest, weakest)}`,
    };
}

function closestLink(pairings: Pairing[], a: Chart, b: Chart): Link {
    const [closest] = pairings
        .flatMap((pairing) => [linkOf(pairing, a, b), linkOf(pairing, b, a)])
        .sort((one, other) => one.orb - other.orb || highestFirst(one, other));
    return closest;
}

function linkOf(pairing: Pairing, a: Chart, b: Chart): Link {
    // Whole degrees, or a friend could edit their own birth time until a score tips over, and read
    // off the other's to the minute.
    const first = Math.round(a.longitudes[pairing[0]]);
    const second = Math.round(b.longitudes[pairing[1]]);
    const { name: aspect, orb } = aspectBetween(first, second, Infinity)!;
    const score = orb < MAX_ORB ? aspectScore(aspect, orb) : unlinkedScore(first, second);
    return { pairing, aspect, orb, score };
}

function aspectScore(aspect: AspectName, orb: number): number {
    const { widest, exact } = ASPECT_SCORES[aspect];
    return Math.round(exact + ((widest - exact) * orb) / MAX_ORB);
}

/** The agreeable angles are the multiples of 60°. Each degree further from one costs a point. */
function unlinkedScore(first: number, second: number): number {
    const remainder = Math.abs(first - second) % 60;
    const degreesOff = Math.min(remainder, 60 - remainder);
    return BEST_UNLINKED_SCORE - (degreesOff - MAX_ORB);
}

function highestFirst(one: Link, other: Link): number {
    return other.score - one.score;
}

function areaPassage(leading: AreaLink, weakest: AreaLink): string {
    const lines = [areaLine(leading)];
    if (weakest !== leading) lines.push(areaLine(weakest));
    if (weakest.score < TIP_BELOW) lines.push(MATCH_TIPS[weakest.area]);
    return lines.join(' ');
}

function areaLine({ area, aspect, orb, score }: AreaLink): string {
    return orb < MAX_ORB ? AREA_LINES[area][aspect] : lineAt(UNLINKED_LINES[area], score);
}
