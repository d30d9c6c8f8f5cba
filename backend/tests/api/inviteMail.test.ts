import { DAY_MS } from '@phaseleaf/astro';
import { inviteMails, removeOnlyFriend } from '../support/friends';
import { ANA, BEN, inParallel } from '../support/samples';
import { createTestApi, refusal, type TestApi, type TestUser } from '../support/testApi';
import { setUpDatabase } from '../support/testDatabase';

const database = setUpDatabase();
let api: TestApi;
let ana: TestUser;

beforeEach(async () => {
    api = await createTestApi(database);
    ana = await api.signUp(ANA);
});

const strangersInviteBen = (count: number) =>
    inParallel(count, async (index) =>
        (await api.signUp(`stranger${index}@example.com`)).invite(BEN),
    );

it('goes to the address and names the inviter', async () => {
    await ana.invite(BEN);
    expect(inviteMails(api)).toMatchObject([{ to: BEN, text: expect.stringContaining(ANA) }]);
});

it('says where to get the app', async () => {
    const appDownloadUrl = 'https://example.com/get';
    const withLink = await createTestApi(database, { appDownloadUrl });
    await withLink.withToken(ana.token).invite(BEN);
    expect(inviteMails(withLink)[0].text).toContain(appDownloadUrl);
});

it('offers no link where none is set', async () => {
    await ana.invite(BEN);
    expect(inviteMails(api)[0].text).not.toContain('get the app');
});

it('goes once for the same invite made many times at once', async () => {
    await inParallel(10, () => ana.invite(BEN));
    expect(inviteMails(api)).toHaveLength(1);
});

it('goes for 20 of an account’s 50 parallel invites in a day', async () => {
    await inParallel(50, (index) => ana.invite(`friend${index}@example.com`));
    expect(inviteMails(api)).toHaveLength(20);
});

async function startOver(): Promise<void> {
    await ana.delete('/account');
    ana = await api.signUp(ANA);
}

async function withdrawAndWait(): Promise<void> {
    await removeOnlyFriend(ana);
    api.passTime(60 * DAY_MS);
}

describe.each([
    ['withdrawing', () => removeOnlyFriend(ana)],
    ['withdrawing and waiting two months', withdrawAndWait],
    ['deleting the account and signing up', startOver],
])('inviting again after %s', (_, undo) => {
    beforeEach(async () => {
        await ana.invite(BEN);
        await undo();
        await ana.invite(BEN);
    });

    it('sends no second mail', () => {
        expect(inviteMails(api)).toHaveLength(1);
    });

    it('says that the mail went earlier', async () => {
        expect(await ana.friends()).toMatchObject([{ status: 'pending', inviteMail: 'earlier' }]);
    });
});

describe('one address', () => {
    it('gets three mails a day, however many people invite it at once', async () => {
        await strangersInviteBen(10);
        expect(inviteMails(api)).toHaveLength(3);
    });

    it('gets no more by way of +tags', async () => {
        await inParallel(10, (index) => ana.invite(`ben+${index}@example.com`));
        expect(inviteMails(api)).toHaveLength(3);
    });
});

describe('the day’s fourth invite to an address', () => {
    beforeEach(async () => {
        await strangersInviteBen(3);
        await ana.invite(BEN);
    });

    it('says that no mail went', async () => {
        expect(await ana.friends()).toMatchObject([{ status: 'pending', inviteMail: 'none' }]);
    });

    it('is joined like any other', async () => {
        await api.signUp(BEN);
        expect(await ana.friends()).toMatchObject([{ status: 'joined' }]);
    });

    it('is mailed when it is made anew on the next day', async () => {
        api.passTime(DAY_MS);
        await removeOnlyFriend(ana);
        await ana.invite(BEN);
        expect(inviteMails(api)).toHaveLength(4);
    });
});

describe('a mail that fails', () => {
    function inviteWhileMailIsDown() {
        jest.spyOn(api.mailer, 'send').mockRejectedValueOnce(new Error('down'));
        return ana.invite(BEN);
    }

    it('is reported', async () => {
        expect(await inviteWhileMailIsDown()).toMatchObject(refusal(424, 'mail_failed'));
    });

    it('can be tried until it goes', async () => {
        for (let attempt = 0; attempt < 3; attempt++) await inviteWhileMailIsDown();
        await ana.invite(BEN);
        expect(inviteMails(api)).toHaveLength(1);
    });
});
