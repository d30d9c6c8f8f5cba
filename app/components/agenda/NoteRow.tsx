import { StyleSheet } from 'react-native';
import { Tappable, Text } from '@/components/ui';
import type { Note } from '@/services/entries/entry';
import { space } from '@/theme';
import { openEntry } from '../entries/openEntry';

type Props = { note: Note };

export function NoteRow({ note }: Props) {
    const body = note.body.trim();

    return (
        <Tappable onPress={() => openEntry(note.id)} style={styles.note}>
            {note.title !== '' && <Text variant="noteTitle">{note.title}</Text>}
            {body !== '' && <Text variant="note">{body}</Text>}
        </Tappable>
    );
}

const styles = StyleSheet.create({
    note: { justifyContent: 'center', paddingVertical: space.xs },
});
