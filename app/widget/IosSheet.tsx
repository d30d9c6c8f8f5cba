import {
    Circle,
    Ellipse,
    HStack,
    Image,
    Rectangle,
    Spacer,
    Text,
    VStack,
    ZStack,
} from '@expo/ui/swift-ui';
import {
    accessibilityElement,
    accessibilityLabel,
    background,
    clipShape,
    containerBackground,
    environment,
    font,
    foregroundStyle,
    frame,
    italic,
    kerning,
    layoutPriority,
    lineLimit,
    minimumScaleFactor,
    padding,
    rotationEffect,
    widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactNode } from 'react';
import type { IosSheetProps } from './iosTimeline';

/**
 * Babel turns this function into a string that the widget extension runs apart from the app. It
 * can use only its arguments and @expo/ui's exports under their own names, so it cannot be split.
 */
export function IosSheet(props: Partial<IosSheetProps>, host: WidgetEnvironment) {
    'widget';
    const { colors, link, openApp, sheet } = props;

    // iOS passes no props for its placeholder, or before the app has written a timeline.
    if (!colors || !link || !openApp) {
        return (
            <ZStack
                modifiers={[
                    containerBackground({ type: 'hierarchical', style: 'quaternary' }, 'widget'),
                ]}
            >
                <Image systemName="moon.stars.fill" size={40} />
            </ZStack>
        );
    }

    // A tinted or clear home screen paints every shape in one colour.
    const isTinted = host.widgetRenderingMode === 'accented';
    // iOS 16 has no container background, and is the only version that reports no margins.
    const ownBackground = host.widgetContentMargins ? colors.clear : colors.sheetBottom;

    const rivet = (
        <Circle
            modifiers={[
                foregroundStyle(colors.rivet),
                frame({ width: 4, height: 4 }),
                frame({ maxWidth: Infinity }),
            ]}
        />
    );
    const paper = (spoken: string, content: ReactNode) => (
        <VStack
            spacing={0}
            modifiers={[
                background(ownBackground),
                accessibilityElement('ignore'),
                accessibilityLabel(spoken),
                widgetURL(link),
                containerBackground(colors.sheetBottom, 'widget'),
            ]}
        >
            <HStack
                modifiers={[
                    frame({ height: 12 }),
                    background(isTinted ? colors.goldWash : colors.gold),
                ]}
            >
                {rivet}
                {rivet}
            </HStack>
            <VStack
                spacing={8}
                modifiers={[
                    padding({ horizontal: 14, vertical: 8 }),
                    frame({ maxWidth: Infinity, maxHeight: Infinity }),
                ]}
            >
                {content}
            </VStack>
        </VStack>
    );
    const sentence = (text: string, size: number) => (
        <Text
            modifiers={[
                font({ size, design: 'serif' }),
                italic(),
                foregroundStyle(colors.text),
                minimumScaleFactor(0.75),
                layoutPriority(-1),
            ]}
        >
            {text}
        </Text>
    );

    if (!sheet) {
        return paper(
            openApp,
            <VStack alignment="leading" spacing={8}>
                <Image systemName="moon.stars.fill" size={28} color={colors.gold} />
                {sentence(openApp, 15)}
            </VStack>,
        );
    }

    const isSmall = host.widgetFamily === 'systemSmall';
    const { illumination, waxing, hemisphere } = sheet.moon;
    const moonSize = isSmall ? 36 : 46;
    const rotation = rotationEffect(hemisphere === 'south' ? 180 : 0);
    const light = (isLit: boolean) => foregroundStyle(isLit ? colors.moonLight : colors.moonDark);

    // A lit half and a dark half, with the terminator's ellipse laid over both.
    const moon = isTinted ? (
        <Image
            systemName={sheet.symbol}
            size={moonSize}
            modifiers={[
                environment('colorScheme', 'light'),
                rotation,
                frame({ width: moonSize, height: moonSize }),
            ]}
        />
    ) : (
        <ZStack
            modifiers={[
                frame({ width: moonSize, height: moonSize }),
                padding({ all: 1 }),
                background(colors.fieldEdge),
                clipShape('circle'),
                rotation,
            ]}
        >
            <HStack spacing={0} modifiers={[clipShape('circle')]}>
                <Rectangle modifiers={[light(!waxing)]} />
                <Rectangle modifiers={[light(waxing)]} />
            </HStack>
            <Ellipse
                modifiers={[
                    light(illumination > 0.5),
                    frame({ width: moonSize * Math.abs(1 - 2 * illumination) }),
                ]}
            />
        </ZStack>
    );

    const line = (text: string, color: string, face: Parameters<typeof font>[0], tracking = 0) => (
        <Text
            modifiers={[
                font(face),
                kerning(tracking),
                foregroundStyle(color),
                lineLimit(1),
                minimumScaleFactor(0.75),
            ]}
        >
            {text}
        </Text>
    );
    const caption = { size: isSmall ? 11 : 13, weight: 'semibold' } as const;
    const weekday = line(
        sheet.weekday.toUpperCase(),
        colors.gold,
        { size: 11, weight: 'semibold' },
        1,
    );
    const number = line(sheet.dayNumber, colors.text, {
        size: isSmall ? 30 : 60,
        weight: 'semibold',
        design: 'serif',
    });
    const countdown = line(sheet.countdown, colors.gold, caption);

    if (isSmall) {
        return paper(
            sheet.spoken,
            <VStack alignment="leading" spacing={2}>
                <HStack spacing={0}>
                    <VStack alignment="leading" spacing={0}>
                        {weekday}
                        {number}
                    </VStack>
                    <Spacer minLength={2} />
                    {moon}
                </HStack>
                {countdown}
                {sentence(sheet.thought, 13)}
            </VStack>,
        );
    }

    return paper(
        sheet.spoken,
        <HStack spacing={16} modifiers={[padding({ horizontal: 4 })]}>
            <VStack alignment="leading" spacing={0}>
                {weekday}
                {number}
                {line(sheet.month, colors.lavender, { size: 13, design: 'serif' })}
            </VStack>
            <VStack
                alignment="leading"
                spacing={8}
                modifiers={[frame({ maxWidth: Infinity, alignment: 'leading' })]}
            >
                <HStack spacing={8}>
                    {moon}
                    <VStack alignment="leading" spacing={2}>
                        {line(sheet.phase, colors.text, caption)}
                        {countdown}
                    </VStack>
                </HStack>
                {sentence(sheet.thought, 15)}
            </VStack>
        </HStack>,
    );
}
