import { useTranslation } from 'react-i18next';
import { ActionTrouble } from '@/components/feedback/ServerTrouble';
import { StackBar } from '@/components/navigation/StackBar';
import { Button, Card, Screen, Text } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useDiary } from '@/contexts/DiaryContext';
import { useServices } from '@/contexts/ServicesContext';
import { useBackup } from '@/hooks/useBackup';
import { useTask } from '@/hooks/useTask';

export function DeleteAccountScreen() {
    const { t } = useTranslation();
    const { confirm } = useServices();
    const { calendarSync } = useDiary();
    const { exporting } = useBackup();
    const account = useAccount();
    // A sync that was still running could write entries back after they are cleared.
    const deleting = useTask(() => calendarSync.syncAll().then(account.remove));

    async function askFirst() {
        if (await confirm(t('deletion.confirm', { returnObjects: true }))) deleting.run();
    }

    return (
        <Screen header={<StackBar title={t('deletion.title')} />}>
            <Card>
                <Text variant="prose">{t('deletion.whatGoes')}</Text>
                <Text color="muted">{t('deletion.whatStays')}</Text>
            </Card>
            <Button icon="share" label={t('deletion.exportFirst')} onPress={exporting.run} />
            <Button
                variant="soft"
                color="error"
                label={t('deletion.delete')}
                busy={deleting.busy}
                onPress={askFirst}
            />
            <ActionTrouble error={deleting.error} onRetry={deleting.run} />
        </Screen>
    );
}
