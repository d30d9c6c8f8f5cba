import { localDate } from '@phaseleaf/astro';
import { READING_KINDS, type ReadingKind } from '@phaseleaf/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Loaded } from '@/components/feedback/ServerTrouble';
import { StackBar } from '@/components/navigation/StackBar';
import { Paywall } from '@/components/paywall/Paywall';
import { Card, Chips, Screen, Text } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useClock } from '@/contexts/ClockContext';
import { useServerQuery } from '@/hooks/useServerQuery';
import { useUnlocked } from '@/hooks/useUnlocked';
import { space } from '@/theme';
import { ReadingDays } from './ReadingDays';

export function ReadingsScreen() {
    const { t } = useTranslation();
    const [kind, setKind] = useState<ReadingKind>('week');
    const header = <StackBar title={t('readings.title')} />;

    if (!useUnlocked('readings')) {
        return (
            <Screen key="paywall" header={header}>
                <Paywall />
            </Screen>
        );
    }

    return (
        <Screen header={header}>
            <Chips
                options={READING_KINDS.map((value) => ({ value, label: t(`readings.${value}`) }))}
                chosen={kind}
                onChoose={setKind}
            />
            <Reading key={kind} kind={kind} />
        </Screen>
    );
}

function Reading({ kind }: { kind: ReadingKind }) {
    const { t } = useTranslation();
    const { api } = useAccount();
    const { zone, format } = useClock();
    const query = useServerQuery(['reading', kind, zone], () => api.reading(kind, zone));

    return (
        <Loaded query={query}>
            {({ periodStart, periodEnd, overview, days, createdAt }) => (
                <>
                    <Text role="heading" variant="heading" color="gold" centered>
                        {t('readings.period', {
                            from: format.shortDay(periodStart),
                            to: format.shortDay(periodEnd),
                        })}
                    </Text>
                    {days.length > 0 && <ReadingDays days={days} />}
                    <Card style={styles.reading}>
                        {overview.split('\n\n').map((paragraph) => (
                            <Text key={paragraph} variant="prose">
                                {paragraph}
                            </Text>
                        ))}
                    </Card>
                    <Text variant="small" color="muted" centered>
                        {t('readings.generated', {
                            date: format.fullDate(localDate(new Date(createdAt), zone)),
                        })}
                    </Text>
                </>
            )}
        </Loaded>
    );
}

const styles = StyleSheet.create({
    reading: { gap: space.md },
});
