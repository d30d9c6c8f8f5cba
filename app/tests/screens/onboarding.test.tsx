import { MINUTE_MS } from '@phaseleaf/astro';
import { screen } from '@testing-library/react-native';
import { askForCode, enterBirth, enterCode, searchPlace, signIn } from '../support/flows';
import { openApp } from '../support/phone';
import { sheetFor, tap, type, wait } from '../support/user';

const ANA = 'ana@example.com';

describe('signing in', () => {
    let phone;

    beforeEach(async () => {
        phone = await openApp({ signedInAs: null });
    });

    it('takes a new user from a mailed code to Today', async () => {
        await signIn(phone, ANA);
        await enterBirth('Oslo', 'Norway', '1962-07-21', '17:45');
        await tap('Continue');

        expect(sheetFor('Thursday 18 March')).toBeOnTheScreen();
    });

    it('takes a returning user straight to Today', async () => {
        await signIn(phone, 'free@phaseleaf.test');

        expect(sheetFor('Thursday 18 March')).toBeOnTheScreen();
    });

    it('accepts an address and a code as people paste them', async () => {
        await askForCode(' Ana@Example.com ');
        await type('Code', ` ${phone.backend.lastCode(ANA).replace(/.../, '$& ')}\n`);
        await tap('Sign in');

        expect(screen).toHavePathname('/welcome');
    });

    it('stays on the code after a wrong one', async () => {
        await askForCode(ANA);
        await type('Code', phone.backend.lastCode(ANA) === '000000' ? '111111' : '000000');
        await tap('Sign in');

        expect(screen.getByRole('alert')).toHaveTextContent(/code/);
        expect(screen.getByLabelText('Code')).toBeOnTheScreen();
    });

    it('sends a new code on request', async () => {
        await askForCode(ANA);

        await tap('Send a new code');

        expect(phone.backend.mails.map(({ to }) => to)).toEqual([ANA, ANA]);
    });

    it('lets the address be corrected', async () => {
        await askForCode('ana@exampel.com');

        await tap('Change the address');

        expect(screen.getByDisplayValue('ana@exampel.com')).toBeOnTheScreen();
    });

    it('keeps the token out of ordinary storage', async () => {
        await signIn(phone, ANA);

        const stored = await phone.storage.multiGet(await phone.storage.getAllKeys());
        expect(JSON.stringify(stored)).not.toContain(await phone.tokenVault.read());
    });

    it.each(['12', '000000'])('clears the error about “%s” with a new code', async (typed) => {
        await askForCode(ANA);
        await wait(11 * MINUTE_MS);
        await type('Code', typed);
        await tap('Sign in');

        await tap('Send a new code');

        expect(screen.queryByRole('alert')).toBeNull();
    });

    it('gives up on a silent server after 10 seconds', async () => {
        phone.network.stall();
        await askForCode(ANA);

        await wait(10_000);

        expect(screen.getByText('You’re offline')).toBeOnTheScreen();
    });

    it('asks again on a retry', async () => {
        phone.network.goOffline();
        await askForCode(ANA);

        phone.network.goOnline();
        await tap('Retry');

        expect(screen.getByLabelText('Code')).toBeOnTheScreen();
    });

    it('takes a code that was mailed though the request got no answer', async () => {
        phone.network.loseRepliesTo('POST');
        await askForCode(ANA);
        phone.network.goOnline();

        await tap('I have the code');
        await enterCode(phone, ANA);

        expect(screen).toHavePathname('/welcome');
    });

    it('takes the code after the app was ended while the mail was read', async () => {
        await askForCode(ANA);

        await phone.restart();
        await enterCode(phone, ANA);

        expect(screen).toHavePathname('/welcome');
    });

    it('starts at the address once the code has expired', async () => {
        await askForCode(ANA);
        await wait(10 * MINUTE_MS);

        await phone.restart();

        expect(screen.getByLabelText('Your e-mail')).toBeOnTheScreen();
    });
});

describe('birth data', () => {
    let server;

    beforeEach(async () => {
        const phone = await openApp({ signedInAs: ANA, zone: 'America/Los_Angeles' });
        server = await phone.network.elsewhereAs(ANA);
    });

    it('does not greet a new user with deletion', () => {
        expect(screen.queryByText('Delete account')).toBeNull();
    });

    it('keeps deletion within reach', async () => {
        await tap('Account options');
        await tap(/Delete account/);

        expect(screen).toHavePathname('/delete-account');
    });

    it('asks for the place and the date', async () => {
        await tap('Continue');

        expect(screen.getAllByRole('alert')).toHaveLength(2);
    });

    it('suggests a larger town when nothing matches', async () => {
        await searchPlace('Zzyzxville');

        expect(screen.getByText(/nearest larger town/)).toBeOnTheScreen();
    });

    it('sends the date as it was entered', async () => {
        await enterBirth('Sydney', 'Australia', '1990-06-15');
        await tap('Continue');

        expect((await server.profile()).birthDate).toBe('1990-06-15');
    });

    it.each([
        ['Take the test', '/test'],
        ['Not now', '/'],
    ])('offers the test when the time is unknown: “%s”', async (answer, path) => {
        await enterBirth('Berlin', 'Germany', '1990-07-15');
        await tap('Continue');

        await tap(answer);

        expect(screen).toHavePathname(path);
    });

    it('does not guess which of a repeated time it was', async () => {
        await enterBirth('Paris', 'France', '1998-10-25', '02:30');
        await tap('Continue');

        expect(screen.getByRole('alert')).toHaveTextContent('Choose the first or the second.');
    });

    it.each([
        ['The first', 'Leo'],
        ['The second', 'Virgo'],
    ])('takes “%s” 02:30 in Paris to the server as %s rising', async (answer, sign) => {
        await enterBirth('Paris', 'France', '1998-10-25', '02:30');
        await tap(answer, 'radio');
        await tap('Continue');

        expect((await server.profile()).risingSign).toBe(sign);
    });

    it('refuses a birth later today', async () => {
        await enterBirth('Paris', 'France', '2027-03-18', '10:30');
        await tap('Continue');

        expect(screen.getByRole('alert')).toHaveTextContent(/has not come yet/);
    });

    it('says when the clocks skipped the time', async () => {
        await enterBirth('Paris', 'France', '1998-03-29', '02:30');
        await tap('Continue');

        expect(screen.getByRole('alert')).toHaveTextContent(/skipped 02:30/);
    });
});
