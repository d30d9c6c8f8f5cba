import * as Notifications from 'expo-notifications';
import { notifier } from '@/phone/notifier';

const mockPending = new Map();
const mockTaps = { last: null, listener: (_response) => {} };

jest.mock('expo-notifications', () => ({
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    getPermissionsAsync: async () => ({ status: 'granted' }),
    requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
    getAllScheduledNotificationsAsync: async () => [...mockPending.values()],
    scheduleNotificationAsync: async (request) => mockPending.set(request.identifier, request),
    cancelScheduledNotificationAsync: async (identifier) => mockPending.delete(identifier),
    getLastNotificationResponse: () => mockTaps.last,
    clearLastNotificationResponse: () => (mockTaps.last = null),
    addNotificationResponseReceivedListener(listener) {
        mockTaps.listener = listener;
        return { remove() {} };
    },
}));

const reminder = (id: string) => ({
    id,
    at: new Date('2027-03-22T19:00Z'),
    title: '',
    body: '',
    opens: { lunationId: id },
});

it('leaves only the latest list pending when two replacements overlap', async () => {
    await Promise.all([
        notifier.replaceAll([reminder('new-336'), reminder('full-336')]),
        notifier.replaceAll([reminder('full-336'), reminder('new-337')]),
    ]);

    expect([...mockPending.keys()]).toEqual(['full-336', 'new-337']);
});

it('creates the Android channel before it asks for permission', async () => {
    await notifier.requestPermission();

    const orderOf = (call) => jest.mocked(call).mock.invocationCallOrder[0];
    expect(orderOf(Notifications.setNotificationChannelAsync)).toBeLessThan(
        orderOf(Notifications.requestPermissionsAsync),
    );
});

describe('a tapped reminder', () => {
    const target = { lunationId: 'full-336' };
    const response = { notification: { request: { content: { data: target } } } };
    const handler = jest.fn();

    it('is opened when it started the app', () => {
        mockTaps.last = response;

        notifier.onOpen(handler);

        expect(handler.mock.calls).toEqual([[target]]);
    });

    it('is opened while the app runs', () => {
        notifier.onOpen(handler);

        mockTaps.last = response;
        mockTaps.listener(response);

        expect(handler.mock.calls).toEqual([[target]]);
    });

    it('is opened once when its event arrives just after the app has started', () => {
        mockTaps.last = response;
        notifier.onOpen(handler);

        mockTaps.listener(response);

        expect(handler).toHaveBeenCalledTimes(1);
    });

    it('is not opened again for the next user who signs in', () => {
        mockTaps.last = response;
        notifier.onOpen(jest.fn());

        notifier.onOpen(handler);

        expect(handler).not.toHaveBeenCalled();
    });
});
