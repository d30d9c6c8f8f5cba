import type { TextStyle } from 'react-native';
import palette from './palette.json';

/** JSON, so that the app's native config can read the same values. */
export const colors = palette;

export type ColorName = keyof typeof colors;

export const gradients = {
    ground: [colors.glow, colors.ground],
    sheet: [colors.sheetTop, colors.sheetBottom],
    sheetEdge: [colors.sheetClear, colors.sheetBottom],
    gold: [colors.goldLight, colors.goldDark],
    goldWash: [colors.goldWash, colors.clear],
} as const;

export const shadows = {
    focusGlow: `0 0 10px ${colors.hairline}`,
    lifted: `8px 10px 28px ${colors.shade}`,
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 };

export const corners = { md: 16, lg: 24, pill: 999 };

/** The smallest side of anything that can be tapped. */
export const TOUCH_SIZE = 44;

export const motion = { pressedScale: 0.97, pressedOpacity: 0.85, disabledOpacity: 0.4 };

export const fonts = {
    serif: 'NotoSerif_400Regular',
    serifItalic: 'NotoSerif_400Regular_Italic',
    serifBold: 'NotoSerif_600SemiBold',
    serifBoldItalic: 'NotoSerif_600SemiBold_Italic',
    sans: 'Manrope_400Regular',
    sansBold: 'Manrope_600SemiBold',
};

export const textStyles = {
    dayNumber: { fontFamily: fonts.serifBold, fontSize: 96, lineHeight: 132, letterSpacing: -2 },
    figure: { fontFamily: fonts.serifBold, fontSize: 44, lineHeight: 60 },
    wordmark: { fontFamily: fonts.serifBoldItalic, fontSize: 22, lineHeight: 30 },
    smallWordmark: { fontFamily: fonts.serifBoldItalic, fontSize: 18, lineHeight: 26 },
    title: { fontFamily: fonts.serif, fontSize: 25, lineHeight: 32 },
    heading: { fontFamily: fonts.serif, fontSize: 19, lineHeight: 26 },
    smallHeading: { fontFamily: fonts.serif, fontSize: 17, lineHeight: 24 },
    thought: { fontFamily: fonts.serifItalic, fontSize: 18, lineHeight: 26 },
    smallThought: { fontFamily: fonts.serifItalic, fontSize: 16, lineHeight: 23 },
    note: { fontFamily: fonts.serif, fontSize: 16, lineHeight: 24 },
    noteTitle: { fontFamily: fonts.serifBold, fontSize: 16, lineHeight: 24 },
    prose: { fontFamily: fonts.sans, fontSize: 16, lineHeight: 24 },
    body: { fontFamily: fonts.sans, fontSize: 15, lineHeight: 21 },
    strong: { fontFamily: fonts.sansBold, fontSize: 15, lineHeight: 21 },
    small: { fontFamily: fonts.sans, fontSize: 13, lineHeight: 18 },
    smallStrong: { fontFamily: fonts.sansBold, fontSize: 13, lineHeight: 18 },
    tab: { fontFamily: fonts.sansBold, fontSize: 11, lineHeight: 16 },
    label: {
        fontFamily: fonts.sansBold,
        fontSize: 11,
        lineHeight: 16,
        letterSpacing: 1.2,
        textTransform: 'uppercase',
    },
} satisfies Record<string, TextStyle>;
