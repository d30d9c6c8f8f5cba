import { ANA, BEN, CAI, inParallel, PARIS_BIRTH } from '../support/samples';
import { createTestApi, refusal, type TestApi, type TestUser } from '../support/testApi';
import { setUpDatabase } from '../support/testDatabase';

const database = setUpDatabase();
let api: TestApi;
let ana: TestUser;
let ben: TestUser;
let id: string;

beforeEach(async () => {
    api = await createTestApi(database);
    ana = await api.signUp(ANA);
    ben = await api.signUp(BEN, PARIS_BIRTH);
    await ana.invite(BEN);
    [{ id }] = await ana.friends();
});

const accept = () => ben.post(`/friends/${id}/accept`);

describe('joined friends', () => {
    beforeEach(accept);

    it('see the same match', async () => {
        const [{ match }] = await ana.friends();
        expect(match).not.toBeNull();
        expect(await ben.friends()).toMatchObject([{ match }]);
    });

    it('see the match follow a birth-data edit', async () => {
        const before = await ana.friends();
        await ben.put('/profile', { ...PARIS_BIRTH, birthDate: '1991-02-03' });
        expect(await ana.friends()).not.toEqual(before);
    });

    it('see none of each other’s birth data', async () => {
        expect(JSON.stringify(await ana.friends())).not.toMatch(/1998-10-25|02:30|Paris|48\.85/);
    });

    it('both lose the match when one removes it', async () => {
        await ben.delete(`/friends/${id}`);
        expect(await ana.friends()).toEqual([]);
        expect(await ben.friends()).toEqual([]);
    });

    it('cannot be joined again by accepting after a removal', async () => {
        await ana.delete(`/friends/${id}`);
        expect(await accept()).toMatchObject(refusal(404, 'not_found'));
    });

    it('cannot be removed by anyone else', async () => {
        const cai = await api.signUp(CAI);
        expect(await cai.delete(`/friends/${id}`)).toMatchObject(refusal(404, 'not_found'));
    });
});

describe('acting on a stale list', () => {
    const withdraw = () => ana.delete(`/friends/${id}?status=pending`);
    const decline = () => ben.delete(`/friends/${id}?status=request`);

    it.each([
        ['withdrawing', withdraw],
        ['declining', decline],
    ])('does not end a friendship by %s', async (_, act) => {
        await accept();
        expect(await act()).toMatchObject(refusal(409, 'friend_changed'));
        expect(await ana.friends()).toMatchObject([{ status: 'joined' }]);
    });

    it('does not end a friendship that begins during the withdrawal', async () => {
        const { friendships } = database.repositories;
        const { changeStatus } = friendships;
        jest.spyOn(friendships, 'changeStatus').mockImplementationOnce(async (...change) => {
            await accept();
            return changeStatus(...change);
        });
        await withdraw();
        expect(await ana.friends()).toMatchObject([{ status: 'joined' }]);
    });

    it('does not decline a new request by removing the old friendship', async () => {
        await accept();
        await ana.delete(`/friends/${id}`);
        await ana.invite(BEN);
        await ben.delete(`/friends/${id}?status=joined`);
        expect(await ben.friends()).toMatchObject([{ status: 'request' }]);
    });
});

describe('the "friend joined" push', () => {
    beforeEach(async () => {
        await ana.put('/push-token', { token: 'phone-a' });
        await ben.put('/push-token', { token: 'phone-b' });
    });

    const pushedTokens = () => api.pushes.map(({ token }) => token).sort();

    it('goes to both, once, however often the invite is accepted', async () => {
        await inParallel(10, accept);
        expect(pushedTokens()).toEqual(['phone-a', 'phone-b']);
    });

    it('goes out when a newcomer joins', async () => {
        await ana.invite(CAI);
        await api.signUp(CAI);
        expect(api.pushes).toMatchObject([
            { token: 'phone-a', body: expect.stringContaining(CAI) },
        ]);
    });

    it('goes once to a phone that uploaded several tokens at once', async () => {
        await inParallel(10, (index) => ana.put('/push-token', { token: `phone-a${index}` }));
        await accept();
        expect(api.pushes).toHaveLength(2);
    });

    it('skips a phone that has signed out', async () => {
        await ana.post('/auth/sign-out');
        await accept();
        expect(pushedTokens()).toEqual(['phone-b']);
    });

    it('skips a phone that another account now uses', async () => {
        const cai = await api.signIn(CAI);
        await cai.put('/push-token', { token: 'phone-a' });
        await accept();
        expect(pushedTokens()).toEqual(['phone-b']);
    });

    it('does not undo the join by failing', async () => {
        jest.spyOn(api.push, 'send').mockRejectedValue(new Error('down'));
        expect((await accept()).status).toBe(204);
        expect(await ana.friends()).toMatchObject([{ status: 'joined' }]);
    });
});
