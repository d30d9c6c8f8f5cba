import type { ReadingDay } from '@phaseleaf/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Text } from '@/components/ui';
import { useClock } from '@/contexts/ClockContext';
import { space } from '@/theme';

type Props = { days: ReadingDay[] };

export function ReadingDays({ days }: Props) {
    return (
        <Card role="list" style={styles.days}>
            {days.map((day) => (
                <DayRow key={day.date} {...day} />
            ))}
        </Card>
    );
}

/** A day that is past is smaller and dimmer, so that the eye starts at today. */
function DayRow({ date, text }: ReadingDay) {
    const { t } = useTranslation();
    const { today, format } = useClock();
    const day = format.shortDay(date);
    const isPast = date < today;

    return (
        <View accessible role="listitem" style={styles.row}>
            {date === today ? (
                <Text variant="label" color="gold">
                    {t('readings.today', { day })}
                </Text>
            ) : (
                <Text variant="label" color={isPast ? 'muted' : 'lavender'}>
                    {day}
                </Text>
            )}
            <Text variant={isPast ? 'small' : 'prose'} color={isPast ? 'muted' : 'text'}>
                {text}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    days: { gap: space.lg },
    row: { gap: space.xs },
});
