import { screen } from '@testing-library/react-native';
import { allowLogged } from '../support/errorLog';
import { openApp } from '../support/phone';
import { fileOf } from '../support/records';
import { addNote, startNote, tap, type, wait } from '../support/user';

/** Exports, and puts the phone away. */
async function exportFrom(phone) {
    await phone.restart('/settings');
    await tap(/^Export/);
    screen.unmount();
    return phone.files.share.mock.lastCall[1];
}

/** Ends on today's sheet. */
async function importInto(phone, text: string) {
    await tap('Settings');
    phone.files.pick.mockResolvedValue(fileOf(text));
    await tap(/^Import/);
    await tap('Back');
}

it('carries writing to another phone', async () => {
    const oldPhone = await openApp();
    await addNote('Repot the basil 🌿');
    const file = await exportFrom(oldPhone);

    await importInto(await openApp(), file);

    expect(screen.getByText('Repot the basil 🌿')).toBeOnTheScreen();
});

it('carries a draft to another phone', async () => {
    const oldPhone = await openApp();
    await startNote('Half a thought');
    const file = await exportFrom(oldPhone);

    await importInto(await openApp(), file);

    expect(screen.getByText('Half a thought')).toBeOnTheScreen();
});

it('keeps both phones’ reflections for one moon', async () => {
    async function phoneThatWrote(text: string) {
        const phone = await openApp({ url: '/moon/new-336' });
        await type('Your reflection', text);
        await wait(1000);
        await tap('Back');
        return phone;
    }
    const file = await exportFrom(await phoneThatWrote('On the old phone.'));
    const newPhone = await phoneThatWrote('On the new phone.');

    await importInto(newPhone, file);
    await newPhone.restart('/moon/new-336');

    expect(screen.getByLabelText('Your reflection')).toHaveDisplayValue(
        'On the new phone. On the old phone.',
    );
});

it('names the cause when it refuses a file', async () => {
    await importInto(await openApp(), '{"contacts": []}');

    expect(screen.getByText('That file is not a Phaseleaf export.')).toBeOnTheScreen();
});

describe('a rewrite that another phone’s tick has replaced', () => {
    beforeEach(async () => {
        const first = await openApp();
        await addNote('Call Sam');
        const original = await exportFrom(first);

        const second = await openApp({ now: '2027-03-18T11:00:00Z' });
        await importInto(second, original);
        await tap('Done: Call Sam', 'checkbox');
        const ticked = await exportFrom(second);

        const phone = await openApp({ now: '2027-03-18T10:00:00Z' });
        await importInto(phone, original);
        await tap(/^Call Sam/);
        await type('Title', 'Write to Sam');
        await tap('Save');
        await importInto(phone, ticked);
        await tap(/^Call Sam/);
    });

    it('shows in the editor, with where the change came from', () => {
        expect(screen.getByText('Write to Sam')).toBeOnTheScreen();
        expect(screen.getByText(/^Before an import/)).toBeOnTheScreen();
    });

    it('can be had back, with the tick', async () => {
        await tap('Use these words');
        await tap('Save');

        expect(screen.getByRole('checkbox', { name: 'Done: Write to Sam' })).toBeChecked();
    });

    it('can be discarded', async () => {
        await tap('Discard');

        expect(screen.queryByText('Write to Sam')).toBeNull();
    });
});

describe('while an entry cannot be read', () => {
    let phone;
    let failures;

    beforeEach(async () => {
        phone = await openApp();
        await addNote('Bins');
        const { getItem } = phone.storage;
        allowLogged(/Busy|could not be read/);
        failures = [
            jest.spyOn(phone.storage, 'multiGet').mockRejectedValue(new Error('Busy')),
            jest
                .spyOn(phone.storage, 'getItem')
                .mockImplementation((key: string) =>
                    key.includes(':entry:') ? Promise.reject(new Error('Busy')) : getItem(key),
                ),
        ];
        await phone.restart();
    });

    it('the sheet says so', () => {
        expect(screen.getByText(/could not be read just now/)).toBeOnTheScreen();
    });

    it('no short export is made', async () => {
        await tap('Settings');
        await tap(/^Export/);

        expect(phone.files.share).not.toHaveBeenCalled();
        expect(screen.getByText(/nothing was exported/)).toBeOnTheScreen();
    });

    it('a return to the app tries again', async () => {
        failures.forEach((failure) => failure.mockRestore());

        await phone.foreground();

        expect(screen.getByText('Bins')).toBeOnTheScreen();
    });
});
