import { createAccount } from '@/services/account/account';
import { logError } from '../support/errorLog';
import { aBirth } from '../support/records';

const profileBornOn = (birthDate: string) => ({
    ...aBirth({ birthDate }),
    userId: 'ana',
    email: 'ana@example.com',
    risingSign: null,
    entitlement: { plan: 'none', birthTimeUnlocked: false, expiresAt: null },
});

let account;
/** One for each request that was sent, in order. */
let replies: ((birthDate: string) => void)[];

const settle = () => new Promise(setImmediate);

async function reply(request: number, birthDate: string) {
    await settle();
    replies[request](birthDate);
    await settle();
}

beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ['setImmediate'] });
    replies = [];
    const fetch = async () => {
        const birthDate = await new Promise<string>((resolve) => replies.push(resolve));
        return { ok: true, text: async () => JSON.stringify(profileBornOn(birthDate)) };
    };
    const session = { token: 'token', profile: profileBornOn('1990-01-01'), storageId: 'ana' };
    account = createAccount({ server: { url: '', fetch }, logError }, session, jest.fn());
});

it('holds a change back until the one before it is answered', async () => {
    account.changeBirth({ birthDate: '1991-01-01' });
    account.redeem('receipt');

    await settle();

    expect(replies).toHaveLength(1);
});

it('does not let a slow refresh undo a change', async () => {
    account.refresh();
    account.changeBirth({ birthDate: '1991-01-01' });

    await reply(1, '1991-01-01');
    await reply(0, '1990-01-01');

    expect(account.profile.get().birthDate).toBe('1991-01-01');
});

it.each([
    ['in order', [0, 1]],
    ['out of order', [1, 0]],
])('shows the later of two refreshes that are answered %s', async (_name, order) => {
    const birthDates = ['1991-01-01', '1992-01-01'];
    account.refresh();
    account.refresh();

    for (const request of order) await reply(request, birthDates[request]);

    expect(account.profile.get().birthDate).toBe('1992-01-01');
});
