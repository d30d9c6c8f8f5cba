import {
    addDays,
    localDate,
    quartersAfter,
    startOfDay,
    type CalendarDate,
    type Lunation,
} from '@phaseleaf/astro';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Section, Tappable, Text } from '@/components/ui';
import { useClock } from '@/contexts/ClockContext';
import { useMoon } from '@/contexts/MoonContext';
import { useOpenDay } from '@/hooks/useOpenDay';
import { QUARTER_LIGHT } from '@/services/moon/moonShape';
import { space } from '@/theme';
import { MoonGlyph } from './MoonGlyph';

const SHOWN = 4;
const LONGEST_CYCLE_DAYS = 31;

/** `seenFrom` is the sheet that led here. Without one, the phases follow both today and the moon. */
type Props = { lunation: Lunation; seenFrom?: CalendarDate };

export function ComingPhases({ lunation, seenFrom }: Props) {
    const { t } = useTranslation();
    const { zone, today, format } = useClock();
    const moon = useMoon();
    const openDay = useOpenDay();

    const moonDate = localDate(lunation.moment, zone);
    const firstDate = addDays(seenFrom ?? (moonDate > today ? moonDate : today), 1);
    const events = moon.events(firstDate, addDays(firstDate, LONGEST_CYCLE_DAYS));
    const phases = quartersAfter(startOfDay(firstDate, zone), events)
        .slice(0, SHOWN)
        .map(({ name, moment }) => ({ name, date: localDate(moment, zone) }));

    return (
        <Section title={t('moon.comingUp')}>
            <View style={styles.phases}>
                {phases.map(({ name, date }) => (
                    <Tappable
                        key={date}
                        aria-label={`${t(`phase.${name}`)}, ${format.day(date)}`}
                        onPress={() => openDay(date)}
                        style={styles.phase}
                    >
                        <MoonGlyph light={QUARTER_LIGHT[name]} size={32} />
                        <Text variant="strong" style={styles.date}>
                            {format.shortDate(date)}
                        </Text>
                        <Text variant="tab" color="muted">
                            {t(`phase.${name}`)}
                        </Text>
                    </Tappable>
                ))}
            </View>
        </Section>
    );
}

const styles = StyleSheet.create({
    phases: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
    phase: { flexGrow: 1, alignItems: 'center', paddingVertical: space.xs },
    date: { marginTop: space.xs },
});
