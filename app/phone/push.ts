import * as Notifications from 'expo-notifications';
import type { Push } from '@/services/ports/push';

export const push: Push = {
    // Without Firebase the token call rejects on Android, and on iOS it may never answer.
    async register() {
        const { granted } = await Notifications.getPermissionsAsync();
        return granted ? (await Notifications.getDevicePushTokenAsync()).data : null;
    },
    onReceive(handler) {
        const subscription = Notifications.addNotificationReceivedListener(() => handler());
        return () => subscription.remove();
    },
};
