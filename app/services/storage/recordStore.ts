import type { StorageServices } from '../services';
import { createObservable, type Observable } from '../state/observable';
import { createQueue } from '../state/queue';
import { decode, encode, type Format } from './format';
import { keysUnder } from './keys';
import { readRows } from './readRows';
import { emptyIndex, withChanges, type Changes } from './recordIndex';

/** Records are read in batches, so that frames are drawn while a large diary loads. */
const BATCH_SIZE = 200;

const NONE: readonly never[] = [];

/** `failed`: storage would not give up some or all of the records, so the set is not complete. */
type LoadStatus = 'loading' | 'ready' | 'failed';

/** A snapshot. It never changes, and each change to the store makes a new one. */
export type Records<T> = {
    status: LoadStatus;
    byId: (id: string) => T | undefined;
    all: () => T[];
    /** The records for which `groupsOf` names this group: the same array until one of them changes. */
    inGroup: (group: string) => readonly T[];
    /** Records that were read, but whose text makes no sense to this version of the app. */
    damagedIds: string[];
};

/** Gives a record's next value: the same object to leave it alone, undefined to remove it. */
type Change<T> = (current: T | undefined, id: string) => T | undefined;

export type RecordStore<T> = Observable<Records<T>> & {
    /** Resolves once every record has been read. After a failure, the next call reads the rest. */
    load: () => Promise<void>;
    /** Resolves once the change is stored. A change that could not be stored is not shown. */
    update: (id: string, change: Change<T>) => Promise<void>;
    /** Stores the changes in the order of `ids`, stops at a failure, and makes one new snapshot. */
    updateEach: (ids: string[], change: Change<T>) => Promise<void>;
    save: (record: T) => Promise<void>;
    remove: (id: string) => Promise<void>;
};

type Options<T> = { name: string; format: Format<T>; groupsOf?: (record: T) => string[] };

/** Keeps one key a record and no index key, because iOS cannot write two keys atomically. */
export function createRecordStore<T extends { id: string }>(
    services: StorageServices,
    { name, format, groupsOf = () => [] }: Options<T>,
): RecordStore<T> {
    const { storage, logError } = services;
    const prefix = `${name}:`;
    const damagedIds = new Set<string>();
    const enqueue = createQueue();
    let index = emptyIndex<T>();
    /** Undefined until the keys have been listed. */
    let unreadKeys: Set<string> | undefined;
    const state = createObservable(snapshot('loading'));

    function snapshot(status: LoadStatus): Records<T> {
        const { byId, byGroup } = index;
        return {
            status,
            byId: (id) => byId.get(id),
            all: () => [...byId.values()],
            inGroup: (group) => byGroup.get(group) ?? NONE,
            damagedIds: [...damagedIds],
        };
    }

    function publish(changes: Changes<T>) {
        const status = unreadKeys?.size === 0 ? 'ready' : 'failed';
        if (changes.size === 0 && status === state.get().status) return;
        index = withChanges(index, changes, groupsOf);
        state.set(snapshot(status));
    }

    async function listKeys() {
        try {
            return new Set(await keysUnder(storage, prefix));
        } catch (error) {
            logError(error, 'Stored records could not be listed');
        }
    }

    function recordIn(text: string | null, id: string) {
        try {
            return decode(format, text ?? '');
        } catch (error) {
            logError(error, 'A stored record is damaged');
            damagedIds.add(id);
        }
    }

    async function readUnread() {
        unreadKeys ??= await listKeys();
        const keys = [...(unreadKeys ?? [])];
        const found: Changes<T> = new Map();
        for (let from = 0; from < keys.length; from += BATCH_SIZE) {
            const rows = await readRows(services, keys.slice(from, from + BATCH_SIZE));
            for (const [key, text] of rows) {
                const id = key.slice(prefix.length);
                found.set(id, recordIn(text, id));
                unreadKeys?.delete(key);
            }
        }
        publish(found);
    }

    async function load() {
        await readUnread();
        if (state.get().status === 'failed') throw new NotRead();
    }

    async function setAsideDamaged(id: string) {
        const text = await storage.getItem(prefix + id);
        await storage.setItem(`${name}-unreadable:${id}:${Date.now()}`, text ?? '');
    }

    async function write(id: string, record: T | undefined) {
        if (damagedIds.has(id)) await setAsideDamaged(id);
        if (record) await storage.setItem(prefix + id, encode(format, record));
        else await storage.removeItem(prefix + id);
        damagedIds.delete(id);
    }

    async function updateEach(ids: string[], change: Change<T>) {
        await readUnread();
        const stored: Changes<T> = new Map();
        try {
            for (const id of new Set(ids)) {
                if (!unreadKeys || unreadKeys.has(prefix + id)) throw new NotRead();
                const current = index.byId.get(id);
                const next = change(current, id);
                if (next === current) continue;
                await write(id, next);
                stored.set(id, next);
            }
        } finally {
            publish(stored);
        }
    }

    const update = (id: string, change: Change<T>) => enqueue(() => updateEach([id], change));

    return {
        get: state.get,
        subscribe: state.subscribe,
        load: () => enqueue(load),
        update,
        updateEach: (ids, change) => enqueue(() => updateEach(ids, change)),
        save: (record) => update(record.id, () => record),
        remove: (id) => update(id, () => undefined),
    };
}

/** What was asked for needs records that storage would not give up. The cause has been logged. */
export class NotRead extends Error {
    message = 'Some records could not be read.';
}
