import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
    useAnimatedStyle,
    useReducedMotion,
    useSharedValue,
} from 'react-native-reanimated';
import { useServices } from '@/contexts/ServicesContext';
import { usePad } from '@/contexts/ShownDayContext';
import { useOnChange } from '@/hooks/useOnChange';
import type { PadState } from '@/services/pad/padState';
import type { PagerHandle } from '@/services/ports/controls';
import { CornerLift, SelfTear } from './PadIntro';
import { isBetweenPages } from './tear';
import { RestingSheet, TearingSheet, type SheetScrolls } from './TearingSheet';

type Props = Pick<PadState, 'pagerKey' | 'slots' | 'shownDate' | 'sentTo' | 'intro'> & {
    footHeight: number;
};

/**
 * The native pager owns the gesture and the sheet at rest, but it can only slide pages side by
 * side. So while it moves its pages turn invisible, and copies behind it act out the tear.
 */
export function SheetPager({ pagerKey, slots, shownDate, sentTo, intro, footHeight }: Props) {
    const { Pager } = useServices();
    const pad = usePad();
    const tears = !useReducedMotion();
    const shownPage = slots.indexOf(shownDate);

    const pager = useRef<PagerHandle>(null);
    const position = useSharedValue(shownPage);
    const scrolls = useSharedValue<SheetScrolls>({});

    useEffect(() => {
        if (sentTo) pager.current?.setPage(slots.indexOf(sentTo));
    }, [slots, sentTo]);

    useOnChange(shownDate, () => impactAsync(ImpactFeedbackStyle.Light));

    const whileMoving = useAnimatedStyle(() => ({
        opacity: isBetweenPages(position.get()) ? 1 : 0,
    }));

    const isInReach = (page: number) => Math.abs(page - shownPage) <= 1;
    const shared = { position, scrolls, footHeight };

    return (
        <View style={styles.pager}>
            {tears && (
                <Animated.View aria-hidden style={[styles.copies, whileMoving]}>
                    {slots.map(
                        (date, page) =>
                            isInReach(page) && (
                                <TearingSheet key={date} date={date} page={page} {...shared} />
                            ),
                    )}
                </Animated.View>
            )}
            <Pager
                ref={pager}
                initialPage={shownPage}
                position={position}
                onMove={() => pad.move({ type: 'motion', pagerKey })}
                onPageSelected={(page) => pad.move({ type: 'swipe', pagerKey, date: slots[page] })}
                onRest={() => pad.move({ type: 'rest', pagerKey })}
            >
                {slots.map((date, page) => (
                    <View
                        key={date}
                        collapsable={false}
                        aria-hidden={page !== shownPage}
                        style={styles.pager}
                    >
                        {isInReach(page) && (
                            <RestingSheet date={date} page={page} tears={tears} {...shared} />
                        )}
                    </View>
                ))}
            </Pager>
            {tears && intro?.type === 'tear' && (
                <SelfTear date={intro.date} scrolls={scrolls} footHeight={footHeight} />
            )}
            {tears && intro?.type === 'lift' && <CornerLift page={shownPage} position={position} />}
        </View>
    );
}

const styles = StyleSheet.create({
    pager: { flex: 1 },
    copies: { ...StyleSheet.absoluteFill, zIndex: 0, pointerEvents: 'none' },
});
