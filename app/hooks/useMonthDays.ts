import type { CalendarDate } from '@phaseleaf/astro';
import { useClock } from '@/contexts/ClockContext';
import { useMoon } from '@/contexts/MoonContext';
import { monthDays } from '@/services/month/monthGrid';
import { useAgendaSources } from './useAgendaSources';

export function useMonthDays(month: CalendarDate) {
    const { zone } = useClock();
    const moon = useMoon();

    return monthDays(month, zone, moon, useAgendaSources(month));
}
