import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useClock } from '@/contexts/ClockContext';
import type { FeaturedMoon } from '@/services/moon/featuredMoon';

/** The props of anything that opens a moon, with a hint that says which moon it is. */
export function useMoonLink({ lunation, date }: FeaturedMoon) {
    const { t } = useTranslation();
    const { format } = useClock();

    return {
        onPress: () => router.navigate(`/moon/${lunation.id}`),
        accessibilityHint: t(`day.opens.${lunation.kind}`, { day: format.day(date) }),
    };
}
