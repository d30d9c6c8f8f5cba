import type { CalendarDate, Chart } from '@phaseleaf/astro';

import { WEEKLY_KINDS, WEEKLY_READINGS, type WeeklyKind } from '../../content/weeklyReadings';
import { groupsOf } from './groupsOf';
import { localDays, type LocalDay } from './localDays';
import { weekOf, type Span } from './spans';
import { exactTransits, toneOf, type DatedTransit } from './transits';

/** A day that a weekly reading says to go gently on. Ask avoids these, or owns up to them. */
export type GentleDay = { date: CalendarDate; reading: WeeklyKind };

/** A reading has at most one gentle day: the first on which the moon is hard on one of its planets. */
export function gentleTransitOf(
    kind: WeeklyKind,
    week: readonly LocalDay[],
    chart: Chart,
): DatedTransit | undefined {
    return exactTransits('Moon', WEEKLY_READINGS[kind].chartPlanets, week, chart).find(
        (transit) => toneOf(transit) === 'hard',
    );
}

/** Those of every week that the span touches. */
export function gentleDaysAround({ from, to }: Span, zone: string, chart: Chart): GentleDay[] {
    const weeks = groupsOf(7, localDays(weekOf(from).from, weekOf(to).to, zone));
    return weeks.flatMap((week) =>
        WEEKLY_KINDS.flatMap((reading) => {
            const transit = gentleTransitOf(reading, week, chart);
            return transit ? { date: transit.date, reading } : [];
        }),
    );
}
