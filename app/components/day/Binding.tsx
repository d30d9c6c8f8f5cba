import type { CalendarDate } from '@phaseleaf/astro';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { Text } from '@/components/ui';
import { useClock } from '@/contexts/ClockContext';
import { colors, gradients, space } from '@/theme';
import { Perforation, SHEET_MARGIN } from './Paper';
import type { SheetScrolls } from './TearingSheet';

/** Between these scroll offsets the sheet's own date slips under the binding. */
const DATE_LEAVES = [24, 56];

type Props = { date: CalendarDate; scrolls: SheetScrolls };

/** The gold bar over the stubs of torn sheets. It shows the date of a sheet that is scrolled. */
export function Binding({ date, scrolls }: Props) {
    const { format } = useClock();

    const onceScrolled = useAnimatedStyle(() => ({
        opacity: interpolate(scrolls.get()[date] ?? 0, DATE_LEAVES, [0, 1], 'clamp'),
    }));

    return (
        <View aria-hidden style={styles.binding}>
            <LinearGradient colors={gradients.gold} start={[0, 0]} end={[1, 0]} style={styles.bar}>
                <View style={styles.rivet} />
                <Animated.View testID="binding-date" style={[styles.date, onceScrolled]}>
                    <Text variant="label" color="onGold" centered maxFontSizeMultiplier={1.5}>
                        {format.shortDay(date)}
                    </Text>
                </Animated.View>
                <View style={styles.rivet} />
            </LinearGradient>
            <View style={styles.stub}>
                <Perforation edge="bottom" />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    binding: { marginHorizontal: SHEET_MARGIN },
    bar: {
        minHeight: 18,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        borderTopLeftRadius: space.md,
        borderTopRightRadius: space.md,
    },
    // Wider than most dates, so that the rivets stay in place from sheet to sheet.
    date: { minWidth: '52%', paddingHorizontal: space.xs },
    rivet: { width: 7, height: 7, borderRadius: 4, backgroundColor: colors.rivet },
    stub: { height: space.sm, backgroundColor: colors.stub },
});
