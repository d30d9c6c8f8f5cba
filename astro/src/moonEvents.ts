import { Body, Illumination, MoonPhase } from 'astronomy-engine';

import { DAY_MS } from './calendarDate';
import { longitudeOf } from './planets';
import { findChanges, type ChangeSearch } from './search';
import { signAt, SIGNS, type Sign } from './signs';

export const QUARTER_NAMES = ['new', 'firstQuarter', 'full', 'lastQuarter'] as const;

export type QuarterName = (typeof QUARTER_NAMES)[number];

export type QuarterEvent = { type: 'quarter'; at: number; name: QuarterName; sign: Sign };
export type SignChangeEvent = { type: 'signChange'; at: number; sign: Sign };
/** The lit fraction at a UTC midnight. With these, a day's facts need no ephemeris at all. */
export type LightEvent = { type: 'light'; at: number; fraction: number };

/** Plain JSON, so that it can be stored. `at` is in milliseconds since 1970. */
export type MoonEvent = QuarterEvent | SignChangeEvent | LightEvent;

const QUARTER_SEARCH: ChangeSearch<QuarterName> = {
    angleAt: MoonPhase,
    values: QUARTER_NAMES,
    stepMs: 8 * DAY_MS,
};

const SIGN_SEARCH: ChangeSearch<Sign> = {
    angleAt: moonLongitudeAt,
    values: SIGNS,
    stepMs: 2.6 * DAY_MS,
};

/** The moon's events from `from` up to, but not including, `to`, in order. */
export function moonEventsBetween(from: Date, to: Date): MoonEvent[] {
    return [
        ...quartersBetween(from, to),
        ...signChangesBetween(from, to),
        ...lightBetween(from, to),
    ].sort((a, b) => a.at - b.at);
}

export function quartersBetween(from: Date, to: Date): QuarterEvent[] {
    return findChanges(QUARTER_SEARCH, from, to).map(({ moment, value }) => ({
        type: 'quarter',
        at: moment.getTime(),
        name: value,
        sign: signAt(moonLongitudeAt(moment)),
    }));
}

function signChangesBetween(from: Date, to: Date): SignChangeEvent[] {
    return findChanges(SIGN_SEARCH, from, to).map(({ moment, value }) => ({
        type: 'signChange',
        at: moment.getTime(),
        sign: value,
    }));
}

function lightBetween(from: Date, to: Date): LightEvent[] {
    const events: LightEvent[] = [];
    const firstMidnight = Math.ceil(from.getTime() / DAY_MS) * DAY_MS;
    for (let at = firstMidnight; at < to.getTime(); at += DAY_MS) {
        const fraction = Illumination(Body.Moon, new Date(at)).phase_fraction;
        events.push({ type: 'light', at, fraction });
    }
    return events;
}

function moonLongitudeAt(moment: Date): number {
    return longitudeOf('Moon', moment);
}
