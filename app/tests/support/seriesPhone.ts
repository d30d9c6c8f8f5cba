import { localTime } from '@phaseleaf/astro';
import { createMemoryStorage } from '@phaseleaf/dev-stand-ins/storage';
import { randomUUID } from 'node:crypto';
import { readBackup, writeBackup } from '@/services/backup/backupFile';
import { collectWriting, mergeWriting } from '@/services/backup/transfer';
import { blankDraft, createDraftStore, draftOf } from '@/services/entries/draft';
import { setStartDate } from '@/services/entries/editTiming';
import { spanOf } from '@/services/entries/entry';
import { createEntryStore, entriesOn } from '@/services/entries/entryStore';
import { saveDraft } from '@/services/entries/saveDraft';
import { datesOf } from '@/services/entries/span';
import { toggleDone } from '@/services/entries/todos';
import { createReflectionStore } from '@/services/moon/reflections';
import { deleteEntry } from '@/services/series/deleteEntry';
import { saveThisAndLater } from '@/services/series/saveThisAndLater';
import { repeatOf } from '@/services/series/scope';
import { createSeriesStore } from '@/services/series/series';
import { topUp } from '@/services/series/topUp';
import { logError } from './errorLog';
import { fileOf } from './records';

export const every = (frequency, until = null) => ({ repeat: { frequency, until } });

export const at = (startTime, endTime) => ({
    type: 'appointment',
    allDay: false,
    startTime,
    endTime,
});

/** Call it before each test. It is Thursday 18 March 2027, and each action takes a second. */
export const startClock = () => void jest.useFakeTimers({ now: new Date('2027-03-18T09:00Z') });

/** A phone's entries and series without its screens. An entry is named by the day that it is on. */
export function createSeriesPhone(zone = 'Europe/London') {
    const storage = createMemoryStorage();
    const openStores = () => ({
        entries: createEntryStore({ storage, logError }, 'ana'),
        series: createSeriesStore({ storage, logError }, 'ana'),
        drafts: createDraftStore({ storage, logError }, 'ana'),
        reflections: createReflectionStore({ storage, logError }, 'ana'),
    });
    let stores = openStores();

    async function act(action) {
        jest.advanceTimersByTime(1000);
        const result = await action();
        await topUp(stores, zone);
        return result;
    }

    const dayOf = (entry) => datesOf(spanOf(entry), zone).first;
    const allOn = (date) => entriesOn(stores.entries.get(), date, zone);
    const on = (date) => allOn(date)[0];
    const save = (draft, scope) =>
        act(() =>
            scope === 'thisOne'
                ? saveDraft(stores.entries, draft)
                : saveThisAndLater(stores, draft, randomUUID()),
        );

    function draftOn(date, { startDate = date, ...fields }) {
        const draft = draftOf(on(date), zone, repeatOf(on(date), stores.series.get()));
        return { ...setStartDate(draft, startDate), ...fields };
    }

    function add(date, fields) {
        const blank = blankDraft(randomUUID(), date, zone, new Date());
        const draft = { ...blank, title: 'Pottery', reminder: 'never', ...fields };
        return save(draft, draft.repeat ? 'thisAndLater' : 'thisOne');
    }

    return {
        storage,
        stores: () => stores,
        all: () => stores.entries.get().all(),
        days: () => stores.entries.get().all().map(dayOf).sort(),
        allOn,
        on,
        timesOn: (date) =>
            [on(date).span.start, on(date).span.end]
                .map((moment) => localTime(new Date(moment), zone))
                .join('–'),
        draftOn,
        save,
        add,
        changeOne: (date, fields) => save(draftOn(date, fields), 'thisOne'),
        changeFrom: (date, fields) => save(draftOn(date, fields), 'thisAndLater'),
        deleteOne: (date) => act(() => deleteEntry(stores, on(date).id, 'thisOne')),
        deleteFrom: (date) => act(() => deleteEntry(stores, on(date).id, 'thisAndLater')),
        tick: (date) => act(() => toggleDone(stores.entries, on(date).id)),
        travelTo: (newZone) => act(() => (zone = newZone)),
        restart: (now = new Date().toISOString()) =>
            act(() => {
                jest.setSystemTime(new Date(now));
                stores = openStores();
            }),
        exportFile: async () => writeBackup(await collectWriting(stores)),
        importFile: (text) => act(async () => mergeWriting(stores, await readBackup(fileOf(text)))),
        /** Runs an action of which only the first writes reach storage, then starts the app again. */
        async endAfterWrites(count, action) {
            const originals = { ...storage };
            let left = count;
            for (const method of ['setItem', 'removeItem']) {
                storage[method] = (...args) =>
                    left-- > 0 ? originals[method](...args) : Promise.reject(new Error('Ended'));
            }
            await action().catch((error) => expect(error.message).toBe('Ended'));
            Object.assign(storage, originals);
            await act(() => (stores = openStores()));
        },
    };
}
