import { eclipseAt, type Lunation } from '@phaseleaf/astro';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Text } from '@/components/ui';
import { ECLIPSE_LINES } from '@/content/eclipseLines';
import { useClock } from '@/contexts/ClockContext';
import { pieceFor } from '@/services/moon/dayTexts';
import { QUARTER_LIGHT } from '@/services/moon/moonShape';
import { space } from '@/theme';
import { MoonGlyph } from './MoonGlyph';

type Props = { lunation: Lunation };

export function PieceText({ lunation }: Props) {
    const { t } = useTranslation();
    const { format } = useClock();
    const piece = pieceFor(lunation);
    const eclipse = eclipseAt(lunation);

    return (
        <>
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
                        {format.dayAndTime(lunation.moment)}
                    </Text>
                </View>
            </View>
            <Text variant="prose">{piece.text}</Text>
            {eclipse && (
                <Card variant="goldEdged">
                    <Text variant="label" color="gold">
                        {t(`moon.eclipse.${eclipse}`)}
                    </Text>
                    <Text>{ECLIPSE_LINES[eclipse]}</Text>
                </Card>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    head: { flexDirection: 'row', alignItems: 'center', gap: space.lg, paddingTop: space.md },
    titles: { flex: 1 },
});
