import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '@/components/ui';
import { colors } from '@/theme';

const SIZE = 148;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: 68, strokeWidth: 6, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

type Props = { score: number };

export function ScoreRing({ score }: Props) {
    const { t } = useTranslation();

    return (
        <View accessible role="img" aria-label={t('match.outOf', { score })} style={styles.ring}>
            <Svg width={SIZE} height={SIZE} style={styles.arcs}>
                <Circle {...RING} stroke={colors.chip} />
                <Circle
                    {...RING}
                    stroke={colors.gold}
                    strokeLinecap="round"
                    strokeDasharray={[(CIRCUMFERENCE * score) / 100, CIRCUMFERENCE]}
                />
            </Svg>
            <Text variant="figure" allowFontScaling={false}>
                {score}
            </Text>
            <Text variant="label" color="muted" allowFontScaling={false}>
                {t('match.ofHundred')}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    ring: {
        width: SIZE,
        height: SIZE,
        alignSelf: 'center',
        alignItems: 'center',
        justifyContent: 'center',
    },
    arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
