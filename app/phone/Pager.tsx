import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import PagerView, { type PagerViewOnPageScrollEvent } from 'react-native-pager-view';
import Animated, { useEvent } from 'react-native-reanimated';
import type { PagerProps } from '@/services/ports/controls';

const AnimatedPagerView = Animated.createAnimatedComponent(PagerView);

export function Pager({
    ref,
    initialPage,
    position,
    onPageSelected,
    onMove,
    onRest,
    children,
}: PagerProps) {
    const view = useRef<PagerView>(null);
    const [firstPage] = useState(initialPage);

    useImperativeHandle(ref, () => ({ setPage: (page) => view.current?.setPage(page) }));

    const followScroll = useEvent<PagerViewOnPageScrollEvent>(
        (event) => {
            'worklet';
            position.set(event.position + event.offset);
        },
        ['onPageScroll'],
    );

    return (
        <AnimatedPagerView
            ref={view}
            testID="pager"
            initialPage={firstPage}
            overScrollMode="never"
            onPageScroll={followScroll}
            onPageSelected={({ nativeEvent }) => onPageSelected(nativeEvent.position)}
            onPageScrollStateChanged={({ nativeEvent }) => {
                if (nativeEvent.pageScrollState === 'idle') onRest();
                else onMove();
            }}
            style={StyleSheet.absoluteFill}
        >
            {children}
        </AnimatedPagerView>
    );
}
