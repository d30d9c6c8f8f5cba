import { DAY_MS } from './calendarDate';
import { quartersBetween, type MoonEvent, type QuarterEvent } from './moonEvents';
import type { Sign } from './signs';

type LunationKind = 'new' | 'full';
type LunationEvent = QuarterEvent & { name: LunationKind };

/**
 * One new or full moon. Its id, such as `full-336`, holds Meeus's lunation number instead of a
 * date or time, so neither travel nor a better ephemeris can change it.
 */
export type Lunation = { id: string; kind: LunationKind; moment: Date; sign: Sign };

// Lunation 0 and the mean month, from Meeus, Astronomical Algorithms, formula 49.1.
const FIRST_MEAN_NEW_MOON = Date.parse('2000-01-06T14:20:38Z');
const MEAN_MONTH_MS = 29.530588861 * DAY_MS;

/** A true new or full moon falls within about 15 hours of the mean one. */
const SEARCH_MARGIN_MS = DAY_MS;

/** About two centuries on either side of 2000. */
const FURTHEST_NUMBER = 2500;

const ID_PATTERN = /^(new|full)-(0|-?[1-9]\d*)$/;

export function isLunation(event: MoonEvent): event is LunationEvent {
    return event.type === 'quarter' && (event.name === 'new' || event.name === 'full');
}

export function lunationOf({ name: kind, at, sign }: LunationEvent): Lunation {
    const moment = new Date(at);
    return { id: `${kind}-${lunationNumber(kind, moment)}`, kind, moment, sign };
}

/** A full moon shares its number with the new moon before it. */
export function lunationNumber(kind: LunationKind, moment: Date): number {
    return Math.round((moment.getTime() - meanTimestamp(kind, 0)) / MEAN_MONTH_MS);
}

export function lunationById(id: string): Lunation | null {
    const match = ID_PATTERN.exec(id);
    if (!match) return null;
    const number = Number(match[2]);
    if (Math.abs(number) > FURTHEST_NUMBER) return null;

    const mean = meanTimestamp(match[1] === 'new' ? 'new' : 'full', number);
    const quarters = quartersBetween(
        new Date(mean - SEARCH_MARGIN_MS),
        new Date(mean + SEARCH_MARGIN_MS),
    );
    return lunationsIn(quarters)[0] ?? null;
}

export function lunationsIn(events: readonly MoonEvent[]): Lunation[] {
    return events.filter(isLunation).map(lunationOf);
}

/** The ids of the moons between two timestamps, and of any that may lie just outside them. */
export function lunationIdsAround(from: number, to: number): string[] {
    const last = halfMonthsAt(to + SEARCH_MARGIN_MS);
    const ids: string[] = [];
    for (let count = Math.ceil(halfMonthsAt(from - SEARCH_MARGIN_MS)); count <= last; count++) {
        ids.push(idAfterHalfMonths(count));
    }
    return ids;
}

/** The id of the moon before or after this one, which is of the other kind. */
export function adjacentLunationId({ moment }: Lunation, step: 1 | -1): string {
    return idAfterHalfMonths(Math.round(halfMonthsAt(moment.getTime())) + step);
}

/** Mean half months since lunation 0. New moons fall near the even numbers, full near the odd. */
function halfMonthsAt(timestamp: number): number {
    return (timestamp - FIRST_MEAN_NEW_MOON) / (MEAN_MONTH_MS / 2);
}

function idAfterHalfMonths(count: number): string {
    return `${count % 2 === 0 ? 'new' : 'full'}-${Math.floor(count / 2)}`;
}

function meanTimestamp(kind: LunationKind, number: number): number {
    return FIRST_MEAN_NEW_MOON + (kind === 'new' ? number : number + 0.5) * MEAN_MONTH_MS;
}
