import { screen } from '@testing-library/react-native';
import { openApp } from '../support/phone';
import { fileOf } from '../support/records';
import { addNote, tap } from '../support/user';

it('carries writing to another phone by export and import', async () => {
    const oldPhone = await openApp();
    await addNote('Repot the basil 🌿');
    await tap('Settings');
    await tap(/^Export/);
    const [, exported] = oldPhone.files.share.mock.calls[0];
    screen.unmount();

    const newPhone = await openApp({ url: '/settings' });
    newPhone.files.pick.mockResolvedValue(fileOf(exported));
    await tap(/^Import/);
    await tap('Back');

    expect(screen.getByText('Repot the basil 🌿')).toBeOnTheScreen();
});

it('names the cause when it refuses a file', async () => {
    const phone = await openApp({ url: '/settings' });
    phone.files.pick.mockResolvedValue(fileOf('{"contacts": []}'));

    await tap(/^Import/);

    expect(screen.getByText('That file is not a Phaseleaf export.')).toBeOnTheScreen();
});
