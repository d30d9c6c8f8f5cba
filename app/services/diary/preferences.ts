import { z } from 'zod';
import type { KeyValueStorage } from '../ports/keyValueStorage';
import { userKey } from '../storage/keys';
import { createStoredValue } from '../storage/storedValue';

const preferencesSchema = z.object({
    showPhoneEvents: z.boolean().default(true),
    moonReminders: z.boolean().default(false),
    appointmentReminders: z.boolean().default(false),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export function createPreferences(storage: KeyValueStorage, userId: string) {
    return createStoredValue({
        storage,
        key: userKey(userId, 'preferences'),
        schema: preferencesSchema,
        initial: preferencesSchema.parse({}),
    });
}
