import { router } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { Masthead } from '@/components/navigation/Masthead';
import { Paywall } from '@/components/paywall/Paywall';
import { Button, Intro, Screen } from '@/components/ui';
import { useUnlocked } from '@/hooks/useUnlocked';
import { AskForm } from './AskForm';

export function AskScreen() {
    const { t } = useTranslation();
    const scroll = useRef<KeyboardAwareScrollViewRef>(null);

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
                icon="compass"
                label={t('readings.title')}
                onPress={() => router.navigate('/readings')}
            />
        </Masthead>
    );

    return (
        <Screen header={header} scrollRef={scroll}>
            <Intro title={t('ask.title')} />
            <AskForm scrollTo={(y) => scroll.current?.scrollTo({ y })} />
        </Screen>
    );
}
