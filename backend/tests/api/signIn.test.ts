import { DAY_MS, HOUR_MS, MINUTE_MS } from '@phaseleaf/astro';
import { hash } from '../../src/services/hashes';
import { ANA, BEN, inParallel } from '../support/samples';
import { countStatus, createTestApi, refusal, type TestApi } from '../support/testApi';
import { dumpTables, setUpDatabase } from '../support/testDatabase';

const database = setUpDatabase();
let api: TestApi;

beforeEach(async () => {
    api = await createTestApi(database);
});

const guessRight = () => api.verify(ANA, api.lastCode(ANA));
const guessWrong = () => api.verify(ANA, api.lastCode(ANA) === '000000' ? '000001' : '000000');

async function failNewCode(times: number) {
    await api.requestCode(ANA);
    const replies = await inParallel(times, guessWrong);
    return replies.filter(({ body }) => body.code === 'wrong_code');
}

describe('asking for a code', () => {
    it('mails six digits to the tidied address', async () => {
        await api.requestCode(' Ana@Example.com ');
        expect(api.mails).toMatchObject([{ to: ANA, text: expect.stringMatching(/\b\d{6}\b/) }]);
    });

    it('answers a known and an unknown address alike', async () => {
        await api.signUp(ANA);
        expect(await api.requestCode(ANA)).toEqual(await api.requestCode(BEN));
    });

    it('stores neither the code nor a plain hash of it', async () => {
        await api.requestCode(ANA);
        const code = api.lastCode(ANA);
        const [, stored] = (await dumpTables(database)).codes.split(',');
        expect(stored).toMatch(/^[0-9a-f]{64}$/);
        expect([hash(code), hash(`${ANA} ${code}`)]).not.toContain(stored);
    });

    it('reports a mail that could not be sent', async () => {
        jest.spyOn(api.mailer, 'send').mockRejectedValueOnce(new Error('down'));
        expect(await api.requestCode(ANA)).toMatchObject(refusal(424, 'mail_failed'));
    });

    it('keeps the earlier code when a new one could not be sent', async () => {
        await api.requestCode(ANA);
        jest.spyOn(api.mailer, 'send').mockRejectedValueOnce(new Error('down'));
        await api.requestCode(ANA);
        expect((await guessRight()).status).toBe(200);
    });

    it('sends one address ten codes an hour for one client', async () => {
        await inParallel(30, () => api.requestCode(ANA));
        expect(api.mails).toHaveLength(10);
    });

    it('sends again in the next hour', async () => {
        await inParallel(11, () => api.requestCode(ANA));
        api.passTime(HOUR_MS);
        expect((await api.requestCode(ANA)).status).toBe(204);
    });
});

describe('entering a code', () => {
    it('accepts one pasted with spaces', async () => {
        await api.requestCode(ANA);
        expect((await api.verify(ANA, [...api.lastCode(ANA)].join(' '))).status).toBe(200);
    });

    it('signs a returning address in to the same account', async () => {
        const first = await api.signIn(ANA);
        expect((await api.signIn(ANA)).userId).toBe(first.userId);
    });

    it('refuses the code of another address', async () => {
        await api.requestCode(ANA);
        expect((await api.verify(BEN, api.lastCode(ANA))).status).toBe(400);
    });

    it('refuses a wrong one without a 401', async () => {
        await api.requestCode(ANA);
        expect(await guessWrong()).toMatchObject(refusal(400, 'wrong_code'));
    });

    it('refuses one that is ten minutes old', async () => {
        await api.requestCode(ANA);
        api.passTime(10 * MINUTE_MS);
        expect(await guessRight()).toMatchObject(refusal(400, 'code_expired'));
    });

    it('accepts the right one on the fifth attempt', async () => {
        await failNewCode(4);
        expect((await guessRight()).status).toBe(200);
    });

    it('refuses the right one on the sixth attempt', async () => {
        await failNewCode(5);
        expect(await guessRight()).toMatchObject(refusal(429, 'too_many_attempts'));
    });

    it('checks only five of 50 parallel guesses', async () => {
        expect(await failNewCode(50)).toHaveLength(5);
    });

    it('makes one session from a code sent many times at once', async () => {
        await api.requestCode(ANA);
        expect(countStatus(await inParallel(20, guessRight), 200)).toBe(1);
    });

    it('forgets the failures on the next day', async () => {
        await failNewCode(5);
        await failNewCode(5);
        api.passTime(DAY_MS);
        await api.requestCode(ANA);
        expect((await guessRight()).status).toBe(200);
    });

    it('does not count a right code as a failure', async () => {
        await failNewCode(5);
        await failNewCode(4);
        await guessRight();
        await api.requestCode(ANA);
        expect((await guessRight()).status).toBe(200);
    });
});

describe('a session', () => {
    it.each(['', 'Bearer', 'Bearer made-up'])(
        'is not opened by the header "%s"',
        async (authorization) => {
            expect(await api.send({ url: '/profile', headers: { authorization } })).toMatchObject(
                refusal(401, 'unauthorized'),
            );
        },
    );

    it('is stored without its token', async () => {
        const { token } = await api.signIn(ANA);
        expect((await dumpTables(database)).sessions).not.toContain(token);
    });

    it('ends after 90 days unused', async () => {
        const ana = await api.signIn(ANA);
        api.passTime(90 * DAY_MS);
        expect((await ana.get('/profile')).status).toBe(401);
    });

    it('lasts while it is used', async () => {
        const ana = await api.signIn(ANA);
        api.passTime(89 * DAY_MS);
        await ana.get('/profile');
        api.passTime(89 * DAY_MS);
        expect((await ana.get('/profile')).status).toBe(200);
    });

    it('ends on sign-out', async () => {
        const ana = await api.signIn(ANA);
        await ana.post('/auth/sign-out');
        expect((await ana.get('/profile')).status).toBe(401);
    });

    it('outlives a sign-out on another phone', async () => {
        const phone = await api.signIn(ANA);
        const otherPhone = await api.signIn(ANA);
        await otherPhone.post('/auth/sign-out');
        expect((await phone.get('/profile')).status).toBe(200);
    });
});
