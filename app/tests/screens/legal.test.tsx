import { screen } from '@testing-library/react-native';
import { openApp } from '../support/phone';
import { tap, type } from '../support/user';

describe.each([
    ['sign-in', { signedInAs: null }],
    ['the paywall', { url: '/paywall' }],
    ['Settings', { url: '/settings' }],
])('%s', (_, start) => {
    it.each([
        ['Terms', 'Paying and cancelling'],
        ['Privacy', 'What our server holds'],
    ])('opens %s, also offline', async (link, heading) => {
        const phone = await openApp(start);
        phone.network.goOffline();

        await tap(new RegExp(link));

        expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
    });
});

it('keeps a typed address while the terms are read', async () => {
    await openApp({ signedInAs: null });
    await type('Your e-mail', 'ana@example.com');

    await tap('Terms');
    await tap('Back');

    expect(screen.getByLabelText('Your e-mail')).toHaveDisplayValue('ana@example.com');
});
