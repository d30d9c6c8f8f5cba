import type { CalendarDate } from '@phaseleaf/astro';
import { EMPTY_DAY, withCalendar, type NamedEvent } from '../calendar/calendarDay';
import type { CalendarDays } from '../calendar/calendarView';
import type { Entry } from '../entries/entry';
import { entriesOn } from '../entries/entryStore';
import type { Records } from '../storage/recordStore';

/** One line of a sheet: an entry of ours, or another event from the phone's calendar. */
export type AgendaItem = { source: 'app'; entry: Entry } | { source: 'phone'; event: NamedEvent };

export type AgendaSources = { entries: Records<Entry>; calendarDays: CalendarDays };

/** All-day items, then timed ones by their start, then notes in the order they were added. */
export function agendaOn(date: CalendarDate, zone: string, sources: AgendaSources): AgendaItem[] {
    const { entries, events } = withCalendar(
        entriesOn(sources.entries, date, zone),
        sources.calendarDays[date] ?? EMPTY_DAY,
    );
    const own = entries.map((entry): AgendaItem => ({ source: 'app', entry }));
    const others = events.map((event): AgendaItem => ({ source: 'phone', event }));

    return [...own, ...others].sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1));
}

function sortKey(plan: AgendaItem): string {
    const item = plan.source === 'app' ? plan.entry : plan.event;
    const tieBreak = `${'createdAt' in item ? item.createdAt : item.title} ${item.id}`;
    if (!('span' in item)) return `3 ${tieBreak}`;
    return item.span.allDay ? `1 ${tieBreak}` : `2 ${item.span.start} ${tieBreak}`;
}
