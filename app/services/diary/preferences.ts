import { z } from 'zod';
import { leadTimeSchema } from '../entries/entry';
import type { StorageServices } from '../services';
import { userKey } from '../storage/keys';
import { createStoredValue } from '../storage/storedValue';
import { preferencesToVersion2 } from '../storage/upgrades/preferencesToVersion2';

const preferencesSchema = z.object({
    showPhoneEvents: z.boolean().default(true),
    moonReminders: z.boolean().default(false),
    /** The reminder that a new appointment starts with. */
    appointmentReminder: leadTimeSchema.default('never'),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export function createPreferences(services: StorageServices, storageId: string) {
    return createStoredValue(services, {
        key: userKey(storageId, 'preferences'),
        format: { schema: preferencesSchema, upgrades: [preferencesToVersion2] },
        initial: preferencesSchema.parse({}),
    });
}
