import {
    addDays,
    addMonths,
    firstOfMonth,
    MOON_DAY_REACH,
    moonDay,
    moonEventsBetween,
    type CalendarDate,
    type MoonDay,
    type MoonEvent,
} from '@phaseleaf/astro';

import type { KeyValueStorage } from '@/services/storage';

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

/** Keyed by the first day of a UTC month, so that travel changes nothing. */
type StoredMonths = Partial<Record<CalendarDate, { events: MoonEvent[]; checksum: number }>>;

const STORAGE_KEY = 'moon-events';

/** Raise this when MoonEvent or the ephemeris changes. Every stored month then fails its check. */
const FORMAT_VERSION = 1;

const MONTHS_STORED = 24;
const MONTHS_BEFORE_TODAY = 11;

export function createMoonCache(storage: KeyValueStorage): MoonCache {
    const ready = new Map<CalendarDate, MoonEvent[]>();
    let stored: StoredMonths = {};

    function storedEventsOf(month: CalendarDate): MoonEvent[] | undefined {
        const record = stored[month];
        return record && record.checksum === checksumOf(month, record.events)
            ? record.events
            : undefined;
    }

    function eventsOf(month: CalendarDate): MoonEvent[] {
        const found = ready.get(month) ?? storedEventsOf(month) ?? computeMonth(month);
        ready.set(month, found);
        return found;
    }

    function events(from: CalendarDate, to: CalendarDate): MoonEvent[] {
        // A local day overlaps the UTC day before or after it.
        const first = firstOfMonth(addDays(from, -1));
        const last = firstOfMonth(addDays(to, 1));
        let found: MoonEvent[] = [];
        for (let month = first; month <= last; month = addMonths(month, 1)) {
            found = found.concat(eventsOf(month));
        }
        return found;
    }

    function day(date: CalendarDate, zone: string): MoonDay {
        const from = addDays(date, -MOON_DAY_REACH.daysBefore);
        const to = addDays(date, MOON_DAY_REACH.daysAfter);
        return moonDay(date, zone, events(from, to));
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

function computeMonth(month: CalendarDate): MoonEvent[] {
    return moonEventsBetween(new Date(month), new Date(addMonths(month, 1)));
}

function monthsAround(today: CalendarDate): CalendarDate[] {
    const first = addMonths(firstOfMonth(today), -MONTHS_BEFORE_TODAY);
    return Array.from({ length: MONTHS_STORED }, (_, index) => addMonths(first, index));
}

/** Catches what a check of the shape would not, such as a lost event or a changed digit. */
function checksumOf(month: CalendarDate, events: MoonEvent[]): number {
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
