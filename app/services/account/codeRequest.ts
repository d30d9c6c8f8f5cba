import { MINUTE_MS } from '@phaseleaf/astro';
import { CODE_MINUTES } from '@phaseleaf/contract';
import { z } from 'zod';
import type { StorageServices } from '../services';
import { createStoredValue } from '../storage/storedValue';

const codeRequestSchema = z.object({
    email: z.string(),
    askedAt: z.number(),
    /** False until the server answers. The mail may arrive all the same. */
    isConfirmed: z.boolean(),
});

type CodeRequest = z.infer<typeof codeRequestSchema>;

/** Remembers the last request for a code, since the phone may end the app while the mail is read. */
export function createCodeRequest(
    services: StorageServices,
    sendCode: (email: string) => Promise<unknown>,
) {
    const { logError } = services;
    const stored = createStoredValue(services, {
        key: 'code-request',
        format: { schema: codeRequestSchema.nullable(), upgrades: [] },
        initial: null,
    });

    function store(request: CodeRequest | null) {
        return stored
            .update(() => request)
            .catch((error) => logError(error, 'A request for a code could not be stored'));
    }

    return {
        async send(email: string) {
            await store({ email, askedAt: Date.now(), isConfirmed: false });
            await sendCode(email);
            await store({ email, askedAt: Date.now(), isConfirmed: true });
        },
        /** Null once its code has expired. */
        async read(): Promise<CodeRequest | null> {
            const request = await stored
                .load()
                .catch((error) => logError(error, 'A request for a code could not be read'));
            if (!request) return null;
            return Date.now() < request.askedAt + CODE_MINUTES * MINUTE_MS ? request : null;
        },
        forget: () => store(null),
    };
}
