import { Redirect, router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StackBar } from '@/components/navigation/StackBar';
import { SignMark } from '@/components/sky/SignMark';
import { Button, Card, Intro, Loading, Screen, Text } from '@/components/ui';
import { RISING_SIGN_TEXTS } from '@/content/risingSigns';
import { useClock } from '@/contexts/ClockContext';
import { useFullProfile, useOutbox } from '@/contexts/ProfileContext';
import { useGoBack } from '@/hooks/useGoBack';
import { useObservable } from '@/hooks/useObservable';
import { useProfileRefresh } from '@/hooks/useProfileRefresh';
import { useUnlocked } from '@/hooks/useUnlocked';
import { latestResult, type ShownResult } from '@/services/birthTime/testResult';
import { colors, corners, space } from '@/theme';
import { LockedTime } from './LockedTime';
import { UnlockedTime } from './UnlockedTime';

export function ResultScreen() {
    const { t } = useTranslation();
    const taken = useObservable(useOutbox().birthTest);
    const profile = useFullProfile();
    const result = taken === undefined ? undefined : latestResult(taken, profile);

    useProfileRefresh();

    if (result === null) return <Redirect href="/test" />;
    return (
        <Screen header={<StackBar title={t('result.title')} />}>
            {result ? <Result result={result} /> : <Loading label={t('common.loading')} />}
        </Screen>
    );
}

function Result({ result }: { result: ShownResult }) {
    const { t } = useTranslation();
    const { format } = useClock();
    const { birthDate, birthPlace } = useFullProfile();
    const isUnlocked = useUnlocked('birthTime');
    const goBack = useGoBack();
    const { risingSign: sign, confidence } = result;

    return (
        <>
            <View style={styles.medallion}>
                <SignMark sign={sign} size={48} />
            </View>
            <Intro
                centered
                title={t('result.rising', { sign })}
                text={confidence ? t('result.confidence', { confidence }) : t('result.earlier')}
            />
            <Text variant="prose" centered>
                {RISING_SIGN_TEXTS[sign]}
            </Text>
            <Card>
                <Text variant="label" color="gold" centered>
                    {t('result.time')}
                </Text>
                <Text variant="small" color="muted" centered>
                    {t('result.birth', {
                        date: format.fullDate(birthDate),
                        place: birthPlace.name,
                    })}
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
