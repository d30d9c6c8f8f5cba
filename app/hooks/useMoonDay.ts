import type { CalendarDate } from '@phaseleaf/astro';
import { useClock } from '@/contexts/ClockContext';
import { useMoon } from '@/contexts/MoonContext';
import { featuredMoonOn } from '@/services/moon/featuredMoon';

export function useMoonDay(date: CalendarDate) {
    const { zone } = useClock();
    const moon = useMoon();

    return { day: moon.day(date, zone), featured: featuredMoonOn(date, zone, moon) };
}
