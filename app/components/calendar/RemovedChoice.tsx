import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Text } from '@/components/ui';
import { useEntryActions } from '@/hooks/useEntryActions';
import { useReportUnsaved } from '@/hooks/useReportUnsaved';
import { space } from '@/theme';

type Props = { entryId: string };

export function RemovedChoice({ entryId }: Props) {
    const { t } = useTranslation();
    const actions = useEntryActions();
    const reportUnsaved = useReportUnsaved();

    async function remove() {
        if (await actions.confirmDelete()) await actions.remove(entryId).catch(reportUnsaved);
    }

    return (
        <Card variant="inset" style={styles.choice}>
            <Text variant="smallStrong" color="gold">
                {t('agenda.removed')}
            </Text>
            <View style={styles.buttons}>
                <Button
                    variant="soft"
                    label={t('agenda.putBack')}
                    onPress={() => actions.putBack(entryId)}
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
