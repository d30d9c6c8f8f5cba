import { firstOfMonth, type CalendarDate } from '@phaseleaf/astro';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { usePicker } from '@/components/forms/usePicker';
import { Icon, Tappable, Text } from '@/components/ui';
import { useClock } from '@/contexts/ClockContext';
import { space } from '@/theme';

/** On a narrower screen a long month would wrap as a title, and move the grid as one swipes. */
const TITLE_WIDTH = 375;

type Props = { month: CalendarDate; onPick: (month: CalendarDate) => void };

export function MonthTitle({ month, onPick }: Props) {
    const { t } = useTranslation();
    const { today, format } = useClock();
    const variant = useWindowDimensions().width < TITLE_WIDTH ? 'heading' : 'title';
    const { open, picker } = usePicker({
        mode: 'date',
        title: t('month.goTo'),
        value: month === firstOfMonth(today) ? today : month,
        onPick: (date) => onPick(firstOfMonth(date)),
    });

    return (
        <>
            <Tappable
                aria-label={`${t('month.goTo')}, ${format.month(month)}`}
                onPress={open}
                style={styles.title}
            >
                <Text variant={variant} centered maxFontSizeMultiplier={1.4} style={styles.text}>
                    {format.month(month)}
                </Text>
                <Icon name="chevron-down" />
            </Tappable>
            {picker}
        </>
    );
}

const styles = StyleSheet.create({
    title: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.xs,
        paddingHorizontal: space.xs,
    },
    text: { flexShrink: 1 },
});
