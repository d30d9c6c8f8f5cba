import type { CalendarDate, MoonDay } from '@phaseleaf/astro';

import { REASON_LINES } from '../../content/reasonLines';
import { PHASE_WORDS, PLANET_GIFTS, SIGN_MOODS } from '../../content/skyWords';
import type { Topic } from '../../content/topics';
import type { Factor } from './dayFactors';
import { uniqueBy } from './uniqueBy';
import {
    capitalised,
    clockTime,
    explainedTransitClause,
    lineOfDay,
    type WallClock,
} from './wording';

type Reason = { points: number; text: string };

const MOST_TRANSITS = 2;

/** The strongest first, so that a drawback which the search could not avoid comes last. */
export function reasonsFor(
    factors: Factor[],
    moon: MoonDay,
    topic: Topic,
    clock: WallClock,
): string[] {
    const transits = transitReasons(factors, moon.date);

    // The Sun's sign says least, so it is told only when nothing else comes from the user's chart.
    const hasChartReason = transits.length > 0 || factors.some(({ kind }) => kind === 'house');
    const others = factors
        .filter(({ kind }) => kind !== 'sunSign' || !hasChartReason)
        .flatMap((factor) => {
            const text = reasonText(factor, moon, topic, clock);
            return text ? [{ points: factor.points, text }] : [];
        });

    return [...others, ...transits].sort(strongestFirst).map(({ text }) => text);
}

function reasonText(factor: Factor, moon: MoonDay, topic: Topic, clock: WallClock): string | null {
    switch (factor.kind) {
        case 'sign':
            return signReason(moon, topic, clock);
        case 'phase':
            return phaseReason(moon, topic);
        case 'house':
            return REASON_LINES.house(topic.house);
        case 'sunSign':
            return REASON_LINES.sunSign(factor.sign, factor.signsAway);
        case 'retrograde':
            return REASON_LINES.retrograde(factor.planet, factor.advice);
        case 'gentleDay':
            return REASON_LINES.gentleDay(capitalised(factor.reading));
        default:
            return null;
    }
}

function signReason({ moonSign, signChange }: MoonDay, topic: Topic, clock: WallClock): string {
    const character = topic.signs[moonSign];
    const meaning = character
        ? REASON_LINES.suitedSign(character)
        : REASON_LINES.otherSign(SIGN_MOODS[moonSign]);
    if (!signChange) return REASON_LINES.signAllDay(moonSign, meaning);

    const line = signChange.sign === moonSign ? REASON_LINES.signFrom : REASON_LINES.signUntil;
    return line(clockTime(signChange.moment, clock), moonSign, meaning);
}

function phaseReason({ phaseName, waxing }: MoonDay, topic: Topic): string {
    // A full moon is the peak for a topic that wants one, and the start of the waning for any other.
    const isRising = waxing || (phaseName === 'full' && topic.tide === 'full');
    return REASON_LINES.phase(PHASE_WORDS[phaseName], isRising ? topic.waxing : topic.waning);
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
