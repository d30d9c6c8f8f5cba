import type { CalendarDate } from '@phaseleaf/astro';
import { router, useNavigation } from 'expo-router';
import { useShowDay } from '@/contexts/ShownDayContext';

/** Returns a function that opens a day's sheet from any screen. */
export function useOpenDay() {
    const show = useShowDay();
    const navigation = useNavigation();

    return (date: CalendarDate) => {
        show(date);
        if (navigation.getState()?.type === 'tab') router.navigate('/');
        else router.dismissTo('/');
    };
}
