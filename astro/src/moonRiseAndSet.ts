import { Body, Equator, Horizon, Observer, SearchRiseSet } from 'astronomy-engine';

import { addDays, DAY_MS, type CalendarDate } from './calendarDate';
import { startOfDay } from './zones';

export type RiseAndSet = {
    /** None, one or two of each. */
    rises: Date[];
    sets: Date[];
    /** Where the moon stays on a day when it neither rises nor sets. */
    allDay: 'up' | 'down' | null;
};

const RISING = 1;
const SETTING = -1;

/** Between two rises the moon spends half a day sinking, and between two sets half a day climbing. */
const LEAST_GAP_MS = DAY_MS / 2;

/** The moon's centre is about this many degrees high as its upper edge seems to touch the horizon. */
const RISING_ALTITUDE = -0.83;

/** When the moon's upper edge is seen to cross a sea-level horizon, within one local date. */
export function moonRiseAndSet(
    date: CalendarDate,
    zone: string,
    { lat, lon }: { lat: number; lon: number },
): RiseAndSet {
    const observer = new Observer(lat, lon, 0);
    const start = startOfDay(date, zone).getTime();
    const end = startOfDay(addDays(date, 1), zone).getTime();

    function crossingsFrom(from: number, direction: number): Date[] {
        // astronomy-engine would take a negative limit as a request to search backwards.
        if (from >= end) return [];
        const days = (end - from) / DAY_MS;
        const found = SearchRiseSet(Body.Moon, observer, direction, new Date(from), days)?.date;
        return found ? [found, ...crossingsFrom(found.getTime() + LEAST_GAP_MS, direction)] : [];
    }

    const rises = crossingsFrom(start, RISING);
    const sets = crossingsFrom(start, SETTING);
    if (rises.length > 0 || sets.length > 0) return { rises, sets, allDay: null };

    // The moon may graze the horizon at one moment, but not at two that are half a day apart.
    const altitude = (altitudeAt(start, observer) + altitudeAt((start + end) / 2, observer)) / 2;
    return { rises, sets, allDay: altitude > RISING_ALTITUDE ? 'up' : 'down' };
}

function altitudeAt(timestamp: number, observer: Observer): number {
    const moment = new Date(timestamp);
    const { ra, dec } = Equator(Body.Moon, moment, observer, true, true);
    return Horizon(moment, observer, ra, dec).altitude;
}
