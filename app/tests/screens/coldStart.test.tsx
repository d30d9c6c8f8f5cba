import { screen } from '@testing-library/react-native';
import { notifier } from '@/phone/notifier';
import widget from '@/widget/identity.json';
import { createPhone, openApp } from '../support/phone';
import { sheetFor, tap } from '../support/user';

let mockLastTap = null;

// The library holds a tap that came before the app's JavaScript ran, until it is cleared.
jest.mock('expo-notifications', () => ({
    setNotificationHandler() {},
    getLastNotificationResponse: () => mockLastTap,
    clearLastNotificationResponse: () => (mockLastTap = null),
    addNotificationResponseReceivedListener: () => ({ remove() {} }),
}));

async function startFromReminder(data: object) {
    const phone = await createPhone();
    phone.notifier.onOpen = notifier.onOpen;
    mockLastTap = { notification: { request: { content: { data } } } };
    await phone.launch();
}

it('opens today’s sheet from the widget', async () => {
    await openApp({ url: widget.link });

    expect(sheetFor('Thursday 18 March')).toBeOnTheScreen();
});

it('opens an appointment’s day from its reminder', async () => {
    await startFromReminder({ date: '2027-03-19' });

    expect(sheetFor('Friday 19 March')).toBeOnTheScreen();
});

it('opens a moon’s piece from its reminder', async () => {
    await startFromReminder({ lunationId: 'full-336' });

    expect(screen).toHavePathname('/moon/full-336');
});

it('has today’s sheet behind the piece that a reminder opened', async () => {
    await startFromReminder({ lunationId: 'full-336' });

    await tap('Back');

    expect(sheetFor('Thursday 18 March')).toBeOnTheScreen();
});

it('opens today’s sheet from a notification that is not a reminder', async () => {
    await startFromReminder({});

    expect(sheetFor('Thursday 18 March')).toBeOnTheScreen();
});
