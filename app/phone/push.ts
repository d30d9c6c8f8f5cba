import * as Notifications from 'expo-notifications';
import type { Push } from '@/services/ports/push';

/** Android answers with this while it is offline, and always in a build without Firebase. */
const NO_TOKEN = 'E_REGISTRATION_FAILED';

export const push: Push = {
    // An iPhone that is offline does not answer until it is back online.
    async register() {
        const { granted } = await Notifications.getPermissionsAsync();
        if (!granted) return null;
        try {
            return (await Notifications.getDevicePushTokenAsync()).data;
        } catch (error) {
            if (error instanceof Error && 'code' in error && error.code === NO_TOKEN) return null;
            throw error;
        }
    },
    onReceive(handler) {
        const subscription = Notifications.addNotificationReceivedListener(() => handler());
        return () => subscription.remove();
    },
};
