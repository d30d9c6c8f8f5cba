import { createScratchDatabase } from '@phaseleaf/backend/tests/support/scratchDatabase';
import { createDevServer } from '@phaseleaf/dev-server/devServer';
import { test as base, expect } from '@playwright/test';
import { createUser, type User } from './user';

export const API_PORT = Number(process.env.E2E_PORT ?? 8090);

/** Each test gets a user, and a server on an empty PostgreSQL database. A console error fails it. */
export const test = base.extend<{ user: User }>({
    user: [
        async ({ page }, runTest) => {
            const database = await createScratchDatabase();
            const { server, lastCode } = await createDevServer({
                repositories: database.repositories,
            });
            await server.listen({ host: '127.0.0.1', port: API_PORT });

            const errors: string[] = [];
            page.on('pageerror', (error) => errors.push(error.message));
            page.on('console', (message) => {
                // Chromium itself logs each request that a test has cut off, and each ask that gets no date.
                const isExpected = /ERR_INTERNET_DISCONNECTED|status of 422/.test(message.text());
                if (message.type() === 'error' && !isExpected) errors.push(message.text());
            });
            page.on('dialog', (dialog) => dialog.accept());

            await runTest(createUser(page, lastCode));

            await page.close();
            await server.close();
            await database.drop();
            expect(errors).toEqual([]);
        },
        { auto: true },
    ],
});
