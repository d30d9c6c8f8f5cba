import type { ReactNode } from 'react';
import {
    StyleSheet,
    View,
    type AccessibilityProps,
    type StyleProp,
    type ViewStyle,
} from 'react-native';
import { colors, corners, space } from '@/theme';
import { Tappable } from './Tappable';

type Props = AccessibilityProps & {
    children: ReactNode;
    /** `rows` holds a group of `Row`s. */
    variant?: 'raised' | 'inset' | 'goldEdged' | 'rows';
    onPress?: () => void;
    style?: StyleProp<ViewStyle>;
};

export function Card({ variant = 'raised', style, ...props }: Props) {
    const Surface = props.onPress ? Tappable : View;
    return <Surface style={[styles.card, styles[variant], style]} {...props} />;
}

const styles = StyleSheet.create({
    card: {
        gap: space.xs,
        paddingHorizontal: space.lg,
        paddingVertical: space.md,
        borderRadius: corners.md,
        borderWidth: 1,
        borderColor: colors.hairline,
        backgroundColor: colors.card,
        overflow: 'hidden',
    },
    raised: { gap: space.sm, paddingVertical: space.lg },
    inset: { backgroundColor: colors.inset },
    goldEdged: { backgroundColor: colors.inset, borderColor: colors.goldEdge },
    rows: { gap: 0, paddingVertical: space.xs },
});
