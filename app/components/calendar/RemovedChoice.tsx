import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Text } from '@/components/ui';
import { useDiary } from '@/contexts/DiaryContext';
import { useLinkState, useReportSync } from '@/hooks/useCalendar';
import { useEntryActions } from '@/hooks/useEntryActions';
import { useReportUnsaved } from '@/hooks/useReportUnsaved';
import { space } from '@/theme';

type Props = { entryId: string };

/** Asks what is to become of an appointment, if the user has deleted its event in the calendar. */
export function RemovedChoice({ entryId }: Props) {
    const { t } = useTranslation();
    const { calendarSync } = useDiary();
    const state = useLinkState(entryId);
    const report = useReportSync('save');
    const actions = useEntryActions();
    const reportUnsaved = useReportUnsaved();

    async function remove() {
        if (await actions.confirmDelete()) await actions.remove(entryId).catch(reportUnsaved);
    }

    if (state !== 'removed') return null;
    return (
        <Card variant="inset" style={styles.choice}>
            <Text variant="smallStrong" color="gold">
                {t('calendar.removed')}
            </Text>
            <View style={styles.buttons}>
                <Button
                    variant="soft"
                    label={t('calendar.putBack')}
                    onPress={() => calendarSync.putBack(entryId).then(report)}
                />
                <Button variant="plain" color="error" label={t('common.delete')} onPress={remove} />
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    choice: { gap: space.sm, marginBottom: space.sm },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
