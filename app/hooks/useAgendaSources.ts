import type { CalendarDate } from '@phaseleaf/astro';
import { useDiary } from '@/contexts/DiaryContext';
import type { AgendaSources } from '@/services/agenda/agenda';
import { useCalendarMonth } from './useCalendar';
import { useObservable } from './useObservable';

/** What `agendaOn` needs for the days of the month that starts on `month`. */
export function useAgendaSources(month: CalendarDate): AgendaSources {
    const { entries } = useDiary();
    return { entries: useObservable(entries), calendarDays: useCalendarMonth(month) };
}
