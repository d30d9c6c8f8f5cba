import { localDate } from '@phaseleaf/astro';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Section, Text } from '@/components/ui';
import { useClock } from '@/contexts/ClockContext';
import { useDiary } from '@/contexts/DiaryContext';
import { useServices } from '@/contexts/ServicesContext';
import { useObservable } from '@/hooks/useObservable';
import { useReportUnsaved } from '@/hooks/useReportUnsaved';
import type { Words } from '@/services/entries/entry';
import { covers, discardKeptWords } from '@/services/entries/keptWords';
import { space } from '@/theme';

type Props = { entryId: string; shown: Words; onUse: (words: Words) => void };

/** The entry's kept words, apart from any that the editor's fields already show. */
export function KeptWordsList({ entryId, shown, onUse }: Props) {
    const { t } = useTranslation();
    const { zone, format } = useClock();
    const { confirm } = useServices();
    const { entries } = useDiary();
    const reportUnsaved = useReportUnsaved();
    const entry = useObservable(entries).byId(entryId);
    const others = entry?.keptWords.filter((words) => !covers(shown, words)) ?? [];

    async function discard(words: Words) {
        if (await confirm(t('keptWords.confirmDiscard', { returnObjects: true }))) {
            await discardKeptWords(entries, entryId, words).catch(reportUnsaved);
        }
    }

    if (others.length === 0) return null;
    return (
        <Section title={t('keptWords.heading')}>
            {others.map(({ title, body, reason, at }) => (
                <Card key={`${title}\n${body}`} variant="inset">
                    <Text variant="small" color="lavender">
                        {t(`keptWords.reason.${reason}`, {
                            date: format.shortDay(localDate(new Date(at), zone)),
                        })}
                    </Text>
                    {title !== '' && (
                        <Text selectable variant="strong">
                            {title}
                        </Text>
                    )}
                    {body !== '' && <Text selectable>{body}</Text>}
                    <View style={styles.choices}>
                        <Button
                            variant="soft"
                            label={t('keptWords.use')}
                            onPress={() => onUse({ title, body })}
                        />
                        <Button
                            variant="plain"
                            color="muted"
                            label={t('keptWords.discard')}
                            onPress={() => discard({ title, body })}
                        />
                    </View>
                </Card>
            ))}
        </Section>
    );
}

const styles = StyleSheet.create({
    choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, paddingTop: space.xs },
});
