import { useTranslation } from 'react-i18next';
import { StackBar } from '@/components/frame/StackBar';
import { Card, Screen, Section } from '@/components/ui';
import { CalendarSettings } from './CalendarSettings';
import { ReminderSwitch } from './ReminderSwitch';
import { WritingSettings } from './WritingSettings';

export function SettingsScreen() {
    const { t } = useTranslation();

    return (
        <Screen header={<StackBar title={t('settings.title')} />}>
            <CalendarSettings />
            <Section title={t('settings.notifications')}>
                <Card variant="rows">
                    <ReminderSwitch kind="moonReminders" />
                    <ReminderSwitch kind="appointmentReminders" />
                </Card>
            </Section>
            <WritingSettings />
        </Screen>
    );
}
