import type { KeyValueStorage } from '../ports/keyValueStorage';
import { keysUnder } from './keys';

export type ErasableStorage = KeyValueStorage & { erase: (prefix: string) => Promise<void> };

/** A sync or an autosave that is still running cannot write back under a prefix that was erased. */
export function createErasableStorage(storage: KeyValueStorage): ErasableStorage {
    const erasedPrefixes: string[] = [];

    return {
        getItem: (key) => storage.getItem(key),
        removeItem: (key) => storage.removeItem(key),
        getAllKeys: () => storage.getAllKeys(),
        multiGet: (keys) => storage.multiGet(keys),
        multiRemove: (keys) => storage.multiRemove(keys),
        async setItem(key, value) {
            const isErased = erasedPrefixes.some((prefix) => key.startsWith(prefix));
            if (isErased) throw new Error('The key belongs to data that was erased.');
            await storage.setItem(key, value);
        },
        async erase(prefix) {
            erasedPrefixes.push(prefix);
            await storage.multiRemove(await keysUnder(storage, prefix));
        },
    };
}
