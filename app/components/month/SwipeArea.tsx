import type { ReactNode } from 'react';
import { PanResponder } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

/** In points. Up to the first, a touch is still a tap; past the second, letting go swipes. */
const TAP_SLOP = 12;
const SWIPE_DISTANCE = 50;

/** The share of the finger's way that the content goes along. */
const GIVE = 0.25;

type Props = { onSwipe: (step: 1 | -1) => void; children: ReactNode };

/** A swipe to the left steps forward. Taps and scrolling up or down pass through. */
export function SwipeArea({ onSwipe, children }: Props) {
    const shift = useSharedValue(0);
    const style = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }));
    const settle = () => shift.set(withTiming(0));

    const { panHandlers } = PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_event, { dx, dy }) =>
            Math.abs(dx) > Math.max(TAP_SLOP, Math.abs(dy)),
        onPanResponderMove: (_event, { dx }) => shift.set(dx * GIVE),
        onPanResponderRelease(_event, { dx }) {
            if (Math.abs(dx) > SWIPE_DISTANCE) {
                onSwipe(dx < 0 ? 1 : -1);
                // What follows comes in from the other side.
                shift.set(-dx * GIVE);
            }
            settle();
        },
        onPanResponderTerminate: settle,
    });

    return (
        <Animated.View {...panHandlers} style={style}>
            {children}
        </Animated.View>
    );
}
