import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Button, ErrorText } from '@/components/ui';
import { useReminderPermission } from '@/contexts/ReminderPermissionContext';

/** Goes beside any reminder that is turned on. It shows only while the phone would not deliver it. */
export function PermissionWarning() {
    const { t } = useTranslation();
    const { permission, request } = useReminderPermission();

    if (permission === undefined || permission === 'granted') return null;
    return (
        <>
            <ErrorText>{t('reminders.notAllowed')}</ErrorText>
            {permission === 'unasked' ? (
                <Button variant="plain" label={t('reminders.allow')} onPress={request} />
            ) : (
                <Button
                    variant="plain"
                    label={t('common.openPhoneSettings')}
                    onPress={openSettings}
                />
            )}
        </>
    );
}
