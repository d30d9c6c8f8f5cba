import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Button, ErrorText, SwitchRow } from '@/components/ui';
import { useClock } from '@/contexts/ClockContext';
import { useReminderSwitch, type ReminderKind } from '@/hooks/useReminderSwitch';
import { MOON_REMINDER_TIME } from '@/services/reminders/moonReminders';
import { LEAD_MINUTES } from '@/services/reminders/planReminders';

type Props = { kind: ReminderKind };

export function ReminderSwitch({ kind }: Props) {
    const { t } = useTranslation();
    const { format } = useClock();
    const { isOn, turn, isRefused } = useReminderSwitch(kind);
    const isForMoons = kind === 'moonReminders';

    return (
        <>
            <SwitchRow
                icon={isForMoons ? 'moon' : 'bell'}
                title={t(`reminders.${kind}`)}
                detail={
                    isForMoons
                        ? t('reminders.moonDetail', { time: format.time(MOON_REMINDER_TIME) })
                        : t('reminders.appointmentDetail', { count: LEAD_MINUTES })
                }
                value={isOn}
                onChange={turn}
            />
            {isRefused && (
                <>
                    <ErrorText>{t('reminders.refused')}</ErrorText>
                    <Button
                        variant="plain"
                        label={t('common.openPhoneSettings')}
                        onPress={openSettings}
                    />
                </>
            )}
        </>
    );
}
