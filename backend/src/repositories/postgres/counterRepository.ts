import { and, eq, lt, sql } from 'drizzle-orm';
import type { CounterRepository } from '../repositories';
import { counters } from './tables';
import type { Database } from './transaction';

export function counterRepository(db: Database): CounterRepository {
    return {
        async increment(counter, max) {
            const { rowCount } = await db
                .insert(counters)
                .values({ ...counter, count: 1 })
                .onConflictDoUpdate({
                    target: [counters.subject, counters.name, counters.expiresAt],
                    set: { count: sql`${counters.count} + 1` },
                    setWhere: lt(counters.count, max),
                });
            return rowCount === 1;
        },

        async decrement({ subject, name, expiresAt }) {
            await db
                .update(counters)
                .set({ count: sql`${counters.count} - 1` })
                .where(
                    and(
                        eq(counters.subject, subject),
                        eq(counters.name, name),
                        eq(counters.expiresAt, expiresAt),
                    ),
                );
        },
    };
}
