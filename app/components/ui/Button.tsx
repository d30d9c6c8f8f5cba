import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, corners, gradients, motion, space, TOUCH_SIZE, type ColorName } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** `round` shows only its icon, and keeps the label for screen readers. */
type Variant = 'gold' | 'soft' | 'plain' | 'round';

type Props = {
    label: string;
    /** What a screen reader says, where the label alone is not enough. */
    spokenLabel?: string;
    onPress: () => void;
    variant?: Variant;
    icon?: IconName;
    color?: ColorName;
    disabled?: boolean;
    busy?: boolean;
    /** For a bar that has to stay on one row. */
    maxFontSizeMultiplier?: number;
};

const USUAL_COLOR: Record<Variant, ColorName> = {
    gold: 'onGold',
    soft: 'text',
    plain: 'lavender',
    round: 'lavender',
};

export function Button({
    label,
    spokenLabel,
    onPress,
    variant = 'gold',
    icon,
    color,
    disabled,
    busy,
    maxFontSizeMultiplier,
}: Props) {
    const ink = color ?? USUAL_COLOR[variant];

    return (
        <Tappable
            aria-label={spokenLabel ?? label}
            aria-busy={busy}
            disabled={disabled || busy}
            onPress={() => onPress()}
            style={[styles.pill, styles[variant], disabled && styles.disabled]}
        >
            {variant === 'gold' && (
                <LinearGradient
                    colors={gradients.gold}
                    start={[0, 0]}
                    end={[1, 1]}
                    style={styles.fill}
                />
            )}
            {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
            {icon && !busy && <Icon name={icon} color={ink} size={variant === 'round' ? 20 : 16} />}
            {variant !== 'round' && (
                <Text
                    variant="strong"
                    color={ink}
                    centered
                    maxFontSizeMultiplier={maxFontSizeMultiplier}
                    style={styles.label}
                >
                    {label}
                </Text>
            )}
        </Tappable>
    );
}

const styles = StyleSheet.create({
    pill: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.sm,
        paddingVertical: space.sm,
        borderRadius: corners.pill,
    },
    gold: { paddingHorizontal: space.xl, minHeight: TOUCH_SIZE + space.xs },
    soft: { flexShrink: 1, paddingHorizontal: space.lg, backgroundColor: colors.chip },
    plain: { flexShrink: 1, paddingHorizontal: space.sm },
    round: { width: TOUCH_SIZE, height: TOUCH_SIZE, backgroundColor: colors.chip },
    fill: { ...StyleSheet.absoluteFill, borderRadius: corners.pill },
    label: { flexShrink: 1 },
    disabled: { opacity: motion.disabledOpacity },
});
