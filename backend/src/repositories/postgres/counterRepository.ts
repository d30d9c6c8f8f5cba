import { and, eq, gt, like, lt, sql, sum } from 'drizzle-orm';
import type { CounterKey } from '../../entities/counter';
import type { CounterRepository } from '../repositories';
import { counters } from './tables';
import { inTransaction, type Database } from './transaction';

const primaryKey = [counters.subject, counters.name, counters.expiresAt];

const hasKey = ({ subject, name }: CounterKey) =>
    and(eq(counters.subject, subject), eq(counters.name, name));

export function counterRepository(db: Database): CounterRepository {
    return {
        async increment(counter, max) {
            const { rowCount } = await db
                .insert(counters)
                .values({ ...counter, count: 1 })
                .onConflictDoUpdate({
                    target: primaryKey,
                    set: { count: sql`${counters.count} + 1` },
                    setWhere: lt(counters.count, max),
                });
            return rowCount === 1;
        },

        async decrement(counter) {
            await db
                .update(counters)
                .set({ count: sql`${counters.count} - 1` })
                .where(and(hasKey(counter), eq(counters.expiresAt, counter.expiresAt)));
        },

        async total(key, now) {
            const [{ total }] = await db
                .select({ total: sum(counters.count) })
                .from(counters)
                .where(and(hasKey(key), gt(counters.expiresAt, now)));
            return Number(total ?? 0);
        },

        async remove(key) {
            await db.delete(counters).where(hasKey(key));
        },

        async hashAddresses(hashOf) {
            await inTransaction(db, async (tx) => {
                const rows = await tx
                    .delete(counters)
                    .where(like(counters.subject, '%@%'))
                    .returning();
                for (const row of rows) {
                    await tx
                        .insert(counters)
                        .values({ ...row, subject: hashOf(row.subject) })
                        .onConflictDoUpdate({
                            target: primaryKey,
                            set: { count: sql`${counters.count} + ${row.count}` },
                        });
                }
            });
        },
    };
}
