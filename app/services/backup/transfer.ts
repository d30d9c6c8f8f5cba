import type { Diary } from '../diary/diary';
import type { Draft } from '../entries/draft';
import { covers } from '../entries/keptWords';
import { importSeries } from '../series/importSeries';
import type { RecordStore } from '../storage/recordStore';
import type { Writing } from './backupFile';
import { mergeDrafts, mergeEntries, mergeReflections } from './mergeCopies';

type Stores = Pick<Diary, keyof Writing>;

type Countable = { id: string; series?: { id: string } | null };

export type Tally = { added: number; changed: number };

/** Rejects unless all of it could be read. */
export async function collectWriting(stores: Stores): Promise<Writing> {
    const { entries, series, reflections, drafts } = stores;
    await Promise.all([entries.load(), series.load(), reflections.load(), drafts.load()]);
    return {
        entries: entries.get().all(),
        series: series.get().all(),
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

    const before = await collectWriting(stores);
    await mergeAll(stores.entries, await importSeries(stores, writing), mergeEntries);
    await mergeAll(stores.reflections, writing.reflections, mergeReflections);
    await mergeAll(stores.drafts, writing.drafts.filter(isStillUnsaved), mergeDrafts);
    return {
        entries: tallySince(before.entries, stores.entries),
        reflections: tallySince(before.reflections, stores.reflections),
        drafts: tallySince(before.drafts, stores.drafts),
    };
}

function mergeAll<T extends { id: string }>(
    store: RecordStore<T>,
    records: T[],
    merge: (held: T, offered: T) => T,
): Promise<void> {
    // A file that was pasted together from two exports can hold a record twice.
    const copies = new Map<string, T[]>();
    for (const record of records) copies.set(record.id, [...(copies.get(record.id) ?? []), record]);

    return store.updateEach([...copies.keys()], (held, id) => {
        const offered = copies.get(id) ?? [];
        return (held ? [held, ...offered] : offered).reduce(merge);
    });
}

/** An occurrence that goes, because the file has it as deleted, counts as a change. */
function tallySince<T extends Countable>(before: T[], store: RecordStore<T>): Tally {
    const { all, byId } = store.get();
    const idsBefore = new Set(before.map(({ id }) => id));
    return {
        added: countOf(all().filter(({ id }) => !idsBefore.has(id))),
        changed: countOf(before.filter((record) => byId(record.id) !== record)),
    };
}

/** A repeat was written once, so its hundreds of occurrences count as one. */
function countOf(records: Countable[]): number {
    return new Set(records.map(({ id, series }) => series?.id ?? id)).size;
}
