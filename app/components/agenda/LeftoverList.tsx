import { addDays, daysBetween } from '@phaseleaf/astro';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Text } from '@/components/ui';
import { useClock } from '@/contexts/ClockContext';
import { useDiary } from '@/contexts/DiaryContext';
import { useReportUnsaved } from '@/hooks/useReportUnsaved';
import { useListSelector } from '@/hooks/useSelector';
import { useTask } from '@/hooks/useTask';
import { inOrderAdded } from '@/services/agenda/agenda';
import type { Todo } from '@/services/entries/entry';
import { moveLeftovers, tickedSince } from '@/services/entries/leftovers';
import { space } from '@/theme';
import { TodoRow } from './TodoRow';

/** Years of unticked to-dos would otherwise all be drawn at once. */
const MOST_ROWS = 30;

type Props = { todos: Todo[]; openedWith: Todo[] };

export function LeftoverList({ todos, openedWith }: Props) {
    const { t } = useTranslation();
    const { today, format } = useClock();
    const { entries } = useDiary();
    const reportUnsaved = useReportUnsaved();
    const moving = useTask(() => moveLeftovers(entries, today).catch(reportUnsaved));

    // A ticked one stays while the list is open, so that no row moves under the finger.
    const ticked = useListSelector(entries, (records) => tickedSince(openedWith, records));
    const rows = [...todos, ...ticked].sort(oldestFirst);
    const yesterday = addDays(today, -1);

    return (
        <Card variant="inset" style={styles.list}>
            {rows.length > MOST_ROWS && (
                <Text variant="small" color="muted" style={styles.older}>
                    {t('leftovers.older', { count: rows.length - MOST_ROWS })}
                </Text>
            )}
            {rows.slice(-MOST_ROWS).map((todo) => (
                <TodoRow
                    key={todo.id}
                    todo={todo}
                    day={todo.date === yesterday ? t('leftovers.yesterday') : format.day(todo.date)}
                />
            ))}
            <View style={styles.move}>
                <Button
                    variant="plain"
                    icon="corner-down-right"
                    label={
                        todos.length === 2
                            ? t('leftovers.moveBoth')
                            : t('leftovers.move', { count: todos.length })
                    }
                    busy={moving.busy}
                    onPress={moving.run}
                />
            </View>
        </Card>
    );
}

function oldestFirst(a: Todo, b: Todo): number {
    return daysBetween(b.date, a.date) || inOrderAdded(a, b);
}

const styles = StyleSheet.create({
    list: { gap: 0, paddingVertical: space.xs, marginVertical: space.xs },
    older: { paddingTop: space.sm },
    move: { alignItems: 'flex-start', marginLeft: -space.sm },
});
