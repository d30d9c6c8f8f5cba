import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { ANA, inParallel, OSLO_BIRTH } from '../support/samples';
import { runSql } from '../support/scratchDatabase';
import {
    countStatus,
    createTestApi,
    refusal,
    type TestApi,
    type TestUser,
} from '../support/testApi';
import { dropConnections, setUpDatabase } from '../support/testDatabase';

const database = setUpDatabase();
let api: TestApi;
let ana: TestUser;

beforeEach(async () => {
    api = await createTestApi(database);
    ana = await api.signUp(ANA);
    await ana.buy('yearlyUpfront');
});

async function withoutTable<T>(name: string, work: () => Promise<T>): Promise<T> {
    await runSql(database.url, `alter table ${name} rename to hidden`);
    try {
        return await work();
    } finally {
        await runSql(database.url, `alter table hidden rename to ${name}`);
    }
}

describe('bad input', () => {
    it.each([
        ['broken JSON', 'application/json', '{"email":'],
        ['an empty body', 'application/json', ''],
        ['null', 'application/json', 'null'],
        ['a form', 'application/x-www-form-urlencoded', 'email=a'],
    ])('refuses %s in plain words', async (_, type, body) => {
        const headers = { 'content-type': type };
        expect(await api.send({ method: 'POST', url: '/auth/code', headers, body })).toEqual({
            status: 400,
            body: { code: 'invalid_request', message: 'We could not make sense of that request.' },
        });
    });

    it('gives the contract’s message for a field', async () => {
        expect((await api.requestCode('ana')).body.message).toMatch(/e-mail address/);
    });

    it('caps the body', async () => {
        expect(await api.requestCode('a'.repeat(40_000))).toMatchObject(refusal(413, 'too_large'));
    });

    it.each([
        '/readings/week',
        '/readings/week?zone=constructor',
        '/readings/week?zone=__proto__',
        '/readings/day?zone=UTC',
        '/readings/%zz',
    ])('refuses GET %s', async (url) => {
        expect(await ana.get(url)).toMatchObject(refusal(400, 'invalid_request'));
    });

    it('refuses an id that is not a UUID', async () => {
        expect(await ana.delete('/friends/1')).toMatchObject(refusal(400, 'invalid_request'));
    });

    it('answers an unknown route with a refusal', async () => {
        expect(await api.get('/nowhere')).toMatchObject(refusal(404, 'not_found'));
    });

    it.each([
        ['post', '/auth/verify', { email: ANA, code: '123456' }],
        ['put', '/profile', { ...OSLO_BIRTH, risingSign: null, joinInvites: [] }],
        ['put', '/push-token', { token: 'phone' }],
        ['post', '/purchases', { receipt: '{}' }],
        ['post', '/ask', { text: 'A trip', windowDays: 7, zone: 'UTC' }],
        ['post', '/friends/invite', { email: ANA }],
    ] as const)('is never a 500 in any field of %s %s', async (method, url, body) => {
        const field = fc.constantFrom(...Object.keys(body));
        const value = fc.oneof(
            fc.jsonValue(),
            fc.string({ unit: 'binary' }),
            fc.constant('a\0\ud800'),
        );
        await fc.assert(
            fc.asyncProperty(field, value, async (name, junk) => {
                const { status } = await ana[method](url, { ...body, [name]: junk });
                expect(status).toBeLessThan(500);
            }),
            { seed: 1 },
        );
    });
});

describe('a database failure', () => {
    it('is a 500, which signs nobody out', async () => {
        const reply = await withoutTable('sessions', () => ana.get('/profile'));
        expect(reply).toMatchObject(refusal(500, 'server_error'));
    });

    it('shows in the health check', async () => {
        jest.spyOn(database.repositories, 'ping').mockRejectedValueOnce(new Error('down'));
        expect((await api.get('/health')).status).toBe(500);
    });

    it('is over once dropped connections have been replaced', async () => {
        const writeAtOnce = () => inParallel(50, () => ana.buy('monthly'));
        await Promise.all([writeAtOnce(), dropConnections(database)]);
        expect(countStatus(await writeAtOnce(), 200)).toBe(50);
    });
});

describe('a foreign-key violation while the account exists', () => {
    function buyForNobody() {
        const { purchases } = database.repositories;
        const { claim } = purchases;
        const spy = jest.spyOn(purchases, 'claim');
        spy.mockImplementationOnce((_, purchase) => claim(randomUUID(), purchase));
        return ana.buy('monthly');
    }

    it('is a 500, which signs nobody out', async () => {
        expect(await buyForNobody()).toMatchObject(refusal(500, 'server_error'));
    });

    it('is logged', async () => {
        await buyForNobody();
        expect(api.log.join('')).toContain('violates foreign key constraint');
    });
});

describe('the log', () => {
    it('holds no code, token, address or query string', async () => {
        await ana.get('/readings/week?zone=Europe/Berlin');
        await ana.get('/nowhere?zone=Europe/Berlin');
        const log = api.log.join('');
        expect(log).toContain('/readings/:kind');
        expect(log).not.toMatch(
            new RegExp(`\\b${api.lastCode(ANA)}\\b|${ana.token}|${ANA}|Berlin`),
        );
    });

    it('names a failed query’s error without its parameters', async () => {
        await withoutTable('codes', () => api.requestCode(ANA));
        const log = api.log.join('');
        expect(log).toContain('42P01');
        expect(log).not.toContain(ANA);
    });
});
