import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { signIn, signOut } from '../support/flows';
import { openApp } from '../support/phone';
import { addNote, pick, tap } from '../support/user';

let phone;

const storedText = async () =>
    JSON.stringify(await phone.storage.multiGet(await phone.storage.getAllKeys()));

async function turnOnMoonReminders() {
    await tap('Settings');
    await tap(/New and full moons/, 'switch');
    expect(phone.notifier.pending()).not.toEqual([]);
    await tap('Back');
}

async function openDeletion() {
    await tap('Settings');
    await tap('Delete account');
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

it('returns to sign-in when the server has ended the session', async () => {
    await phone.network.apiWith(await phone.tokenVault.read()).signOut();

    await phone.foreground();

    expect(screen).toHavePathname('/sign-in');
    expect(await storedText()).toContain('Private thought');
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

        await signIn(phone, 'free@phaseleaf.test');

        expect(screen.getByText('Private thought')).toBeOnTheScreen();
    });
});

describe('deleting the account', () => {
    it('offers an export first', async () => {
        await openDeletion();

        await tap('Export my writing first');

        expect(phone.files.share).toHaveBeenCalledWith(
            'phaseleaf-2027-03-18.json',
            expect.stringContaining('Private thought'),
        );
    });

    it('clears the local data and reminders', async () => {
        await turnOnMoonReminders();
        await openDeletion();

        await tap('Delete my account');

        expect(screen).toHavePathname('/sign-in');
        expect(await phone.storage.getAllKeys()).toEqual([]);
        expect(phone.notifier.pending()).toEqual([]);
    });

    it('clears the local data when a retry shows that a lost reply was a yes', async () => {
        const reach = phone.network.fetch.getMockImplementation();
        phone.network.fetch.mockImplementation(async (url, request) => {
            const reply = await reach(url, request);
            if (request.method === 'DELETE') throw new TypeError('Connection lost');
            return reply;
        });
        await openDeletion();
        await tap('Delete my account');

        await tap('Retry');

        expect(await phone.storage.getAllKeys()).toEqual([]);
    });

    it('does nothing unless it is confirmed', async () => {
        phone.confirm.mockResolvedValue(false);
        await openDeletion();

        await tap('Delete my account');

        expect(await storedText()).toContain('Private thought');
    });

    it('clears nothing until the server confirms', async () => {
        phone.network.goOffline();
        await openDeletion();

        await tap('Delete my account');

        expect(screen.getByText('You’re offline')).toBeOnTheScreen();
        expect(await storedText()).toContain('Private thought');
    });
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

    it('is not dropped without a question', async () => {
        await tap('Back');

        expect(screen).toHavePathname('/birth');
    });
});
