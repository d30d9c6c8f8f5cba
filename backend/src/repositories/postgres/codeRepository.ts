import { and, eq, sql } from 'drizzle-orm';
import type { CodeRepository } from '../repositories';
import { codes } from './tables';
import type { Database } from './transaction';

export function codeRepository(db: Database): CodeRepository {
    return {
        async save(code) {
            await db
                .insert(codes)
                .values(code)
                .onConflictDoUpdate({ target: codes.email, set: code });
        },

        async countAttempt(email) {
            const [code] = await db
                .update(codes)
                .set({ attempts: sql`${codes.attempts} + 1` })
                .where(eq(codes.email, email))
                .returning();
            return code ?? null;
        },

        async use({ email, codeHash }) {
            const { rowCount } = await db
                .delete(codes)
                .where(and(eq(codes.email, email), eq(codes.codeHash, codeHash)));
            return rowCount === 1;
        },
    };
}
