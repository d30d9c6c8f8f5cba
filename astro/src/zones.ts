import { tz, type MomentZone } from 'moment-timezone';

import { DAY_MS, MINUTE_MS, utcDateAt, type CalendarDate } from './calendarDate';
import SOUTHERN_ZONES from './southernZones.generated.json';

export type Hemisphere = 'north' | 'south';

export function isZone(name: string): boolean {
    return tz.zone(name) !== null;
}

/** Where the zone's main city lies. A zone without one, such as UTC, counts as northern. */
export function hemisphereOf(zone: string): Hemisphere {
    return SOUTHERN_ZONES.includes(zone) ? 'south' : 'north';
}

export function localDate(moment: Date, zone: string): CalendarDate {
    return utcDateAt(wallClockAt(moment.getTime(), rulesOf(zone)));
}

/** `HH:MM`, cut to the minute so that no time rounds into the next day. */
export function localTime(moment: Date, zone: string): string {
    return new Date(wallClockAt(moment.getTime(), rulesOf(zone))).toISOString().slice(11, 16);
}

/** Every moment at which the clocks show `HH:MM`: none if they skip it, two if they repeat it. */
export function momentsAt(date: CalendarDate, time: string, zone: string): Date[] {
    return timestampsShowing(wallClockOf(date, time), rulesOf(zone)).map((at) => new Date(at));
}

/** A repeated time is its first occurrence. A skipped one is read with the earlier offset. */
export function momentAt(date: CalendarDate, time: string, zone: string): Date {
    const rules = rulesOf(zone);
    const wallClock = wallClockOf(date, time);
    const [first] = timestampsShowing(wallClock, rules);
    return new Date(first ?? wallClock - offsetAt(wallClock - DAY_MS, rules));
}

/** Midnight, or where the clocks skip midnight, the moment at which they jump. */
export function startOfDay(date: CalendarDate, zone: string): Date {
    const rules = rulesOf(zone);
    const midnight = Date.parse(date);
    const [first] = timestampsShowing(midnight, rules);
    if (first !== undefined) return new Date(first);

    const clockChanges = rules.untils.filter((change) => change < midnight + DAY_MS);
    return new Date(Math.max(...clockChanges));
}

function rulesOf(zone: string): MomentZone {
    const rules = tz.zone(zone);
    if (!rules) throw new RangeError(`Unknown time zone: ${zone}`);
    return rules;
}

/** Milliseconds ahead of UTC. moment-timezone counts minutes behind it. */
function offsetAt(timestamp: number, rules: MomentZone): number {
    return -Math.round(rules.utcOffset(timestamp) * MINUTE_MS);
}

/** A wall clock is a local date and time, held as the timestamp that reads the same in UTC. */
function wallClockOf(date: CalendarDate, time: string): number {
    return Date.parse(`${date}T${time}:00Z`);
}

function wallClockAt(timestamp: number, rules: MomentZone): number {
    return timestamp + offsetAt(timestamp, rules);
}

function timestampsShowing(wallClock: number, rules: MomentZone): number[] {
    const byEarlierOffset = wallClock - offsetAt(wallClock - DAY_MS, rules);
    const byLaterOffset = wallClock - offsetAt(wallClock + DAY_MS, rules);
    if (byEarlierOffset === byLaterOffset) return [byEarlierOffset];
    return [byEarlierOffset, byLaterOffset].filter((at) => wallClockAt(at, rules) === wallClock);
}
