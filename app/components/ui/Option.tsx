import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Card } from './Card';
import { Icon } from './Icon';

type Props = { isChosen: boolean; onChoose: () => void; children: ReactNode };

/** One of a stack of cards to choose from. */
export function Option({ isChosen, onChoose, children }: Props) {
    return (
        <Card
            role="radio"
            aria-checked={isChosen}
            variant={isChosen ? 'goldEdged' : 'inset'}
            onPress={onChoose}
            style={styles.option}
        >
            <Icon name={isChosen ? 'check-circle' : 'circle'} color={isChosen ? 'gold' : 'muted'} />
            <View style={styles.content}>{children}</View>
        </Card>
    );
}

const styles = StyleSheet.create({
    option: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: 56 },
    content: { flex: 1 },
});
