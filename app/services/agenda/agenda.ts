import type { CalendarDate } from '@phaseleaf/astro';
import {
    EMPTY_DAY,
    withCalendar,
    type CalendarDay,
    type NamedEvent,
} from '../calendar/calendarDay';
import type { CalendarDays } from '../calendar/calendarView';
import type { Appointment, Entry, Note, Todo } from '../entries/entry';
import { entriesOn } from '../entries/entryStore';
import type { Records } from '../storage/recordStore';

/** An appointment of ours, or another event from the phone's calendar. */
type Scheduled = Appointment | NamedEvent;

/** What a sheet lists, in this order. */
export type Agenda = { scheduled: Scheduled[]; todos: Todo[]; notes: Note[] };

export type AgendaSources = { entries: Records<Entry>; calendarDays: CalendarDays };

export const isAppointment = (item: Scheduled): item is Appointment => 'type' in item;

/** Every line of a day's sheet. */
export function agendaOn(date: CalendarDate, zone: string, sources: AgendaSources) {
    const { scheduled, todos, notes } = agendaOf(
        entriesOn(sources.entries, date, zone),
        sources.calendarDays[date] ?? EMPTY_DAY,
    );
    return [...scheduled, ...todos, ...notes];
}

export function agendaOf(entriesOfDay: Entry[], calendarDay: CalendarDay): Agenda {
    const { entries, events } = withCalendar(entriesOfDay, calendarDay);
    const own = [...entries].sort(inOrderAdded);
    const appointments = own.filter((entry) => entry.type === 'appointment');
    return {
        scheduled: [...appointments, ...events].sort(allDayFirstThenByStart),
        todos: own.filter((entry) => entry.type === 'todo'),
        notes: own.filter((entry) => entry.type === 'note'),
    };
}

/** The id settles a tie, so that a tick never moves a line. */
export function inOrderAdded(a: Entry, b: Entry): number {
    return Date.parse(a.createdAt) - Date.parse(b.createdAt) || (a.id < b.id ? -1 : 1);
}

function allDayFirstThenByStart({ span: a }: Scheduled, { span: b }: Scheduled): number {
    if (a.allDay) return b.allDay ? 0 : -1;
    return b.allDay ? 1 : Date.parse(a.start) - Date.parse(b.start);
}
