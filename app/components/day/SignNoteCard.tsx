import type { MoonDay } from '@phaseleaf/astro';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CarriedLine } from '@/components/moon/CarriedLine';
import { FeaturedMoonLine } from '@/components/moon/FeaturedMoonLine';
import { Card, Text } from '@/components/ui';
import { SIGN_WORDS } from '@/content/signWords';
import { useClock, useNow } from '@/contexts/ClockContext';
import { useMoonLink } from '@/hooks/useMoonLink';
import { useCarriedLine } from '@/hooks/useSheetReflection';
import { signNoteFor } from '@/services/moon/dayTexts';
import type { FeaturedMoon } from '@/services/moon/featuredMoon';
import { space } from '@/theme';

type Props = { day: MoonDay; featured: FeaturedMoon };

export function SignNoteCard({ day, featured }: Props) {
    const moonLink = useMoonLink(featured);
    const line = useCarriedLine(featured);

    return (
        <Card variant="inset" {...moonLink} style={styles.card}>
            <SignLabel day={day} />
            <Text>{signNoteFor(day)}</Text>
            {line !== '' && <CarriedLine text={line} />}
            {(line === '' || featured.when === 'tomorrow') && (
                <FeaturedMoonLine featured={featured} />
            )}
        </Card>
    );
}

function SignLabel({ day }: { day: MoonDay }) {
    const { t } = useTranslation();
    const { today, format } = useClock();
    const now = useNow();
    // The space does not break, so that the two words wrap together.
    const words = SIGN_WORDS[day.moonSign].join(',\u00a0');

    /** The two words follow the note's sign. Today's label also names the sign that Sky shows. */
    function label() {
        if (!day.signChange) return t('day.sign.allDay', { sign: day.moonSign, words });
        const { previousSign, sign, moment } = day.signChange;
        const change = { previousSign, sign, words, time: format.timeOf(moment) };
        if (day.moonSign === previousSign) return t('day.sign.leaves', change);
        const isStillToCome = day.date === today && now < moment;
        return t(isStillToCome ? 'day.sign.willArrive' : 'day.sign.arrives', change);
    }

    return (
        <Text variant="label" color="lavender">
            {label()}
        </Text>
    );
}

const styles = StyleSheet.create({
    // Tighter than other cards, to leave room for three entries below it.
    card: { paddingVertical: space.sm + 2 },
});
