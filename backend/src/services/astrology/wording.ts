import { daysBetween, localTime, type CalendarDate, type Planet } from '@phaseleaf/astro';

import { ASPECT_VERBS, CHART_MEANINGS } from '../../content/skyWords';
import type { Transit } from './transits';

const WEEKDAY = new Intl.DateTimeFormat('en-GB', { weekday: 'long', timeZone: 'UTC' });
const DAY_AND_MONTH = new Intl.DateTimeFormat('en-GB', {
    day: 'numeric',
    month: 'long',
    timeZone: 'UTC',
});
const TWELVE_HOURS = new Intl.DateTimeFormat('en-GB', {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: 'h12',
    timeZone: 'UTC',
});
const LIST = new Intl.ListFormat('en-GB');

const FIRST_DAY = '1900-01-01';

export type WallClock = { zone: string; uses24Hours: boolean };

/** "15:05" or "3:05 pm" */
export function clockTime(moment: Date, { zone, uses24Hours }: WallClock): string {
    const time = localTime(moment, zone);
    return uses24Hours ? time : TWELVE_HOURS.format(new Date(`${FIRST_DAY}T${time}Z`));
}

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

/** After the last line, the count starts again at the first. */
export function lineAt(lines: readonly string[], count: number): string {
    return lines[count % lines.length];
}

/** Each day has the next line, so none comes back until all the others have had their day. */
export function lineOfDay(lines: readonly string[], date: CalendarDate): string {
    return lineAt(lines, daysBetween(FIRST_DAY, date));
}

function nameInSky(planet: Planet): string {
    return planet === 'Sun' || planet === 'Moon' ? `the ${planet.toLowerCase()}` : planet;
}
