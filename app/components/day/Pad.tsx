import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useClock } from '@/contexts/ClockContext';
import { usePad } from '@/contexts/PadContext';
import { useAnnounceChange } from '@/hooks/useAnnounceChange';
import { useObservable } from '@/hooks/useObservable';
import { colors, corners, space } from '@/theme';
import { SheetFoot, USUAL_FOOT_HEIGHT } from './SheetFoot';
import { SheetPager } from './SheetPager';

/** The tear-off calendar: a gold binding, and under it a sheet for each day. */
export function Pad() {
    const { format } = useClock();
    const pad = usePad();
    const state = useObservable(pad);
    const { shownDate, lastToday } = state;
    const [measuredFoot, setMeasuredFoot] = useState(0);
    // Behind another screen the foot can measure nothing, though it keeps its room on the sheet.
    const footHeight = Math.max(measuredFoot, USUAL_FOOT_HEIGHT);

    useAnnounceChange(format.day(shownDate));

    useEffect(() => {
        pad.remember({ shownDate, lastToday });
    }, [pad, shownDate, lastToday]);

    return (
        <View style={styles.pad}>
            <View style={styles.sheetsBelow} />
            <SheetPager key={state.pagerKey} state={state} footHeight={footHeight} />
            <SheetFoot onHeight={setMeasuredFoot} />
        </View>
    );
}

const styles = StyleSheet.create({
    pad: { flex: 1, overflow: 'hidden' },
    sheetsBelow: {
        position: 'absolute',
        left: space.xl + space.xs,
        right: space.xl + space.xs,
        bottom: space.xs,
        height: space.xxxl,
        borderRadius: corners.lg,
        backgroundColor: colors.card,
    },
});
