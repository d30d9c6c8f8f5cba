/** The part of AsyncStorage that the app uses. */
export type KeyValueStorage = {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
    removeItem(key: string): Promise<void>;
    getAllKeys(): Promise<readonly string[]>;
    multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
    multiRemove(keys: readonly string[]): Promise<void>;
};

/** Everything that belongs to one account is stored under keys that start like this. */
export function userKey(userId: string, name: string): string {
    return `user:${userId}:${name}`;
}

export async function keysUnder(storage: KeyValueStorage, prefix: string): Promise<string[]> {
    const keys = await storage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix));
}

/** The value that the text holds, or undefined if it is not JSON. */
export function parseJson(text: string | null): unknown {
    try {
        return text === null ? undefined : JSON.parse(text);
    } catch {
        return undefined;
    }
}
