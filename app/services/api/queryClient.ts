import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import type { LogError } from '../ports/logError';
import { logUnexpected, Offline } from './request';

/** Each account gets a client of its own, so that none sees what another loaded. */
export function createQueryClient(logError: LogError) {
    const onError = logUnexpected(logError, 'A request to the server failed');

    /** A change that was refused, or whose reply was lost, also means that the screen is stale. */
    async function refetchAfterChange(_reply: unknown, error: unknown) {
        // An answer that is already on its way may be older than the change.
        await client.cancelQueries();
        const refetching = client.invalidateQueries();
        // Offline, waiting for it would hold the message back for a second time limit.
        if (!(error instanceof Offline)) await refetching;
    }

    // `always` lets a request fail while offline, where the default would pause it without a word.
    const failAtOnce = { retry: false, networkMode: 'always' } as const;
    const client: QueryClient = new QueryClient({
        defaultOptions: { queries: failAtOnce, mutations: failAtOnce },
        queryCache: new QueryCache({ onError }),
        mutationCache: new MutationCache({ onError, onSettled: refetchAfterChange }),
    });
    return client;
}
