import {
    aspectBetween,
    signAt,
    SIGNS,
    weekdayOf,
    wholeSignHouse,
    type Chart,
    type MoonDay,
    type PhaseName,
    type Sign,
} from '@phaseleaf/astro';

import type { VisiblePlanet } from '../../content/skyWords';
import type { QuickPlanet, Topic } from '../../content/topics';
import type { WeeklyKind } from '../../content/weeklyReadings';
import type { GentleDay } from './gentleDays';
import type { MoonlitDay } from './localDays';
import { isRetrogradeAt, longitudeAt } from './skyBlocks';
import { toneOf, wellPlaced, type Transit } from './transits';

/** One thing that counts for or against a day. */
export type Factor = { points: number } & (
    | { kind: 'phase' | 'sign' | 'house' | 'weekend' }
    | { kind: 'sunSign'; sign: Sign; signsAway: number }
    | { kind: 'gentleDay'; reading: WeeklyKind }
    | { kind: 'retrograde'; planet: QuickPlanet; advice: string }
    | { kind: 'transit'; transit: Transit & { passing: VisiblePlanet } }
);

const PHASE_POINTS: Record<PhaseName, Record<Topic['tide'], number>> = {
    new: { growing: 1.5, full: 0, fading: 0 },
    waxingCrescent: { growing: 2.5, full: 1, fading: -1 },
    firstQuarter: { growing: 2, full: 1.5, fading: -1 },
    waxingGibbous: { growing: 2.5, full: 2.5, fading: -1 },
    full: { growing: 0, full: 3, fading: 0 },
    waningGibbous: { growing: -0.5, full: 0, fading: 1.5 },
    lastQuarter: { growing: -1, full: -1, fading: 2.5 },
    waningCrescent: { growing: -1, full: -1, fading: 2.5 },
};

const POINTS = {
    signAllDay: 3,
    signPartOfDay: 2,
    house: 1.5,
    gentleDay: -2,
    retrograde: -3,
    weekend: -4,
};

/** By how many signs the moon is from the chart's Sun. */
const SUN_SIGN_POINTS = [0.5, 0, 0.5, -0.5, 0.5, 0, -0.5];

/** A transit is worth `points` when exact at midday, and nothing once it is `orb` degrees off. */
const PASSING_PLANETS: readonly { passing: VisiblePlanet; orb: number; points: number }[] = [
    { passing: 'Moon', orb: 6, points: 2.5 },
    { passing: 'Sun', orb: 2, points: 2 },
    { passing: 'Mercury', orb: 2, points: 1.5 },
    { passing: 'Venus', orb: 2, points: 2.5 },
    { passing: 'Mars', orb: 2, points: 1.5 },
    { passing: 'Jupiter', orb: 2, points: 2 },
    { passing: 'Saturn', orb: 1, points: 1.5 },
];

const QUICK_PLANETS: readonly QuickPlanet[] = ['Mercury', 'Venus', 'Mars'];
const WEEKEND = [6, 0];

export function factorsOf(
    day: MoonlitDay,
    topic: Topic,
    chart: Chart,
    gentleDays: readonly GentleDay[],
): Factor[] {
    const { moon } = day;
    const factors: Factor[] = [
        { kind: 'sign', points: signPoints(moon, topic) },
        { kind: 'phase', points: PHASE_POINTS[moon.phaseName][topic.tide] },
        sunSignFactor(moon, chart),
        ...transitFactors(day, topic, chart),
    ];
    const gentle = gentleDays.find(({ date }) => date === day.date);
    if (gentle) {
        factors.push({ kind: 'gentleDay', points: POINTS.gentleDay, reading: gentle.reading });
    }
    if (chart.risingSign && wholeSignHouse(moon.moonSign, chart.risingSign) === topic.house) {
        factors.push({ kind: 'house', points: POINTS.house });
    }
    if (topic.needsWeekday && WEEKEND.includes(weekdayOf(day.date))) {
        factors.push({ kind: 'weekend', points: POINTS.weekend });
    }
    for (const planet of QUICK_PLANETS) {
        const advice = topic.retrogrades[planet];
        if (advice && isRetrogradeAt(planet, day.middle)) {
            factors.push({ kind: 'retrograde', points: POINTS.retrograde, planet, advice });
        }
    }
    return factors;
}

function signPoints({ moonSign, signChange }: MoonDay, topic: Topic): number {
    if (!topic.signs[moonSign]) return 0;
    return signChange ? POINTS.signPartOfDay : POINTS.signAllDay;
}

function sunSignFactor({ moonSign }: MoonDay, chart: Chart): Factor {
    const sign = signAt(chart.longitudes.Sun);
    const apart = Math.abs(SIGNS.indexOf(moonSign) - SIGNS.indexOf(sign));
    const signsAway = Math.min(apart, SIGNS.length - apart);
    return { kind: 'sunSign', points: SUN_SIGN_POINTS[signsAway], sign, signsAway };
}

function transitFactors(day: MoonlitDay, topic: Topic, chart: Chart): Factor[] {
    const targets = wellPlaced(topic.chartPlanets, chart);
    const factors: Factor[] = [];
    for (const { passing, orb, points } of PASSING_PLANETS) {
        const longitude = longitudeAt(passing, day.middle);
        for (const natal of targets) {
            const aspect = aspectBetween(longitude, chart.longitudes[natal], orb);
            if (!aspect) continue;
            const transit = { passing, natal, aspect: aspect.name };
            const strength = points * (1 - aspect.orb / orb);
            factors.push({
                kind: 'transit',
                points: toneOf(transit) === 'easy' ? strength : -strength,
                transit,
            });
        }
    }
    return factors;
}
