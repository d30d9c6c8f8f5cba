// The library calls these components as plain functions, where the compiler's hooks would throw.
'use no memo';

import { FlexWidget, SvgWidget, TextWidget } from 'react-native-android-widget';
import type { WidgetSheet } from '@/services/widget/widgetSheets';
import { androidStyles, type AndroidStyles } from './androidStyles';
import identity from './identity.json';
import { moonSvg } from './moonSvg';

type Size = { width: number; height: number };

/** The room in dp that each layout needs for the longest thought. */
const NARROW: Size = { width: 140, height: 176 };
const WIDE: Size = { width: 300, height: 140 };

const READABLE_SCALE = 0.9;
const LARGEST_SCALE = 1.5;

// The sheet becomes a picture that cannot scroll, so its text grows with the widget instead.
const FITTED = { allowFontScaling: false, maxLines: 1, truncate: 'END' } as const;

type Props = { sheet: WidgetSheet; size: Size };

export function AndroidSheet({ sheet, size }: Props) {
    const scaleOf = ({ width, height }: Size) => Math.min(size.width / width, size.height / height);
    const isWide = scaleOf(WIDE) >= Math.min(scaleOf(NARROW), READABLE_SCALE);
    const styles = androidStyles(Math.min(scaleOf(isWide ? WIDE : NARROW), LARGEST_SCALE));
    const Page = isWide ? WidePage : NarrowPage;

    return (
        <FlexWidget
            clickAction="OPEN_URI"
            clickActionData={{ uri: identity.link }}
            accessibilityLabel={sheet.spoken}
            style={styles.sheet}
        >
            <FlexWidget style={styles.binding}>
                <FlexWidget style={styles.rivet} />
                <FlexWidget style={styles.rivet} />
            </FlexWidget>
            <Page sheet={sheet} styles={styles} />
        </FlexWidget>
    );
}

type PageProps = { sheet: WidgetSheet; styles: AndroidStyles };

function NarrowPage({ sheet, styles }: PageProps) {
    return (
        <FlexWidget style={styles.narrowPage}>
            <TextWidget {...FITTED} text={sheet.weekday.toUpperCase()} style={styles.weekday} />
            <FlexWidget style={styles.numberAndMoon}>
                <TextWidget {...FITTED} text={sheet.dayNumber} style={styles.narrowNumber} />
                <SvgWidget svg={moonSvg(sheet.moon)} style={styles.moon} />
            </FlexWidget>
            <TextWidget {...FITTED} text={sheet.countdown} style={styles.countdown} />
            <TextWidget
                {...FITTED}
                maxLines={5}
                text={sheet.thought}
                style={styles.narrowThought}
            />
        </FlexWidget>
    );
}

function WidePage({ sheet, styles }: PageProps) {
    return (
        <FlexWidget style={styles.widePage}>
            <FlexWidget>
                <TextWidget {...FITTED} text={sheet.weekday.toUpperCase()} style={styles.weekday} />
                <TextWidget {...FITTED} text={sheet.dayNumber} style={styles.wideNumber} />
                <TextWidget {...FITTED} text={sheet.month} style={styles.month} />
            </FlexWidget>
            <FlexWidget style={styles.besideDate}>
                <FlexWidget style={styles.moonAndPhase}>
                    <SvgWidget svg={moonSvg(sheet.moon)} style={styles.moon} />
                    <FlexWidget style={styles.besideMoon}>
                        <TextWidget {...FITTED} text={sheet.phase} style={styles.phase} />
                        <TextWidget {...FITTED} text={sheet.countdown} style={styles.countdown} />
                    </FlexWidget>
                </FlexWidget>
                <TextWidget
                    {...FITTED}
                    maxLines={4}
                    text={sheet.thought}
                    style={styles.wideThought}
                />
            </FlexWidget>
        </FlexWidget>
    );
}
