import { DAY_MS } from '@phaseleaf/astro';
import { ANA, BEN, receiptFor } from '../support/samples';
import { createTestApi, refusal, type TestApi, type TestUser } from '../support/testApi';
import { setUpDatabase } from '../support/testDatabase';

const database = setUpDatabase();
let api: TestApi;
let ana: TestUser;

beforeEach(async () => {
    api = await createTestApi(database);
    ana = await api.signUp(ANA);
});

const upload = (user: TestUser, receipt: string) => user.post('/purchases', { receipt });

it.each([
    ['monthly', 'monthly', false],
    ['yearlyMonthly', 'yearlyMonthly', true],
    ['yearlyUpfront', 'yearlyUpfront', true],
    ['birthTimeUnlock', 'none', true],
] as const)(
    'turns %s into the plan %s, birth time unlocked: %s',
    async (product, plan, birthTimeUnlocked) => {
        await ana.buy(product);
        expect((await ana.get('/profile')).body.entitlement).toMatchObject({
            plan,
            birthTimeUnlocked,
        });
    },
);

it('keeps the plan when the one-time unlock is bought on top', async () => {
    await ana.buy('monthly');
    expect((await ana.buy('birthTimeUnlock')).body.entitlement.plan).toBe('monthly');
});

it('keeps the running plan when a lapsed one is restored', async () => {
    await ana.buy('monthly');
    const { body } = await upload(
        ana,
        receiptFor('yearlyUpfront', { expiresAt: '2026-01-01T00:00:00Z' }),
    );
    expect(body.entitlement.plan).toBe('monthly');
});

it('keeps the birth time unlocked after a yearly plan lapses', async () => {
    await ana.buy('yearlyMonthly');
    api.passTime(40 * DAY_MS);
    expect((await ana.get('/profile')).body.entitlement.birthTimeUnlocked).toBe(true);
});

it('keeps the birth time unlocked when a yearly subscription turns monthly', async () => {
    const purchaseId = 'one-subscription';
    await upload(ana, receiptFor('yearlyUpfront', { purchaseId }));
    const { body } = await upload(
        ana,
        receiptFor('monthly', { purchaseId, expiresAt: '2027-05-10T12:00:00Z' }),
    );
    expect(body.entitlement).toMatchObject({ plan: 'monthly', birthTimeUnlocked: true });
});

it('accepts the same receipt again from its owner', async () => {
    const receipt = receiptFor('monthly');
    const first = await upload(ana, receipt);
    expect(await upload(ana, receipt)).toEqual(first);
});

it('refuses a receipt that another account has used', async () => {
    const receipt = receiptFor('monthly');
    await upload(ana, receipt);
    expect(await upload(await api.signIn(BEN), receipt)).toMatchObject(
        refusal(409, 'receipt_taken'),
    );
});

it('frees a receipt when its account is deleted', async () => {
    const receipt = receiptFor('monthly');
    await upload(ana, receipt);
    await ana.delete('/account');
    expect((await upload(await api.signIn(BEN), receipt)).status).toBe(200);
});

it('refuses a receipt that the verifier disowns', async () => {
    expect(await upload(ana, 'monthly, please')).toMatchObject(refusal(400, 'invalid_receipt'));
});

it('refuses a receipt whose expiry cannot be stored', async () => {
    const receipt = receiptFor('monthly', { expiresAt: '0000-01-01T00:00:00Z' });
    expect(await upload(ana, receipt)).toMatchObject(refusal(400, 'invalid_receipt'));
});
