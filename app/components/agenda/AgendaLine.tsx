import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Tappable, Text } from '@/components/ui';
import { useClock } from '@/contexts/ClockContext';
import { space } from '@/theme';

/** The width of the margin that holds a plan's time or tick box. */
export function useMarginWidth(): number {
    const { uses24Hours } = useClock();
    const { fontScale } = useWindowDimensions();
    return (uses24Hours ? 54 : 68) * Math.min(fontScale, 1.5);
}

type Props = {
    margin?: string;
    title: string;
    detail?: string;
    isDone?: boolean;
    accessibilityHint?: string;
    onPress: () => void;
};

export function AgendaLine({ margin, title, detail, isDone, ...pressable }: Props) {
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
                <Text
                    variant="strong"
                    color={isDone ? 'muted' : 'text'}
                    style={isDone && styles.done}
                >
                    {title}
                </Text>
                {detail ? (
                    <Text variant="small" color="muted" numberOfLines={2}>
                        {detail}
                    </Text>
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
    done: { textDecorationLine: 'line-through' },
});
