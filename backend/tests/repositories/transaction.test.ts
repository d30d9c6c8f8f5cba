import { drizzle } from 'drizzle-orm/node-postgres';
import { Pool } from 'pg';
import { inTransaction } from '../../src/repositories/postgres/transaction';
import { setUpDatabase } from '../support/testDatabase';

const database = setUpDatabase();

it('frees its place in the pool when BEGIN fails', async () => {
    const pool = new Pool({
        connectionString: database.url,
        max: 1,
        connectionTimeoutMillis: 5000,
    });
    pool.once('connect', (client) => {
        jest.spyOn(client, 'query').mockImplementation(() => Promise.reject(new Error('dropped')));
    });
    const transact = () => inTransaction(drizzle(pool), async () => 'done');

    await expect(transact()).rejects.toThrow('begin');
    await expect(transact()).resolves.toBe('done');
    await pool.end();
});
