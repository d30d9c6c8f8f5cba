import type { Diary } from '../diary/diary';
import type { Draft } from '../entries/draft';
import { covers } from '../entries/keptWords';
import type { RecordStore } from '../storage/recordStore';
import type { Writing } from './backupFile';
import { mergeDrafts, mergeEntries, mergeReflections } from './mergeCopies';

type Stores = Pick<Diary, keyof Writing>;

export type Tally = { added: number; changed: number };

/** Rejects unless all of it could be read. */
export async function collectWriting({ entries, reflections, drafts }: Stores): Promise<Writing> {
    await Promise.all([entries.load(), reflections.load(), drafts.load()]);
    return {
        entries: entries.get().all(),
        reflections: reflections.get().all(),
        drafts: drafts.get().all(),
    };
}

export async function mergeWriting(stores: Stores, writing: Writing) {
    function isStillUnsaved(draft: Draft): boolean {
        const entry = stores.entries.get().byId(draft.id);
        const wasSavedSince = entry && entry.updatedAt !== draft.original?.updatedAt;
        return !(wasSavedSince && covers(entry, draft));
    }

    return {
        entries: await mergeAll(stores.entries, writing.entries, mergeEntries),
        reflections: await mergeAll(stores.reflections, writing.reflections, mergeReflections),
        drafts: await mergeAll(stores.drafts, writing.drafts.filter(isStillUnsaved), mergeDrafts),
    };
}

async function mergeAll<T extends { id: string }>(
    store: RecordStore<T>,
    records: T[],
    merge: (held: T, offered: T) => T,
): Promise<Tally> {
    // A file that was pasted together from two exports can hold a record twice.
    const copies = new Map<string, T[]>();
    for (const record of records) copies.set(record.id, [...(copies.get(record.id) ?? []), record]);

    const tally = { added: 0, changed: 0 };
    await store.updateEach([...copies.keys()], (held, id) => {
        const offered = copies.get(id) ?? [];
        const merged = (held ? [held, ...offered] : offered).reduce(merge);
        if (!held) tally.added += 1;
        else if (merged !== held) tally.changed += 1;
        return merged;
    });
    return tally;
}
