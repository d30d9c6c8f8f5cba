import { z } from 'zod';
import type { StorageServices } from '../services';
import { userKey } from '../storage/keys';
import { createStoredValue } from '../storage/storedValue';

const preferencesSchema = z.object({
    showPhoneEvents: z.boolean().default(true),
    moonReminders: z.boolean().default(false),
    appointmentReminders: z.boolean().default(false),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export function createPreferences(services: StorageServices, userId: string) {
    return createStoredValue(services, {
        key: userKey(userId, 'preferences'),
        format: { schema: preferencesSchema, upgrades: [] },
        initial: preferencesSchema.parse({}),
    });
}
