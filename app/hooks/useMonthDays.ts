import { addMonths, type CalendarDate } from '@phaseleaf/astro';
import { useEffect } from 'react';
import { useClock } from '@/contexts/ClockContext';
import { useMoon } from '@/contexts/MoonContext';
import { monthDays } from '@/services/month/monthGrid';
import { useAgendaSources } from './useAgendaSources';

const DRAW_FIRST_MS = 100;

export function useMonthDays(month: CalendarDate) {
    const { zone } = useClock();
    const moon = useMoon();

    // Beyond the cache a month of moons takes longer than a frame, so the next step's are readied.
    useEffect(() => {
        const timer = setTimeout(
            () => moon.events(addMonths(month, -1), addMonths(month, 3)),
            DRAW_FIRST_MS,
        );
        return () => clearTimeout(timer);
    }, [moon, month]);

    return monthDays(month, zone, moon, useAgendaSources(month));
}
