import { useEffect, useRef, useState } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { usePad } from '@/contexts/PadContext';
import { countRowsBelow, offsetShowing, type RowFrame } from '@/services/pad/viewport';
import { space } from '@/theme';
import { useObservable } from './useObservable';

/** This much at a sheet's end is blank paper, which is not worth scrolling to. */
const BLANK_END = space.md;

/** The share of the view by which "More" scrolls, so that the last lines read stay in sight. */
const SCROLL_STEP = 0.8;

/** Knows what is out of view on one sheet, and scrolls to the row that the pad asks for. */
export function useSheetScroll(isOnTop: boolean) {
    const { rowToShow } = usePad();
    const rowId = useObservable(rowToShow);
    const animated = !useReducedMotion();
    const scrollRef = useRef<ScrollView>(null);
    const contentRef = useRef<View>(null);
    const [rows] = useState(() => new Map<string, View>());
    const [frames, setFrames] = useState<RowFrame[]>([]);
    const [offset, setOffset] = useState(0);
    const [height, setHeight] = useState(0);
    const [contentHeight, setContentHeight] = useState(0);

    useEffect(() => {
        if (!rowId || !isOnTop || height === 0) return;
        rowToShow.set(null);
        const row = rows.get(rowId);
        if (!row || !contentRef.current) return;
        measure(row, contentRef.current).then((frame) =>
            scrollRef.current?.scrollTo({ y: offsetShowing(frame, { offset, height }), animated }),
        );
    }, [rowToShow, rowId, isOnTop, rows, offset, height, animated]);

    const handlers = {
        onLayout: ({ nativeEvent }) => setHeight(nativeEvent.layout.height),
        // A sheet that bounces at its top on iOS has a negative offset.
        onScroll: ({ nativeEvent }) => setOffset(Math.max(nativeEvent.contentOffset.y, 0)),
        onContentSizeChange(_width, newHeight) {
            setContentHeight(newHeight);
            const content = contentRef.current;
            if (!content) return;
            Promise.all([...rows.values()].map((row) => measure(row, content))).then(setFrames);
        },
    } satisfies ScrollViewProps;

    return {
        scrollRef,
        contentRef,
        rows,
        handlers,
        offset,
        hasMore: height > 0 && contentHeight - BLANK_END > offset + height,
        rowsBelow: countRowsBelow(frames, { offset, height }),
        showMore: () => scrollRef.current?.scrollTo({ y: offset + SCROLL_STEP * height, animated }),
    };
}

function measure(row: View, content: View): Promise<RowFrame> {
    return new Promise((resolve) =>
        row.measureLayout(content, (_left, top, _width, height) =>
            resolve({ top, bottom: top + height }),
        ),
    );
}
