import { Redirect, router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StepHead } from '@/components/forms/StepHead';
import { Button, Card, Screen, Text } from '@/components/ui';
import { useProfile } from '@/contexts/ProfileContext';
import { BirthStep } from './BirthStep';
import { STEPS } from './steps';

function openTestOverToday() {
    router.replace('/');
    router.push('/test');
}

/** What follows the first sign-in: birth data, then the test for those without a time. */
export function WelcomeScreen() {
    const { t } = useTranslation();
    const { birthDate, birthTime } = useProfile();

    if (birthDate === null) return <BirthStep />;
    if (birthTime !== null) return <Redirect href="/" />;
    return (
        <Screen>
            <StepHead
                {...STEPS.testOffer}
                title={t('test.offerTitle')}
                text={t('test.offerText')}
            />
            <Card>
                <Text>{t('test.offerTerms')}</Text>
            </Card>
            <Button label={t('test.take')} onPress={openTestOverToday} />
            <Button variant="plain" label={t('test.notNow')} onPress={() => router.replace('/')} />
        </Screen>
    );
}
