import { and, desc, eq, gt } from 'drizzle-orm';
import type { CodeRepository } from '../repositories';
import { codes } from './tables';
import type { Database } from './transaction';

export function codeRepository(db: Database): CodeRepository {
    return {
        async save(code) {
            await db
                .insert(codes)
                .values(code)
                .onConflictDoUpdate({ target: [codes.email, codes.clientHash], set: code });
        },

        async listLive(email, now) {
            return db
                .select()
                .from(codes)
                .where(and(eq(codes.email, email), gt(codes.expiresAt, now)))
                .orderBy(desc(codes.expiresAt));
        },

        async use({ email, codeHash }) {
            const { rowCount } = await db
                .delete(codes)
                .where(and(eq(codes.email, email), eq(codes.codeHash, codeHash)));
            return rowCount === 1;
        },
    };
}
