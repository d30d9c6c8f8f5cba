import { randomBytes } from 'node:crypto';
import { Client } from 'pg';
import { openDatabase } from '../../src/repositories/postgres/database';
import type { Repositories } from '../../src/repositories/repositories';

export type ScratchDatabase = { url: string; repositories: Repositories; drop(): Promise<void> };

export async function runSql(url: string, statement: string, values?: unknown[]) {
    const client = new Client(url);
    await client.connect();
    try {
        return (await client.query(statement, values)).rows;
    } finally {
        await client.end();
    }
}

/** A new, migrated database on the server at DATABASE_URL. A dump is restored into it first. */
export async function createScratchDatabase(dump?: string): Promise<ScratchDatabase> {
    const serverUrl = process.env.DATABASE_URL;
    if (!serverUrl) {
        throw new Error(
            'Set DATABASE_URL to a PostgreSQL server whose user may create databases, such as postgres://phaseleaf:phaseleaf@127.0.0.1:5432/postgres.',
        );
    }

    const name = `phaseleaf_scratch_${randomBytes(6).toString('hex')}`;
    await runSql(serverUrl, `create database ${name}`);
    const url = new URL(serverUrl);
    url.pathname = name;
    if (dump) await runSql(url.href, dump);
    const { repositories, close } = await openDatabase(url.href);

    return {
        url: url.href,
        repositories,
        async drop() {
            await close();
            await runSql(serverUrl, `drop database ${name}`);
        },
    };
}
