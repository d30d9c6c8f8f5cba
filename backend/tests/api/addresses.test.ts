import { inviteMails } from '../support/friends';
import { ANA } from '../support/samples';
import { createTestApi, refusal, type TestApi } from '../support/testApi';
import { setUpDatabase } from '../support/testDatabase';

const READABLE = 'post@müller.example';
const ASCII = 'post@xn--mller-kva.example';

const database = setUpDatabase();
let api: TestApi;

beforeEach(async () => {
    api = await createTestApi(database);
});

describe('the two spellings of a domain', () => {
    it('are one account', async () => {
        expect((await api.signIn(READABLE)).userId).toBe((await api.signIn(ASCII)).userId);
    });

    it('share a code', async () => {
        await api.requestCode('Post@MÜLLER.example');
        expect((await api.verify(ASCII, api.lastCode(ASCII))).status).toBe(200);
    });

    it('are both one’s own address', async () => {
        const user = await api.signUp(ASCII);
        expect(await user.invite(READABLE)).toMatchObject(refusal(400, 'own_email'));
    });

    it('are one friend', async () => {
        const ana = await api.signUp(ANA);
        await ana.invite(READABLE);
        await api.signUp(ASCII);
        expect(await ana.friends()).toMatchObject([{ email: READABLE, status: 'joined' }]);
    });
});

describe('the readable spelling', () => {
    it('is the one in the profile', async () => {
        const user = await api.signIn(ASCII);
        expect((await user.get('/profile')).body.email).toBe(READABLE);
    });

    it('names an inviter', async () => {
        await (await api.signUp(ASCII)).invite(ANA);
        expect(inviteMails(api)[0].text).toContain(READABLE);
    });
});

it.each([
    ['no ASCII spelling', 'post@xn--ü.example'],
    ['an ASCII spelling that is too long', `post@${'ü.'.repeat(100)}example`],
])('refuses a domain with %s', async (_, email) => {
    expect(await api.requestCode(email)).toMatchObject(refusal(400, 'invalid_request'));
});
