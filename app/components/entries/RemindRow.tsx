import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LeadTimeButton } from '@/components/reminders/LeadTimeButton';
import { PermissionWarning } from '@/components/reminders/PermissionWarning';
import { Row, Text } from '@/components/ui';
import { useNow } from '@/contexts/ClockContext';
import { useAppointmentReminder } from '@/hooks/useAppointmentReminder';
import { hasTime, type Draft } from '@/services/entries/draft';
import { spanOfDraft } from '@/services/entries/saveDraft';
import { leadTimeOfDraft, reminderMoment } from '@/services/reminders/leadTime';
import { space } from '@/theme';

type Props = { draft: Draft; onChange: (draft: Draft) => void };

export function RemindRow({ draft, onChange }: Props) {
    const { t } = useTranslation();
    const now = useNow();
    const [usual] = useAppointmentReminder();
    const leadTime = leadTimeOfDraft(draft, usual);
    const isOn = leadTime !== 'never';

    return (
        <>
            <Row icon="bell" title={t('editor.remind')}>
                <LeadTimeButton
                    title={t('editor.remind')}
                    isTimed={hasTime(draft)}
                    chosen={leadTime}
                    onChoose={(reminder) => onChange({ ...draft, reminder })}
                />
            </Row>
            {isOn && reminderMoment(spanOfDraft(draft), leadTime, draft.zone) <= now && (
                <Text variant="small" color="muted" style={styles.hint}>
                    {draft.repeat ? t('editor.remindPassedOnce') : t('editor.remindPassed')}
                </Text>
            )}
            {isOn && <PermissionWarning />}
        </>
    );
}

const styles = StyleSheet.create({
    hint: { paddingBottom: space.sm },
});
