import { hemisphereOf } from '@phaseleaf/astro';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useClock } from '@/contexts/ClockContext';
import { darkPath, MOON_BOX, type MoonLight } from '@/services/moon/moonShape';
import { colors, corners } from '@/theme';

const FACE = require('../../assets/moon-face.png');

/** Under this much light no crescent can be seen, so the disc is outlined. */
const LEAST_VISIBLE_LIGHT = 0.02;

type Props = { light: MoonLight; size: number };

export function MoonGlyph({ light, size }: Props) {
    const isSouth = hemisphereOf(useClock().zone) === 'south';
    const isDark = light.illumination < LEAST_VISIBLE_LIGHT;
    const square = { width: size, height: size };
    const glow = {
        opacity: isDark ? 0.2 : 0.4 * light.illumination,
        boxShadow: `0 0 ${size / 4}px ${size / 16}px ${isDark ? colors.lavender : colors.moonEdge}`,
    };
    // As in the sky, the thinner the moon, the more of its dark part shows.
    const shadeOpacity = 0.79 + 0.16 * light.illumination;

    return (
        <View aria-hidden testID="moon" style={[square, styles.moon, isSouth && styles.southern]}>
            <View style={[styles.disc, glow]} />
            <Image source={FACE} fadeDuration={0} style={square} />
            <Svg
                {...square}
                viewBox={`0 0 ${MOON_BOX} ${MOON_BOX}`}
                style={StyleSheet.absoluteFill}
            >
                <Path d={darkPath(light)} fill={colors.card} fillOpacity={shadeOpacity} />
            </Svg>
            {isDark && <View style={[styles.disc, styles.outline]} />}
        </View>
    );
}

const styles = StyleSheet.create({
    moon: { pointerEvents: 'none' },
    southern: { transform: [{ rotate: '180deg' }] },
    disc: { ...StyleSheet.absoluteFill, borderRadius: corners.pill },
    outline: { borderWidth: 1, borderColor: colors.fieldEdge },
});
