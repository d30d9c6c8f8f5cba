import { Redirect, router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StackBar } from '@/components/navigation/StackBar';
import { SignMark } from '@/components/sky/SignMark';
import { Button, Card, Intro, Loading, Screen, Text } from '@/components/ui';
import { RISING_SIGN_TEXTS } from '@/content/risingSigns';
import { useFullProfile, useOutbox } from '@/contexts/ProfileContext';
import { useGoBack } from '@/hooks/useGoBack';
import { useObservable } from '@/hooks/useObservable';
import { useUnlocked } from '@/hooks/useUnlocked';
import { scoreAnswers } from '@/services/birthTime/scoring';
import { colors, corners, space } from '@/theme';
import { LockedTime } from './LockedTime';
import { UnlockedTime } from './UnlockedTime';

export function ResultScreen() {
    const { t } = useTranslation();
    const taken = useObservable(useOutbox().birthTest);

    if (taken === null) return <Redirect href="/test" />;
    return (
        <Screen header={<StackBar title={t('result.title')} />}>
            {taken ? <Result answers={taken.answers} /> : <Loading label={t('common.loading')} />}
        </Screen>
    );
}

function Result({ answers }: { answers: number[] }) {
    const { t } = useTranslation();
    const { birthDate, birthPlace } = useFullProfile();
    const isUnlocked = useUnlocked('birthTime');
    const goBack = useGoBack();
    const result = scoreAnswers(answers, birthDate, birthPlace);
    const { risingSign: sign, confidence } = result;

    return (
        <>
            <View style={styles.medallion}>
                <SignMark sign={sign} size={48} />
            </View>
            <Intro
                centered
                title={t('result.rising', { sign })}
                text={t('result.confidence', { confidence })}
            />
            <Text variant="prose" centered>
                {RISING_SIGN_TEXTS[sign]}
            </Text>
            <Card>
                <Text variant="label" color="gold" centered>
                    {t('result.time')}
                </Text>
                {isUnlocked ? <UnlockedTime result={result} /> : <LockedTime />}
            </Card>
            <View style={styles.ways}>
                <Button
                    variant="plain"
                    label={t('result.retake')}
                    onPress={() => router.replace('/test')}
                />
                <Button variant="soft" label={t('common.done')} onPress={goBack} />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    medallion: {
        alignSelf: 'center',
        padding: space.lg,
        borderRadius: corners.pill,
        backgroundColor: colors.goldWash,
    },
    ways: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
