import { screen } from '@testing-library/react-native';
import { allowLogged } from '../support/errorLog';
import { endSessionOnServer, signIn, signOut, storedText } from '../support/flows';
import { openApp } from '../support/phone';
import { addNote, settle, tap } from '../support/user';

const FREE = 'free@phaseleaf.test';

let phone;

async function deleteAccount() {
    await tap('Settings');
    await tap('Delete account');
    await tap('Delete my account');
}

const deleteElsewhere = async () => (await phone.network.elsewhereAs(FREE)).deleteAccount();

beforeEach(async () => {
    phone = await openApp();
    await addNote('Private thought');
});

it('offers an export first', async () => {
    await phone.restart('/delete-account');

    await tap('Export my writing first');

    expect(phone.files.share).toHaveBeenCalledWith(
        'phaseleaf-2027-03-18.json',
        expect.stringContaining('Private thought'),
    );
});

it('does nothing unless it is confirmed', async () => {
    phone.confirm.mockResolvedValue(false);

    await deleteAccount();

    expect(await storedText(phone)).toContain('Private thought');
});

it('says at sign-in that the account is deleted', async () => {
    await deleteAccount();

    expect(screen.getByText('Your account has been deleted.')).toBeOnTheScreen();
});

it('leaves nothing in storage', async () => {
    await deleteAccount();

    expect(await phone.storage.getAllKeys()).toEqual([]);
});

it('leaves nothing in storage when that is full', async () => {
    phone.fillStorage();

    await deleteAccount();

    expect(await phone.storage.getAllKeys()).toEqual([]);
});

it('clears the reminders', async () => {
    await tap('Settings');
    await tap(/New and full moons/, 'switch');
    await tap('Back');

    await deleteAccount();

    expect(phone.notifier.pending()).toEqual([]);
});

it('erases a receipt that was never sent', async () => {
    await phone.restart('/paywall');
    phone.network.loseRequests('POST');
    await tap('Subscribe');
    await tap('Close');

    await deleteAccount();

    expect(await phone.storage.getAllKeys()).toEqual([]);
});

it('leaves another account’s writing alone', async () => {
    await signOut();
    await signIn(phone, 'monthly@phaseleaf.test');

    await deleteAccount();

    expect(await storedText(phone)).toContain('Private thought');
});

it('erases the writing when another phone has just deleted the account', async () => {
    await phone.restart('/delete-account');
    await deleteElsewhere();

    await tap('Delete my account');

    expect(await phone.storage.getAllKeys()).toEqual([]);
});

it('finishes an erasure that failed at the next start', async () => {
    allowLogged(/Busy/);
    jest.spyOn(phone.storage, 'multiRemove').mockRejectedValueOnce(new Error('Busy'));
    await deleteAccount();

    await phone.restart();

    expect(await phone.storage.getAllKeys()).toEqual([]);
});

it('says when it is offline', async () => {
    phone.network.goOffline();

    await deleteAccount();

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
});

describe('when the reply is lost', () => {
    beforeEach(async () => {
        phone.network.loseRepliesTo('DELETE');
        await deleteAccount();
    });

    it('erases nothing while the server cannot be asked', async () => {
        phone.network.goOffline();

        await phone.restart();

        expect(screen.getByText('Private thought')).toBeOnTheScreen();
    });

    it.each([
        ['a retry', () => tap('Retry')],
        ['a restart', () => phone.restart()],
        ['a return to the foreground', () => phone.foreground()],
    ])('erases everything after %s', async (_event, act) => {
        await act();

        expect(await phone.storage.getAllKeys()).toEqual([]);
    });

    it('erases the writing before the address starts a new account', async () => {
        phone.network.goOffline();
        await tap('Back');
        await tap(/Sign out/);

        phone.network.goOnline();
        await signIn(phone, FREE);

        expect(await storedText(phone)).not.toContain('Private thought');
    });
});

describe('when the request is lost', () => {
    beforeEach(async () => {
        phone.network.loseRequests('DELETE');
        await deleteAccount();
        phone.network.goOnline();
    });

    it('does not take an expired session for a deletion', async () => {
        await endSessionOnServer(phone);

        await phone.restart();
        await signIn(phone, FREE);

        expect(screen.getByText('Private thought')).toBeOnTheScreen();
    });

    it('says that the account was not deleted when a retry finds the session expired', async () => {
        await endSessionOnServer(phone);

        await tap('Retry');

        expect(screen.getByText('Your account was not deleted.')).toBeOnTheScreen();
    });

    it('does not erase the writing for a later deletion on another phone', async () => {
        await phone.restart();
        await deleteElsewhere();

        await phone.foreground();

        expect(await storedText(phone)).toContain('Private thought');
    });
});

it('is not dropped by a return to the foreground while it is on its way', async () => {
    const deliver = phone.network.delayNext('DELETE');
    await deleteAccount();
    await phone.foreground();

    deliver();
    await settle();

    expect(await phone.storage.getAllKeys()).toEqual([]);
});
