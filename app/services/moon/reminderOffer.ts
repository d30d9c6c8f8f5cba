import { z } from 'zod';
import type { StorageServices } from '../services';
import { userKey } from '../storage/keys';
import { createStoredValue } from '../storage/storedValue';

/** Whether Moon has made its one offer of a reminder. */
export function createReminderOfferStore(services: StorageServices, storageId: string) {
    return createStoredValue(services, {
        key: userKey(storageId, 'moon-reminder-offered'),
        format: { schema: z.boolean(), upgrades: [] },
        initial: false,
    });
}
