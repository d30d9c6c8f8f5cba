import { useTranslation } from 'react-i18next';
import { Card, Row, Section } from '@/components/ui';
import { useAppointmentReminder } from '@/hooks/useAppointmentReminder';
import { LeadTimeButton } from './LeadTimeButton';
import { MoonReminderSwitch } from './MoonReminderSwitch';
import { PermissionWarning } from './PermissionWarning';

export function ReminderSettings() {
    const { t } = useTranslation();
    const [leadTime, setLeadTime] = useAppointmentReminder();
    const remindsOfAppointments = leadTime !== 'never';

    return (
        <Section title={t('settings.notifications')}>
            <Card variant="rows">
                <MoonReminderSwitch hidesWarning={remindsOfAppointments} />
                <Row
                    icon="bell"
                    title={t('reminders.appointments')}
                    detail={t('reminders.forNewOnes')}
                >
                    <LeadTimeButton
                        isTimed
                        title={t('reminders.newAppointments')}
                        chosen={leadTime}
                        onChoose={setLeadTime}
                    />
                </Row>
                {remindsOfAppointments && <PermissionWarning />}
            </Card>
        </Section>
    );
}
