import { createStandInCalendar } from '@phaseleaf/dev-stand-ins/calendar';
import { createMemoryStorage } from '@phaseleaf/dev-stand-ins/storage';
import { createDiary } from '@/services/diary/diary';
import { logError } from './errorLog';

const KEY = 'stand-in-calendar';

/** A diary beside a calendar whose events a test can change as the phone's owner would. */
export async function createSyncedDiary() {
    const phoneSide = createMemoryStorage();
    const calendar = createStandInCalendar(phoneSide, () => true);
    const storage = createMemoryStorage();
    const open = () =>
        createDiary({ storage, logError, calendar, readRegion: () => ({ zone: 'UTC' }) }, 'ana');
    const read = async () => JSON.parse(await phoneSide.getItem(KEY));
    const write = async (changes) =>
        phoneSide.setItem(KEY, JSON.stringify({ ...(await read()), ...changes }));
    await calendar.requestPermission();

    const world = {
        calendar,
        storage,
        diary: open(),
        restart: () => (world.diary = open()),
        events: async () => (await read()).events,
        changeEvents: async (change) => write({ events: change(await world.events()) }),
        setPermission: (permission) => write({ permission }),
        entry: (id) => world.diary.entries.get().byId(id),
        sync: () => world.diary.calendarSync.syncAll(),
        async save(entry) {
            await world.diary.entries.save(entry);
            return world.diary.calendarSync.entryChanged(entry.id);
        },
        async remove(id) {
            await world.diary.entries.remove(id);
            return world.diary.calendarSync.entryChanged(id);
        },
    };
    return world;
}
