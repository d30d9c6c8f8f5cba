import { acceptOnlyRequest, removeOnlyFriend } from '../support/friends';
import { ANA, BEN, CAI, inParallel, PARIS_BIRTH } from '../support/samples';
import { createTestApi, refusal, type TestApi, type TestUser } from '../support/testApi';
import { setUpDatabase } from '../support/testDatabase';

const database = setUpDatabase();
let api: TestApi;
let ana: TestUser;

beforeEach(async () => {
    api = await createTestApi(database);
    ana = await api.signUp(ANA);
});

describe('inviting', () => {
    it('lists the address as pending', async () => {
        await ana.invite(BEN);
        expect(await ana.friends()).toMatchObject([{ email: BEN, status: 'pending', match: null }]);
    });

    it('refuses one’s own address in any letter case', async () => {
        expect(await ana.invite('ANA@example.com')).toMatchObject(refusal(400, 'own_email'));
    });

    it('refuses a duplicate in any letter case', async () => {
        await ana.invite(BEN);
        expect(await ana.invite('Ben@Example.com')).toMatchObject(refusal(409, 'duplicate_invite'));
    });

    it('refuses someone who is already a friend', async () => {
        await ana.invite(BEN);
        const ben = await api.signUp(BEN);
        expect(await ben.invite(ANA)).toMatchObject(refusal(409, 'duplicate_invite'));
    });

    it('needs birth data', async () => {
        const ben = await api.signIn(BEN);
        expect(await ben.invite(CAI)).toMatchObject(refusal(409, 'birth_data_required'));
    });
});

describe('an invited newcomer', () => {
    beforeEach(() => ana.invite(BEN));

    it('sees who invited them before they have birth data', async () => {
        const ben = await api.signIn(BEN);
        expect(await ben.friends()).toMatchObject([{ email: ANA, status: 'request' }]);
    });

    it('cannot accept before they have birth data', async () => {
        const ben = await api.signIn(BEN);
        const [{ id }] = await ben.friends();
        expect(await ben.post(`/friends/${id}/accept`)).toMatchObject(
            refusal(409, 'birth_data_required'),
        );
    });

    it('joins on first saving birth data', async () => {
        await api.signUp(BEN);
        expect(await ana.friends()).toMatchObject([{ email: BEN, status: 'joined' }]);
    });

    it('keeps an unticked invite as a request', async () => {
        const cai = await api.signUp(CAI);
        await cai.invite(BEN);
        const [{ id }] = await cai.friends();
        const ben = await api.signUp(BEN, { ...PARIS_BIRTH, joinInvites: [id] });
        expect(await ben.friends()).toMatchObject([
            { email: ANA, status: 'request' },
            { email: CAI, status: 'joined' },
        ]);
    });

    it('joins when a first save that failed halfway is sent again', async () => {
        const [{ id }] = await ana.friends();
        const firstSave = { ...PARIS_BIRTH, joinInvites: [id] };
        const { friendships } = database.repositories;
        jest.spyOn(friendships, 'changeStatus').mockRejectedValueOnce(new Error('down'));
        const ben = await api.signUp(BEN, firstSave);
        await ben.put('/profile', firstSave);
        expect(await ana.friends()).toMatchObject([{ status: 'joined' }]);
    });

    it('joins nothing on a later save', async () => {
        const ben = await api.signUp(BEN, { ...PARIS_BIRTH, joinInvites: [] });
        await ben.put('/profile', PARIS_BIRTH);
        expect(await ben.friends()).toMatchObject([{ status: 'request' }]);
    });

    it('is the only one who can join with the invite’s id', async () => {
        const [{ id }] = await ana.friends();
        await api.signUp(CAI, { ...PARIS_BIRTH, joinInvites: [id] });
        expect(await ana.friends()).toMatchObject([{ status: 'pending' }]);
    });
});

describe('an invited account', () => {
    let ben: TestUser;

    beforeEach(async () => {
        ben = await api.signUp(BEN);
        await ana.invite(BEN);
    });

    it('looks to the inviter like an address without one', async () => {
        expect(await ana.friends()).toEqual([
            {
                id: expect.any(String),
                email: BEN,
                status: 'pending',
                inviteMail: 'sent',
                match: null,
            },
        ]);
    });

    it('joins by accepting', async () => {
        await acceptOnlyRequest(ben);
        expect(await ana.friends()).toMatchObject([{ status: 'joined' }]);
    });

    it('cannot be accepted for by the inviter', async () => {
        const [{ id }] = await ana.friends();
        expect(await ana.post(`/friends/${id}/accept`)).toMatchObject(refusal(404, 'not_found'));
    });
});

describe('after a removal', () => {
    let ben: TestUser;

    beforeEach(async () => {
        await ana.invite(BEN);
        ben = await api.signUp(BEN);
        await removeOnlyFriend(ben);
    });

    it('the first inviter can start again', async () => {
        await ana.invite(BEN);
        await acceptOnlyRequest(ben);
        expect(await ana.friends()).toMatchObject([{ status: 'joined' }]);
    });

    it('the first invitee can start again', async () => {
        await ben.invite(ANA);
        await acceptOnlyRequest(ana);
        expect(await ben.friends()).toMatchObject([{ status: 'joined' }]);
    });
});

describe('races', () => {
    it('makes one friendship of crossed invites', async () => {
        await inParallel(15, async (index) => {
            const email = `friend${index}@example.com`;
            const friend = await api.signUp(email);
            await Promise.all([ana.invite(email), friend.invite(ANA)]);
            expect(await friend.friends()).toMatchObject([{ email: ANA, status: 'joined' }]);
        });
    });

    it('lets an invite that races a sign-up be joined, whichever wins', async () => {
        await inParallel(15, async (index) => {
            const email = `friend${index}@example.com`;
            const friend = await api.signIn(email);
            await Promise.all([ana.invite(email), friend.put('/profile', PARIS_BIRTH)]);
            await acceptOnlyRequest(friend);
            expect(await friend.friends()).toMatchObject([{ status: 'joined' }]);
        });
    });

    it('makes a request of an invite that came while the birth form was open', async () => {
        const ben = await api.signIn(BEN);
        await ana.invite(BEN);
        await ben.put('/profile', { ...PARIS_BIRTH, joinInvites: [] });
        expect(await ben.friends()).toMatchObject([{ email: ANA, status: 'request' }]);
    });

    it('reports no failure when the friend joined while the mail was failing', async () => {
        const ben = await api.signIn(BEN);
        jest.spyOn(api.mailer, 'send').mockImplementationOnce(async () => {
            await ben.put('/profile', PARIS_BIRTH);
            throw new Error('down');
        });
        expect((await ana.invite(BEN)).status).toBe(204);
    });
});
