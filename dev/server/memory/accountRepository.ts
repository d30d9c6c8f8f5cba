import type { AccountRepository } from '@phaseleaf/backend/src/repositories/repositories';
import { hash } from '@phaseleaf/backend/src/services/hashes';
import { removeWhere, rowsWhere, type Store } from './store';

/** The same after a restart, because the app files a person's writing under their id. */
function idFor(email: string): string {
    return hash(email).slice(0, 32);
}

export function accountRepository(store: Store): AccountRepository {
    const { accounts } = store;

    return {
        async findOrCreate(email) {
            const id = idFor(email);
            const account = accounts.get(id) ?? {
                id,
                email,
                birth: null,
                chart: null,
                risingSign: null,
            };
            accounts.set(id, account);
            return account;
        },

        async findByEmails(emails) {
            return rowsWhere(accounts, ({ email }) => emails.includes(email));
        },

        async update(id, change) {
            const current = accounts.get(id);
            if (current) accounts.set(id, change(current));
            return accounts.get(id) ?? null;
        },

        async remove({ id, email }) {
            accounts.delete(id);
            for (const table of [store.asks, store.purchases, store.readings, store.sessions]) {
                removeWhere<{ accountId: string }>(table, ({ accountId }) => accountId === id);
            }
            removeWhere(store.friendships, (row) => row.inviter === email || row.invitee === email);
            removeWhere(store.codes, (code) => code.email === email);
        },
    };
}
