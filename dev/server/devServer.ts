import cors from '@fastify/cors';
import type { Repositories } from '@phaseleaf/backend/src/repositories/repositories';
import { buildServer } from '@phaseleaf/backend/src/server';
import { randomBytes } from 'node:crypto';
import { memoryRepositories } from './memory/memoryRepositories';
import { recordMails, recordPushes, type Print } from './recorders';
import { standInVerifier } from './standInVerifier';
import { seedTestLogins } from './testLogins';

type Options = {
    /** In memory, if left out. */
    repositories?: Repositories;
    /** Takes each code, mail, push and server error. Silent, if left out. */
    print?: Print;
};

/** The real server with the stand-ins handed in and the test logins seeded. It does not listen. */
export async function createDevServer({
    repositories = memoryRepositories(),
    print,
}: Options = {}) {
    const { mailer, mails, lastCode } = recordMails(print);
    const { push, pushes } = recordPushes(print);
    await seedTestLogins(repositories);

    const server = await buildServer({
        repositories,
        mailer,
        push,
        purchaseVerifier: standInVerifier,
        clock: () => new Date(),
        authSecret: randomBytes(32).toString('hex'),
        log: print && { level: 'warn', stream: { write: print } },
        beforeRoutes: (root) =>
            root.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'] }),
    });

    return { server, mails, pushes, lastCode };
}
