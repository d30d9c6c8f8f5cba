import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { join } from 'node:path';
import { Client, Pool } from 'pg';
import { postgresRepositories } from './postgresRepositories';

const MIGRATIONS = join(__dirname, '../../../migrations');

/** Under the app's ten seconds, so that it hears of an outage and does not think itself offline. */
const TIMEOUT_MS = 8000;

async function migrateDatabase(url: string): Promise<void> {
    const client = new Client({ connectionString: url, connectionTimeoutMillis: TIMEOUT_MS });
    await client.connect();
    try {
        // Instances that start together migrate one at a time. The lock ends with the connection.
        await client.query(`select pg_advisory_lock(hashtextextended('migrations', 0))`);
        await migrate(drizzle(client), { migrationsFolder: MIGRATIONS });
    } finally {
        await client.end();
    }
}

/** Connects, and brings the tables up to date. */
export async function openDatabase(url: string) {
    await migrateDatabase(url);

    const pool = new Pool({
        connectionString: url,
        connectionTimeoutMillis: TIMEOUT_MS,
        query_timeout: TIMEOUT_MS,
    });
    // An unheard error event would end the process. The pool replaces a dropped connection, and a
    // query that was using it rejects.
    pool.on('error', () => {});
    pool.on('connect', (client) => client.on('error', () => {}));

    return { repositories: postgresRepositories(drizzle(pool)), close: () => pool.end() };
}
