import { z } from 'zod';
import type { StorageServices } from '../services';
import { createQueue } from '../state/queue';
import { createStoredValue } from '../storage/storedValue';
import type { Account } from './account';

const deletionSchema = z.object({ userId: z.string(), storageId: z.string() });

type Deletion = z.infer<typeof deletionSchema>;

type Options = {
    accountExists: (userId: string) => Promise<boolean>;
    /** Removes all that the phone holds of an account. */
    erase: (storageId: string) => Promise<void>;
};

/** A deletion is stored before it is sent, since its reply may be lost or the app ended. */
export function createDeletions(services: StorageServices, { accountExists, erase }: Options) {
    const enqueue = createQueue();
    const pending = createStoredValue(services, {
        key: 'pending-deletions',
        format: { schema: z.array(deletionSchema), upgrades: [] },
        initial: [],
    });

    function forget({ userId }: Deletion) {
        return pending.update((all) => all.filter((other) => other.userId !== userId));
    }

    async function start({ api, profile, storageId }: Account) {
        const deletion = { userId: profile.get().userId, storageId };
        // Asked first, so that an attempt made offline leaves nothing pending.
        const exists = await accountExists(deletion.userId);
        await pending
            .update((all) => [...all, deletion])
            .catch((error) => services.logError(error, 'A deletion could not be stored'));
        if (exists) await api.deleteAccount();
        await erase(storageId);
        await forget(deletion);
    }

    /** One that never reached the server is dropped, not sent again: the user was told it failed. */
    async function settle() {
        for (const deletion of await pending.load()) {
            if (!(await accountExists(deletion.userId))) await erase(deletion.storageId);
            await forget(deletion);
        }
    }

    return {
        start: (account: Account) => enqueue(() => start(account)),
        settle: () => enqueue(settle),
    };
}
