import { and, eq } from 'drizzle-orm';
import type { ReadingRepository } from '../repositories';
import { readings } from './tables';
import type { Database } from './transaction';

export function readingRepository(db: Database): ReadingRepository {
    return {
        async find(accountId, kind) {
            const [reading] = await db
                .select()
                .from(readings)
                .where(and(eq(readings.accountId, accountId), eq(readings.kind, kind)));
            return reading ?? null;
        },

        async save(reading) {
            await db
                .insert(readings)
                .values(reading)
                .onConflictDoUpdate({ target: [readings.accountId, readings.kind], set: reading });
        },
    };
}
