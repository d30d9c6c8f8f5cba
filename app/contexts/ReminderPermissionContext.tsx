import { createContext, useEffect, useState, type ReactNode } from 'react';
import type { Permission } from '@/services/ports/permission';
import { onForeground } from './appState';
import { useRequired } from './required';
import { useServices } from './ServicesContext';

type ReminderPermission = {
    /** Undefined until the phone has answered. */
    permission: Permission | undefined;
    /** Shows the phone's prompt if it still has one. Resolves with whether reminders are allowed. */
    request: () => Promise<boolean>;
};

const ReminderPermissionContext = createContext<ReminderPermission | null>(null);

export const useReminderPermission = () => useRequired(ReminderPermissionContext);

/** One answer for every screen, so that allowing reminders in one place shows in all. */
export function ReminderPermissionProvider({ children }: { children: ReactNode }) {
    const { notifier, logError } = useServices();
    const [permission, setPermission] = useState<Permission>();

    useEffect(() => {
        const check = () =>
            notifier
                .permission()
                .then(setPermission)
                .catch((error) => logError(error, 'The permission to notify could not be read'));
        check();
        return onForeground(check);
    }, [notifier, logError]);

    async function request() {
        const answer = await notifier.requestPermission().catch((error) => {
            logError(error, 'The permission to notify could not be asked for');
            return permission;
        });
        setPermission(answer);
        return answer === 'granted';
    }

    return (
        <ReminderPermissionContext value={{ permission, request }}>
            {children}
        </ReminderPermissionContext>
    );
}
