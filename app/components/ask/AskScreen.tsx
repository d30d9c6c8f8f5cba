import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Masthead } from '@/components/navigation/Masthead';
import { Paywall } from '@/components/paywall/Paywall';
import { Button, Intro, Screen } from '@/components/ui';
import { useUnlocked } from '@/hooks/useUnlocked';
import { AskForm } from './AskForm';

export function AskScreen() {
    const { t } = useTranslation();

    if (!useUnlocked('ask')) {
        return (
            <Screen key="paywall" header={<Masthead />}>
                <Paywall />
            </Screen>
        );
    }

    const header = (
        <Masthead>
            <Button
                variant="soft"
                icon="book-open"
                label={t('readings.title')}
                onPress={() => router.navigate('/readings')}
            />
        </Masthead>
    );

    return (
        <Screen header={header}>
            <Intro title={t('ask.title')} />
            <AskForm />
        </Screen>
    );
}
