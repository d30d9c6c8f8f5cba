import { useRef } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { space } from '@/theme';

/** The bars above and below the content, and a reply as far as its date. */
const HEIGHT_NEEDED = 480;

type Props = { scrollTo: (y: number) => void };

/** Stands above a reply, and scrolls once so that a small screen or large text does not hide it. */
export function ReplyMarker({ scrollTo }: Props) {
    const { height, fontScale } = useWindowDimensions();
    const hasScrolled = useRef(false);

    function reveal({ nativeEvent: { layout } }: LayoutChangeEvent) {
        const spareHeight = Math.max(height - HEIGHT_NEEDED * fontScale, 0);
        if (!hasScrolled.current && layout.y > spareHeight) scrollTo(layout.y - spareHeight);
        hasScrolled.current = true;
    }

    return <View onLayout={reveal} style={styles.withoutGap} />;
}

const styles = StyleSheet.create({
    withoutGap: { marginTop: -space.lg },
});
