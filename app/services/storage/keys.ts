import type { KeyValueStorage } from '../ports/keyValueStorage';

/** Everything that belongs to one account is stored under keys that start like this. */
export function userKey(storageId: string, name: string): string {
    return `user:${storageId}:${name}`;
}

export async function keysUnder(storage: KeyValueStorage, prefix: string): Promise<string[]> {
    const keys = await storage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix));
}
