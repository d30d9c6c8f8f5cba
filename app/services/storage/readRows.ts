import type { StorageServices } from '../services';

/** Each key with its text. A key that cannot be read is left out. */
export async function readRows({ storage, logError }: StorageServices, keys: string[]) {
    try {
        return await storage.multiGet(keys);
    } catch (error) {
        logError(error, 'Stored records could not be read');
    }
    // One bad row fails its whole batch, and should hide no other.
    const readRow = async (key: string) => [key, await storage.getItem(key)] as const;
    const results = await Promise.allSettled(keys.map(readRow));
    return results.filter((result) => result.status === 'fulfilled').map(({ value }) => value);
}
