import type { Account } from '@phaseleaf/backend/src/entities/account';
import type { StoredAsk } from '@phaseleaf/backend/src/entities/ask';
import type { Counter } from '@phaseleaf/backend/src/entities/counter';
import type { Friendship } from '@phaseleaf/backend/src/entities/friendship';
import type { Purchase } from '@phaseleaf/backend/src/entities/purchase';
import type { CachedReading } from '@phaseleaf/backend/src/entities/reading';
import type { SignInCode, StoredSession } from '@phaseleaf/backend/src/entities/signIn';

export type Store = ReturnType<typeof createStore>;

/** Rows are replaced and never changed, so one that was handed out stays as it was read. */
export function createStore() {
    return {
        accounts: new Map<string, Account>(),
        asks: new Map<string, StoredAsk>(),
        codes: new Map<string, SignInCode>(),
        counters: new Map<string, Counter & { count: number }>(),
        friendships: new Map<string, Friendship>(),
        purchases: new Map<string, { accountId: string; purchase: Purchase }>(),
        readings: new Map<string, CachedReading>(),
        sessions: new Map<string, StoredSession & { pushToken?: string }>(),
    };
}

export function rowsWhere<Row>(table: Map<string, Row>, matches: (row: Row) => boolean): Row[] {
    return [...table.values()].filter(matches);
}

export function updateRow<Row>(table: Map<string, Row>, key: string, change: Partial<Row>): void {
    const row = table.get(key);
    if (row) table.set(key, { ...row, ...change });
}

export function removeWhere<Row>(table: Map<string, Row>, matches: (row: Row) => boolean): void {
    for (const [key, row] of table) {
        if (matches(row)) table.delete(key);
    }
}
