import { daysBetween, type CalendarDate, type Planet } from '@phaseleaf/astro';

import { ASPECT_VERBS, CHART_MEANINGS } from '../../content/skyWords';
import type { Transit } from './transits';

const WEEKDAY = new Intl.DateTimeFormat('en-GB', { weekday: 'long', timeZone: 'UTC' });
const DAY_AND_MONTH = new Intl.DateTimeFormat('en-GB', {
    day: 'numeric',
    month: 'long',
    timeZone: 'UTC',
});
const LIST = new Intl.ListFormat('en-GB');

const A_MONDAY = '1900-01-01';

/** "Tuesday 12 January" */
export function dateWithWeekday(date: CalendarDate): string {
    return `${WEEKDAY.format(new Date(date))} ${DAY_AND_MONTH.format(new Date(date))}`;
}

/** "12 January 2027" */
export function dateWithYear(date: CalendarDate): string {
    return `${DAY_AND_MONTH.format(new Date(date))} ${date.slice(0, 4)}`;
}

/** "from 9 February to 3 March 2027" */
export function dateSpan(from: CalendarDate, to: CalendarDate): string {
    const sameYear = from.slice(0, 4) === to.slice(0, 4);
    return `from ${sameYear ? DAY_AND_MONTH.format(new Date(from)) : dateWithYear(from)} to ${dateWithYear(to)}`;
}

export function listOf(items: readonly string[]): string {
    return LIST.format(items);
}

export function capitalised(text: string): string {
    return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "the moon stands opposite your Venus" */
export function transitClause({ passing, aspect, natal }: Transit): string {
    const whose = passing === natal ? 'your own' : 'your';
    return `${nameInSky(passing)} ${ASPECT_VERBS[aspect]} ${whose} ${natal}`;
}

/** "the moon stands opposite your Mars, the source of your drive" */
export function explainedTransitClause(transit: Transit): string {
    return `${transitClause(transit)}, ${CHART_MEANINGS[transit.natal]}`;
}

/** Counts round and round the lines. */
export function lineAt(lines: readonly string[], count: number): string {
    return lines[count % lines.length];
}

export function lineOfDay(lines: readonly string[], date: CalendarDate): string {
    return lineAt(lines, daysBetween(A_MONDAY, date));
}

/** Takes the lines in turn, so that no two weeks running have the same one. */
export function lineOfWeek(lines: readonly string[], date: CalendarDate): string {
    return lineAt(lines, Math.floor(daysBetween(A_MONDAY, date) / 7));
}

function nameInSky(planet: Planet): string {
    return planet === 'Sun' || planet === 'Moon' ? `the ${planet.toLowerCase()}` : planet;
}
