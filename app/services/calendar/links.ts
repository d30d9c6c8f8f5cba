import { z } from 'zod';
import {
    contentOf,
    contentSchema,
    isSameContent,
    type Content,
    type Entry,
} from '../entries/entry';
import type { CalendarInfo, PhoneEvent } from '../ports/phoneCalendar';
import type { StorageServices } from '../services';
import { userKey } from '../storage/keys';
import { createRecordStore, type Records, type RecordStore } from '../storage/recordStore';
import { linkToVersion2 } from '../storage/upgrades/linkToVersion2';
import { markerIn, newTag } from './marker';
import { detailsIn } from './notes';

/** What it takes to recognise an entry's event, and to tell what has changed in it. */
const known = {
    /** With `tag`, the marker in the event's notes. */
    id: z.uuid(),
    tag: z.string(),
    /** What the event held when we last read it or wrote it. */
    lastSeen: contentSchema,
    /** What it held before its first change, and so what a twin of it started from. */
    firstSeen: contentSchema.nullable(),
    /** Its notes as they last came back without the marker. */
    unmarkedNotes: z.string().nullable(),
    /** The events that the user made by duplicating it. */
    copyIds: z.array(z.string()),
};

/** The first release did not store the calendar, so it is null until the event is next read. */
const place = { eventId: z.string(), calendarId: z.string().nullable() };

const linkSchema = z.discriminatedUnion('state', [
    // The entry was made on this phone, and no event has been written for it.
    z.object({ state: z.literal('new'), id: known.id }),
    // The entry is to have an event, and another phone may have made one already.
    z.object({ state: z.literal('wanted'), ...known }),
    // We have begun to write its event, which may exist although we have had no answer.
    z.object({ state: z.literal('sending'), ...known }),
    z.object({ state: z.literal('linked'), ...known, ...place }),
    // An import has changed the entry since we last read its event.
    z.object({ state: z.literal('imported'), ...known, ...place }),
    // The user made the event repeat in the calendar. We read it, but never write or delete it.
    z.object({ state: z.literal('recurring'), ...known, ...place }),
    // The user deleted the event in the calendar.
    z.object({ state: z.literal('removed'), ...known }),
    // The event's whole calendar left the phone, which calls no appointment off.
    z.object({ state: z.literal('calendarGone'), ...known }),
]);

/** Ties the entry with the same id to its event. It outlives a deleted entry until the event goes. */
export type Link = z.infer<typeof linkSchema>;

export type KnownLink = Exclude<Link, { state: 'new' }>;
export type PlacedLink = Extract<Link, { eventId: string }>;
export type LinkStore = RecordStore<Link>;

export const LINKS = 'link';

export function createLinkStore(services: StorageServices, storageId: string): LinkStore {
    return createRecordStore(services, {
        name: userKey(storageId, LINKS),
        format: { schema: linkSchema, upgrades: [linkToVersion2] },
        groupsOf(link) {
            if (isPlaced(link)) return [`event:${link.eventId}`];
            return link.state === 'removed' ? ['removed'] : [];
        },
    });
}

export const linksToEvent = (links: Records<Link>, id: string) => links.inGroup(`event:${id}`);

export const removedLinks = (links: Records<Link>) => links.inGroup('removed');

export function linksWithoutCalendar(links: Records<Link>): Link[] {
    return links.all().filter(({ state }) => state === 'calendarGone');
}

export function isPlaced(link: Link | undefined): link is PlacedLink {
    return link?.state === 'linked' || link?.state === 'imported' || link?.state === 'recurring';
}

export function awaitsEvent(state: Link['state']) {
    return state === 'new' || state === 'wanted' || state === 'sending';
}

export function isCalendarGone({ calendarId }: PlacedLink, calendars: CalendarInfo[]): boolean {
    return !calendars.some(({ id, writable }) => (calendarId ? id === calendarId : writable));
}

export function wantedLink(entry: Entry): KnownLink {
    return {
        state: 'wanted',
        id: entry.id,
        tag: newTag(),
        lastSeen: contentOf(entry),
        firstSeen: null,
        unmarkedNotes: null,
        copyIds: [],
    };
}

export function contentIn({ title, notes, span }: PhoneEvent, link: KnownLink): Content {
    return { title, body: detailsIn(notes, link.id, link.lastSeen.body), span };
}

/** The link once it has been tied to `event`, as that is now. */
export function linkedTo(event: PhoneEvent, link: KnownLink): PlacedLink {
    const lastSeen = contentIn(event, link);
    const hasChanged = !isSameContent(lastSeen, link.lastSeen);
    return {
        ...link,
        state: event.recurring ? 'recurring' : 'linked',
        eventId: event.id,
        calendarId: event.calendarId,
        tag: markerIn(event.notes)?.tag ?? link.tag,
        lastSeen,
        firstSeen: link.firstSeen ?? (hasChanged ? link.lastSeen : null),
    };
}

/** The link once the user has asked for its event to be put back. */
export function toPutBack(link: Link | undefined): Link | undefined {
    // The tag stays, so that a copy of the deleted event still counts as the user's own.
    if (link?.state === 'removed') return { ...link, state: 'wanted' };
    // The tag changes, so that the earlier event counts as a twin if its calendar returns.
    if (link?.state === 'calendarGone') return { ...link, state: 'wanted', tag: newTag() };
    return link;
}
