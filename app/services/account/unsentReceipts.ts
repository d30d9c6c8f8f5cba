import { z } from 'zod';
import type { StorageServices } from '../services';
import { createStoredValue } from '../storage/storedValue';

/** `buyer` is an account's storage id. */
const unsentSchema = z.array(z.object({ receipt: z.string(), buyer: z.string() }));

export type UnsentReceipts = ReturnType<typeof createUnsentReceipts>;

/** One list for the phone, since all who sign in on it share its store account. */
export function createUnsentReceipts(services: StorageServices) {
    return createStoredValue(services, {
        key: 'unsent-receipts',
        format: { schema: unsentSchema, upgrades: [] },
        initial: [],
    });
}
