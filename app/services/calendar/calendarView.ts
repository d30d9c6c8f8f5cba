import { addDays, addMonths, type CalendarDate } from '@phaseleaf/astro';
import type { Permission } from '../ports/permission';
import type { PhoneCalendar, PhoneEvent } from '../ports/phoneCalendar';
import { createObservable } from '../state/observable';
import { createQueue } from '../state/queue';

export type NamedEvent = PhoneEvent & { calendarName: string };

type CalendarView = {
    permission: Permission;
    /** The name of the calendar that new appointments go to. */
    defaultName: string | null;
    /** By the first day of their month. */
    events: Partial<Record<CalendarDate, NamedEvent[]>>;
};

/** What the screens show of the phone's calendar, read a month at a time. */
export function createCalendarView(calendar: PhoneCalendar, zone: () => string) {
    const view = createObservable<CalendarView>({
        permission: 'unasked',
        defaultName: null,
        events: {},
    });
    const watchers = new Set<{ month: CalendarDate }>();
    const enqueue = createQueue();

    async function readMonth(month: CalendarDate): Promise<NamedEvent[]> {
        // A day more at each end covers the month in any zone.
        const from = new Date(addDays(month, -1));
        const to = new Date(addDays(addMonths(month, 1), 1));
        const calendars = await calendar.calendars();
        return (await calendar.eventsBetween(from, to, zone())).flatMap((event) => {
            const home = calendars.find(({ id }) => id === event.calendarId);
            return home?.visible ? [{ ...event, calendarName: home.name }] : [];
        });
    }

    async function readAll() {
        const permission = await calendar.permission();
        if (permission !== 'granted')
            return view.set({ permission, defaultName: null, events: {} });

        view.set({ ...view.get(), permission });
        const events: CalendarView['events'] = {};
        for (const { month } of watchers) events[month] ??= await readMonth(month);
        const defaultName = (await calendar.defaultCalendar())?.name ?? null;
        view.set({ permission, defaultName, events });
    }

    async function readIfMissing(month: CalendarDate) {
        const { permission, events } = view.get();
        if (permission !== 'granted' || events[month]) return;
        view.set({ ...view.get(), events: { ...events, [month]: await readMonth(month) } });
    }

    // After a failed read the sheet keeps what it showed, and the next refresh tries again.
    const keepLastView = () => {};

    return {
        get: view.get,
        subscribe: view.subscribe,
        refresh: () => enqueue(readAll).catch(keepLastView),
        /** Keeps a month's events in the view until the returned function is called. */
        watch(month: CalendarDate): () => void {
            const watcher = { month };
            watchers.add(watcher);
            enqueue(() => readIfMissing(month)).catch(keepLastView);
            return () => void watchers.delete(watcher);
        },
    };
}
