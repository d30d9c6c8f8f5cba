import { createCalendarSync } from '../calendar/calendarSync';
import { createCalendarView } from '../calendar/calendarView';
import { createCalendarChoices } from '../calendar/choices';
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
    const stores = {
        entries: createEntryStore(services, userId),
        links: createLinkStore(services, userId),
        drafts: createDraftStore(services, userId),
        reflections: createReflectionStore(services, userId),
        preferences: createPreferences(services, userId),
        calendarChoices: createCalendarChoices(services, userId),
    };
    const calendarView = createCalendarView();
    const calendarSync = createCalendarSync({ ...stores, services, userId, calendarView });

    /** Loads what has not loaded yet, and catches up with the phone's calendar. */
    async function refresh() {
        // A store that fails to load says so in its own status.
        await Promise.allSettled(Object.values(stores).map((store) => store.load()));
        await calendarSync.syncAll();
    }

    return { ...stores, calendarSync, calendarView, refresh };
}
