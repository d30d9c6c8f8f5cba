// Which entries a sync looks at. All others wait until their day is shown.
import type { CalendarDate } from '@phaseleaf/astro';
import { contentOf, isSameContent, type Appointment, type Entry } from '../entries/entry';
import { entriesOn } from '../entries/entryStore';
import type { Records } from '../storage/recordStore';
import { awaitsEvent, isCalendarGone, isPlaced, linksToEvent, type Link } from './links';
import { markerIn } from './marker';
import { likeness } from './recognise';
import type { SyncContext } from './syncContext';

const isAppointment = (entry: Entry | undefined) => entry?.type === 'appointment';

/** The entries that became, stopped being, or changed as appointments between two snapshots. */
export function changedBetween(before: Records<Entry>, after: Records<Entry>): string[] {
    const isMissingFrom = (other: Records<Entry>) => (entry: Entry) => {
        const same = other.byId(entry.id);
        if (same === entry || !isAppointment(entry)) return false;
        return !isAppointment(same) || !isSameContent(same, entry);
    };
    const changed = [
        ...after.all().filter(isMissingFrom(before)),
        ...before.all().filter(isMissingFrom(after)),
    ];
    return [...new Set(changed.map(({ id }) => id))];
}

export function upcomingAppointments({ entries, today }: SyncContext): Appointment[] {
    const now = new Date().toISOString();
    return entries
        .get()
        .all()
        .filter(isAppointment)
        .filter(({ span }) => (span.allDay ? span.last >= today : span.end > now));
}

/** The entries that are known to be out of step without a look at any event. */
export function outOfStep(context: SyncContext, upcoming: Appointment[]): string[] {
    const { calendars, target } = context;
    const [entries, links] = [context.entries.get(), context.links.get()];

    function isOutOfStep(link: Link): boolean {
        const entry = entries.byId(link.id);
        if (!isAppointment(entry)) return true;
        if (awaitsEvent(link.state)) return target !== undefined;
        if (!isPlaced(link)) return false;
        return isCalendarGone(link, calendars) || !isSameContent(entry, link.lastSeen);
    }

    // These were imported, or made while access was off. Past ones are not worth an event.
    const unlinked = target ? upcoming.filter(({ id }) => !links.byId(id)) : [];
    return [...links.all().filter(isOutOfStep), ...unlinked].map(({ id }) => id);
}

export function linkedOn(dates: CalendarDate[], { entries, links, zone }: SyncContext): string[] {
    return dates
        .flatMap((date) => entriesOn(entries.get(), date, zone))
        .map(({ id }) => id)
        .filter((id) => links.get().byId(id));
}

/** The entries that the events read so far may belong to, wherever those entries are. */
export function ownersOfEventsRead({ entries, links, reader }: SyncContext): string[] {
    return reader.events().flatMap((event) => {
        const id = markerIn(event.notes)?.id;
        if (!id) return linksToEvent(links.get(), event.id).map((link) => link.id);
        const entry = entries.get().byId(id);
        const isAlike = isAppointment(entry) && likeness(event, contentOf(entry)) > 0;
        return links.get().byId(id) || isAlike ? [id] : [];
    });
}
