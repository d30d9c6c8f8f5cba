import { createScratchDatabase, runSql, type ScratchDatabase } from './scratchDatabase';

async function tableNames(url: string): Promise<string[]> {
    const tables = await runSql(url, `select tablename from pg_tables where schemaname = 'public'`);
    return tables.map(({ tablename }) => tablename);
}

/** A scratch database for the enclosing file or `describe`, emptied before each test. */
export function setUpDatabase(): ScratchDatabase {
    const database = {} as ScratchDatabase;
    let emptyTables = '';

    beforeAll(async () => {
        Object.assign(database, await createScratchDatabase());
        const names = await tableNames(database.url);
        emptyTables = names.map((name) => `delete from ${name};`).join('');
    });
    // Jest runs these even when the database could not be made.
    beforeEach(async () => {
        if (database.url) await runSql(database.url, emptyTables);
    });
    afterAll(async () => {
        if (database.url) await database.drop();
    });
    return database;
}

/** Every row of every table as text, by table name. */
export async function dumpTables({ url }: ScratchDatabase): Promise<Record<string, string>> {
    const dump: Record<string, string> = {};
    for (const name of await tableNames(url)) {
        const rows = await runSql(url, `select whole::text from ${name} whole`);
        dump[name] = rows.map(({ whole }) => whole).join('\n');
    }
    return dump;
}

export async function dropConnections({ url }: ScratchDatabase): Promise<void> {
    await runSql(
        url,
        `select pg_terminate_backend(pid, 5000) from pg_stat_activity
         where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`,
    );
}
