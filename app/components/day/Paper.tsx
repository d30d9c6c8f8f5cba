import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { colors, corners, gradients, space } from '@/theme';

export const SHEET_MARGIN = space.lg;

/** Where a sheet hangs in the pad. */
export const SHEET_FRAME: ViewStyle = {
    position: 'absolute',
    top: 0,
    left: SHEET_MARGIN,
    right: SHEET_MARGIN,
    bottom: space.md,
    borderBottomLeftRadius: corners.lg,
    borderBottomRightRadius: corners.lg,
};

const HOLE = 3;

export function Paper({ children }: { children: ReactNode }) {
    return (
        <View style={styles.paper}>
            <LinearGradient colors={gradients.sheet} style={styles.light} />
            {children}
            <Perforation edge="top" />
        </View>
    );
}

/** Half of each hole. A sheet and its stub make whole ones, and a torn sheet keeps its teeth. */
export function Perforation({ edge }: { edge: 'top' | 'bottom' }) {
    const y = edge === 'top' ? 0 : HOLE;

    return (
        <Svg width="100%" height={HOLE} style={[styles.perforation, { [edge]: 0 }]}>
            <Line
                x1={HOLE}
                x2="100%"
                y1={y}
                y2={y}
                stroke={colors.ground}
                strokeWidth={HOLE}
                strokeLinecap="round"
                strokeDasharray={[0.1, 2 * HOLE]}
            />
        </Svg>
    );
}

const styles = StyleSheet.create({
    paper: { ...SHEET_FRAME, overflow: 'hidden', backgroundColor: colors.sheetBottom },
    // iOS paints a gradient on the main thread as its sheet mounts, so it is kept small.
    light: { position: 'absolute', width: '100%', height: 200 },
    perforation: { position: 'absolute' },
});
