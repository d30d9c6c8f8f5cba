import { localTime, type CalendarDate, type MoonDay } from '@phaseleaf/astro';

import { HOUSES, PHASE_WORDS, PLANET_GIFTS, SIGN_MOODS } from '../../content/skyWords';
import type { Topic } from '../../content/topics';
import type { Factor } from './dayFactors';
import { uniqueBy } from './uniqueBy';
import { capitalised, explainedTransitClause, lineOfDay } from './wording';

type Reason = { points: number; text: string };

const MOST_TRANSITS = 2;

/** The strongest first, so that a drawback which the window could not avoid comes last. */
export function reasonsFor(factors: Factor[], moon: MoonDay, topic: Topic, zone: string): string[] {
    const skyReasons = factors.flatMap((factor) => {
        const text = skyReason(factor, moon, topic, zone);
        return text ? [{ points: factor.points, text }] : [];
    });
    return [...skyReasons, ...transitReasons(factors, moon.date)]
        .sort(strongestFirst)
        .map(({ text }) => text);
}

function skyReason(factor: Factor, moon: MoonDay, topic: Topic, zone: string): string | null {
    switch (factor.kind) {
        case 'sign':
            return signReason(moon, topic, zone);
        case 'phase':
            return phaseReason(moon, topic);
        case 'house': {
            const { ordinal, subject } = HOUSES[topic.house - 1];
            return `In your own chart, the moon is crossing the ${ordinal} house, the part that covers ${subject}.`;
        }
        case 'retrograde':
            return `${factor.planet} is retrograde (it seems to move backwards), so ${topic.retrogrades[factor.planet]}.`;
        default:
            return null;
    }
}

function signReason({ moonSign, signChange }: MoonDay, topic: Topic, zone: string): string {
    const meaning = topic.signs[moonSign] ?? `where the mood is ${SIGN_MOODS[moonSign]}`;
    if (!signChange) return `The moon spends the day in ${moonSign}, ${meaning}.`;

    const limit = signChange.sign === moonSign ? 'From' : 'Until';
    return `${limit} ${localTime(signChange.moment, zone)} the moon is in ${moonSign}, ${meaning}.`;
}

function phaseReason({ phaseName, waxing }: MoonDay, topic: Topic): string {
    // A full moon is the peak for a plan that wants one, and the start of the waning for any other.
    const isRising = waxing || (phaseName === 'full' && topic.tide === 'full');
    return `The day falls ${PHASE_WORDS[phaseName]}, ${isRising ? topic.waxing : topic.waning}.`;
}

function transitReasons(factors: Factor[], date: CalendarDate): Reason[] {
    const helpful = factors
        .filter((factor) => factor.kind === 'transit')
        .filter(({ points }) => points > 0)
        .sort(strongestFirst);
    const onePerPlanet = uniqueBy(helpful, ({ transit }) => transit.passing);
    return uniqueBy(onePerPlanet, ({ transit }) => transit.natal)
        .slice(0, MOST_TRANSITS)
        .map(({ points, transit }) => {
            const gift = lineOfDay(PLANET_GIFTS[transit.passing], date);
            return { points, text: `${capitalised(explainedTransitClause(transit))}. ${gift}` };
        });
}

function strongestFirst(a: { points: number }, b: { points: number }): number {
    return b.points - a.points;
}
