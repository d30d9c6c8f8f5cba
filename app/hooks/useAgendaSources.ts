import type { CalendarDate } from '@phaseleaf/astro';
import { useEffect } from 'react';
import { useDiary } from '@/contexts/DiaryContext';
import type { AgendaSources } from '@/services/agenda/agenda';
import { useObservable } from './useObservable';
import { usePreference } from './usePreference';

/** What `agendaOn` needs for the days of the month that starts on `month`. */
export function useAgendaSources(month: CalendarDate): AgendaSources {
    const { entries, links, calendarView } = useDiary();
    const [showPhoneEvents] = usePreference('showPhoneEvents');
    const monthEvents = useObservable(calendarView).events[month];

    useEffect(() => {
        if (showPhoneEvents) return calendarView.watch(month);
    }, [calendarView, month, showPhoneEvents]);

    return {
        entries: useObservable(entries),
        links: useObservable(links),
        phoneEvents: showPhoneEvents && monthEvents ? monthEvents : [],
    };
}
