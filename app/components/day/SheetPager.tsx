import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion, useSharedValue } from 'react-native-reanimated';
import { useServices } from '@/contexts/ServicesContext';
import { usePad } from '@/contexts/ShownDayContext';
import { useOnChange } from '@/hooks/useOnChange';
import type { PadState } from '@/services/pad/padMoves';
import type { PagerHandle } from '@/services/ports/controls';
import { RestingSheet, TearingSheet, type SheetScrolls } from './TearingSheet';

type Props = Pick<PadState, 'pagerKey' | 'slots' | 'shownDate' | 'sentTo'> & { footHeight: number };

/**
 * The native pager owns the gesture and the sheet at rest, but it can only slide pages side by
 * side. So while it moves its pages turn invisible, and copies behind it act out the tear.
 */
export function SheetPager({ pagerKey, slots, shownDate, sentTo, footHeight }: Props) {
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

    const isInReach = (page: number) => Math.abs(page - shownPage) <= 1;
    const shared = { position, scrolls, footHeight };

    return (
        <View style={styles.pager}>
            {tears && (
                <View aria-hidden style={styles.copies}>
                    {slots.map(
                        (date, page) =>
                            isInReach(page) && (
                                <TearingSheet key={date} date={date} page={page} {...shared} />
                            ),
                    )}
                </View>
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
        </View>
    );
}

const styles = StyleSheet.create({
    pager: { flex: 1 },
    copies: { ...StyleSheet.absoluteFill, zIndex: 0, pointerEvents: 'none' },
});
