import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { Pool } from 'pg';

export type Database = NodePgDatabase & { $client: Pool };

/**
 * Use this in place of `db.transaction`, which never gives its connection back when BEGIN fails.
 * A few database restarts would leave the pool with none.
 */
export async function inTransaction<T>(
    db: Database,
    work: (tx: NodePgDatabase) => Promise<T>,
): Promise<T> {
    const client = await db.$client.connect();
    try {
        const result = await drizzle(client).transaction(work);
        client.release();
        return result;
    } catch (error) {
        // Closed and not reused, since the rollback may have failed too.
        client.release(true);
        throw error;
    }
}
