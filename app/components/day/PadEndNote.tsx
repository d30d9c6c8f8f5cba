import { daysBetween, type CalendarDate } from '@phaseleaf/astro';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { useClock } from '@/contexts/ClockContext';
import { PAD_REACH_DAYS } from '@/services/pad/padDates';
import { space } from '@/theme';

type Props = { date: CalendarDate };

/** Says why a sheet at the pad's end, or beyond it, does not turn. */
export function PadEndNote({ date }: Props) {
    const { t } = useTranslation();
    const { today } = useClock();
    const distance = Math.abs(daysBetween(today, date));

    if (distance < PAD_REACH_DAYS) return null;
    return (
        <View style={styles.note}>
            <Icon name="info" color="lavender" size={16} />
            <Text variant="small" color="lavender" style={styles.text}>
                {t(distance === PAD_REACH_DAYS ? 'pad.end' : 'pad.beyond')}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    note: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    text: { flex: 1 },
});
