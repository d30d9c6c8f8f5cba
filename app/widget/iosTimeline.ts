import type { ImageProps } from '@expo/ui/swift-ui';
import type { PhaseName } from '@phaseleaf/astro';
import type { WidgetTimelineEntry } from 'expo-widgets';
import { i18n } from '@/i18n';
import {
    sheetTimeline,
    type WidgetSheet,
    type WidgetSituation,
} from '@/services/widget/widgetSheets';
import { colors } from '@/theme';
import identity from './identity.json';

type SymbolName = NonNullable<ImageProps['systemName']>;

/** These go into UserDefaults, which refuses null, so an absent value has no key at all. */
export type IosSheetProps = {
    colors: typeof colors;
    link: string;
    openApp: string;
    sheet?: WidgetSheet & { symbol: SymbolName };
};

/** In the light colour scheme, these fill the lit part and the plain ones fill the shadow. */
const SYMBOLS: Record<PhaseName, SymbolName> = {
    new: 'moonphase.new.moon.inverse',
    waxingCrescent: 'moonphase.waxing.crescent.inverse',
    firstQuarter: 'moonphase.first.quarter.inverse',
    waxingGibbous: 'moonphase.waxing.gibbous.inverse',
    full: 'moonphase.full.moon.inverse',
    waningGibbous: 'moonphase.waning.gibbous.inverse',
    lastQuarter: 'moonphase.last.quarter.inverse',
    waningCrescent: 'moonphase.waning.crescent.inverse',
};

export function iosTimeline(situation: WidgetSituation): WidgetTimelineEntry<IosSheetProps>[] {
    const always = { colors, link: identity.link, openApp: i18n.t('widget.openApp') };

    return sheetTimeline(situation).map(({ from, sheet }) => ({
        date: from,
        props: sheet
            ? { ...always, sheet: { ...sheet, symbol: SYMBOLS[sheet.moon.phaseName] } }
            : always,
    }));
}
