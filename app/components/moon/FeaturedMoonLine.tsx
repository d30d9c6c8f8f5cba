import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { useClock } from '@/contexts/ClockContext';
import { useMissedYesterday } from '@/hooks/useSheetReflection';
import type { FeaturedMoon } from '@/services/moon/featuredMoon';
import { space, type ColorName } from '@/theme';

type Props = { featured: FeaturedMoon };

/** Ends a card that opens Moon, and says which moon that will be. */
export function FeaturedMoonLine({ featured }: Props) {
    const { text, color } = useWording(featured);

    return (
        <View style={styles.line}>
            <Text variant="smallStrong" color={color} style={styles.text}>
                {text}
            </Text>
            <Icon name="chevron-right" color={color} size={14} />
        </View>
    );
}

function useWording(featured: FeaturedMoon): { text: string; color: ColorName } {
    const { t } = useTranslation();
    const { format } = useClock();
    const wasMissed = useMissedYesterday(featured);
    const { lunation, date, when } = featured;
    const phase = t(`phase.${lunation.kind}`);

    if (when === 'today' || when === 'tomorrow') {
        const time = format.timeOf(lunation.moment);
        return { text: t(`day.featured.${when}`, { phase, time }), color: 'gold' };
    }
    if (wasMissed) return { text: t(`day.missed.${lunation.kind}`), color: 'lavender' };
    return {
        text: t('day.featured.earlier', { phase, date: format.shortDate(date) }),
        color: 'muted',
    };
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
    text: { flexShrink: 1 },
});
