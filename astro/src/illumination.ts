import { DAY_MS } from './calendarDate';
import { cubicThrough } from './cubic';
import { firstFrom, isLight, lastBefore } from './eventLookup';
import type { MoonEvent } from './moonEvents';

/** The lit fraction, read off the cubic through the four nearest midnights. */
export function illuminationAt(timestamp: number, events: readonly MoonEvent[]): number {
    const previous = lastBefore(timestamp, events, isLight);
    const beforePrevious = lastBefore(previous.at, events, isLight);
    const next = firstFrom(timestamp, events, isLight);
    const afterNext = firstFrom(next.at + DAY_MS, events, isLight);

    const t = (timestamp - previous.at) / DAY_MS;
    const fraction = cubicThrough(
        [beforePrevious.fraction, previous.fraction, next.fraction, afterNext.fraction],
        t,
    );
    return Math.min(Math.max(fraction, 0), 1);
}
