import { DAY_MS } from '@phaseleaf/astro';
import { isSameText } from '../entries/entry';
import { isSameSpan, momentsOf, type Span } from '../entries/span';
import type { PhoneCalendar, PhoneEvent } from '../ports/phoneCalendar';
import type { Link } from './links';
import { markedEntryId } from './marker';

/** How far from now we look for an event whose id and time have both changed. */
export const SEARCH_REACH_MS = 366 * DAY_MS;

export type EventFinder = ReturnType<typeof createEventFinder>;

/** Finds the events that we created. Make one for each sync: it reads the whole reach only once. */
export function createEventFinder(calendar: PhoneCalendar, zone: string) {
    let wholeReach: Promise<PhoneEvent[]> | undefined;

    function eventsInReach() {
        const [from, to] = [Date.now() - SEARCH_REACH_MS, Date.now() + SEARCH_REACH_MS];
        wholeReach ??= calendar.eventsBetween(new Date(from), new Date(to), zone);
        return wholeReach;
    }

    function eventsAround(span: Span) {
        const { from, to } = momentsOf(span, zone);
        const dayBefore = new Date(from.getTime() - DAY_MS);
        return calendar.eventsBetween(dayBefore, new Date(to.getTime() + DAY_MS), zone);
    }

    async function byMarker(entryId: string, span: Span) {
        const startOf = (event: PhoneEvent) => momentsOf(event.span, zone).from.getTime();
        const earliestIn = (events: PhoneEvent[]) =>
            events
                .filter((event) => markedEntryId(event) === entryId)
                .sort((a, b) => startOf(a) - startOf(b))
                .at(0);
        return earliestIn(await eventsAround(span)) ?? earliestIn(await eventsInReach());
    }

    /** Of a series it gives the first occurrence. */
    return async function findEvent(
        entryId: string,
        link: Link | undefined,
        entrySpan: Span | undefined,
    ) {
        const byId = link?.eventId ? await calendar.findEvent(link.eventId, zone) : null;
        // Looked up by id, a series has no end on Android.
        if (link && byId && isOurs(byId, link))
            return byId.recurring ? byMarker(entryId, byId.span) : byId;

        const span = link?.lastSeen?.span ?? entrySpan;
        return span && byMarker(entryId, span);
    };
}

/** The id alone proves nothing. With its marker typed over, the title and time must match too. */
export function isOurs(event: PhoneEvent, { id, eventId, lastSeen }: Link): boolean {
    if (event.id !== eventId || !lastSeen) return false;
    const markedId = markedEntryId(event);
    if (markedId) return markedId === id;
    return isSameText(event.title, lastSeen.title) && isSameSpan(event.span, lastSeen.span);
}
