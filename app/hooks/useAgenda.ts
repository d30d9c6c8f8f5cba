import type { CalendarDate } from '@phaseleaf/astro';
import { useClock } from '@/contexts/ClockContext';
import { useDiary } from '@/contexts/DiaryContext';
import { agendaOf } from '@/services/agenda/agenda';
import { entriesOn } from '@/services/entries/entryStore';
import { useCalendarDay } from './useCalendar';
import { useListSelector, useSelector } from './useSelector';

/** What one sheet lists. A change to any other day does not render it again. */
export function useAgenda(date: CalendarDate) {
    const { zone } = useClock();
    const { entries } = useDiary();
    const status = useSelector(entries, (records) => records.status);
    const entriesOfDay = useListSelector(entries, (records) => entriesOn(records, date, zone));

    return { status, ...agendaOf(entriesOfDay, useCalendarDay(date)) };
}
