import type { EntryStore } from '../entries/entryStore';
import type { ReflectionStore } from '../moon/reflections';
import type { RecordStore } from '../storage/recordStore';
import type { Writing } from './backupFile';

type Stores = { entries: EntryStore; reflections: ReflectionStore };

export async function collectWriting({ entries, reflections }: Stores): Promise<Writing> {
    await Promise.all([entries.load(), reflections.load()]);
    return { entries: entries.get().all(), reflections: reflections.get().all() };
}

/** Returns how many records were added or replaced. */
export async function mergeWriting(stores: Stores, writing: Writing): Promise<number> {
    const entries = await keepNewer(stores.entries, writing.entries);
    const reflections = await keepNewer(stores.reflections, writing.reflections);
    return entries + reflections;
}

type Dated = { id: string; updatedAt: string };

function newerOf<T extends Dated>(held: T | undefined, offered: T | undefined): T | undefined {
    return !held || (offered && offered.updatedAt > held.updatedAt) ? offered : held;
}

async function keepNewer<T extends Dated>(store: RecordStore<T>, records: T[]): Promise<number> {
    const offered = new Map<string, T | undefined>();
    for (const record of records) offered.set(record.id, newerOf(offered.get(record.id), record));

    let taken = 0;
    await store.updateEach([...offered.keys()], (held, id) => {
        const newer = newerOf(held, offered.get(id));
        if (newer !== held) taken += 1;
        return newer;
    });
    return taken;
}
