import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue, withSequence, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { usePad } from '@/contexts/PadContext';
import { TearingSheet, type SheetProps } from './TearingSheet';

/** Lets the app finish opening, so that the sheet is seen before it moves. */
const PAUSE_MS = 300;
const TEAR = { duration: 500 };
const HALF_LIFT = { duration: 300 };
/** How far the corner lifts, as a share of a whole tear. */
const LIFT = 0.07;

/** An old sheet that tears off by itself. Touches pass through it to today's. */
export function SelfTear(sheet: Omit<SheetProps, 'page' | 'position'>) {
    const pad = usePad();
    const position = useSharedValue(0);
    const finish = () => pad.move({ type: 'introPlayed' });

    useOnceInView(() => position.set(withTiming(1, TEAR, () => scheduleOnRN(finish))));

    return (
        <View aria-hidden testID="self-tear" style={styles.overToday}>
            <TearingSheet {...sheet} page={0} position={position} />
        </View>
    );
}

/** Begins a tear and takes it back, to show a new user that the sheet comes off. */
export function CornerLift({ page, position }: Pick<SheetProps, 'page' | 'position'>) {
    const pad = usePad();

    useOnceInView(() => {
        position.set(withSequence(withTiming(page + LIFT, HALF_LIFT), withTiming(page, HALF_LIFT)));
        pad.move({ type: 'introPlayed' });
    });

    return null;
}

function useOnceInView(play: () => void) {
    const isFocused = useIsFocused();
    const playLatest = useEffectEvent(play);

    useEffect(() => {
        if (!isFocused) return;
        const timer = setTimeout(() => playLatest(), PAUSE_MS);
        return () => clearTimeout(timer);
    }, [isFocused]);
}

const styles = StyleSheet.create({
    overToday: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
