import type { CalendarDate } from '@phaseleaf/astro';
import { router } from 'expo-router';
import { useShowDay } from '@/contexts/PadContext';

/** Returns a function that opens a day's sheet from any screen. */
export function useOpenDay() {
    const show = useShowDay();

    return (date: CalendarDate) => {
        show(date);
        if (router.canDismiss()) router.dismissTo('/');
        else router.navigate('/');
    };
}
