import { z } from 'zod';
import type { KeyValueStorage } from '../ports/keyValueStorage';
import { createObservable, type Observable } from '../state/observable';
import { createQueue } from '../state/queue';
import { keysUnder } from './keys';
import { parseJson } from './parseJson';

const FORMAT_VERSION = 1;

/** Records are read in batches, so that frames are drawn while a large diary loads. */
const BATCH_SIZE = 200;

type LoadStatus = 'loading' | 'ready' | 'failed';

/** A new object after every change. */
export type Records<T> = {
    status: LoadStatus;
    byId: (id: string) => T | undefined;
    all: () => T[];
    /** The records for which `groupsOf` names this group. */
    inGroup: (group: string) => T[];
    unreadableIds: string[];
};

/** Gives a record's next value: the same object to leave it alone, undefined to remove it. */
type Change<T> = (current: T | undefined, id: string) => T | undefined;

export type RecordStore<T> = Observable<Records<T>> & {
    /** Reads the records once. After a failure, the next call tries again. */
    load: () => Promise<void>;
    /** Resolves once the change is stored. A change that could not be stored is not shown. */
    update: (id: string, change: Change<T>) => Promise<void>;
    updateEach: (ids: string[], change: Change<T>) => Promise<void>;
    save: (record: T) => Promise<void>;
    remove: (id: string) => Promise<void>;
};

type Options<T> = {
    storage: KeyValueStorage;
    name: string;
    schema: z.ZodType<T>;
    groupsOf?: (record: T) => string[];
};

/** Keeps one key a record and no index key, because iOS cannot write two keys atomically. */
export function createRecordStore<T extends { id: string }>({
    storage,
    name,
    schema,
    groupsOf = () => [],
}: Options<T>): RecordStore<T> {
    const prefix = `${name}:`;
    const storedSchema = z.object({ version: z.literal(FORMAT_VERSION), record: schema });
    const records = new Map<string, T>();
    const groups = new Map<string, Set<T>>();
    const unreadableIds = new Set<string>();
    const enqueue = createQueue();
    const state = createObservable(snapshot('loading'));

    function snapshot(status: LoadStatus): Records<T> {
        return {
            status,
            byId: (id) => records.get(id),
            all: () => [...records.values()],
            inGroup: (group) => [...(groups.get(group) ?? [])],
            unreadableIds: [...unreadableIds],
        };
    }

    function remember(record: T) {
        records.set(record.id, record);
        for (const group of groupsOf(record)) {
            groups.set(group, (groups.get(group) ?? new Set<T>()).add(record));
        }
    }

    function forget(record: T) {
        records.delete(record.id);
        groupsOf(record).forEach((group) => groups.get(group)?.delete(record));
    }

    /** On Android one bad row fails its whole batch, so such a batch is read key by key. */
    function readBatch(keys: string[]) {
        const readOne = async (key: string) =>
            [key, await storage.getItem(key).catch(() => null)] as const;
        return storage.multiGet(keys).catch(() => Promise.all(keys.map(readOne)));
    }

    async function loadOnce() {
        if (state.get().status === 'ready') return;
        const keys = await keysUnder(storage, prefix).catch((error) => {
            state.set(snapshot('failed'));
            throw error;
        });
        for (let from = 0; from < keys.length; from += BATCH_SIZE) {
            for (const [key, text] of await readBatch(keys.slice(from, from + BATCH_SIZE))) {
                const stored = storedSchema.safeParse(parseJson(text));
                if (stored.success) remember(stored.data.record);
                else unreadableIds.add(key.slice(prefix.length));
            }
        }
        state.set(snapshot('ready'));
    }

    async function setAsideUnreadable(id: string) {
        const text = await storage.getItem(prefix + id);
        await storage.setItem(`${name}-unreadable:${id}:${Date.now()}`, text ?? '');
    }

    async function apply(id: string, change: Change<T>) {
        const current = records.get(id);
        const next = change(current, id);
        if (next === current) return;

        if (unreadableIds.has(id)) await setAsideUnreadable(id);
        if (next) {
            const stored = storedSchema.parse({ version: FORMAT_VERSION, record: next });
            await storage.setItem(prefix + id, JSON.stringify(stored));
        } else {
            await storage.removeItem(prefix + id);
        }

        unreadableIds.delete(id);
        if (current) forget(current);
        if (next) remember(next);
    }

    function updateEach(ids: string[], change: Change<T>) {
        return enqueue(async () => {
            await loadOnce();
            try {
                for (const id of ids) await apply(id, change);
            } finally {
                state.set(snapshot('ready'));
            }
        });
    }

    return {
        get: state.get,
        subscribe: state.subscribe,
        load: () => enqueue(loadOnce),
        update: (id, change) => updateEach([id], change),
        updateEach,
        save: (record) => updateEach([record.id], () => record),
        remove: (id) => updateEach([id], () => undefined),
    };
}
