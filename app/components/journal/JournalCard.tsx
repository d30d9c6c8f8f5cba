import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Text } from '@/components/ui';
import { excerptOf } from '@/services/journal/matching';
import { space } from '@/theme';
import { Marked } from './Marked';

export const PICTURE_SIZE = 36;

type Props = {
    picture: ReactNode;
    head: ReactNode;
    text: string;
    words: string[];
    foot?: ReactNode;
    onPress: () => void;
};

export function JournalCard({ picture, head, text, words, foot, onPress }: Props) {
    return (
        <Card onPress={onPress} style={styles.card}>
            <View style={styles.top}>
                <View style={styles.picture}>{picture}</View>
                <View style={styles.head}>{head}</View>
                <Icon name="chevron-right" />
            </View>
            {text.trim() !== '' && (
                <Text numberOfLines={3}>
                    <Marked text={excerptOf(text, words)} words={words} />
                </Text>
            )}
            {foot}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: space.xs, paddingVertical: space.md },
    top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
    picture: { width: PICTURE_SIZE, alignItems: 'center' },
    head: { flex: 1 },
});
