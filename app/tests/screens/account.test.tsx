import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { allowLogged } from '../support/errorLog';
import { endSessionOnServer, signIn, signOut, storedText } from '../support/flows';
import { openApp } from '../support/phone';
import { aBirth } from '../support/records';
import { addNote, pick, tap, textsMatching } from '../support/user';

const FREE = 'free@phaseleaf.test';

let phone;

async function turnOnMoonReminders() {
    await tap('Settings');
    await tap(/New and full moons/, 'switch');
    await tap('Back');
}

beforeEach(async () => {
    phone = await openApp();
    await addNote('Private thought');
});

it.each(['goOffline', 'stall'])(
    'starts signed in whatever the network does: %s',
    async (trouble) => {
        phone.network[trouble]();

        await phone.restart();

        expect(screen.getByText('Private thought')).toBeOnTheScreen();
    },
);

it('stays signed in when the server sends a field that the app does not know', async () => {
    const profile = await (await phone.network.elsewhereAs(FREE)).profile();
    const text = async () => JSON.stringify({ ...profile, nickname: 'Fee' });
    phone.network.fetch.mockResolvedValueOnce({ ok: true, text });
    await phone.foreground();

    phone.network.goOffline();
    await phone.restart();

    expect(screen.getByText('Private thought')).toBeOnTheScreen();
});

describe.each([
    ['the profile', 'storage', 'getItem'],
    ['the token', 'tokenVault', 'read'],
])('when %s cannot be read at a start', (_what, service, method) => {
    let failingRead;

    beforeEach(async () => {
        allowLogged(/Locked/);
        failingRead = jest.spyOn(phone[service], method).mockRejectedValue(new Error('Locked'));
        await phone.restart();
    });

    it('says so in place of asking to sign in', () => {
        expect(screen.getByText(/could not be read just now/)).toBeOnTheScreen();
    });

    it('is still signed in after a retry', async () => {
        failingRead.mockRestore();

        await tap('Retry');

        expect(screen.getByText('Private thought')).toBeOnTheScreen();
    });

    it('tries again on return to the foreground', async () => {
        failingRead.mockRestore();

        await phone.foreground();

        expect(screen.getByText('Private thought')).toBeOnTheScreen();
    });

    it('lets the user choose to sign in again', async () => {
        await tap('Sign in again');

        expect(screen.getByLabelText('Your e-mail')).toBeOnTheScreen();
    });
});

describe('when the server has ended the session', () => {
    it('says why at sign-in', async () => {
        await endSessionOnServer(phone);

        await phone.foreground();

        expect(screen.getByRole('alert')).toHaveTextContent(/session has ended/);
    });

    it('keeps the writing', async () => {
        await endSessionOnServer(phone);

        await phone.foreground();

        expect(await storedText(phone)).toContain('Private thought');
    });

    it('says that birth data was not saved', async () => {
        await phone.restart('/birth');
        await pick('Birth date', '1991-02-03');
        await endSessionOnServer(phone);

        await tap('Save');

        expect(screen.getByText('Your birth data was not saved.')).toBeOnTheScreen();
    });

    it('says that a purchase is safe', async () => {
        await phone.restart('/paywall');
        await endSessionOnServer(phone);

        await tap('Subscribe');

        expect(screen.getByText(/will reach your account when you sign in/)).toBeOnTheScreen();
    });
});

it('keeps the writing for its address when the account was deleted elsewhere', async () => {
    await (await phone.network.elsewhereAs(FREE)).deleteAccount();
    await (await phone.network.elsewhereAs(FREE)).saveProfile(aBirth());
    await phone.foreground();

    await signIn(phone, FREE);
    await phone.restart();

    expect(screen.getByText('Private thought')).toBeOnTheScreen();
});

it('explains how to add the widget on this platform', async () => {
    await tap('Settings');

    expect(
        screen.getByText(Platform.OS === 'ios' ? /Add Widget/ : /tap Widgets/),
    ).toBeOnTheScreen();
});

describe('after signing out', () => {
    it('has ended the session on the server', async () => {
        const token = await phone.tokenVault.read();

        await signOut();

        await expect(phone.network.apiWith(token).profile()).rejects.toMatchObject({
            code: 'unauthorized',
        });
    });

    it('shows another account none of the writing', async () => {
        await signOut();

        await signIn(phone, 'monthly@phaseleaf.test');

        expect(screen.getByText('No plans yet')).toBeOnTheScreen();
    });

    it('has no reminders pending', async () => {
        await turnOnMoonReminders();

        await signOut();

        expect(phone.notifier.pending()).toEqual([]);
    });

    it('gives the first account its writing back', async () => {
        await signOut();

        await signIn(phone, FREE);

        expect(screen.getByText('Private thought')).toBeOnTheScreen();
    });
});

it('shows in Settings what another phone has changed', async () => {
    await (await phone.network.elsewhereAs(FREE)).changeBirth({ birthDate: '1991-02-03' });

    await tap('Settings');

    expect(screen.getByText(/3 February 1991/)).toBeOnTheScreen();
});

describe('edited birth data', () => {
    beforeEach(async () => {
        await tap('Settings');
        await tap(/^Birth data/);
        await pick('Birth date', '1991-02-03');
        phone.confirm.mockResolvedValue(false);
    });

    it('shows in Settings once it is saved', async () => {
        await tap('Save');

        expect(screen.getByRole('button', { name: /^Birth data/ })).toHaveTextContent(
            /3 February 1991/,
        );
    });

    it('does not undo what another phone changed meanwhile', async () => {
        const server = await phone.network.elsewhereAs(FREE);
        await server.changeBirth({ birthTime: '08:30', birthTimeSource: 'known' });

        await tap('Save');

        expect(await server.profile()).toMatchObject({
            birthDate: '1991-02-03',
            birthTime: '08:30',
        });
    });

    it('stays in the form when another phone’s change arrives', async () => {
        const server = await phone.network.elsewhereAs(FREE);
        await server.changeBirth({ birthTime: '08:30', birthTimeSource: 'known' });

        await phone.foreground();

        expect(textsMatching(/1991|08:30/)).toEqual(['3 February 1991', '08:30']);
    });

    it('counts as saved when only the reply was lost', async () => {
        phone.network.loseRepliesTo('PATCH');
        await tap('Save');

        await tap('Back');

        expect(screen).toHavePathname('/settings');
    });

    it('is not dropped without a question', async () => {
        await tap('Back');

        expect(screen).toHavePathname('/birth');
    });
});
