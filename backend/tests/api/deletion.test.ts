import { removeOnlyFriend } from '../support/friends';
import { ANA, BEN, CAI, inParallel } from '../support/samples';
import {
    countStatus,
    createTestApi,
    refusal,
    type TestApi,
    type TestUser,
} from '../support/testApi';
import { dumpTables, setUpDatabase } from '../support/testDatabase';

const database = setUpDatabase();
let api: TestApi;
let ana: TestUser;

beforeEach(async () => {
    api = await createTestApi(database);
    ana = await api.signUp(ANA);
});

const HAIRCUT = { text: 'A haircut', windowDays: 3, zone: 'UTC' };

describe('an account that has used everything', () => {
    beforeEach(async () => {
        await ana.buy('monthly');
        await ana.put('/push-token', { token: 'phone' });
        await ana.post('/ask', HAIRCUT);
        await ana.get('/readings/week?zone=UTC');
        await ana.invite(CAI);
        await (await api.signUp(BEN)).invite(ANA);
        await api.requestCode(ANA);
    });

    it('has a row in every table', async () => {
        expect(Object.values(await dumpTables(database))).not.toContain('');
    });

    it('leaves no row that names the user or the address', async () => {
        await ana.delete('/account');

        const { accounts, sessions, counters, ...anasAlone } = await dumpTables(database);
        expect(Object.values(anasAlone).join('')).toBe('');
        expect(accounts + sessions + counters).not.toMatch(new RegExp(`${ANA}|${ana.userId}`));
    });
});

it('answers a request that it overtakes with a 401', async () => {
    const { purchases } = database.repositories;
    const { claim } = purchases;
    jest.spyOn(purchases, 'claim').mockImplementationOnce(async (accountId, purchase) => {
        await ana.delete('/account');
        return claim(accountId, purchase);
    });
    expect(await ana.buy('monthly')).toMatchObject(refusal(401, 'unauthorized'));
});

it('signs out every phone', async () => {
    const otherPhone = await api.signIn(ANA);
    await ana.delete('/account');
    expect((await otherPhone.get('/profile')).status).toBe(401);
});

describe('two people who have invited each other', () => {
    const ROUNDS = 15;

    /** They have a friendship in each direction: the first removed, the second pending. */
    async function mutualInviters(round: number) {
        const emails = [`first${round}@example.com`, `second${round}@example.com`];
        const [first, second] = await Promise.all(emails.map((email) => api.signUp(email)));
        await first.invite(emails[1]);
        await removeOnlyFriend(first);
        await second.invite(emails[0]);
        return { first, second, emails };
    }

    it('can delete their accounts at the same moment', async () => {
        const replies = [];
        for (let round = 0; round < ROUNDS; round++) {
            const { first, second } = await mutualInviters(round);
            replies.push(
                ...(await Promise.all([first.delete('/account'), second.delete('/account')])),
            );
        }
        expect(countStatus(replies, 204)).toBe(2 * ROUNDS);
    });

    it('cause no server error when one deletes the account while inviting', async () => {
        const replies = [];
        for (let round = 0; round < ROUNDS; round++) {
            const { first, emails } = await mutualInviters(round);
            replies.push(
                ...(await Promise.all([first.invite(emails[1]), first.delete('/account')])),
            );
        }
        expect(countStatus(replies, 500)).toBe(0);
    });
});

describe('signing up again', () => {
    async function startOver(): Promise<void> {
        await ana.delete('/account');
        ana = await api.signUp(ANA);
    }

    it('brings no more codes', async () => {
        await inParallel(9, () => api.requestCode(ANA));
        await ana.delete('/account');
        expect(await api.requestCode(ANA)).toMatchObject(refusal(429, 'too_many_requests'));
    });

    it('brings no more invites', async () => {
        await inParallel(20, (index) => ana.invite(`friend${index}@example.com`));
        await startOver();
        expect(await ana.invite(BEN)).toMatchObject(refusal(429, 'invite_limit'));
    });

    it('brings no more asks', async () => {
        await ana.buy('monthly');
        await inParallel(20, (index) => ana.post('/ask', { ...HAIRCUT, windowDays: 3 + index }));
        await startOver();
        await ana.buy('monthly');
        expect(await ana.post('/ask', HAIRCUT)).toMatchObject(refusal(429, 'ask_limit'));
    });
});
