import { useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSheetScroll } from '@/hooks/useSheetScroll';
import { DaySheet } from './DaySheet';
import { MoreBelow } from './MoreBelow';
import { Paper } from './Paper';
import { SheetRowsContext } from './SheetRow';
import { isBetweenPages } from './tear';
import type { SheetProps } from './TearingSheet';

type Props = Omit<SheetProps, 'page'> & { isOnTop: boolean; tears: boolean };

/** The sheet that one reads and taps. Unless it `tears`, it simply slides with the pager. */
export function RestingSheet({ date, position, scrolls, footHeight, isOnTop, tears }: Props) {
    const { scrollRef, contentRef, rows, handlers, offset, hasMore, rowsBelow, showMore } =
        useSheetScroll(isOnTop);

    const visibility = useAnimatedStyle(() => ({
        opacity: tears && isBetweenPages(position.get()) ? 0 : 1,
    }));

    useEffect(() => {
        scrolls.modify((others) => {
            'worklet';
            return { ...others, [date]: offset };
        });
    }, [scrolls, date, offset]);

    return (
        <Animated.View style={[StyleSheet.absoluteFill, visibility]}>
            <Paper>
                <View style={[styles.aboveFoot, { marginBottom: footHeight }]}>
                    <ScrollView
                        ref={scrollRef}
                        testID="sheet"
                        scrollEventThrottle={16}
                        indicatorStyle="white"
                        keyboardShouldPersistTaps="handled"
                        {...handlers}
                    >
                        <View ref={contentRef}>
                            <SheetRowsContext value={rows}>
                                <DaySheet date={date} />
                            </SheetRowsContext>
                        </View>
                    </ScrollView>
                    {hasMore && <MoreBelow rowCount={rowsBelow} onPress={showMore} />}
                </View>
            </Paper>
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    aboveFoot: { flex: 1 },
});
