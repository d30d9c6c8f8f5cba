import { createCalendarSync } from '../calendar/calendarSync';
import { createCalendarView } from '../calendar/calendarView';
import { createLinkStore } from '../calendar/links';
import { createDraftStore } from '../entries/draft';
import { createEntryStore } from '../entries/entryStore';
import { createReflectionStore } from '../moon/reflections';
import type { Services } from '../services';
import { createPreferences } from './preferences';

export type Diary = ReturnType<typeof createDiary>;

/** All that one account keeps on this phone. */
export function createDiary(
    services: Pick<Services, 'storage' | 'logError' | 'calendar' | 'readRegion'>,
    userId: string,
) {
    const { calendar, readRegion } = services;
    const zone = () => readRegion().zone;
    const stores = {
        entries: createEntryStore(services, userId),
        links: createLinkStore(services, userId),
        drafts: createDraftStore(services, userId),
        reflections: createReflectionStore(services, userId),
        preferences: createPreferences(services, userId),
    };
    const calendarSync = createCalendarSync({ ...stores, calendar, zone });
    const calendarView = createCalendarView(calendar, zone);

    /** Loads what has not loaded yet, and catches up with the phone's calendar. */
    async function refresh() {
        // A store that fails to load says so in its own status.
        await Promise.allSettled(Object.values(stores).map((store) => store.load()));
        await Promise.all([calendarView.refresh(), calendarSync.syncAll()]);
        await calendarView.refresh();
    }

    return { ...stores, calendarSync, calendarView, refresh };
}
