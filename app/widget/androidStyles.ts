import type { FlexWidgetStyle, HexColor, TextWidgetStyle } from 'react-native-android-widget';
import { colors, corners, fonts, space, type ColorName } from '@/theme';

export type AndroidStyles = ReturnType<typeof androidStyles>;

const hex = (name: ColorName) => colors[name] as HexColor;

/** Launchers differ widely in the size of a cell, so every length is multiplied by `scale`. */
export function androidStyles(scale: number) {
    const dp = (length: number) => length * scale;
    const text = (fontFamily: string, size: number, color: ColorName) => ({
        fontFamily,
        fontSize: dp(size),
        color: hex(color),
    });
    const page = { width: 'match_parent', height: 'match_parent' } as const;

    return {
        sheet: {
            ...page,
            borderRadius: corners.md,
            overflow: 'hidden',
            backgroundGradient: {
                from: hex('sheetTop'),
                to: hex('sheetBottom'),
                orientation: 'TOP_BOTTOM',
            },
        },
        binding: {
            width: 'match_parent',
            height: dp(space.md),
            flexDirection: 'row',
            alignItems: 'center',
            justifyContent: 'space-around',
            backgroundGradient: {
                from: hex('goldLight'),
                to: hex('goldDark'),
                orientation: 'LEFT_RIGHT',
            },
        },
        rivet: { width: dp(4), height: dp(4), borderRadius: dp(2), backgroundColor: hex('rivet') },
        weekday: { ...text(fonts.sansBold, 11, 'gold'), letterSpacing: dp(1) },
        month: text(fonts.serif, 12, 'lavender'),
        moon: { width: dp(38), height: dp(38) },
        phase: text(fonts.sansBold, 12, 'text'),
        countdown: text(fonts.sansBold, 11, 'gold'),

        narrowPage: { ...page, justifyContent: 'center', paddingHorizontal: dp(space.md) },
        numberAndMoon: {
            width: 'match_parent',
            flexDirection: 'row',
            alignItems: 'center',
            justifyContent: 'space-between',
        },
        narrowNumber: text(fonts.serifBold, 36, 'text'),
        narrowThought: { ...text(fonts.serifItalic, 11, 'text'), marginTop: dp(2) },

        widePage: {
            ...page,
            flexDirection: 'row',
            alignItems: 'center',
            paddingHorizontal: dp(space.lg),
        },
        wideNumber: text(fonts.serifBold, 54, 'text'),
        besideDate: { width: 'match_parent', marginLeft: dp(space.lg) },
        moonAndPhase: { flexDirection: 'row', alignItems: 'center' },
        besideMoon: { marginLeft: dp(space.sm) },
        wideThought: { ...text(fonts.serifItalic, 12, 'text'), marginTop: dp(space.sm) },
    } satisfies Record<string, FlexWidgetStyle | TextWidgetStyle>;
}
