import { PLANETS, type Aspect, type Planet, type Sign } from '@phaseleaf/astro';

import { ASPECT_MEANINGS } from '@/content/aspectMeanings';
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
    const [first, second] = planets;
    const meanings = ASPECT_MEANINGS[`${first} ${second}`] ?? ASPECT_MEANINGS[`${second} ${first}`];
    if (!meanings) throw new RangeError(`${first} makes no aspect to ${second}`);

    // The pair picks the wording, so cards differ from each other but not from visit to visit.
    const turn = PLANETS.indexOf(first) + PLANETS.indexOf(second);
    const { mood, sightings } = ASPECT_WORDING[name];
    const sighting = sightings[turn % sightings.length];
    const leadIn = MEANING_LEAD_INS[turn % MEANING_LEAD_INS.length];
    return `${subjectOf(planets)} ${sighting}. ${leadIn} ${meanings[mood]}.`;
}

function subjectOf([first, second]: Aspect['planets']): string {
    const subject = `${nameOf(first)} and ${nameOf(second)}`;
    return subject.charAt(0).toUpperCase() + subject.slice(1);
}

function nameOf(planet: Planet): string {
    return planet === 'Sun' || planet === 'Moon' ? `the ${planet.toLowerCase()}` : planet;
}
