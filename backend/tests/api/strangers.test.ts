import { MINUTE_MS } from '@phaseleaf/astro';
import { ANA, BEN, inParallel } from '../support/samples';
import { createTestApi, refusal, type TestApi } from '../support/testApi';
import { dumpTables, setUpDatabase } from '../support/testDatabase';

const database = setUpDatabase();
let api: TestApi;

beforeEach(async () => {
    api = await createTestApi(database);
});

function neverMailedCode(): string {
    const mailed = api.mails.map(({ text }) => text).join();
    return ['000000', '000001', '000002'].find((code) => !mailed.includes(code))!;
}

/** Someone who tries to sign in as Ana. The address only labels requests that are injected. */
function clientAt(remoteAddress: string) {
    const post = (url: string, body: object) =>
        api.send({ method: 'POST', url, body: { email: ANA, ...body }, remoteAddress });
    const enter = (code: string) => post('/auth/verify', { code });

    function askForCode() {
        api.passTime(1000);
        return post('/auth/code', {});
    }

    async function getCode(): Promise<string> {
        await askForCode();
        return api.lastCode(ANA);
    }

    /** Gives the number of guesses that the server compared with a code. */
    async function guessAllDay(): Promise<number> {
        const replies = [];
        for (let round = 0; round < 4; round++) {
            await askForCode();
            replies.push(...(await inParallel(15, () => enter(neverMailedCode()))));
        }
        return replies.filter(({ body }) => body.code === 'wrong_code').length;
    }

    return { post, enter, askForCode, getCode, guessAllDay };
}

const owner = clientAt('127.0.0.2');
const ownerOnMobileData = clientAt('127.0.0.3');
const strangers = Array.from({ length: 8 }, (_, index) => clientAt(`127.0.1.${index}`));
const [stranger] = strangers;

describe('one stranger', () => {
    it('gets ten guesses a day', async () => {
        expect(await stranger.guessAllDay()).toBe(10);
    });

    it('is then refused the right code too', async () => {
        await stranger.guessAllDay();
        const reply = await stranger.enter(await owner.getCode());
        expect(reply).toMatchObject(refusal(429, 'too_many_attempts'));
    });

    it('cannot stop the owner from signing in afterwards', async () => {
        await stranger.guessAllDay();
        expect((await owner.enter(await owner.getCode())).status).toBe(200);
    });

    it('cannot use up the attempts at the owner’s code', async () => {
        const code = await owner.getCode();
        await inParallel(60, () => stranger.enter(neverMailedCode()));
        expect((await owner.enter(code)).status).toBe(200);
    });

    it('cannot use up the owner’s codes', async () => {
        await inParallel(60, stranger.askForCode);
        expect((await owner.askForCode()).status).toBe(204);
    });

    it('cannot void the code of an owner who has changed networks', async () => {
        const code = await owner.getCode();
        await stranger.guessAllDay();
        expect((await ownerOnMobileData.enter(code)).status).toBe(200);
    });

    it('leaves the owner a newest e-mail whose code works', async () => {
        await owner.askForCode();
        await stranger.guessAllDay();
        expect((await owner.enter(api.lastCode(ANA))).status).toBe(200);
    });

    it('cannot keep the owner’s code alive past its ten minutes', async () => {
        const code = await owner.getCode();
        api.passTime(9 * MINUTE_MS);
        await stranger.askForCode();
        api.passTime(MINUTE_MS);
        expect((await owner.enter(code)).status).toBe(400);
    });
});

describe('many strangers', () => {
    const allGuess = () => Promise.all(strangers.map((client) => client.guessAllDay()));

    it('get 50 guesses a day between them', async () => {
        expect((await allGuess()).reduce((sum, guesses) => sum + guesses)).toBe(50);
    });

    it('have 50 codes an hour sent between them', async () => {
        await Promise.all(strangers.map((client) => inParallel(10, client.askForCode)));
        expect(api.mails).toHaveLength(50);
    });

    it('cannot replace the owner’s code with theirs', async () => {
        const code = await owner.getCode();
        for (const client of strangers) await client.askForCode();
        expect((await owner.enter(code)).status).toBe(200);
    });

    it('cannot improve their odds by having many codes sent', async () => {
        const oldest = await stranger.getCode();
        for (const client of strangers.slice(1)) await client.askForCode();
        expect(await strangers[1].enter(oldest)).toMatchObject(refusal(400, 'wrong_code'));
    });

    it('stop codes from being mailed once no guess is left', async () => {
        await allGuess();
        expect(await owner.askForCode()).toMatchObject(refusal(429, 'too_many_attempts'));
    });
});

describe('a blocked client', () => {
    it('has no code mailed once its guesses are used', async () => {
        await stranger.guessAllDay();
        expect(api.mails).toHaveLength(2);
    });

    it('has no code mailed once it may enter none this hour', async () => {
        await inParallel(120, () => stranger.post('/auth/verify', { email: BEN, code: '000000' }));
        await stranger.askForCode();
        expect(api.mails).toEqual([]);
    });
});

it('stores a code without the address of the client that asked for it', async () => {
    await owner.askForCode();
    expect((await dumpTables(database)).codes).not.toContain('127.0.0.2');
});
