import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import {
    KeyboardAwareScrollView,
    type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '@/theme';
import { NightSky } from './NightSky';

/** Room under the caret for the rest of the field and the line or button below it. */
const KEYBOARD_CLEARANCE = 120;

type Props = { header?: ReactNode; children: ReactNode };

/** The night sky, with content clear of the status bar. For screens that do their own scrolling. */
export function FixedScreen({ header, children }: Props) {
    const { top, left, right } = useSafeAreaInsets();

    return (
        <View style={[styles.ground, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
            <NightSky />
            {header}
            {children}
        </View>
    );
}

/** The margins of scrolling content, clear of the home bar. */
export function useContentStyle() {
    const { bottom } = useSafeAreaInsets();
    return [styles.content, { paddingBottom: bottom + space.xl }];
}

type ScreenProps = Props & { scrollRef?: Ref<KeyboardAwareScrollViewRef> };

export function Screen({ header, scrollRef, children }: ScreenProps) {
    return (
        <FixedScreen header={header}>
            <KeyboardAwareScrollView
                ref={scrollRef}
                bottomOffset={KEYBOARD_CLEARANCE}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={useContentStyle()}
            >
                {children}
            </KeyboardAwareScrollView>
        </FixedScreen>
    );
}

const styles = StyleSheet.create({
    ground: { flex: 1, backgroundColor: colors.ground },
    content: { flexGrow: 1, gap: space.lg, paddingHorizontal: space.lg, paddingTop: space.xs },
});
