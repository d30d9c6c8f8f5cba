import type { CalendarDate } from '@phaseleaf/astro';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { colors, shadows } from '@/theme';
import { DaySheet } from './DaySheet';
import { Paper, SHEET_FRAME, SHEET_MARGIN } from './Paper';
import { tornPose } from './tear';

/** How far each sheet is scrolled, by date, so that its copy shows the same part. */
export type SheetScrolls = SharedValue<Partial<Record<CalendarDate, number>>>;

export type SheetProps = {
    date: CalendarDate;
    page: number;
    position: SharedValue<number>;
    scrolls: SheetScrolls;
    /** The paper that is left blank for the to-do line. */
    footHeight: number;
};

/** A sheet's copy, seen only while it is being torn off or uncovered. */
export function TearingSheet({ date, page, position, scrolls, footHeight }: SheetProps) {
    const { width } = useWindowDimensions();

    const pose = useAnimatedStyle(() => ({
        opacity: Math.abs(position.get() - page) < 1 ? 1 : 0,
        transform: tornPose(position.get() - page, width),
    }));
    const lifted = useAnimatedStyle(() => ({ opacity: clamp((position.get() - page) * 8, 0, 1) }));
    const shaded = useAnimatedStyle(() => ({ opacity: clamp(page - position.get(), 0, 1) ** 2 }));
    const scrolled = useAnimatedStyle(() => ({
        transform: [{ translateY: -(scrolls.get()[date] ?? 0) }],
    }));

    return (
        <Animated.View testID={`tearing-${date}`} style={[styles.hinged, { zIndex: -page }, pose]}>
            <Animated.View style={[styles.shadow, lifted]} />
            <Paper>
                <View style={[styles.clipped, { marginBottom: footHeight }]}>
                    <Animated.View style={scrolled}>
                        <DaySheet date={date} />
                    </Animated.View>
                </View>
                <Animated.View style={[styles.sheen, lifted]} />
                <Animated.View style={[styles.shade, shaded]} />
            </Paper>
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    hinged: { ...StyleSheet.absoluteFill, transformOrigin: [SHEET_MARGIN, 0, 0] },
    clipped: { flex: 1, overflow: 'hidden' },
    shadow: { ...SHEET_FRAME, boxShadow: shadows.lifted },
    sheen: { ...StyleSheet.absoluteFill, backgroundColor: colors.sheen },
    shade: { ...StyleSheet.absoluteFill, backgroundColor: colors.shade },
});
