import { addDays, localDate, quartersAfter, type Lunation } from '@phaseleaf/astro';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Section, Tappable, Text } from '@/components/ui';
import { useClock, useNow } from '@/contexts/ClockContext';
import { useMoon } from '@/contexts/MoonContext';
import { useOpenDay } from '@/hooks/useOpenDay';
import { QUARTER_LIGHT } from '@/services/moon/moonShape';
import { space } from '@/theme';
import { MoonGlyph } from './MoonGlyph';

const SHOWN = 4;
const LONGEST_CYCLE_DAYS = 31;

/** With less width than this for each unit of text size, the phases go two to a row. */
const ONE_ROW_WIDTH = 310;

type Props = { lunation: Lunation };

/** The phases that follow both this moon and the present moment. */
export function ComingPhases({ lunation }: Props) {
    const { t } = useTranslation();
    const { zone, format } = useClock();
    const now = useNow();
    const moon = useMoon();
    const openDay = useOpenDay();
    const { width, fontScale } = useWindowDimensions();
    const isInPairs = width / fontScale < ONE_ROW_WIDTH;

    const after = lunation.moment > now ? lunation.moment : now;
    const firstDate = localDate(after, zone);
    const events = moon.events(firstDate, addDays(firstDate, LONGEST_CYCLE_DAYS));
    const phases = quartersAfter(after, events)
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
                        style={[styles.phase, isInPairs && styles.paired]}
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
    paired: { flexBasis: '40%' },
    date: { marginTop: space.xs },
});
