import { addDays, lunationOnOrBefore, type CalendarDate } from '@phaseleaf/astro';
import { router } from 'expo-router';
import { useClock } from '@/contexts/ClockContext';
import { useMoon } from '@/contexts/MoonContext';

const LONGEST_HALF_CYCLE_DAYS = 17;

export function useMoonDay(date: CalendarDate) {
    const { zone } = useClock();
    const moon = useMoon();

    /** Opens the latest new or full moon on or before this day. */
    function openMoon() {
        const events = moon.events(addDays(date, -LONGEST_HALF_CYCLE_DAYS), date);
        const { id } = lunationOnOrBefore(date, zone, events);
        router.navigate({ pathname: '/moon/[id]', params: { id, from: date } });
    }

    return { day: moon.day(date, zone), openMoon };
}
