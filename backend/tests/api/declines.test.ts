import { DAY_MS } from '@phaseleaf/astro';
import { removeOnlyFriend } from '../support/friends';
import { ANA, BEN, CAI } from '../support/samples';
import { createTestApi, type TestApi, type TestUser } from '../support/testApi';
import { setUpDatabase } from '../support/testDatabase';

const database = setUpDatabase();
let api: TestApi;
let ana: TestUser;
let ben: TestUser;

beforeEach(async () => {
    api = await createTestApi(database);
    ana = await api.signUp(ANA);
    ben = await api.signUp(BEN);
    await ana.invite(BEN);
    await removeOnlyFriend(ben);
});

async function askAgain(): Promise<void> {
    await removeOnlyFriend(ana);
    await ana.invite(BEN);
}

it('takes the request off the list', async () => {
    expect(await ben.friends()).toEqual([]);
});

it('holds against a new invite on the 30th day', async () => {
    api.passTime(30 * DAY_MS - 1);
    await askAgain();
    expect(await ben.friends()).toEqual([]);
});

it('ends after 30 days, however often the inviter tried meanwhile', async () => {
    api.passTime(29 * DAY_MS);
    await askAgain();
    api.passTime(DAY_MS);
    await askAgain();
    expect(await ben.friends()).toMatchObject([{ status: 'request' }]);
});

it('holds against an inviter who deletes the account and signs up again', async () => {
    await ana.delete('/account');
    await (await api.signUp(ANA)).invite(BEN);
    expect(await ben.friends()).toEqual([]);
});

it('holds when it comes just after the request was withdrawn', async () => {
    const cai = await api.signUp(CAI);
    await cai.invite(BEN);
    const [{ id }] = await ben.friends();
    await removeOnlyFriend(cai);
    await ben.delete(`/friends/${id}?status=request`);
    await cai.invite(BEN);
    expect(await ben.friends()).toEqual([]);
});

it('holds against that inviter alone', async () => {
    await (await api.signUp(CAI)).invite(BEN);
    expect(await ben.friends()).toMatchObject([{ email: CAI }]);
});

it('looks to the inviter like an address without an account', async () => {
    async function repliesAbout(email: string) {
        const findRow = async () => (await ana.friends()).find((row) => row.email === email)!;
        const row = await findRow();
        return {
            row: { ...row, id: '', email: '' },
            duplicate: await ana.invite(email),
            acceptance: await ana.post(`/friends/${row.id}/accept`),
            withdrawal: await ana.delete(`/friends/${row.id}?status=pending`),
            newInvite: await ana.invite(email),
            newRow: { ...(await findRow()), id: '', email: '' },
        };
    }
    await ana.invite(CAI);
    expect(await repliesAbout(BEN)).toEqual(await repliesAbout(CAI));
});

it('is undone by inviting back', async () => {
    await ben.invite(ANA);
    expect(await ana.friends()).toMatchObject([{ status: 'joined' }]);
});

it('stays undone after that friendship ends', async () => {
    await ben.invite(ANA);
    await askAgain();
    expect(await ben.friends()).toMatchObject([{ status: 'request' }]);
});
