import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { openApp } from '../support/phone';
import { openTab, settle, sheetFor, startNote, swipe, tap, wait } from '../support/user';

async function tapWidget() {
    act(() => router.navigate('/today'));
    await settle();
}

it('opens today’s sheet wherever the app was left', async () => {
    await openApp();
    await swipe('left');
    await openTab('Month');
    await tap('Settings');

    await tapWidget();

    expect(sheetFor('Thursday 18 March')).toBeOnTheScreen();
    expect(router.canDismiss()).toBe(false);
});

it('opens today’s sheet from another tab', async () => {
    await openApp({ url: '/month' });

    await tapWidget();

    expect(sheetFor('Thursday 18 March')).toBeOnTheScreen();
});

it('returns to an unsaved entry that the user keeps', async () => {
    const phone = await openApp();
    await startNote('Half a thought');
    phone.confirm.mockResolvedValue(false);

    await tapWidget();

    expect(screen.getByDisplayValue('Half a thought')).toBeOnTheScreen();
});

it('gives the widget the new zone after a journey', async () => {
    const phone = await openApp();

    await phone.travelTo('Australia/Sydney');
    await wait(1000);

    expect(phone.widget.refresh.mock.lastCall[0].region.zone).toBe('Australia/Sydney');
});
