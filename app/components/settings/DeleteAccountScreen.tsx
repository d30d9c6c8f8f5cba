import { useTranslation } from 'react-i18next';
import { ActionTrouble } from '@/components/feedback/ServerTrouble';
import { StackBar } from '@/components/navigation/StackBar';
import { Button, Card, Screen, Text } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useAuthStore } from '@/contexts/AuthContext';
import { useServices } from '@/contexts/ServicesContext';
import { useBackup } from '@/hooks/useBackup';
import { useServerChange } from '@/hooks/useServerChange';
import { Offline } from '@/services/api/request';

export function DeleteAccountScreen() {
    const { t } = useTranslation();
    const { confirm } = useServices();
    const auth = useAuthStore();
    const { exporting } = useBackup();
    const account = useAccount();
    const deleting = useServerChange(() => auth.deleteAccount(account));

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
            {deleting.error instanceof Offline && (
                <Text variant="small" color="muted">
                    {t('deletion.unconfirmed')}
                </Text>
            )}
        </Screen>
    );
}
