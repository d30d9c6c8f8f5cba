import type { z } from 'zod';
import type { KeyValueStorage } from '../ports/keyValueStorage';
import { createObservable, type Observable } from '../state/observable';
import { createQueue } from '../state/queue';
import { parseJson } from './parseJson';

/** One small value under one key. It is undefined until it has been read. */
export type StoredValue<T> = Observable<T | undefined> & {
    load: () => Promise<T>;
    update: (change: (current: T) => T) => Promise<void>;
};

type Options<T> = {
    storage: KeyValueStorage;
    key: string;
    schema: z.ZodType<T>;
    /** Stands in for a value that is missing or damaged. */
    initial: T;
};

export function createStoredValue<T>({
    storage,
    key,
    schema,
    initial,
}: Options<T>): StoredValue<T> {
    const state = createObservable<T | undefined>(undefined);
    const enqueue = createQueue();

    async function read(): Promise<T> {
        const known = state.get();
        if (known !== undefined) return known;
        const text = await storage.getItem(key);
        const value = schema.safeParse(parseJson(text)).data ?? initial;
        state.set(value);
        return value;
    }

    return {
        get: state.get,
        subscribe: state.subscribe,
        load: () => enqueue(read),
        update: (change) =>
            enqueue(async () => {
                const value = change(await read());
                await storage.setItem(key, JSON.stringify(value));
                state.set(value);
            }),
    };
}
