import type { SessionRepository } from '@phaseleaf/backend/src/repositories/repositories';
import { rowsWhere, updateRow, type Store } from './store';

export function sessionRepository({ accounts, sessions }: Store): SessionRepository {
    return {
        async create(session) {
            sessions.set(session.tokenHash, session);
        },

        async find(tokenHash) {
            const session = sessions.get(tokenHash);
            const account = session && accounts.get(session.accountId);
            return account ? { account, expiresAt: session.expiresAt } : null;
        },

        async extend(tokenHash, expiresAt) {
            updateRow(sessions, tokenHash, { expiresAt });
        },

        async remove(tokenHash) {
            sessions.delete(tokenHash);
        },

        async setPushToken(tokenHash, pushToken) {
            for (const holder of rowsWhere(sessions, (row) => row.pushToken === pushToken)) {
                updateRow(sessions, holder.tokenHash, { pushToken: undefined });
            }
            updateRow(sessions, tokenHash, { pushToken });
        },

        async pushTokensOf(email, now) {
            return rowsWhere(sessions, ({ accountId }) => accounts.get(accountId)?.email === email)
                .filter(({ expiresAt }) => expiresAt > now)
                .flatMap(({ pushToken }) => pushToken ?? []);
        },
    };
}
