import { dayOfMonth, type MoonDay } from '@phaseleaf/astro';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MoonGlyph } from '@/components/moon/MoonGlyph';
import { Tappable, Text } from '@/components/ui';
import { useClock } from '@/contexts/ClockContext';
import { useMoonLink } from '@/hooks/useMoonLink';
import type { FeaturedMoon } from '@/services/moon/featuredMoon';
import { space } from '@/theme';
import { RiseAndSetLine } from './RiseAndSetLine';

/** With less width than this for each unit of text size, the moon goes under the date. */
const SIDE_BY_SIDE_WIDTH = 280;

type Props = { day: MoonDay; featured: FeaturedMoon };

export function SheetHead({ day, featured }: Props) {
    const { t } = useTranslation();
    const { format } = useClock();
    const { width, fontScale } = useWindowDimensions();
    const moonLink = useMoonLink(featured);
    const isSideBySide = width / fontScale >= SIDE_BY_SIDE_WIDTH;
    const isFull = day.phaseName === 'full';

    return (
        <View style={isSideBySide ? styles.columns : styles.stack}>
            <View
                accessible
                role="heading"
                aria-label={format.day(day.date)}
                style={isSideBySide && styles.dateColumn}
            >
                <Text variant="label" color="gold">
                    {format.weekday(day.date)}
                </Text>
                <Text variant="dayNumber" allowFontScaling={false} style={styles.number}>
                    {dayOfMonth(day.date)}
                </Text>
                <Text variant="smallHeading" color="lavender">
                    {format.month(day.date)}
                </Text>
            </View>
            <Tappable {...moonLink} style={[styles.moon, isSideBySide && styles.moonColumn]}>
                <MoonGlyph light={day} size={76} />
                <Text
                    variant="smallStrong"
                    color={isFull ? 'gold' : 'text'}
                    centered
                    style={styles.phase}
                >
                    {t('day.phaseLine', {
                        phase: t(`phase.${day.phaseName}`),
                        percent: day.percentLit,
                    })}
                </Text>
                {!isFull && (
                    <Text variant="smallStrong" color="gold" centered>
                        {t('day.daysToFull', { count: day.daysToFull })}
                    </Text>
                )}
                <RiseAndSetLine date={day.date} />
            </Tappable>
        </View>
    );
}

const styles = StyleSheet.create({
    columns: { flexDirection: 'row', marginRight: -space.sm },
    stack: { gap: space.lg },
    // The widths do not depend on the words, so the moon stays in one place from sheet to sheet.
    dateColumn: { width: '44%' },
    moonColumn: { width: '56%' },
    // Drawn in with margins, since iOS does not centre text in a line shorter than its font's.
    number: { marginVertical: -20 },
    moon: { alignItems: 'center' },
    phase: { marginTop: space.sm },
});
