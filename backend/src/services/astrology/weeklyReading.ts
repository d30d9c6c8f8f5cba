import type { Chart, PhaseName, Planet } from '@phaseleaf/astro';
import type { ReadingKind } from '@phaseleaf/contract';

import { CAREER_LINES } from '../../content/careerLines';
import { LOVE_LINES } from '../../content/loveLines';
import { PHASE_LINES } from '../../content/phaseLines';
import type { GuidePlanet } from '../../content/placementLines';
import type { QuickPlanet } from '../../content/topics';
import type { WeeklyLines } from '../../content/transitLines';
import { WEEK_LINES } from '../../content/weekLines';
import type { MoonlitDay } from './localDays';
import { housesOf, placementPassage } from './placements';
import { retrogradeOfWeek } from './retrogrades';
import { byDate, pairOf, transitPassages, transitsWithLines } from './transitPassages';
import { exactTransits, toneOf, type DatedTransit } from './transits';
import { uniqueBy } from './uniqueBy';
import { dateWithWeekday, lineOfWeek, transitClause } from './wording';

type WeeklyKind = Exclude<ReadingKind, 'year'>;

type Focus = {
    lines: WeeklyLines;
    /** The planet whose sign opens the reading. Without one, the moon's phase does. */
    guide?: GuidePlanet;
    /** The planets of the chart from which the moon picks out an easy and a hard day. */
    moonTargets: readonly Planet[];
    retrogrades: readonly QuickPlanet[];
};

const FOCUS: Record<WeeklyKind, Focus> = {
    week: { lines: WEEK_LINES, moonTargets: ['Sun', 'Moon'], retrogrades: ['Mercury'] },
    career: {
        lines: CAREER_LINES,
        guide: 'Mercury',
        moonTargets: ['Saturn', 'Mercury'],
        retrogrades: ['Mercury', 'Mars'],
    },
    love: {
        lines: LOVE_LINES,
        guide: 'Venus',
        moonTargets: ['Venus', 'Mars'],
        retrogrades: ['Venus'],
    },
};

const HALF_MOONS: readonly PhaseName[] = ['firstQuarter', 'lastQuarter'];
const MOST_TRANSITS = 3;

export function weeklyParagraphs(kind: WeeklyKind, days: MoonlitDay[], chart: Chart): string[] {
    const focus = FOCUS[kind];
    const { lines, guide, retrogrades } = focus;
    const transits = uniqueBy(transitsWithLines(lines.transits, days, chart), pairOf)
        .slice(0, MOST_TRANSITS)
        .sort(byDate);
    const passages = transitPassages(
        transits,
        lines.transits,
        (date) => `on ${dateWithWeekday(date)}`,
    );

    return [
        guide ? placementPassage(guide, 'week', days, chart) : phasePassage(days, chart),
        passages.length > 0 ? passages.join(' ') : lines.quiet,
        moonDaysPassage(focus, transits, days, chart),
        retrogrades
            .map((planet) => retrogradeOfWeek(planet, days))
            .join(' ')
            .trim(),
    ];
}

function phasePassage(days: MoonlitDay[], { risingSign }: Chart): string {
    const quarterDay =
        days.find(({ moon }) => moon.lunation) ??
        days.find(({ moon }) => HALF_MOONS.includes(moon.phaseName));
    const { date, moon } = quarterDay ?? days[0];
    const { event, advice } = PHASE_LINES[moon.phaseName];
    const line = lineOfWeek(advice, days[0].date);

    if (!quarterDay) return `${event} all week. ${line}`;
    if (!moon.lunation) return `${event} on ${dateWithWeekday(date)}. ${line}`;

    const house = risingSign ? `, in ${housesOf([moon.moonSign], risingSign)}` : '';
    return `${event} in ${moon.moonSign} on ${dateWithWeekday(date)}${house}. ${line}`;
}

function moonDaysPassage(
    { lines, moonTargets }: Focus,
    told: DatedTransit[],
    days: MoonlitDay[],
    chart: Chart,
): string {
    // A day already called easy must not be called hard a paragraph later, nor the reverse.
    const agreeing = exactTransits('Moon', moonTargets, days, chart).filter((transit) =>
        told.every((other) => other.date !== transit.date || toneOf(other) === toneOf(transit)),
    );
    const onePerDay = uniqueBy(agreeing, ({ date }) => date);

    return uniqueBy(onePerDay, toneOf)
        .map((transit) => {
            const tone = toneOf(transit);
            const date = dateWithWeekday(transit.date);
            const opening =
                tone === 'easy'
                    ? `${date} has an easy feel, as ${transitClause(transit)}.`
                    : `Go gently on ${date}, when ${transitClause(transit)}.`;
            return `${opening} ${lineOfWeek(lines.moonDays[tone], days[0].date)}`;
        })
        .join(' ');
}
