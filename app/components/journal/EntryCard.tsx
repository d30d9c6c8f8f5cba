import type { CalendarDate } from '@phaseleaf/astro';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { openEntry } from '@/components/entries/openEntry';
import { Icon, Text } from '@/components/ui';
import { useClock } from '@/contexts/ClockContext';
import { spanOf, type Entry } from '@/services/entries/entry';
import { JournalCard } from './JournalCard';
import { Marked } from './Marked';

const ICONS = { todo: 'check-circle', note: 'edit-3', appointment: 'clock' } as const;

type Props = { entry: Entry; date: CalendarDate; words: string[] };

export function EntryCard({ entry, date, words }: Props) {
    const { t } = useTranslation();
    const { today, format } = useClock();
    const isDone = entry.type === 'todo' && entry.done;
    const span = spanOf(entry);
    const when = span.allDay ? format.day(date) : format.dayAndTime(new Date(span.start));
    const whenInSeries = t(date >= today ? 'journal.nextOn' : 'journal.lastOn', { when });

    const head = (
        <>
            {entry.title !== '' && (
                <Text variant="strong" style={isDone && styles.done}>
                    <Marked text={entry.title} words={words} />
                </Text>
            )}
            <Text variant="small" color="muted">
                {entry.series ? `${whenInSeries} ` : when}
                {entry.series && <Icon name="repeat" size={12} />}
            </Text>
        </>
    );

    return (
        <JournalCard
            picture={<Icon name={ICONS[entry.type]} color="lavender" size={20} />}
            head={head}
            text={entry.body}
            words={words}
            onPress={() => openEntry(entry.id)}
        />
    );
}

const styles = StyleSheet.create({
    done: { textDecorationLine: 'line-through' },
});
