import { hemisphereOf } from '@phaseleaf/astro';
import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';
import { useClock } from '@/contexts/ClockContext';
import { litPath, MOON_BOX, rotationFor, type MoonLight } from '@/services/moon/moonShape';
import { colors } from '@/theme';

const RADIUS = MOON_BOX / 2;

/** How far the glow reaches past the disc, as a share of its size. It takes no room in the layout. */
const GLOW = 0.25;

const VIEW_BOX = [-GLOW, -GLOW, 1 + 2 * GLOW, 1 + 2 * GLOW].map((n) => n * MOON_BOX).join(' ');

const SEAS = [
    { cx: 34, cy: 31, r: 14 },
    { cx: 24, cy: 52, r: 10 },
    { cx: 59, cy: 31, r: 8 },
    { cx: 70, cy: 48, r: 9 },
    { cx: 84, cy: 37, r: 4 },
    { cx: 42, cy: 68, r: 6 },
];

type Props = { light: MoonLight; size: number };

export function MoonGlyph({ light, size }: Props) {
    const { zone } = useClock();
    const id = useId();
    const lit = litPath(light);
    const sizeWithGlow = size * (1 + 2 * GLOW);
    const isDark = light.illumination < 0.005;

    return (
        <View aria-hidden style={{ margin: -size * GLOW, pointerEvents: 'none' }}>
            <Svg width={sizeWithGlow} height={sizeWithGlow} viewBox={VIEW_BOX}>
                <Defs>
                    <RadialGradient id={`${id}glow`}>
                        <Stop
                            offset={0.55}
                            stopColor={colors.moonEdge}
                            stopOpacity={0.3 * light.illumination}
                        />
                        <Stop offset={1} stopColor={colors.moonEdge} stopOpacity={0} />
                    </RadialGradient>
                    <RadialGradient id={`${id}face`} cx="62%" cy="36%" fx="62%" fy="36%" r="72%">
                        <Stop offset={0} stopColor={colors.moonLight} />
                        <Stop offset={1} stopColor={colors.moonEdge} />
                    </RadialGradient>
                    <ClipPath id={`${id}lit`}>
                        <Path d={lit} />
                    </ClipPath>
                </Defs>
                <Circle
                    cx={RADIUS}
                    cy={RADIUS}
                    r={RADIUS + GLOW * MOON_BOX}
                    fill={`url(#${id}glow)`}
                />
                <Circle
                    cx={RADIUS}
                    cy={RADIUS}
                    r={RADIUS - 0.5}
                    fill={colors.moonDark}
                    stroke={isDark ? colors.muted : colors.hairline}
                    strokeWidth={MOON_BOX / size}
                />
                <G testID="moon-face" transform={rotationFor(hemisphereOf(zone))}>
                    <G clipPath={`url(#${id}lit)`}>
                        <Circle cx={RADIUS} cy={RADIUS} r={RADIUS} fill={`url(#${id}face)`} />
                        {SEAS.map((sea) => (
                            <Circle key={sea.cx} {...sea} fill={colors.moonSea} opacity={0.24} />
                        ))}
                    </G>
                </G>
            </Svg>
        </View>
    );
}
