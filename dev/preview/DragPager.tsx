import { useImperativeHandle, useRef, useState, type MouseEvent, type PointerEvent } from 'react';
import { View } from 'react-native';
import Animated, { clamp, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { PagerProps } from '@/services/ports/controls';

const DRAG_STARTS_AT_PX = 10;
const TURNS_AT = 0.2;
const SETTLE_MS = 300;

/** Stands in for the native pager: pages side by side, dragged with a mouse or a finger. */
export function DragPager({
    ref,
    initialPage,
    position,
    onPageSelected,
    onMove,
    onRest,
    children,
}: PagerProps) {
    const [page, setPage] = useState(initialPage);
    const drag = useRef({ startX: 0, isDragging: false });
    const lastPage = children.length - 1;

    useImperativeHandle(ref, () => ({ setPage: settleOn }));

    function settleOn(target: number) {
        setPage(target);
        if (target !== page) onPageSelected(target);
        position.set(
            withTiming(target, { duration: SETTLE_MS }, (finished) => {
                if (finished) scheduleOnRN(onRest);
            }),
        );
    }

    function move({ buttons, clientX, currentTarget, pointerId }: PointerEvent) {
        const distance = drag.current.startX - clientX;
        if (!buttons || (!drag.current.isDragging && Math.abs(distance) < DRAG_STARTS_AT_PX))
            return;
        if (!drag.current.isDragging) onMove();
        drag.current.isDragging = true;
        currentTarget.setPointerCapture(pointerId);
        position.set(clamp(page + clamp(distance / currentTarget.clientWidth, -1, 1), 0, lastPage));
    }

    function release() {
        const moved = position.get() - page;
        if (drag.current.isDragging)
            settleOn(Math.abs(moved) > TURNS_AT ? page + Math.sign(moved) : page);
    }

    function ignoreClickAfterDrag(event: MouseEvent) {
        if (drag.current.isDragging) event.stopPropagation();
    }

    const slide = useAnimatedStyle(() => ({
        transform: [{ translateX: `${-100 * position.get()}%` }],
    }));

    return (
        <div
            onPointerDown={({ clientX }) => (drag.current = { startX: clientX, isDragging: false })}
            onPointerMove={move}
            onPointerUp={release}
            onClickCapture={ignoreClickAfterDrag}
            style={{ position: 'absolute', inset: 0, display: 'flex', overflow: 'clip' }}
        >
            <Animated.View style={[{ width: '100%', flexDirection: 'row' }, slide]}>
                {children.map((child) => (
                    <View key={child.key} style={{ width: '100%' }}>
                        {child}
                    </View>
                ))}
            </Animated.View>
        </div>
    );
}
