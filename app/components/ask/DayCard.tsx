import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, ErrorText, Text } from '@/components/ui';
import { useClock } from '@/contexts/ClockContext';
import { useDiary } from '@/contexts/DiaryContext';
import { useEntryActions } from '@/hooks/useEntryActions';
import { useObservable } from '@/hooks/useObservable';
import { useOpenDay } from '@/hooks/useOpenDay';
import { useTask } from '@/hooks/useTask';
import { bestDayDraft, isAdded, type OfferedDay } from '@/services/ask/bestDayDraft';
import { space } from '@/theme';

/** Only the best day has a `label`, and its card stands out from the alternatives. */
type Props = { day: OfferedDay; label?: string };

export function DayCard({ day, label }: Props) {
    const { t } = useTranslation();
    const { format, zone } = useClock();
    const { save } = useEntryActions();
    const openDay = useOpenDay();
    const entries = useObservable(useDiary().entries);
    const adding = useTask(() => save(bestDayDraft(randomUUID(), day, zone)));
    const isBest = label !== undefined;

    return (
        <Card variant={isBest ? 'goldEdged' : 'inset'} style={styles.card}>
            {isBest && (
                <Text variant="label" color="gold">
                    {label}
                </Text>
            )}
            <Text role="heading" variant={isBest ? 'title' : 'heading'}>
                {format.day(day.date)}
            </Text>
            <View role="list" style={styles.reasons}>
                {day.reasons.map((reason) => (
                    <Text key={reason} role="listitem" color={isBest ? 'text' : 'muted'}>
                        {reason}
                    </Text>
                ))}
            </View>
            {isAdded(day, entries, zone) ? (
                <Button
                    variant="soft"
                    icon="check"
                    label={t('ask.added')}
                    onPress={() => openDay(day.date)}
                />
            ) : (
                <Button
                    variant={isBest ? 'gold' : 'soft'}
                    icon="calendar"
                    label={
                        isBest ? t('ask.add') : t('ask.addDay', { day: format.shortDay(day.date) })
                    }
                    onPress={adding.run}
                />
            )}
            {adding.error !== null && <ErrorText>{t('common.changeNotSaved')}</ErrorText>}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { paddingVertical: space.lg },
    reasons: { gap: space.sm, paddingBottom: space.sm },
});
