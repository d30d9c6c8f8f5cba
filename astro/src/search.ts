import { sectorAt, wrapDegrees } from './angles';
import { SECOND_MS } from './calendarDate';

export type ChangeSearch<Value> = {
    /** An angle in degrees, such as the moon's longitude. It may jump or run backwards. */
    angleAt: (moment: Date) => number;
    /** What the equal parts of the circle are called, from 0° on, such as the twelve signs. */
    values: readonly Value[];
    /** Must be too short for the angle to leave a value and come back to it. */
    stepMs: number;
};

type Change<Value> = { moment: Date; value: Value };
type Sample<Value> = { second: number; angle: number; value: Value };

/** A steady angle is pinned down in about four estimates. One that jumps needs halving. */
const ESTIMATES_BEFORE_HALVING = 8;

/**
 * Every change of value from `from` up to, but not including, `to`. A change is dated to the first
 * whole second of its new value, so it comes out the same whichever span is searched, and
 * neighbouring spans neither share nor lose one.
 */
export function findChanges<Value>(
    search: ChangeSearch<Value>,
    from: Date,
    to: Date,
): Change<Value>[] {
    const lastSecond = secondBefore(to);
    const stepSeconds = Math.ceil(search.stepMs / SECOND_MS);
    const changes: Change<Value>[] = [];

    let current = sampleAt(search, secondBefore(from));
    while (current.second < lastSecond) {
        const next = sampleAt(search, Math.min(current.second + stepSeconds, lastSecond));
        if (next.value === current.value) {
            current = next;
        } else {
            current = firstChangeBetween(search, current, next);
            changes.push({ moment: new Date(current.second * SECOND_MS), value: current.value });
        }
    }
    return changes;
}

function secondBefore(moment: Date): number {
    return Math.ceil(moment.getTime() / SECOND_MS) - 1;
}

function sampleAt<Value>(search: ChangeSearch<Value>, second: number): Sample<Value> {
    const angle = search.angleAt(new Date(second * SECOND_MS));
    return { second, angle, value: sectorAt(angle, search.values) };
}

function firstChangeBetween<Value>(
    search: ChangeSearch<Value>,
    start: Sample<Value>,
    end: Sample<Value>,
): Sample<Value> {
    const sectorDegrees = 360 / search.values.length;
    let before = start;
    let after = end;

    for (let tries = 0; after.second - before.second > 1; tries++) {
        const gap = after.second - before.second;
        const share =
            tries < ESTIMATES_BEFORE_HALVING
                ? shareToBoundary(before.angle, after.angle, sectorDegrees)
                : 0.5;
        const secondsIn = Math.min(Math.max(Math.round(gap * share), 1), gap - 1);
        const sample = sampleAt(search, before.second + secondsIn);
        if (sample.value === start.value) before = sample;
        else after = sample;
    }
    return after;
}

/** How far along the way from one angle to the other the next sector begins, from 0 to 1. */
function shareToBoundary(from: number, to: number, sectorDegrees: number): number {
    return (sectorDegrees - (wrapDegrees(from) % sectorDegrees)) / wrapDegrees(to - from);
}
