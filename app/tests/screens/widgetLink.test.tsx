import { act } from '@testing-library/react-native';
import { router } from 'expo-router';
import { openApp } from '../support/phone';
import { settle, sheetFor, swipe, tap, wait } from '../support/user';

it('opens today’s sheet when the widget starts the app', async () => {
    await openApp({ url: '/today' });

    expect(sheetFor('Thursday 18 March')).toBeOnTheScreen();
});

it('opens today’s sheet wherever the app was left', async () => {
    await openApp();
    await swipe('left');
    await tap('Month', 'tab');
    await tap('Settings');

    act(() => router.navigate('/today'));
    await settle();

    expect(sheetFor('Thursday 18 March')).toBeOnTheScreen();
    expect(router.canDismiss()).toBe(false);
});

it('gives the widget the new zone after a journey', async () => {
    const phone = await openApp();

    await phone.travelTo('Australia/Sydney');
    await wait(1000);

    expect(phone.widget.refresh.mock.lastCall[0].region.zone).toBe('Australia/Sydney');
});
