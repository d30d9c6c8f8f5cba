import { isSameContent, isSameText, type Content } from '../entries/entry';
import { isSameSpan } from '../entries/span';
import type { PhoneEvent } from '../ports/phoneCalendar';
import { contentIn, isPlaced, type KnownLink } from './links';
import { markerIn } from './marker';

export type Recognised = {
    /** The entry's event. */
    event?: PhoneEvent;
    /** A second event for the entry, which another phone made before it could see the first. */
    twin?: PhoneEvent;
    /** The events that the user made by duplicating either. They are never ours. */
    copyIds: string[];
};

const SAME_TITLE_AND_TIME = 2;

/** How many of title and time the event shares with `content`. */
export function likeness(event: PhoneEvent, { title, span }: Content): number {
    return Number(isSameText(event.title, title)) + Number(isSameSpan(event.span, span));
}

/** An id can come to name a stranger's event, so the marker, title or time has to agree with it. */
export function isFoundById(event: PhoneEvent, link: KnownLink): boolean {
    if (!isPlaced(link) || event.id !== link.eventId) return false;
    const marker = markerIn(event.notes);
    return marker ? marker.id === link.id : likeness(event, link.lastSeen) > 0;
}

/** Tells which of `candidates` belong to the link's entry. */
export function recognise(link: KnownLink, candidates: PhoneEvent[]): Recognised {
    const marked = candidates
        .map((event) => ({
            event,
            ...markerIn(event.notes),
            alike: likeness(event, link.lastSeen),
        }))
        .filter(({ id }) => id === link.id)
        // A copy that was never made into another appointment can take the place of its original.
        .filter(
            ({ event, alike }) => alike === SAME_TITLE_AND_TIME || !link.copyIds.includes(event.id),
        )
        .sort((a, b) => b.alike - a.alike);

    const own =
        candidates.find((event) => isFoundById(event, link)) ??
        marked.find(({ event, tag }) => tag === link.tag && canBeOriginal(event, link))?.event ??
        candidates.find((event) => hasLostIdAndMarker(event, link));
    const ownTag = marked.find(({ event }) => event === own)?.tag ?? link.tag;
    const other = marked.find(({ event, tag }) => tag !== ownTag && event.id !== own?.id);

    const copyIds = marked
        .filter(({ tag }) => tag === ownTag || tag === other?.tag)
        .map(({ event }) => event.id)
        .filter((id) => id !== own?.id && id !== other?.event.id);

    if (!own) return { event: other?.event, copyIds };
    return { event: own, twin: own.recurring ? undefined : other?.event, copyIds };
}

/** A copy has the same marker, so under a new id more than the marker has to agree. */
function canBeOriginal(event: PhoneEvent, link: KnownLink): boolean {
    if (link.state === 'removed') return isSameSpan(event.span, link.lastSeen.span);
    const isJustWritten = link.state === 'sending' && link.copyIds.length === 0;
    return isJustWritten || likeness(event, link.lastSeen) > 0;
}

/** On a calendar that cuts or empties notes, all else about the event has to be the same. */
function hasLostIdAndMarker(event: PhoneEvent, link: KnownLink): boolean {
    if (markerIn(event.notes) || !isSameContent(contentIn(event, link), link.lastSeen))
        return false;
    if (event.notes.trim() !== '') return true;
    // Most events have no notes, so that is a sign only where ours were seen to be emptied.
    return link.unmarkedNotes === '' && isPlaced(link) && link.calendarId === event.calendarId;
}
