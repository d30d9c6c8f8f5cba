import * as Notifications from 'expo-notifications';
import { notifier } from '@/phone/notifier';

const mockPending = new Map();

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
    getLastNotificationResponse: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    addNotificationResponseReceivedListener: () => ({ remove() {} }),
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

it('reports the tap that started the app', () => {
    const data = { lunationId: 'full-336' };
    jest.mocked(Notifications.getLastNotificationResponse).mockReturnValue({
        notification: { request: { content: { data } } },
    });
    const handler = jest.fn();

    notifier.onOpen(handler);

    expect(handler).toHaveBeenCalledWith(data);
});
