import type { InjectOptions } from 'fastify';
import { inParallel } from '../support/samples';
import { countStatus, createTestApi, refusal, type TestApi } from '../support/testApi';
import { dumpTables, setUpDatabase } from '../support/testDatabase';

const database = setUpDatabase();

function requestCode(api: TestApi, index: number, origin: InjectOptions = {}) {
    const body = { email: `person${index}@example.com` };
    return api.send({ method: 'POST', url: '/auth/code', body, ...origin });
}

const forwardedFor = (addresses: string) => ({ headers: { 'x-forwarded-for': addresses } });

it('gives one client 60 codes an hour across instances', async () => {
    const instances = [await createTestApi(database), await createTestApi(database)];
    const replies = await inParallel(70, (index) => requestCode(instances[index % 2], index));
    expect(countStatus(replies, 204)).toBe(60);
});

it('ignores X-Forwarded-For unless a proxy is trusted', async () => {
    const api = await createTestApi(database);
    const replies = await inParallel(70, (index) =>
        requestCode(api, index, forwardedFor(`192.0.2.${index}`)),
    );
    expect(countStatus(replies, 204)).toBe(60);
});

it('tells the clients behind a trusted proxy apart', async () => {
    const api = await createTestApi(database, { trustProxy: 'loopback' });
    const replies = await inParallel(70, (index) =>
        requestCode(api, index, forwardedFor(`192.0.2.${index}`)),
    );
    expect(countStatus(replies, 204)).toBe(70);
});

it('believes only the address that the trusted proxy added', async () => {
    const api = await createTestApi(database, { trustProxy: 'loopback' });
    const replies = await inParallel(70, (index) =>
        requestCode(api, index, forwardedFor(`192.0.2.${index}, 198.51.100.1`)),
    );
    expect(countStatus(replies, 204)).toBe(60);
});

it('counts an IPv6 /64 as one client', async () => {
    const api = await createTestApi(database);
    const replies = await inParallel(70, (index) =>
        requestCode(api, index, { remoteAddress: `2001:db8::${index}` }),
    );
    expect(countStatus(replies, 204)).toBe(60);
});

it('stores no client address', async () => {
    await requestCode(await createTestApi(database), 0, { remoteAddress: '192.0.2.7' });
    expect((await dumpTables(database)).counters).not.toContain('192.0.2.7');
});

it('turns a flood away before it looks up the session', async () => {
    const api = await createTestApi(database);
    await inParallel(1200, () => api.get('/nowhere'));
    expect(await api.get('/profile')).toMatchObject(refusal(429, 'too_many_requests'));
});
