import { QUARTER_NAMES, SIGNS, type CalendarDate, type MoonEvent } from '@phaseleaf/astro';
import { z } from 'zod';
import type { StorageServices } from '../services';
import { yieldToInterface } from '../state/betweenFrames';
import type { Format } from '../storage/format';
import { createStoredValue } from '../storage/storedValue';
import { weekAt, type MoonCache } from './moonCache';

/** The 24 months that can be leafed through, with the days that their outermost sheets look at. */
const WEEKS_EACH_WAY = 53;

const at = z.number();
const sign = z.enum(SIGNS);
const eventSchema = z.discriminatedUnion('type', [
    z.object({ type: z.literal('light'), at, fraction: z.number() }),
    z.object({ type: z.literal('signChange'), at, sign }),
    z.object({ type: z.literal('quarter'), at, name: z.enum(QUARTER_NAMES), sign }),
]);

type StoredWeek = { week: number; events: MoonEvent[] };

const startAfresh = () => [];

const format: Format<StoredWeek[]> = {
    schema: z.array(z.object({ week: z.number(), events: z.array(eventSchema).nonempty() })),
    // Add another such step whenever MoonEvent or the ephemeris changes.
    upgrades: [startAfresh],
};

/** Carries the cache from one launch to the next. A failure costs only time, so nothing rejects. */
export function createMoonStore(services: StorageServices, cache: MoonCache) {
    const stored = createStoredValue(services, { key: 'moon-events', format, initial: [] });

    async function load() {
        try {
            for (const { week, events } of await stored.load()) cache.remember(week, events);
        } catch (error) {
            services.logError(error, 'The moon cache could not be read');
        }
    }

    /** Stores the weeks around `today` in place of any others. */
    async function fill(today: CalendarDate) {
        const thisWeek = weekAt(Date.parse(today));
        const first = thisWeek - WEEKS_EACH_WAY;
        if (stored.get()?.[0]?.week === first) return;

        const weeks: StoredWeek[] = [];
        for (let week = first; week <= thisWeek + WEEKS_EACH_WAY; week++) {
            weeks.push({ week, events: cache.eventsOf(week) });
            await yieldToInterface();
        }
        await stored
            .update(() => weeks)
            .catch((error) => services.logError(error, 'The moon cache could not be stored'));
    }

    return { load, fill };
}
