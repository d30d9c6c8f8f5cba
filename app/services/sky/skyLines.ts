import type { Aspect, Planet, Sign } from '@phaseleaf/astro';

import { ASPECT_MEANINGS, type PlanetPair } from '@/content/aspectMeanings';
import { ASPECT_WORDING, MEANING_LEAD_INS } from '@/content/aspectWording';
import { MOON_SIGN_LINES } from '@/content/moonSignLines';
import { RETROGRADE_LINES } from '@/content/retrogradeLines';

export function moonSignLine(sign: Sign): string {
    return MOON_SIGN_LINES[sign];
}

export function retrogradeLine(planet: Planet): string {
    if (planet === 'Sun' || planet === 'Moon') {
        throw new RangeError(`The ${planet} is never retrograde`);
    }
    return RETROGRADE_LINES[planet];
}

export function aspectTitle({ planets, name }: Aspect): string {
    return `${subjectOf(planets)} ${ASPECT_WORDING[name].title}`;
}

export function aspectLine({ planets, name }: Aspect): string {
    const pair = pairOf(planets);
    const meanings = ASPECT_MEANINGS[pair];
    if (!meanings) throw new RangeError(`Not a pair of planets: ${pair}`);

    // The pair picks the wording, so cards differ from each other but not from visit to visit.
    const pairIndex = Object.keys(ASPECT_MEANINGS).indexOf(pair);
    const { mood, sightings } = ASPECT_WORDING[name];
    const sighting = sightings[pairIndex % sightings.length];
    const leadIn = MEANING_LEAD_INS[pairIndex % MEANING_LEAD_INS.length];
    return `${subjectOf(planets)} ${sighting}. ${leadIn} ${meanings[mood]}.`;
}

function pairOf([first, second]: Aspect['planets']): PlanetPair {
    const pair: PlanetPair = `${first} ${second}`;
    return pair in ASPECT_MEANINGS ? pair : `${second} ${first}`;
}

function subjectOf([first, second]: Aspect['planets']): string {
    const subject = `${nameOf(first)} and ${nameOf(second)}`;
    return subject.charAt(0).toUpperCase() + subject.slice(1);
}

function nameOf(planet: Planet): string {
    return planet === 'Sun' || planet === 'Moon' ? `the ${planet.toLowerCase()}` : planet;
}
