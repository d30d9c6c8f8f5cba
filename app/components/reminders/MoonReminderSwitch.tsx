import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '@/components/ui';
import { useClock } from '@/contexts/ClockContext';
import { useReminderPermission } from '@/contexts/ReminderPermissionContext';
import { usePreference } from '@/hooks/usePreference';
import { MOON_REMINDER_TIME } from '@/services/reminders/moonReminders';
import { PermissionWarning } from './PermissionWarning';

type Props = {
    /** For a screen that already shows the warning beside another reminder. */
    hidesWarning?: boolean;
};

export function MoonReminderSwitch({ hidesWarning }: Props) {
    const { t } = useTranslation();
    const { format } = useClock();
    const { request } = useReminderPermission();
    const [isOn, setOn] = usePreference('moonReminders');
    const [wasRefused, setRefused] = useState(false);

    async function change(wantsOn: boolean) {
        const isRefused = wantsOn && !(await request());
        setRefused(isRefused);
        if (!isRefused) await setOn(wantsOn);
    }

    return (
        <>
            <SwitchRow
                icon="moon"
                title={t('reminders.moonReminders')}
                detail={t('reminders.moonDetail', { time: format.time(MOON_REMINDER_TIME) })}
                value={isOn}
                onChange={change}
            />
            {(isOn || wasRefused) && !hidesWarning && <PermissionWarning />}
        </>
    );
}
