import type { AskRepository, Repositories } from '@phaseleaf/backend/src/repositories/repositories';
import { randomUUID } from 'node:crypto';
import { accountRepository } from './accountRepository';
import { codeRepository } from './codeRepository';
import { counterRepository } from './counterRepository';
import { friendshipRepository } from './friendshipRepository';
import { purchaseRepository } from './purchaseRepository';
import { readingRepository } from './readingRepository';
import { sessionRepository } from './sessionRepository';
import { createStore, removeWhere, type Store } from './store';

function askRepository({ asks }: Store): AskRepository {
    return {
        async add(ask) {
            asks.set(randomUUID(), ask);
        },
    };
}

/** No operation awaits anything, which makes each of them atomic. */
export function memoryRepositories(): Repositories {
    const store = createStore();

    return {
        accounts: accountRepository(store),
        asks: askRepository(store),
        codes: codeRepository(store),
        counters: counterRepository(store),
        friendships: friendshipRepository(store),
        purchases: purchaseRepository(store),
        readings: readingRepository(store),
        sessions: sessionRepository(store),

        async ping() {},

        async removeExpired(now) {
            for (const table of [store.asks, store.codes, store.counters, store.sessions]) {
                removeWhere<{ expiresAt: Date }>(table, ({ expiresAt }) => expiresAt <= now);
            }
        },
    };
}
