import { lte, sql } from 'drizzle-orm';
import type { AskRepository, Repositories } from '../repositories';
import { accountRepository } from './accountRepository';
import { codeRepository } from './codeRepository';
import { counterRepository } from './counterRepository';
import { friendshipRepository } from './friendshipRepository';
import { purchaseRepository } from './purchaseRepository';
import { readingRepository } from './readingRepository';
import { sessionRepository } from './sessionRepository';
import { asks, codes, counters, sessions } from './tables';
import type { Database } from './transaction';

function askRepository(db: Database): AskRepository {
    return {
        async add(ask) {
            await db.insert(asks).values(ask);
        },
    };
}

export function postgresRepositories(db: Database): Repositories {
    return {
        accounts: accountRepository(db),
        asks: askRepository(db),
        codes: codeRepository(db),
        counters: counterRepository(db),
        friendships: friendshipRepository(db),
        purchases: purchaseRepository(db),
        readings: readingRepository(db),
        sessions: sessionRepository(db),

        async ping() {
            await db.execute(sql`select 1`);
        },

        async removeExpired(now) {
            for (const table of [asks, codes, counters, sessions]) {
                await db.delete(table).where(lte(table.expiresAt, now));
            }
        },
    };
}
