import type { StorageServices } from '../services';
import { createObservable, type Observable } from '../state/observable';
import { createQueue } from '../state/queue';
import { decode, encode, type Format } from './format';

/** One small value under one key. It is undefined until it has been read. */
export type StoredValue<T> = Observable<T | undefined> & {
    load: () => Promise<T>;
    update: (change: (current: T) => T) => Promise<void>;
};

type Options<T> = {
    key: string;
    format: Format<T>;
    /** Stands in for a value that is missing or damaged, but never for a read that failed. */
    initial: T;
};

export function createStoredValue<T>(
    { storage, logError }: StorageServices,
    { key, format, initial }: Options<T>,
): StoredValue<T> {
    const state = createObservable<T | undefined>(undefined);
    const enqueue = createQueue();

    function valueIn(text: string): T {
        try {
            return decode(format, text);
        } catch (error) {
            logError(error, 'A stored value is damaged');
            return initial;
        }
    }

    async function read(): Promise<T> {
        const known = state.get();
        if (known !== undefined) return known;
        const text = await storage.getItem(key);
        const value = text === null ? initial : valueIn(text);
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
                const text = encode(format, value);
                // Emptying a value leaves no key behind, and works when storage is full.
                if (text === encode(format, initial)) await storage.removeItem(key);
                else await storage.setItem(key, text);
                state.set(value);
            }),
    };
}
