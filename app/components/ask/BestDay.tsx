import type { AskAnswer } from '@phaseleaf/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, ErrorText, Section, Text } from '@/components/ui';
import { useClock } from '@/contexts/ClockContext';
import { useDiary } from '@/contexts/DiaryContext';
import { useEntryActions } from '@/hooks/useEntryActions';
import { useObservable } from '@/hooks/useObservable';
import { useOpenDay } from '@/hooks/useOpenDay';
import { useTask } from '@/hooks/useTask';
import { bestDayDraft } from '@/services/entries/bestDayDraft';
import { space } from '@/theme';

/** An answer comes with the id of its appointment, so that it cannot be added twice. */
export type Asked = { entryId: string; question: string; answer: AskAnswer };

export function BestDay({ entryId, question, answer }: Asked) {
    const { t } = useTranslation();
    const { format, zone } = useClock();
    const { save } = useEntryActions();
    const openDay = useOpenDay();
    const isAdded = useObservable(useDiary().entries).byId(entryId) !== undefined;
    const adding = useTask(() => save(bestDayDraft(entryId, question, answer, zone)));

    return (
        <>
            <Card variant="goldEdged" style={styles.answer}>
                <Text variant="label" color="gold">
                    {t('ask.bestDay', { topic: answer.topic })}
                </Text>
                <Text role="heading" variant="title">
                    {format.day(answer.best)}
                </Text>
                <View role="list" style={styles.reasons}>
                    {answer.reasons.map((reason) => (
                        <Text key={reason} role="listitem">
                            {reason}
                        </Text>
                    ))}
                </View>
                {isAdded ? (
                    <Button
                        variant="soft"
                        icon="check"
                        label={t('ask.added')}
                        onPress={() => openDay(answer.best)}
                    />
                ) : (
                    <Button icon="calendar" label={t('ask.add')} onPress={adding.run} />
                )}
                {adding.error !== null && <ErrorText>{t('common.changeNotSaved')}</ErrorText>}
            </Card>
            <Section title={t('ask.alternatives')}>
                <View style={styles.alternatives}>
                    {answer.alternatives.map((date) => (
                        <Button
                            key={date}
                            variant="soft"
                            label={format.shortDay(date)}
                            onPress={() => openDay(date)}
                        />
                    ))}
                </View>
                <Text variant="small" color="muted">
                    {t('ask.searched', {
                        from: format.shortDay(answer.from),
                        to: format.shortDay(answer.to),
                    })}
                </Text>
            </Section>
        </>
    );
}

const styles = StyleSheet.create({
    answer: { paddingVertical: space.lg },
    reasons: { gap: space.sm, paddingBottom: space.sm },
    alternatives: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
