import { exitWithError, serve, type Storage } from '@phaseleaf/backend/src/lifecycle';
import { openDatabase } from '@phaseleaf/backend/src/repositories/postgres/database';
import { createDevServer } from './devServer';
import { memoryRepositories } from './memory/memoryRepositories';
import { TEST_LOGINS } from './testLogins';

async function openStorage(url: string | undefined): Promise<Storage> {
    if (!url) {
        console.log(
            'DATABASE_URL is not set, so the server keeps its data in memory until it stops.',
        );
        return { repositories: memoryRepositories(), close: async () => {} };
    }
    return openDatabase(url).catch((error) =>
        exitWithError(
            'Cannot open the database at DATABASE_URL. Start PostgreSQL, or unset DATABASE_URL to run in memory.',
            error,
        ),
    );
}

async function main(): Promise<void> {
    const port = Number(process.env.PORT || 8080);
    const storage = await openStorage(process.env.DATABASE_URL);
    const { server } = await createDevServer({
        repositories: storage.repositories,
        print: console.log,
    });
    // On every interface, so that a phone on the same network can reach it.
    await serve(server, storage, { host: '0.0.0.0', port });

    console.log(`The API is at http://localhost:${port}, and prints each sign-in code here.`);
    console.log(`Test logins: ${TEST_LOGINS.map(({ email }) => email).join(', ')}`);
}

main().catch((error) => exitWithError('The dev server cannot start.', error));
