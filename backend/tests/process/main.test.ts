import { codeIn } from '../../../dev/server/recorders';
import { openDatabase } from '../../src/repositories/postgres/database';
import { REJECTED_ADDRESS, startMailServer, type MailServer } from '../support/mailServer';
import { ANA, inParallel, receiptFor } from '../support/samples';
import { runSql } from '../support/scratchDatabase';
import { startServerProcess, type ServerProcess } from '../support/serverProcess';
import { dropConnections, setUpDatabase } from '../support/testDatabase';

const database = setUpDatabase();
let mail: MailServer;

beforeAll(async () => {
    mail = await startMailServer();
});

afterAll(() => mail.close());

const start = (settings: Record<string, string> = {}) =>
    startServerProcess({ DATABASE_URL: database.url, SMTP_URL: mail.url, ...settings });

describe('the shipped server', () => {
    let server: ServerProcess;

    beforeAll(async () => {
        server = await start();
    });

    afterAll(() => server?.stop());

    function call(path: string, { token, body }: { token?: string; body?: object } = {}) {
        return fetch(server.url + path, {
            method: body ? 'POST' : 'GET',
            headers: { 'content-type': 'application/json', authorization: `Bearer ${token}` },
            body: JSON.stringify(body),
        });
    }

    async function signIn(email: string): Promise<string> {
        await call('/auth/code', { body: { email } });
        const code = codeIn(mail.inbox.get(email) ?? '');
        const reply = await call('/auth/verify', { body: { email, code } });
        return (await reply.json()).token;
    }

    const profileOf = async (token: string) => (await call('/profile', { token })).json();

    it.each([ANA, 'r&d@x.example', "o'brien/{a|b}=c@x.example", 'post@müller.example'])(
        'signs %s in with a code that went by SMTP',
        async (email) => {
            expect(await profileOf(await signIn(email))).toMatchObject({ email });
        },
    );

    it('reports an address that the mail server rejects', async () => {
        expect((await call('/auth/code', { body: { email: REJECTED_ADDRESS } })).status).toBe(424);
    });

    it('grants nothing for the stand-in’s receipt', async () => {
        const token = await signIn(ANA);
        const reply = await call('/purchases', {
            token,
            body: { receipt: receiptFor('yearlyUpfront') },
        });
        expect(await reply.json()).toMatchObject({ code: 'purchases_unavailable' });
        expect((await profileOf(token)).entitlement).toMatchObject({
            plan: 'none',
            birthTimeUnlocked: false,
        });
    });

    it('stays healthy after the database drops its connections', async () => {
        await inParallel(10, () => call('/health'));
        await dropConnections(database);
        expect((await call('/health')).status).toBe(200);
    });
});

describe('starting', () => {
    it('names every missing setting', async () => {
        await expect(start({ SMTP_URL: '', PORT: '' })).rejects.toThrow(
            'SMTP_URL is not set.\nPORT is not set.',
        );
    });

    it('refuses a short secret', async () => {
        await expect(start({ AUTH_SECRET: 'short' })).rejects.toThrow('AUTH_SECRET must have');
    });

    it('says so when the database cannot be opened', async () => {
        await expect(
            start({ DATABASE_URL: database.url.replace('scratch', 'missing') }),
        ).rejects.toThrow('Cannot open the database');
    });

    it('lets instances migrate an empty database at the same time', async () => {
        await runSql(database.url, 'drop schema public, drizzle cascade; create schema public');
        await inParallel(4, async () => (await openDatabase(database.url)).close());
        expect(await database.repositories.accounts.findByEmails([ANA])).toEqual([]);
    });
});
