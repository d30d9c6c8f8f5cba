import type { Notifier, Reminder, ReminderTarget } from '@/services/ports/notifier';
import type { Permission } from '@/services/ports/permission';

/** Keeps reminders in memory and shows none. `allows` answers the permission prompt. */
export function createStandInNotifier(allows: () => boolean) {
    const handlers = new Set<(target: ReminderTarget) => void>();
    let permission: Permission = 'unasked';
    let pending: Reminder[] = [];

    const notifier: Notifier = {
        permission: async () => permission,
        async requestPermission() {
            if (permission === 'unasked') permission = allows() ? 'granted' : 'denied';
            return permission;
        },
        replaceAll: async (reminders) => void (pending = permission === 'granted' ? reminders : []),
        clear: async () => void (pending = []),
        onOpen(handler) {
            handlers.add(handler);
            return () => handlers.delete(handler);
        },
    };

    return {
        ...notifier,
        pending: () => pending,
        /** As Android does to an app that goes unused for months. It may ask again. */
        withdrawPermission: () => void (permission = 'unasked'),
        tap: (reminder: Reminder) => handlers.forEach((handler) => handler(reminder.opens)),
    };
}
