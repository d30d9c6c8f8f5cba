import { DAY_MS, MINUTE_MS, type CalendarDate } from './calendarDate';
import type { ZoneRules } from './zoneRules';

/** A wall clock is a local date and time, held as the timestamp that reads the same in UTC. */
export function wallClockOf(date: CalendarDate, time: string): number {
    return Date.parse(`${date}T${time}:00Z`);
}

export function wallClockAt(timestamp: number, rules: ZoneRules): number {
    return timestamp + offsetAt(timestamp, rules);
}

export function timeShownAt(timestamp: number, rules: ZoneRules): string {
    return new Date(wallClockAt(timestamp, rules)).toISOString().slice(11, 16);
}

export function timestampsShowing(wallClock: number, rules: ZoneRules): number[] {
    const byEarlierOffset = timestampByEarlierOffset(wallClock, rules);
    const byLaterOffset = wallClock - offsetAt(wallClock + DAY_MS, rules);
    if (byEarlierOffset === byLaterOffset) return [byEarlierOffset];
    return [byEarlierOffset, byLaterOffset].filter((at) => wallClockAt(at, rules) === wallClock);
}

/** Reads a wall clock as if the clocks had not changed since the day before. */
export function timestampByEarlierOffset(wallClock: number, rules: ZoneRules): number {
    return wallClock - offsetAt(wallClock - DAY_MS, rules);
}

export function firstTimestampOf(date: CalendarDate, rules: ZoneRules): number {
    const midnight = Date.parse(date);
    const [first] = timestampsShowing(midnight, rules);
    if (first !== undefined) return first;

    const clockChanges = rules.untils.filter((change) => change < midnight + DAY_MS);
    return Math.max(...clockChanges);
}

/** Milliseconds ahead of UTC. moment-timezone counts minutes behind it. */
function offsetAt(timestamp: number, rules: ZoneRules): number {
    return -Math.round(rules.utcOffset(timestamp) * MINUTE_MS);
}
