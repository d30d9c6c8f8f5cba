import { datesBetween, type CalendarDate } from '@phaseleaf/astro';
import { replaceEqualDeep } from '@tanstack/react-query';
import type { Permission } from '../ports/permission';
import type { CalendarInfo } from '../ports/phoneCalendar';
import { createObservable } from '../state/observable';
import { EMPTY_DAY, type CalendarDay } from './calendarDay';
import type { DateRange } from './dateRanges';

export type CalendarDays = Partial<Record<CalendarDate, CalendarDay>>;

type View = { permission: Permission; calendars: CalendarInfo[]; days: CalendarDays };

export type CalendarView = ReturnType<typeof createCalendarView>;

/**
 * What the screens show of the phone's calendar, and which days they are looking at. Each part
 * stays the same object until it changes, so that a sync redraws only what it has to.
 */
export function createCalendarView() {
    const view = createObservable<View>({ permission: 'unasked', calendars: [], days: {} });
    const watched = new Set<DateRange>();
    const freshDates = new Set<CalendarDate>();

    function publish(changes: Partial<View>) {
        const next = replaceEqualDeep(view.get(), { ...view.get(), ...changes });
        if (next !== view.get()) view.set(next);
    }

    return {
        get: view.get,
        subscribe: view.subscribe,

        setAccess(permission: Permission, calendars: CalendarInfo[]) {
            const days = permission === 'granted' ? view.get().days : {};
            publish({ permission, calendars, days });
        },

        setDays(read: Record<CalendarDate, CalendarDay>) {
            const days = { ...view.get().days };
            for (const [date, day] of Object.entries(read)) {
                days[date] = replaceEqualDeep(days[date] ?? EMPTY_DAY, day);
                freshDates.add(date);
            }
            publish({ days });
        },

        /** Returns a function that stops watching. */
        watch(range: DateRange): () => void {
            watched.add(range);
            return () => void watched.delete(range);
        },

        /** Each day goes on showing what it has until it is read again. */
        markStale: () => freshDates.clear(),

        /** The days that are being looked at and have to be read. */
        staleDates(): CalendarDate[] {
            const dates = new Set(
                [...watched].flatMap(({ first, last }) => datesBetween(first, last)),
            );
            return [...dates].filter((date) => !freshDates.has(date));
        },
    };
}
