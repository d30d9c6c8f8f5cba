import type {
    LightEvent,
    MoonEvent,
    QuarterEvent,
    QuarterName,
    SignChangeEvent,
} from './moonEvents';

type Matcher<Found extends MoonEvent> = (event: MoonEvent) => event is Found;

export function isQuarter(event: MoonEvent): event is QuarterEvent {
    return event.type === 'quarter';
}

export function isFullMoon(event: MoonEvent): event is QuarterEvent & { name: 'full' } {
    return event.type === 'quarter' && event.name === 'full';
}

export function isSignChange(event: MoonEvent): event is SignChangeEvent {
    return event.type === 'signChange';
}

export function isLight(event: MoonEvent): event is LightEvent {
    return event.type === 'light';
}

/** The first matching event at or after `timestamp`. */
export function firstFrom<Found extends MoonEvent>(
    timestamp: number,
    events: readonly MoonEvent[],
    matches: Matcher<Found>,
): Found {
    for (let index = countBefore(timestamp, events); index < events.length; index++) {
        const event = events[index];
        if (event && matches(event)) return event;
    }
    throw notCovered(timestamp);
}

/** The last matching event before `timestamp`. */
export function lastBefore<Found extends MoonEvent>(
    timestamp: number,
    events: readonly MoonEvent[],
    matches: Matcher<Found>,
): Found {
    for (let index = countBefore(timestamp, events) - 1; index >= 0; index--) {
        const event = events[index];
        if (event && matches(event)) return event;
    }
    throw notCovered(timestamp);
}

export function quartersAfter(
    moment: Date,
    events: readonly MoonEvent[],
): { name: QuarterName; moment: Date }[] {
    return events
        .filter(isQuarter)
        .filter((quarter) => quarter.at > moment.getTime())
        .map((quarter) => ({ name: quarter.name, moment: new Date(quarter.at) }));
}

/** A binary search, since events are in order. */
function countBefore(timestamp: number, events: readonly MoonEvent[]): number {
    let low = 0;
    let high = events.length;
    while (low < high) {
        const middle = Math.floor((low + high) / 2);
        const event = events[middle];
        if (event && event.at < timestamp) low = middle + 1;
        else high = middle;
    }
    return low;
}

function notCovered(timestamp: number): RangeError {
    const moment = new Date(timestamp).toISOString();
    return new RangeError(`The moon events do not reach far enough around ${moment}`);
}
