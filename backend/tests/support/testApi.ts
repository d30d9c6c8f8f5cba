import type { Friend, ProductId, Session } from '@phaseleaf/contract';
import type { InjectOptions } from 'fastify';
import { recordMails, recordPushes } from '../../../dev/server/recorders';
import { standInVerifier } from '../../../dev/server/standInVerifier';
import { buildServer, type ServerOptions } from '../../src/server';
import { NOW, OSLO_BIRTH, receiptFor } from './samples';
import type { ScratchDatabase } from './scratchDatabase';

export type TestApi = Awaited<ReturnType<typeof createTestApi>>;
export type TestUser = Awaited<ReturnType<TestApi['signIn']>>;

export const refusal = (status: number, code: string) => ({ status, body: { code } });

export function countStatus(replies: { status: number }[], status: number): number {
    return replies.filter((reply) => reply.status === status).length;
}

/** One instance of the server, with a clock that moves only when told to. */
export async function createTestApi(
    { repositories }: ScratchDatabase,
    options: Partial<ServerOptions> = {},
) {
    let now = NOW;
    const log: string[] = [];
    const { mailer, mails, lastCode } = recordMails();
    const { push, pushes } = recordPushes();
    const server = await buildServer({
        repositories,
        mailer,
        push,
        purchaseVerifier: standInVerifier,
        clock: () => now,
        authSecret: 'a secret for the tests',
        log: { level: 'info', stream: { write: (line) => log.push(line) } },
        ...options,
    });

    async function send(request: InjectOptions) {
        const reply = await server.inject(request);
        return { status: reply.statusCode, body: reply.body ? JSON.parse(reply.body) : undefined };
    }

    function client(headers: Record<string, string>) {
        return {
            get: (url: string) => send({ method: 'GET', url, headers }),
            post: (url: string, body?: object) => send({ method: 'POST', url, headers, body }),
            put: (url: string, body: object) => send({ method: 'PUT', url, headers, body }),
            delete: (url: string) => send({ method: 'DELETE', url, headers }),
        };
    }

    const guest = client({});
    const requestCode = (email: string) => guest.post('/auth/code', { email });
    const verify = (email: string, code: string) => guest.post('/auth/verify', { email, code });

    function withToken(token: string) {
        const user = client({ authorization: `Bearer ${token}` });
        return {
            ...user,
            buy: (product: ProductId) => user.post('/purchases', { receipt: receiptFor(product) }),
            invite: (friend: string) => user.post('/friends/invite', { email: friend }),
            friends: async (): Promise<Friend[]> => (await user.get('/friends')).body.friends,
        };
    }

    async function signIn(email: string) {
        await requestCode(email);
        const session: Session = (await verify(email, lastCode(email))).body;
        return { ...withToken(session.token), ...session };
    }

    /** Signs in and saves birth data. */
    async function signUp(email: string, birth = OSLO_BIRTH) {
        const user = await signIn(email);
        await user.put('/profile', birth);
        return user;
    }

    function passTime(ms: number): void {
        now = new Date(now.getTime() + ms);
    }

    return {
        ...guest,
        server,
        send,
        requestCode,
        verify,
        withToken,
        signIn,
        signUp,
        passTime,
        mailer,
        mails,
        lastCode,
        push,
        pushes,
        log,
    };
}
