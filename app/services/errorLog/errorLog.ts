import { z } from 'zod';
import type { KeyValueStorage } from '../ports/keyValueStorage';
import type { Services } from '../services';
import { createQueue } from '../state/queue';
import { createStoredValue } from '../storage/storedValue';
import { describeError } from './describeError';

const LIMIT = 100;

const failureSchema = z.object({
    at: z.string(),
    build: z.string(),
    message: z.string(),
    error: z.string(),
});

type Failure = z.infer<typeof failureSchema>;

/** Keeps the latest failures on the phone. `build` names the app's version and the system's. */
export function createErrorLog(
    storage: KeyValueStorage,
    build: string,
): Pick<Services, 'logError' | 'readErrorLog'> {
    const stored = createStoredValue<Failure[]>(
        { storage, logError },
        { key: 'error-log', format: { schema: z.array(failureSchema), upgrades: [] }, initial: [] },
    );
    const enqueue = createQueue();
    // Storage may be the very thing that is failing, so a failure stays here until it is stored.
    let unsaved: Failure[] = [];

    async function save() {
        const batch = unsaved;
        if (batch.length === 0) return;
        await stored.update((saved) => [...saved, ...batch].slice(-LIMIT));
        unsaved = unsaved.filter((failure) => !batch.includes(failure));
    }

    function logError(error: unknown, message: string) {
        const at = new Date().toISOString();
        unsaved = [...unsaved, { at, build, message, error: describeError(error) }].slice(-LIMIT);
        // Logging a save that failed would start another, without end.
        enqueue(save).catch(() => {});
    }

    async function read() {
        const saved = await stored.load().catch((error) => {
            logError(error, 'Could not read the earlier failures');
            return [];
        });
        return [...saved, ...unsaved].slice(-LIMIT).reverse().map(textOf).join('\n\n');
    }

    return { logError, readErrorLog: () => enqueue(read) };
}

function textOf({ at, build, message, error }: Failure): string {
    return [`${at}, ${build}`, message, error].join('\n');
}
