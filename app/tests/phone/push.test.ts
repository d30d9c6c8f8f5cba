import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { push } from '@/phone/push';

const mockListeners = new Set<(notification: object) => void>();

// It lacks the calls that prompt or contact Expo's relay, so using one fails these tests.
jest.mock('expo-notifications', () => ({
    getPermissionsAsync: jest.fn(async () => ({ granted: true })),
    getDevicePushTokenAsync: jest.fn(),
    addNotificationReceivedListener(listener) {
        mockListeners.add(listener);
        return { remove: () => mockListeners.delete(listener) };
    },
}));

const tokenCall = jest.mocked(Notifications.getDevicePushTokenAsync);
const nativeError = (code: string, message: string) => Object.assign(new Error(message), { code });
const deliver = () => mockListeners.forEach((listener) => listener({ request: { content: {} } }));

it('gives the device’s own token', async () => {
    tokenCall.mockResolvedValue({ type: Platform.OS, data: '740f4707' });

    expect(await push.register()).toBe('740f4707');
});

it('has no token while notifications are not allowed', async () => {
    tokenCall.mockResolvedValue({ type: Platform.OS, data: '740f4707' });
    jest.mocked(Notifications.getPermissionsAsync).mockResolvedValueOnce({ granted: false });

    expect(await push.register()).toBeNull();
});

if (Platform.OS === 'android') {
    it.each([
        ['without Firebase', 'Unable to get Firebase Messaging instance.'],
        ['offline', 'Fetching the token failed: SERVICE_NOT_AVAILABLE'],
    ])('has no token %s, which is no failure', async (_state, message) => {
        tokenCall.mockRejectedValue(nativeError('E_REGISTRATION_FAILED', message));

        expect(await push.register()).toBeNull();
    });
}

if (Platform.OS === 'ios') {
    it('reports a build that is not signed for push', async () => {
        tokenCall.mockRejectedValue(nativeError('ERR_UNEXPECTED', 'no valid “aps-environment”'));

        await expect(push.register()).rejects.toThrow('aps-environment');
    });
}

it('tells of a message that arrives while the app is open', () => {
    const handler = jest.fn();
    push.onReceive(handler);

    deliver();

    expect(handler).toHaveBeenCalledTimes(1);
});

it('tells nothing to a handler that has stopped listening', () => {
    const handler = jest.fn();
    const stopListening = push.onReceive(handler);

    stopListening();
    deliver();

    expect(handler).not.toHaveBeenCalled();
});
