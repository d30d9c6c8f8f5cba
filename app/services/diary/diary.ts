import { createCalendarSync } from '../calendar/calendarSync';
import { createCalendarView } from '../calendar/calendarView';
import { createCalendarChoices } from '../calendar/choices';
import { createLinkStore } from '../calendar/links';
import { createDraftStore } from '../entries/draft';
import { createEntryStore } from '../entries/entryStore';
import { createPlaceStore } from '../moon/place';
import { createReflectionStore } from '../moon/reflections';
import { createReminderOfferStore } from '../moon/reminderOffer';
import { createSeriesStore } from '../series/series';
import { topUp } from '../series/topUp';
import type { Services } from '../services';
import { NotRead } from '../storage/recordStore';
import { createPreferences } from './preferences';

export type Diary = ReturnType<typeof createDiary>;

/** All that one account keeps on this phone. */
export function createDiary(
    services: Pick<Services, 'storage' | 'logError' | 'calendar' | 'readRegion'>,
    storageId: string,
) {
    const stores = {
        entries: createEntryStore(services, storageId),
        series: createSeriesStore(services, storageId),
        links: createLinkStore(services, storageId),
        drafts: createDraftStore(services, storageId),
        reflections: createReflectionStore(services, storageId),
        place: createPlaceStore(services, storageId),
        reminderOffered: createReminderOfferStore(services, storageId),
        preferences: createPreferences(services, storageId),
        calendarChoices: createCalendarChoices(services, storageId),
    };
    const calendarView = createCalendarView();
    const calendarSync = createCalendarSync({ ...stores, services, storageId, calendarView });

    async function topUpSeries(): Promise<'done' | 'notRead' | 'failed'> {
        try {
            await topUp(stores, services.readRegion().zone);
            return 'done';
        } catch (error) {
            if (error instanceof NotRead) return 'notRead';
            services.logError(error, 'A series could not be topped up');
            return 'failed';
        }
    }

    /** Loads what has not loaded yet, tops up the repeats, and catches up with the phone's calendar. */
    async function refresh() {
        const { links, ...others } = stores;
        // A store that fails to load says so in its own status.
        await Promise.allSettled(Object.values(others).map((store) => store.load()));
        // There is a link for each appointment, and today's plans need not wait for them.
        await Promise.allSettled([links.load()]);
        await topUpSeries();
        await calendarSync.syncAll();
    }

    return { ...stores, calendarSync, calendarView, topUpSeries, refresh };
}
