import type { CalendarDate } from '@phaseleaf/astro';
import { useEffect } from 'react';
import { useDiary } from '@/contexts/DiaryContext';
import type { PlanSources } from '@/services/agenda/agenda';
import { useObservable } from './useObservable';
import { usePreference } from './usePreference';

/** What `plansOn` needs for the days of the month that starts on `month`. */
export function usePlanSources(month: CalendarDate): PlanSources {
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
