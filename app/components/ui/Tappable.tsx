import {
    Pressable,
    StyleSheet,
    type PressableProps,
    type StyleProp,
    type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { motion, TOUCH_SIZE } from '@/theme';

type Props = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** The base of all that can be tapped: a role, room for a thumb, and a pressed look. */
export function Tappable({ style, ...props }: Props) {
    const reducedMotion = useReducedMotion();

    return (
        <Pressable
            role="button"
            style={({ pressed }) => [
                styles.target,
                style,
                pressed && styles.dimmed,
                pressed && !reducedMotion && styles.shrunk,
            ]}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    target: { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE },
    dimmed: { opacity: motion.pressedOpacity },
    shrunk: { transform: [{ scale: motion.pressedScale }] },
});
