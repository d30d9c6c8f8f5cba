import { dayOfMonth, type MoonDay } from '@phaseleaf/astro';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MoonGlyph } from '@/components/moon/MoonGlyph';
import { Tappable, Text } from '@/components/ui';
import { useClock } from '@/contexts/ClockContext';
import { space } from '@/theme';

/** With less width than this for each unit of text size, the moon goes under the date. */
const MOON_COLUMN_WIDTH = 88;

type Props = { day: MoonDay; onOpenMoon: () => void };

export function SheetHead({ day, onOpenMoon }: Props) {
    const { t } = useTranslation();
    const { format } = useClock();
    const { fontScale } = useWindowDimensions();

    const countdown =
        day.lunation?.kind === 'full'
            ? t('day.fullMoonToday', { time: format.timeOf(day.lunation.moment) })
            : t('day.daysToFull', { count: day.daysToFull });

    return (
        <View style={styles.head}>
            <View
                accessible
                role="heading"
                aria-label={format.day(day.date)}
                style={[styles.date, { maxWidth: `${51 * fontScale}%` }]}
            >
                <Text variant="label" color="gold">
                    {format.weekday(day.date)}
                </Text>
                <Text variant="dayNumber" allowFontScaling={false} style={styles.number}>
                    {dayOfMonth(day.date)}
                </Text>
                <Text variant="heading" color="lavender">
                    {format.month(day.date)}
                </Text>
            </View>
            <Tappable
                accessibilityHint={t('day.opensMoon')}
                onPress={onOpenMoon}
                style={[styles.moonColumn, { flexBasis: MOON_COLUMN_WIDTH * fontScale }]}
            >
                <View style={styles.moon}>
                    <MoonGlyph light={day} size={84} />
                    <Text variant="smallStrong" centered style={styles.phase}>
                        {t('day.phaseLine', {
                            phase: t(`phase.${day.phaseName}`),
                            percent: day.percentLit,
                        })}
                    </Text>
                    <Text variant="smallStrong" color="gold" centered>
                        {countdown}
                    </Text>
                </View>
            </Tappable>
        </View>
    );
}

const styles = StyleSheet.create({
    head: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.lg, columnGap: space.md },
    date: { flexShrink: 1 },
    // Drawn in with margins, since iOS does not centre text in a line shorter than its font's.
    number: { marginVertical: -20 },
    moonColumn: { flexGrow: 1, alignItems: 'flex-end' },
    moon: { alignItems: 'center', maxWidth: '100%' },
    phase: { marginTop: space.md },
});
