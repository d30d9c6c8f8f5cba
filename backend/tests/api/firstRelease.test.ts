// The fixture is what commit 9b2be81 stored and replied when it was called through its API.
// It never changes.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import released from '../fixtures/first-release/replies.json';
import { ANA, CAI } from '../support/samples';
import { createScratchDatabase, runSql, type ScratchDatabase } from '../support/scratchDatabase';
import { createTestApi, refusal, type TestApi } from '../support/testApi';
import { dumpTables } from '../support/testDatabase';

const DUMP = readFileSync(join(__dirname, '../fixtures/first-release/database.sql'), 'utf8');

const { people, authSecret } = released;

let database: ScratchDatabase;
let api: TestApi;

beforeEach(async () => {
    database = await createScratchDatabase(DUMP);
    api = await createTestApi(database, { authSecret, clock: () => new Date(released.now) });
});

afterEach(() => database.drop());

const as = (name: string) => api.withToken(people[name].token);

describe.each(Object.keys(people))('%s, still signed in', (name) => {
    it('has the same birth data and plan', async () => {
        const { profile } = people[name];
        expect((await as(name).get('/profile')).body).toMatchObject({
            ...profile,
            email: profile.email.replace('xn--mller-kva', 'müller'),
        });
    });

    it('has the same friends and invites', async () => {
        const summary = ({ id, status, match }) => ({ id, status, score: match?.score });
        expect((await as(name).friends()).map(summary)).toEqual(people[name].friends.map(summary));
    });
});

it('keeps a purchase for its owner alone', async () => {
    const reply = await as('cai').post('/purchases', { receipt: released.anasReceipt });
    expect(reply).toMatchObject(refusal(409, 'receipt_taken'));
});

it('keeps the readings', async () => {
    const stored = await runSql(database.url, 'select kind, text from readings');
    const served = released.anasReadings.map(({ kind, text }) => ({ kind, text }));
    expect(stored).toEqual(expect.arrayContaining(served));
});

it('keeps the asks', async () => {
    expect(await runSql(database.url, 'select from asks')).toHaveLength(20);
});

it('pushes to a phone that registered before', async () => {
    await api.signUp('fay@example.com');
    expect(api.pushes).toMatchObject([{ token: 'anas-phone' }]);
});

it('accepts a code that was mailed before', async () => {
    const { email, code } = released.unusedCode;
    expect((await api.verify(email, code)).status).toBe(200);
});

it('refuses a code whose attempts were used up', async () => {
    const { email, code } = released.spentCode;
    expect((await api.verify(email, code)).body.message).toMatch(/Ask for a new one/);
});

it('sends no second mail for an invite that was withdrawn', async () => {
    await as('ana').invite('gus@example.com');
    expect(api.mails).toEqual([]);
});

it('remembers that the day’s asks are used', async () => {
    const reply = await as('ben').post('/ask', { text: 'A haircut', zone: 'Europe/Paris' });
    expect(reply).toMatchObject(refusal(429, 'ask_limit'));
});

it('remembers that the day’s invites are used', async () => {
    expect(await as('eli').invite('ivy@example.com')).toMatchObject(refusal(429, 'invite_limit'));
});

it('keeps the counts without the addresses', async () => {
    expect((await dumpTables(database)).counters).not.toContain('@');
});

it('holds a decline from the day of the migration', async () => {
    const today = await createTestApi(database, { authSecret, clock: () => new Date() });
    const ana = await today.signIn(ANA);
    const { id } = people.ana.friends.find(({ email }) => email === CAI)!;
    await ana.delete(`/friends/${id}`);
    await ana.invite(CAI);
    expect(await (await today.signIn(CAI)).friends()).toEqual([]);
});
