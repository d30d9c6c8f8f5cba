import { useEffect, useState } from 'react';
import { onForeground } from '@/contexts/appState';
import { useServices } from '@/contexts/ServicesContext';
import type { Permission } from '@/services/ports/permission';
import { usePreference } from './usePreference';

export type ReminderKind = 'moonReminders' | 'appointmentReminders';

/** Permission is asked for only when the switch is turned on. */
export function useReminderSwitch(kind: ReminderKind) {
    const { notifier } = useServices();
    const [isOn, setOn] = usePreference(kind);
    const [permission, setPermission] = useState<Permission>();
    const [wasTried, setTried] = useState(false);

    useEffect(() => {
        const check = () => notifier.permission().then(setPermission);
        check();
        return onForeground(check);
    }, [notifier]);

    async function turnOn() {
        const answer = await notifier.requestPermission();
        setPermission(answer);
        setTried(true);
        if (answer === 'granted') await setOn(true);
    }

    return {
        // A backup restored to a new phone brings the preference along, but not the permission.
        isOn: isOn && permission !== 'unasked',
        turn: (on: boolean) => (on ? turnOn() : setOn(false)),
        isRefused: wasTried ? permission !== 'granted' : isOn && permission === 'denied',
    };
}
