import { screen } from '@testing-library/react-native';
import { HOUSE_LINES } from '@/content/houseLines';
import { billing as shippedBilling } from '@/phone/billing';
import { signIn, signOut } from '../support/flows';
import { createPhone, openApp } from '../support/phone';
import { aBirth } from '../support/records';
import { addNote, openTab, sheetFor, tap, textsMatching } from '../support/user';

const askField = () => screen.queryByLabelText('What are you planning?');

async function openPaywall() {
    const phone = await openApp();
    await openTab('Ask');
    return phone;
}

describe('the paywall', () => {
    it('opens when a free user taps Ask, with the store’s four prices', async () => {
        await openPaywall();

        expect(textsMatching(/£/)).toEqual([
            '£4.99 a month',
            '£3.49 a month',
            '£34.99 a year',
            '£6.99 once',
        ]);
    });

    it.each([
        [/^Monthly/, /renew until you cancel/],
        [/^Birth time only/, /^One payment/],
    ])('states the terms of %s alone', async (product, terms) => {
        await openPaywall();

        await tap(product, 'radio');

        expect(screen.getByText(/billed by/)).toHaveTextContent(terms);
    });

    it('lands on Ask after subscribing there', async () => {
        await openPaywall();

        await tap('Subscribe');

        expect(askField()).toBeOnTheScreen();
    });

    it('says so when offline', async () => {
        const phone = await openApp();
        phone.network.goOffline();

        await openTab('Ask');

        expect(screen.getByText('You’re offline')).toBeOnTheScreen();
    });

    it('sends a purchase whose upload failed at the next start', async () => {
        const phone = await openPaywall();
        phone.network.goOffline();
        await tap('Subscribe');

        phone.network.goOnline();
        await phone.restart('/ask');

        expect(askField()).toBeOnTheScreen();
    });

    it('retries a failed upload without going to the store again', async () => {
        const phone = await openPaywall();
        phone.network.goOffline();
        await tap('Subscribe');
        jest.spyOn(phone.billing, 'purchase').mockResolvedValue({ failure: 'error' });

        phone.network.goOnline();
        await tap('Retry');

        expect(askField()).toBeOnTheScreen();
    });

    it('will not sell again while an earlier visit’s purchase is unsent', async () => {
        const phone = await openPaywall();
        phone.network.goOffline();
        await tap('Subscribe');
        await phone.foreground();

        phone.network.goOnline();
        await tap('Retry');

        expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
    });

    it('keeps an unsent purchase from the next account on the phone', async () => {
        const phone = await openPaywall();
        phone.network.goOffline();
        await tap('Subscribe');
        await signOut();

        phone.network.goOnline();
        await signIn(phone, 'monthly@phaseleaf.test');

        const server = await phone.network.elsewhereAs('monthly@phaseleaf.test');
        expect((await server.profile()).entitlement.plan).toBe('monthly');
    });

    it('restores an earlier purchase', async () => {
        const phone = await openPaywall();
        await phone.billing.purchase('monthly');

        await tap('Restore purchases');

        expect(askField()).toBeOnTheScreen();
    });

    it('says when a restored purchase belongs to another account', async () => {
        const phone = await openPaywall();
        const other = await phone.network.elsewhereAs('ben@example.com');
        await other.redeem((await phone.billing.purchase('monthly')).value);

        await tap('Restore purchases');

        expect(screen.getByRole('alert')).toHaveTextContent(/another .*account/);
    });
});

describe('the paywall as shipped', () => {
    beforeEach(async () => {
        const phone = await createPhone();
        Object.assign(phone.billing, shippedBilling);
        await phone.launch();
        await openTab('Ask');
    });

    it('describes the plans without prices', () => {
        expect(screen.getByText('Plans cannot be bought right now.')).toBeOnTheScreen();
        expect(screen.getByText(/12 monthly payments/)).toBeOnTheScreen();
        expect(screen.queryByText(/\d\.\d\d/)).toBeNull();
    });

    it('leads back', async () => {
        await tap('Go back');

        expect(sheetFor('Thursday 18 March')).toBeOnTheScreen();
    });
});

describe('the house line', () => {
    const houseLine = () => screen.queryByText(/\bhouse\b/);

    it('is absent for a free user', async () => {
        await openApp();

        expect(houseLine()).toBeNull();
    });

    it('puts a Leo moon in the first house of a subscriber with Leo rising', async () => {
        await openPaywall();
        await tap('Subscribe');

        await openTab('Today');

        expect(houseLine()).toHaveTextContent(HOUSE_LINES[0]);
    });

    it('links a subscriber without a birth time to birth data', async () => {
        const phone = await createPhone({ signedInAs: 'monthly@phaseleaf.test' });
        await (
            await phone.network.elsewhereAs('monthly@phaseleaf.test')
        ).saveProfile(aBirth({ risingSign: 'Leo' }));
        await phone.launch();

        await tap(/Add a birth time/, 'link');

        expect(screen).toHavePathname('/birth');
    });

    it.each([
        ['holds offline until the plan ends', '2027-04-10', true],
        ['goes when the plan lapses, even offline', '2027-05-01', false],
    ])('%s', async (_rule, date, isShown) => {
        const phone = await openApp({ signedInAs: 'monthly@phaseleaf.test' });
        phone.network.goOffline();

        jest.setSystemTime(new Date(`${date}T09:00:00Z`));
        await phone.restart();

        expect(houseLine() !== null).toBe(isShown);
    });
});

it('keeps the writing after a lapse', async () => {
    const phone = await openApp({ signedInAs: 'monthly@phaseleaf.test' });
    await addNote('Bins');

    jest.setSystemTime(new Date('2027-04-30T09:00:00Z'));
    await phone.restart('/month');
    await tap('Previous month');

    expect(screen.getByLabelText('Thursday 18 March, 1 entry')).toBeOnTheScreen();
});
