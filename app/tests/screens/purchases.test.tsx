import { DAY_MS, MINUTE_MS } from '@phaseleaf/astro';
import { screen } from '@testing-library/react-native';
import { openApp } from '../support/phone';
import { openTab, settle, tap, wait } from '../support/user';

let phone;
let server;

const askField = () => screen.queryByLabelText('What are you planning?');

const entitlement = async () => (await server.profile()).entitlement;

const passDays = (days: number) => jest.setSystemTime(Date.now() + days * DAY_MS);

async function openPlans() {
    await tap('Settings');
    await tap(/^Plan/);
}

async function subscribeTo(plan: RegExp) {
    await tap(plan, 'radio');
    await tap('Subscribe');
}

beforeEach(async () => {
    phone = await openApp({ url: '/paywall' });
    server = await phone.network.elsewhereAs('free@phaseleaf.test');
});

describe('a renewal', () => {
    beforeEach(async () => {
        await subscribeTo(/^Monthly/);
        passDays(31);
    });

    it('reaches the server on return to the foreground', async () => {
        await phone.foreground();

        expect((await entitlement()).expiresAt).toMatch(/^2027-05-17/);
    });

    it('opens Ask though the app never left the foreground', async () => {
        await wait(MINUTE_MS);

        await openTab('Ask');

        expect(askField()).toBeOnTheScreen();
    });

    it('leaves Plans open when it arrives there', async () => {
        await openPlans();

        expect(screen.getByText('You have this')).toBeOnTheScreen();
    });

    it('is sent later if the store hangs', async () => {
        jest.spyOn(phone.billing, 'getEntitlement').mockReturnValueOnce(new Promise(() => {}));
        await phone.foreground();

        await phone.foreground();

        expect((await entitlement()).expiresAt).toMatch(/^2027-05-17/);
    });
});

describe('a plan that was cancelled in the store', () => {
    beforeEach(async () => {
        await subscribeTo(/^Monthly/);
        phone.billing.cancelSubscription();
        passDays(31);
        await phone.restart('/ask');
    });

    it('is on sale again once it has lapsed', () => {
        expect(screen.getByRole('radio', { name: /^Monthly/ })).toBeOnTheScreen();
    });

    it('is not said to be restored', async () => {
        await tap('Restore purchases');

        expect(screen.getByRole('alert')).toHaveTextContent(/nothing to restore/);
    });
});

describe('a change of plan', () => {
    it('takes a monthly subscriber to a yearly plan with the birth time', async () => {
        await subscribeTo(/^Monthly/);
        await openPlans();

        await subscribeTo(/^Yearly, paid monthly/);

        expect(await entitlement()).toMatchObject({
            plan: 'yearlyMonthly',
            birthTimeUnlocked: true,
        });
    });

    it('reaches the server when it was made in the store’s own settings', async () => {
        await subscribeTo(/^Monthly/);
        await phone.billing.purchase('yearlyUpfront');

        await phone.foreground();

        expect((await entitlement()).plan).toBe('yearlyUpfront');
    });

    it.each([/^Yearly, paid monthly/, /^Yearly, paid at once/])(
        'is not offered after %s, to which it would add nothing',
        async (plan) => {
            await subscribeTo(plan);

            await openPlans();

            expect(screen.queryByText(/£|Subscribe/)).toBeNull();
        },
    );
});

describe('a store that fails', () => {
    const failOnce = (failure: string) =>
        jest.spyOn(phone.billing, 'purchase').mockResolvedValueOnce({ failure });

    it.each([
        ['cancelled', /You cancelled/],
        ['unavailable', /cannot be bought right now/],
        ['error', /ran into a problem/],
    ])('has words for “%s”', async (failure, wording) => {
        failOnce(failure);

        await tap('Subscribe');

        expect(screen.getByRole('alert')).toHaveTextContent(wording);
    });

    it('sells the plan on a retry', async () => {
        failOnce('error');
        await tap('Subscribe');

        await tap('Retry');

        expect((await entitlement()).plan).toBe('yearlyUpfront');
    });

    it('sells only what is selected at the retry', async () => {
        failOnce('cancelled');
        await tap('Subscribe');
        await tap(/^Birth time only/, 'radio');

        await tap('Retry');

        expect(await entitlement()).toMatchObject({ plan: 'none', birthTimeUnlocked: true });
    });

    it('offers no retry once another phone has subscribed', async () => {
        failOnce('error');
        await subscribeTo(/^Monthly/);
        await server.redeem((await phone.billing.purchase('yearlyUpfront')).value);

        await phone.foreground();

        expect(screen.queryByText('Retry')).toBeNull();
    });
});

describe('a store that hangs', () => {
    function answerPurchaseAfter(ms: number) {
        const { purchase } = phone.billing;
        jest.spyOn(phone.billing, 'purchase').mockImplementationOnce(async (product) => {
            await new Promise((resolve) => setTimeout(resolve, ms));
            return purchase(product);
        });
    }

    it('is given 10 seconds for its prices', async () => {
        jest.spyOn(phone.billing, 'getOffers').mockReturnValue(new Promise(() => {}));
        await phone.restart('/paywall');

        await wait(10_000);

        expect(screen.getByRole('alert')).toHaveTextContent(/ran into a problem/);
    });

    it('is given a minute for a purchase', async () => {
        answerPurchaseAfter(5 * MINUTE_MS);
        await tap('Subscribe');

        await wait(MINUTE_MS);

        expect(screen.getByRole('alert')).toHaveTextContent(/has not answered/);
    });

    it('still grants a purchase that it answers late', async () => {
        answerPurchaseAfter(5 * MINUTE_MS);
        await tap('Subscribe');

        await wait(5 * MINUTE_MS);
        await settle();

        expect((await entitlement()).plan).toBe('yearlyUpfront');
    });
});
