import { addDays, addMonths, type CalendarDate } from '@phaseleaf/astro';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiary } from '@/contexts/DiaryContext';
import { useShowNotice } from '@/contexts/NoticeContext';
import { EMPTY_DAY, type CalendarDay } from '@/services/calendar/calendarDay';
import type { CalendarDays } from '@/services/calendar/calendarView';
import { NO_CHOICES, targetAmong } from '@/services/calendar/choices';
import { removedLinks } from '@/services/calendar/links';
import type { SyncOutcome } from '@/services/calendar/syncContext';
import { useObservable } from './useObservable';
import { useSelector } from './useSelector';

/** Brings the day in step with the phone's calendar, and gives what that adds to it. */
export function useCalendarDay(date: CalendarDate): CalendarDay {
    const { calendarSync, calendarView } = useDiary();

    useEffect(() => calendarSync.watch({ first: date, last: date }), [calendarSync, date]);

    return useSelector(calendarView, ({ days }) => days[date] ?? EMPTY_DAY);
}

/** The same for the month that starts on `month`, which is read only while its screen is in front. */
export function useCalendarMonth(month: CalendarDate): CalendarDays {
    const { calendarSync, calendarView } = useDiary();

    useFocusEffect(
        useCallback(
            () => calendarSync.watch({ first: month, last: addDays(addMonths(month, 1), -1) }),
            [calendarSync, month],
        ),
    );

    return useSelector(calendarView, ({ days }) => days);
}

export function useCalendars() {
    const { calendarView, calendarChoices } = useDiary();
    const permission = useSelector(calendarView, (view) => view.permission);
    const calendars = useSelector(calendarView, (view) => view.calendars);
    const choices = useObservable(calendarChoices) ?? NO_CHOICES;

    return { permission, calendars, choices, target: targetAmong(calendars, choices) };
}

export function useLinkState(entryId: string) {
    return useSelector(useDiary().links, (links) => links.byId(entryId)?.state);
}

export function useHasLostCalendar(entryIds: string[]): boolean {
    return useSelector(useDiary().links, (links) =>
        entryIds.some((id) => links.byId(id)?.state === 'calendarGone'),
    );
}

/** The appointments that the user called off by deleting their event. They get no reminder. */
export function useRemovedFromCalendar(): readonly { id: string }[] {
    return useSelector(useDiary().links, removedLinks);
}

/** Returns a function that tells the user when their change has not reached the phone's calendar. */
export function useReportSync(action: 'save' | 'delete') {
    const { t } = useTranslation();
    const showNotice = useShowNotice();

    return (outcome: SyncOutcome) => {
        if (outcome === 'done') return;
        const isPutOff = action === 'delete' && outcome !== 'recurring';
        showNotice(t(`calendar.notice.${isPutOff ? 'deleteLater' : outcome}`));
    };
}
