import { localDate, type Lunation } from '@phaseleaf/astro';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { useClock } from '@/contexts/ClockContext';
import { useRiseAndSet } from '@/hooks/usePlace';
import { pieceFor } from '@/services/moon/dayTexts';
import { QUARTER_LIGHT } from '@/services/moon/moonShape';
import { space } from '@/theme';
import { MoonGlyph } from './MoonGlyph';

type Props = { lunation: Lunation };

export function PieceText({ lunation }: Props) {
    const { t } = useTranslation();
    const { zone, format } = useClock();
    const rise = useRiseAndSet(localDate(lunation.moment, zone))?.rises.at(-1);
    const piece = pieceFor(lunation);
    const when = format.dayAndTime(lunation.moment);

    return (
        <View style={styles.piece}>
            <View style={styles.head}>
                <MoonGlyph light={QUARTER_LIGHT[lunation.kind]} size={72} />
                <View style={styles.titles}>
                    <Text variant="label" color="gold">
                        {t(`lunation.${lunation.kind}`, { sign: lunation.sign })}
                    </Text>
                    <Text role="heading" variant="title" maxFontSizeMultiplier={1.4}>
                        {piece.title}
                    </Text>
                    <Text variant="small" color="muted">
                        {lunation.kind === 'full' && rise
                            ? t('moon.withRise', { when, time: format.timeOf(rise) })
                            : when}
                    </Text>
                </View>
            </View>
            {piece.text.split('\n\n').map((paragraph) => (
                <Text key={paragraph} variant="prose">
                    {paragraph}
                </Text>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    piece: { gap: space.md },
    head: { flexDirection: 'row', alignItems: 'center', gap: space.lg, paddingTop: space.sm },
    titles: { flex: 1 },
});
