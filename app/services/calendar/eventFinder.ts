import { DAY_MS } from '@phaseleaf/astro';
import { isSameText } from '../entries/entry';
import { isSameSpan, momentsOf, type Span } from '../entries/span';
import type { Link } from './links';
import { markedEntryId } from './marker';
import type { PhoneCalendar, PhoneEvent } from './phoneCalendar';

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

    async function byMarker(entryId: string, span: Span): Promise<PhoneEvent | undefined> {
        const isMarked = (event: PhoneEvent) => markedEntryId(event) === entryId;
        return (await eventsAround(span)).find(isMarked) ?? (await eventsInReach()).find(isMarked);
    }

    async function byLink(link: Link): Promise<PhoneEvent | undefined> {
        const event = link.eventId === null ? null : await calendar.findEvent(link.eventId, zone);
        return event && isOurs(event, link) ? event : byMarker(link.id, link.lastSeen.span);
    }

    return { byMarker, byLink };
}

/** The id alone proves nothing. With its marker typed over, the title and time must match too. */
export function isOurs(event: PhoneEvent, { id, eventId, lastSeen }: Link): boolean {
    if (event.id !== eventId) return false;
    const markedId = markedEntryId(event);
    if (markedId) return markedId === id;
    return isSameText(event.title, lastSeen.title) && isSameSpan(event.span, lastSeen.span);
}
