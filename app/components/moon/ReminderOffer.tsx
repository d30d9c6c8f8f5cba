import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MoonReminderSwitch } from '@/components/reminders/MoonReminderSwitch';
import { Card, Section } from '@/components/ui';
import { useDiary } from '@/contexts/DiaryContext';
import { useServices } from '@/contexts/ServicesContext';

/** Shows the first time that it is mounted. From then on the switch is only in Settings. */
export function ReminderOffer() {
    const { t } = useTranslation();
    const { logError } = useServices();
    const { reminderOffered, preferences } = useDiary();
    // Decided once, so that the offer does not vanish as it is recorded or taken up.
    const [isFirstTime] = useState(() => reminderOffered.get() === false);
    const [wasAlreadyOn] = useState(() => preferences.get()?.moonReminders);

    useEffect(() => {
        if (!isFirstTime) return;
        reminderOffered
            .update(() => true)
            .catch((error) => logError(error, 'The offer of a reminder could not be recorded'));
    }, [isFirstTime, reminderOffered, logError]);

    if (!isFirstTime || wasAlreadyOn) return null;
    return (
        <Section title={t('moon.reminderOffer')}>
            <Card variant="rows">
                <MoonReminderSwitch />
            </Card>
        </Section>
    );
}
