import * as Notifications from 'expo-notifications';
import { i18n } from '@/i18n';
import { reminderTargetSchema, type Notifier, type Reminder } from '@/services/ports/notifier';
import { createQueue } from '@/services/state/queue';
import { permissionFrom } from './permission';

const CHANNEL = 'reminders';

const enqueue = createQueue();

Notifications.setNotificationHandler({
    handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
    }),
});

/** Android 13 shows no permission prompt until a channel exists. On iOS this does nothing. */
function createChannel() {
    return Notifications.setNotificationChannelAsync(CHANNEL, {
        name: i18n.t('reminders.channel'),
        importance: Notifications.AndroidImportance.HIGH,
    });
}

/** Replaces a pending notification that has the same id. */
function schedule({ id, at, title, body, opens }: Reminder) {
    return Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: opens, sound: true },
        trigger: {
            type: Notifications.SchedulableTriggerInputTypes.DATE,
            date: at,
            channelId: CHANNEL,
        },
    });
}

/** Never cancels them all first: if the app ended half-way, the rest would be lost. */
async function replaceAll(reminders: Reminder[]) {
    for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
        const isWanted = reminders.some(({ id }) => id === identifier);
        if (!isWanted) await Notifications.cancelScheduledNotificationAsync(identifier);
    }
    if (reminders.length === 0 || (await notifier.permission()) !== 'granted') return;
    await createChannel();
    await Promise.all(reminders.map(schedule));
}

export const notifier: Notifier = {
    async permission() {
        const response = await Notifications.getPermissionsAsync();
        // Android 13 reports notifications as denied before it has ever asked.
        return !response.granted && response.canAskAgain ? 'unasked' : permissionFrom(response);
    },

    async requestPermission() {
        await createChannel();
        return permissionFrom(await Notifications.requestPermissionsAsync());
    },

    replaceAll: (reminders) => enqueue(() => replaceAll(reminders)),

    clear: () =>
        enqueue(async () => {
            await Notifications.cancelAllScheduledNotificationsAsync();
            await Notifications.dismissAllNotificationsAsync();
        }),

    // The library keeps the last tap until it is cleared. The one that starts the app can also
    // arrive as an event, so taking every tap from there opens none twice.
    onOpen(handler) {
        function openLastTapped() {
            const response = Notifications.getLastNotificationResponse();
            const data = response?.notification.request.content.data;
            const target = reminderTargetSchema.safeParse(data).data;
            if (!target) return;
            Notifications.clearLastNotificationResponse();
            handler(target);
        }

        openLastTapped();
        const subscription = Notifications.addNotificationResponseReceivedListener(openLastTapped);
        return () => subscription.remove();
    },
};
