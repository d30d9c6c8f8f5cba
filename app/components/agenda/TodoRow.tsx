import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Tappable } from '@/components/ui';
import { useDiary } from '@/contexts/DiaryContext';
import { useReportUnsaved } from '@/hooks/useReportUnsaved';
import type { Todo } from '@/services/entries/entry';
import { titleOf } from '@/services/entries/title';
import { toggleDone } from '@/services/entries/todos';
import { useMarginWidth } from './AgendaLine';
import { EntryLine } from './EntryLine';

type Props = {
    todo: Todo;
    /** Names its day, for a to-do that is listed on another day's sheet. */
    day?: string;
};

export function TodoRow({ todo, day }: Props) {
    const { t } = useTranslation();
    const { entries } = useDiary();
    const reportUnsaved = useReportUnsaved();
    const width = useMarginWidth();
    const frequency = todo.series ? t(`repeat.frequency.${todo.series.frequency}`) : undefined;

    return (
        <View style={styles.row}>
            <Tappable
                role="checkbox"
                aria-label={t('agenda.tick', { title: titleOf(todo) })}
                aria-checked={todo.done}
                onPress={() => toggleDone(entries, todo.id).catch(reportUnsaved)}
                style={[styles.box, { width }]}
            >
                <Icon
                    name={todo.done ? 'check-circle' : 'circle'}
                    color={todo.done ? 'gold' : 'muted'}
                    size={22}
                />
            </Tappable>
            <EntryLine entry={todo} when={day ?? frequency} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    box: { justifyContent: 'center' },
});
