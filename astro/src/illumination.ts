import { DAY_MS } from './calendarDate';
import { firstFrom, isLight, lastBefore } from './eventLookup';
import type { MoonEvent } from './moonEvents';

/** The lit fraction, read off the cubic (in Lagrange's form) through the four nearest midnights. */
export function illuminationAt(timestamp: number, events: readonly MoonEvent[]): number {
    const previous = lastBefore(timestamp, events, isLight);
    const beforePrevious = lastBefore(previous.at, events, isLight);
    const next = firstFrom(timestamp, events, isLight);
    const afterNext = firstFrom(next.at + DAY_MS, events, isLight);

    const t = (timestamp - previous.at) / DAY_MS;
    const fraction =
        (-beforePrevious.fraction * t * (t - 1) * (t - 2)) / 6 +
        (previous.fraction * (t + 1) * (t - 1) * (t - 2)) / 2 -
        (next.fraction * (t + 1) * t * (t - 2)) / 2 +
        (afterNext.fraction * (t + 1) * t * (t - 1)) / 6;
    return Math.min(Math.max(fraction, 0), 1);
}
