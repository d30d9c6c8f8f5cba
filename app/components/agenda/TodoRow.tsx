import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Tappable } from '@/components/ui';
import { useDiary } from '@/contexts/DiaryContext';
import { useReportUnsaved } from '@/hooks/useReportUnsaved';
import type { Todo } from '@/services/entries/entry';
import { toggleDone } from '@/services/entries/todos';
import { openEntry } from '../entries/openEntry';
import { AgendaLine, useMarginWidth } from './AgendaLine';

type Props = { todo: Todo };

export function TodoRow({ todo }: Props) {
    const { t } = useTranslation();
    const { entries } = useDiary();
    const reportUnsaved = useReportUnsaved();
    const width = useMarginWidth();

    return (
        <View style={styles.row}>
            <Tappable
                role="checkbox"
                aria-label={t('agenda.tick', { title: todo.title })}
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
            <AgendaLine
                title={todo.title}
                detail={todo.body.trim()}
                isDone={todo.done}
                onPress={() => openEntry(todo.id)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    box: { justifyContent: 'center' },
});
