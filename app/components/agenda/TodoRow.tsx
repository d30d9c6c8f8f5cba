import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Tappable } from '@/components/ui';
import { useDiary } from '@/contexts/DiaryContext';
import { useReportUnsaved } from '@/hooks/useReportUnsaved';
import type { Note } from '@/services/entries/entry';
import { toggleDone } from '@/services/entries/entryStore';
import { openEntry } from '../entries/openEntry';
import { AgendaLine, useMarginWidth } from './AgendaLine';

type Props = { note: Note };

export function NoteRow({ note }: Props) {
    const { t } = useTranslation();
    const { entries } = useDiary();
    const reportUnsaved = useReportUnsaved();
    const width = useMarginWidth();

    return (
        <View style={styles.row}>
            <Tappable
                role="checkbox"
                aria-label={t('agenda.tick', { title: note.title })}
                aria-checked={note.done}
                onPress={() => toggleDone(entries, note.id).catch(reportUnsaved)}
                style={[styles.box, { width }]}
            >
                <Icon
                    name={note.done ? 'check-circle' : 'circle'}
                    color={note.done ? 'gold' : 'muted'}
                    size={22}
                />
            </Tappable>
            <AgendaLine
                title={note.title}
                detail={note.body.trim()}
                isDone={note.done}
                onPress={() => openEntry(note.id)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    box: { justifyContent: 'center' },
});
