import type { AccountRepository } from '@phaseleaf/backend/src/repositories/repositories';
import { randomUUID } from 'node:crypto';
import { removeWhere, rowsWhere, type Store } from './store';

export function accountRepository(store: Store): AccountRepository {
    const { accounts } = store;

    return {
        async findOrCreate(email) {
            const [found] = rowsWhere(accounts, (row) => row.email === email);
            const account = found ?? {
                id: randomUUID(),
                email,
                birth: null,
                chart: null,
                risingSign: null,
            };
            accounts.set(account.id, account);
            return account;
        },

        async exists(id) {
            return accounts.has(id);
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
