import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Tappable, Text } from '@/components/ui';
import { useClock } from '@/contexts/ClockContext';
import { space } from '@/theme';

/** The width of the margin that holds a line's time or tick box. */
export function useMarginWidth(): number {
    const { uses24Hours } = useClock();
    const { fontScale } = useWindowDimensions();
    return (uses24Hours ? 54 : 68) * Math.min(fontScale, 1.5);
}

type Props = {
    margin?: string;
    title: string;
    detail?: string;
    /** Small icons that follow the last words. */
    marks?: ReactNode;
    isDone?: boolean;
    accessibilityHint?: string;
    onPress: () => void;
};

export function AgendaLine({ margin, title, detail, marks, isDone, ...pressable }: Props) {
    const width = useMarginWidth();

    return (
        <Tappable style={styles.line} {...pressable}>
            {margin && (
                <Text
                    variant="smallStrong"
                    color="lavender"
                    maxFontSizeMultiplier={1.5}
                    style={{ width }}
                >
                    {margin}
                </Text>
            )}
            <View style={styles.texts}>
                <View style={styles.marked}>
                    <Text
                        variant="strong"
                        color={isDone ? 'muted' : 'text'}
                        style={[styles.words, isDone && styles.done]}
                    >
                        {title}
                    </Text>
                    {!detail && marks}
                </View>
                {detail ? (
                    <View style={styles.marked}>
                        <Text variant="small" color="muted" numberOfLines={2} style={styles.words}>
                            {detail}
                        </Text>
                        {marks}
                    </View>
                ) : null}
            </View>
        </Tappable>
    );
}

const styles = StyleSheet.create({
    line: {
        flexGrow: 1,
        flexShrink: 1,
        flexDirection: 'row',
        alignItems: 'center',
        paddingVertical: space.xs,
    },
    texts: { flex: 1 },
    marked: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
    words: { flexShrink: 1 },
    done: { textDecorationLine: 'line-through' },
});
