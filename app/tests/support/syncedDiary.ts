import { createStandInCalendar } from '@phaseleaf/dev-stand-ins/calendar';
import { createMemoryStorage } from '@phaseleaf/dev-stand-ins/storage';
import { mergeWriting } from '@/services/backup/transfer';
import { EMPTY_DAY, withCalendar } from '@/services/calendar/calendarDay';
import { createDiary } from '@/services/diary/diary';
import { entriesOn } from '@/services/entries/entryStore';
import { logError } from './errorLog';

const standInCalendar = () => createStandInCalendar(createMemoryStorage(), () => true);

/** A phone in UTC without its screens. Two that are given the same calendar share it. */
export async function createSyncedDiary({
    calendar = standInCalendar(),
    storage = createMemoryStorage(),
    userId = 'ana',
} = {}) {
    const services = { storage, logError, calendar, readRegion: () => ({ zone: 'UTC' }) };

    async function change(task: (entries) => Promise<void>) {
        const before = phone.diary.entries.get();
        await task(phone.diary.entries);
        return phone.diary.calendarSync.sendChangesSince(before);
    }

    const phone = {
        storage,
        diary: createDiary(services, userId),
        entry: (id) => phone.diary.entries.get().byId(id),
        linkState: (id) => phone.diary.links.get().byId(id)?.state,
        foreground: () => phone.diary.calendarSync.syncAll(),
        restart() {
            phone.diary = createDiary(services, userId);
            return phone.diary.refresh();
        },
        save: (...saved) => change((entries) => storeAll(entries, saved)),
        remove: (id) => change((entries) => entries.remove(id)),
        async importWriting(writing) {
            const before = phone.diary.entries.get();
            await mergeWriting(phone.diary, writing);
            return phone.diary.calendarSync.sendImportSince(before);
        },
        /** Stores entries as a repeat's top-up does, without the editor. */
        async receive(...received) {
            await storeAll(phone.diary.entries, received);
            return phone.foreground();
        },
        async lookAt(first: string, last = first) {
            const stop = phone.diary.calendarSync.watch({ first, last });
            // Syncs run in order, so one with nothing to send waits for the look.
            await change(async () => {});
            stop();
        },
        async titlesOn(date: string) {
            await phone.lookAt(date);
            const day = phone.diary.calendarView.get().days[date] ?? EMPTY_DAY;
            const own = entriesOn(phone.diary.entries.get(), date, 'UTC');
            const { entries, events } = withCalendar(own, day);
            return [...entries, ...events].map(({ title }) => title);
        },
    };
    await phone.diary.refresh();
    return phone;
}

function storeAll(store, records) {
    const byId = new Map(records.map((record) => [record.id, record]));
    return store.updateEach([...byId.keys()], (_, id) => byId.get(id));
}
