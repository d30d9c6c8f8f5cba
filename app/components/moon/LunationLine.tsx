import { eclipseAt, type Lunation } from '@phaseleaf/astro';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { useClock } from '@/contexts/ClockContext';
import { QUARTER_LIGHT } from '@/services/moon/moonShape';
import { space } from '@/theme';
import { MoonGlyph } from './MoonGlyph';

type Props = { lunation: Lunation };

/** Heads a card that opens a new or full moon. */
export function LunationLine({ lunation }: Props) {
    const { t } = useTranslation();
    const { format } = useClock();
    const eclipse = eclipseAt(lunation);

    return (
        <View style={styles.line}>
            <MoonGlyph light={QUARTER_LIGHT[lunation.kind]} size={36} />
            <View style={styles.texts}>
                <Text variant="strong">
                    {t(`lunation.${lunation.kind}`, { sign: lunation.sign })}
                </Text>
                <Text variant="small" color="muted">
                    {format.dayAndTime(lunation.moment)}
                </Text>
                {eclipse && (
                    <Text variant="smallStrong" color="gold">
                        {t(`moon.eclipse.${eclipse}`)}
                    </Text>
                )}
            </View>
            <Icon name="chevron-right" />
        </View>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
    texts: { flex: 1 },
});
