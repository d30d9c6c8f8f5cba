import type { CalendarDate } from '@phaseleaf/astro';
import type { NamedEvent } from '../calendar/calendarView';
import { isOurs } from '../calendar/eventFinder';
import type { Link } from '../calendar/links';
import { markedEntryId } from '../calendar/marker';
import { spanOf, type Entry } from '../entries/entry';
import { entriesOn } from '../entries/entryStore';
import { isSameSpan, spansTouching } from '../entries/span';
import type { Records } from '../storage/recordStore';

/** One line of a sheet: an entry of ours, or another event from the phone's calendar. */
export type AgendaItem =
    | { source: 'app'; entry: Entry; removedFromCalendar: boolean }
    | { source: 'phone'; event: NamedEvent };

export type AgendaSources = {
    entries: Records<Entry>;
    links: Records<Link>;
    phoneEvents: NamedEvent[];
};

/** All-day items, then timed ones by their start, then notes in the order they were added. */
export function agendaOn(date: CalendarDate, zone: string, sources: AgendaSources): AgendaItem[] {
    const touchesDate = spansTouching(date, zone);
    const own = entriesOn(sources.entries, date, zone).map((entry): AgendaItem => ({
        source: 'app',
        entry,
        removedFromCalendar: sources.links.byId(entry.id)?.state === 'removed',
    }));
    const others = sources.phoneEvents
        .filter((event) => touchesDate(event.span) && !mirrorsAnEntry(event, sources))
        .map((event): AgendaItem => ({ source: 'phone', event }));

    return [...own, ...others].sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1));
}

function mirrorsAnEntry(event: NamedEvent, { entries, links }: AgendaSources): boolean {
    const id = markedEntryId(event);
    if (!id) return false;
    const [entry, link] = [entries.byId(id), links.byId(id)];
    if (entry && isSameSpan(event.span, spanOf(entry))) return true;
    // A copy of our event, or a later occurrence of it, is the user's own and is listed.
    return link !== undefined && !event.recurring && isOurs(event, link);
}

function sortKey(plan: AgendaItem): string {
    const item = plan.source === 'app' ? plan.entry : plan.event;
    const tieBreak = `${'createdAt' in item ? item.createdAt : item.title} ${item.id}`;
    if (!('span' in item)) return `3 ${tieBreak}`;
    return item.span.allDay ? `1 ${tieBreak}` : `2 ${item.span.start} ${tieBreak}`;
}
