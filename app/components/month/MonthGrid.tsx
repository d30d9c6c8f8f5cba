import { dayOfMonth } from '@phaseleaf/astro';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MoonGlyph } from '@/components/moon/MoonGlyph';
import { Card, Tappable, Text } from '@/components/ui';
import { useClock } from '@/contexts/ClockContext';
import { useOpenDay } from '@/hooks/useOpenDay';
import { inWeeks, sampleWeek, type MonthDay } from '@/services/month/monthGrid';
import { QUARTER_LIGHT } from '@/services/moon/moonShape';
import { colors, corners, space, TOUCH_SIZE } from '@/theme';

const MARKER_SIZE = 14;

type Props = { days: MonthDay[] };

export function MonthGrid({ days }: Props) {
    const { firstWeekday, format } = useClock();
    const openDay = useOpenDay();

    return (
        <Card style={styles.grid}>
            <View aria-hidden style={styles.week}>
                {sampleWeek(firstWeekday).map((date) => (
                    <Text key={date} variant="label" color="muted" centered style={styles.weekday}>
                        {format.weekdayLetter(date)}
                    </Text>
                ))}
            </View>
            {inWeeks(days, firstWeekday).map((week, row) => (
                <View key={row} testID="week" style={styles.week}>
                    {week.map((day, place) =>
                        day ? (
                            <DayCell key={place} {...day} onPress={() => openDay(day.date)} />
                        ) : (
                            <View key={place} style={styles.cell} />
                        ),
                    )}
                </View>
            ))}
        </Card>
    );
}

function DayCell({ date, lunation, itemCount, onPress }: MonthDay & { onPress: () => void }) {
    const { t } = useTranslation();
    const { today, format } = useClock();
    const isToday = date === today;
    const spoken = [
        format.day(date),
        isToday && t('month.today'),
        lunation && t(`month.${lunation.kind}`),
        itemCount > 0 && t('month.entries', { count: itemCount }),
    ];

    return (
        <Tappable
            aria-label={spoken.filter(Boolean).join(', ')}
            onPress={onPress}
            style={[styles.cell, isToday && styles.today]}
        >
            <Text variant="strong" color={isToday ? 'onGold' : 'text'}>
                {dayOfMonth(date)}
            </Text>
            <View style={styles.marks}>
                {lunation && (
                    <View style={isToday && styles.nightOnGold}>
                        <MoonGlyph light={QUARTER_LIGHT[lunation.kind]} size={MARKER_SIZE} />
                    </View>
                )}
                {itemCount > 0 && <View style={[styles.dot, isToday && styles.dotOnGold]} />}
            </View>
        </Tappable>
    );
}

const styles = StyleSheet.create({
    // On the smallest phones it reaches into the margins, to keep each day wide enough to tap.
    grid: {
        alignSelf: 'center',
        width: '100%',
        minWidth: 7 * TOUCH_SIZE + space.sm,
        gap: 0,
        paddingHorizontal: 3,
        paddingBottom: space.sm,
        borderRadius: corners.lg,
    },
    week: { flexDirection: 'row' },
    weekday: { flex: 1, paddingBottom: space.sm },
    cell: {
        flex: 1,
        alignItems: 'center',
        gap: space.xs,
        paddingVertical: space.sm + 2,
        borderRadius: corners.md,
    },
    today: { backgroundColor: colors.gold },
    marks: { flexDirection: 'row', alignItems: 'center', gap: space.xs, height: MARKER_SIZE },
    dot: { width: 5, height: 5, borderRadius: corners.pill, backgroundColor: colors.lavender },
    // A pale moon would be lost on gold, so it brings a ring of night with it.
    nightOnGold: { padding: 3, borderRadius: corners.pill, backgroundColor: colors.onGold },
    dotOnGold: { backgroundColor: colors.onGold },
});
