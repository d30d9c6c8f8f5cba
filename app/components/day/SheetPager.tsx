import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useDeferredValue, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
    useAnimatedStyle,
    useReducedMotion,
    useSharedValue,
} from 'react-native-reanimated';
import { usePad } from '@/contexts/PadContext';
import { useServices } from '@/contexts/ServicesContext';
import { useOnChange } from '@/hooks/useOnChange';
import type { PadState } from '@/services/pad/padState';
import type { PagerHandle } from '@/services/ports/controls';
import { Binding } from './Binding';
import { CornerLift, SelfTear } from './PadIntro';
import { RestingSheet } from './RestingSheet';
import { isBetweenPages } from './tear';
import { TearingSheet, type SheetScrolls } from './TearingSheet';

type Props = { state: PadState; footHeight: number };

/**
 * The native pager owns the gesture and the sheet at rest, but it can only slide pages side by
 * side. So while it moves its pages are invisible, and copies behind it act out the tear.
 */
export function SheetPager({ state, footHeight }: Props) {
    const { pagerKey, slots, shownDate, sentTo, intro } = state;
    const { Pager } = useServices();
    const pad = usePad();
    const tears = !useReducedMotion();
    const shownPage = slots.indexOf(shownDate);

    const pager = useRef<PagerHandle>(null);
    const position = useSharedValue(shownPage);
    const scrolls: SheetScrolls = useSharedValue({});

    useEffect(() => {
        if (sentTo) pager.current?.setPage(slots.indexOf(sentTo));
    }, [slots, sentTo]);

    useOnChange(shownDate, () => impactAsync(ImpactFeedbackStyle.Light));

    const whileMoving = useAnimatedStyle(() => ({
        opacity: isBetweenPages(position.get()) ? 1 : 0,
    }));

    // A new pager draws the shown day first, and the day on each side once that is on the screen.
    const reach = useDeferredValue(1, 0);
    const isInReach = (page: number) => Math.abs(page - shownPage) <= reach;
    const shared = { position, scrolls, footHeight };

    const copies = slots.map(
        (date, page) =>
            isInReach(page) && <TearingSheet key={date} date={date} page={page} {...shared} />,
    );
    const pages = slots.map((date, page) => (
        <View key={date} collapsable={false} aria-hidden={page !== shownPage} style={styles.fill}>
            {isInReach(page) && (
                <RestingSheet date={date} isOnTop={page === shownPage} tears={tears} {...shared} />
            )}
        </View>
    ));

    return (
        <>
            <Binding date={shownDate} scrolls={scrolls} />
            <View style={styles.fill}>
                <Animated.View aria-hidden style={[styles.copies, whileMoving]}>
                    {tears && copies}
                </Animated.View>
                <Pager
                    ref={pager}
                    initialPage={shownPage}
                    position={position}
                    onMove={() => pad.move({ type: 'motion', pagerKey })}
                    onPageSelected={(page) =>
                        pad.move({ type: 'swipe', pagerKey, date: slots[page] })
                    }
                    onRest={() => pad.move({ type: 'rest', pagerKey })}
                >
                    {pages}
                </Pager>
                {tears && intro?.type === 'tear' && (
                    <SelfTear date={intro.date} scrolls={scrolls} footHeight={footHeight} />
                )}
                {tears && intro?.type === 'lift' && (
                    <CornerLift page={shownPage} position={position} />
                )}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    copies: { ...StyleSheet.absoluteFill, zIndex: 0, pointerEvents: 'none' },
});
