import {
    DAY_MS,
    MOON_DAY_REACH,
    moonDay,
    moonEventsBetween,
    type CalendarDate,
    type MoonDay,
    type MoonEvent,
} from '@phaseleaf/astro';

import type { KeyValueStorage } from '@/services/ports/keyValueStorage';

/** `day` and `events` work at any time: they compute whichever month the cache lacks. */
export type MoonCache = {
    day(date: CalendarDate, zone: string): MoonDay;
    /** In order, covering both dates in any zone. It holds whole months, so usually more. */
    events(from: CalendarDate, to: CalendarDate): MoonEvent[];
    /** Reads what an earlier `fill` stored. Never rejects. */
    load(): Promise<void>;
    /** Stores the 24 months around `today` in place of any others. Never rejects. */
    fill(today: CalendarDate): Promise<void>;
};

/** A UTC month, counted from January 1970. Being UTC, it is the same wherever the phone goes. */
type Month = number;

type StoredMonths = Partial<Record<Month, { events: MoonEvent[]; checksum: number }>>;

const STORAGE_KEY = 'moon-events';

/** Raise this when MoonEvent or the ephemeris changes. Every stored month then fails its check. */
const FORMAT_VERSION = 1;

const MONTHS_STORED = 24;
const MONTHS_BEFORE_TODAY = 11;

export function createMoonCache(storage: KeyValueStorage): MoonCache {
    const ready = new Map<Month, MoonEvent[]>();
    let stored: StoredMonths = {};

    function storedEventsOf(month: Month): MoonEvent[] | undefined {
        const record = stored[month];
        return record && record.checksum === checksumOf(month, record.events)
            ? record.events
            : undefined;
    }

    function eventsOf(month: Month): MoonEvent[] {
        const found = ready.get(month) ?? storedEventsOf(month) ?? computeMonth(month);
        ready.set(month, found);
        return found;
    }

    /** Adds a day at each end, because a local day overlaps the UTC day before or after it. */
    function eventsAround(from: number, to: number): MoonEvent[] {
        const last = monthAt(to + DAY_MS);
        let found: MoonEvent[] = [];
        for (let month = monthAt(from - DAY_MS); month <= last; month++) {
            found = found.concat(eventsOf(month));
        }
        return found;
    }

    function events(from: CalendarDate, to: CalendarDate): MoonEvent[] {
        return eventsAround(Date.parse(from), Date.parse(to));
    }

    function day(date: CalendarDate, zone: string): MoonDay {
        const midnight = Date.parse(date);
        const from = midnight - MOON_DAY_REACH.daysBefore * DAY_MS;
        const to = midnight + MOON_DAY_REACH.daysAfter * DAY_MS;
        return moonDay(date, zone, eventsAround(from, to));
    }

    async function load(): Promise<void> {
        try {
            stored = { ...JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '{}') };
        } catch {
            // An unreadable cache costs only time, and the next fill replaces it.
        }
    }

    async function fill(today: CalendarDate): Promise<void> {
        const filled: StoredMonths = {};
        let isStale = false;
        for (const month of monthsAround(today)) {
            if (!storedEventsOf(month)) {
                isStale = true;
                await yieldToInterface();
            }
            const monthEvents = eventsOf(month);
            filled[month] = { events: monthEvents, checksum: checksumOf(month, monthEvents) };
        }
        if (!isStale) return;

        try {
            await storage.setItem(STORAGE_KEY, JSON.stringify(filled));
            stored = filled;
        } catch {
            // The months stay in memory, and the next fill tries to store them again.
        }
    }

    return { day, events, load, fill };
}

function monthAt(timestamp: number): Month {
    const moment = new Date(timestamp);
    return (moment.getUTCFullYear() - 1970) * 12 + moment.getUTCMonth();
}

function computeMonth(month: Month): MoonEvent[] {
    return moonEventsBetween(new Date(Date.UTC(1970, month)), new Date(Date.UTC(1970, month + 1)));
}

function monthsAround(today: CalendarDate): Month[] {
    const first = monthAt(Date.parse(today)) - MONTHS_BEFORE_TODAY;
    return Array.from({ length: MONTHS_STORED }, (_, index) => first + index);
}

/** Catches what a check of the shape would not, such as a lost event or a changed digit. */
function checksumOf(month: Month, events: MoonEvent[]): number {
    const text = JSON.stringify([FORMAT_VERSION, month, events]);
    let checksum = 0;
    for (let index = 0; index < text.length; index++) {
        checksum = (checksum * 31 + text.charCodeAt(index)) | 0;
    }
    return checksum;
}

function yieldToInterface(): Promise<void> {
    return new Promise((resolve) => setTimeout(resolve, 0));
}
