import { and, eq, gt } from 'drizzle-orm';
import type { SessionRepository } from '../repositories';
import { accounts, pushTokens, sessions } from './tables';
import { inTransaction, type Database } from './transaction';

export function sessionRepository(db: Database): SessionRepository {
    return {
        async create(session) {
            await db.insert(sessions).values(session);
        },

        async find(tokenHash) {
            const [session] = await db
                .select({ account: accounts, expiresAt: sessions.expiresAt })
                .from(sessions)
                .innerJoin(accounts, eq(accounts.id, sessions.accountId))
                .where(eq(sessions.tokenHash, tokenHash));
            return session ?? null;
        },

        async extend(tokenHash, expiresAt) {
            await db.update(sessions).set({ expiresAt }).where(eq(sessions.tokenHash, tokenHash));
        },

        async remove(tokenHash) {
            await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
        },

        async setPushToken(sessionHash, token) {
            await inTransaction(db, async (tx) => {
                // Without this lock, two uploads at once would each leave their token.
                await tx
                    .select()
                    .from(sessions)
                    .where(eq(sessions.tokenHash, sessionHash))
                    .for('update');
                await tx.delete(pushTokens).where(eq(pushTokens.sessionHash, sessionHash));
                await tx
                    .insert(pushTokens)
                    .values({ token, sessionHash })
                    .onConflictDoUpdate({ target: pushTokens.token, set: { sessionHash } });
            });
        },

        async pushTokensOf(email, now) {
            const rows = await db
                .select({ token: pushTokens.token })
                .from(pushTokens)
                .innerJoin(sessions, eq(sessions.tokenHash, pushTokens.sessionHash))
                .innerJoin(accounts, eq(accounts.id, sessions.accountId))
                .where(and(eq(accounts.email, email), gt(sessions.expiresAt, now)));
            return rows.map(({ token }) => token);
        },
    };
}
