import { contentOf, isSameContent, spanOf, type Content, type Entry } from '../entries/entry';
import type { EntryStore } from '../entries/entryStore';
import { mergeInto } from '../entries/merge';
import { momentsOf } from '../entries/span';
import type { PhoneCalendar, PhoneEvent } from '../ports/phoneCalendar';
import { createQueue } from '../state/queue';
import { createEventFinder, SEARCH_REACH_MS, type EventFinder } from './eventFinder';
import type { Link, LinkStore } from './links';
import { markedEntryId, markedFields, unmarkedContent } from './marker';

export type SyncOutcome = 'done' | 'denied' | 'noCalendar' | 'failed';

type Options = {
    calendar: PhoneCalendar;
    entries: EntryStore;
    links: LinkStore;
    zone: () => string;
};

/**
 * Keeps appointments and their events in the phone's calendar in step. Any step can fail, so each
 * leaves a state from which the next sync finishes the job without a loss or a duplicate.
 */
export function createCalendarSync({ calendar, entries, links, zone }: Options) {
    const enqueue = createQueue();

    async function saveLink(link: Link & { lastSeen: Content }) {
        const known = links.get().byId(link.id);
        const isKnown =
            known?.lastSeen &&
            known.eventId === link.eventId &&
            known.state === link.state &&
            isSameContent(known.lastSeen, link.lastSeen);
        if (!isKnown) await links.save(link);
    }

    async function create(entry: Entry): Promise<SyncOutcome> {
        const target = await calendar.defaultCalendar();
        if (!target) return 'noCalendar';
        const link = { ...unwrittenLink(entry.id), lastSeen: contentOf(entry) };
        // Stored first: if the write lands but its answer is lost, we know where to look.
        await saveLink(link);
        const fields = markedFields(entry.id, link.lastSeen);
        await saveLink({ ...link, eventId: await calendar.createEvent(target.id, fields, zone()) });
        return 'done';
    }

    async function readBack(id: string, event: PhoneEvent, link: Link | undefined) {
        const onPhone = unmarkedContent(id, event);
        // An entry without a link comes from an export, so the event's time is the later word.
        const baseFor = (entry: Entry) => (link ? link.lastSeen : { span: spanOf(entry) });
        if (!link?.lastSeen || !isSameContent(onPhone, link.lastSeen)) {
            await entries.update(id, (entry) => entry && mergeInto(entry, onPhone, baseFor(entry)));
        }
        const state = event.recurring ? 'recurring' : 'linked';
        await saveLink({ id, eventId: event.id, lastSeen: onPhone, state });
    }

    async function writeOut(id: string, event: PhoneEvent) {
        const entry = entries.get().byId(id);
        if (entry?.type !== 'appointment') {
            await calendar.deleteEvent(event, zone());
            return links.remove(id);
        }
        const content = contentOf(entry);
        const isMarked = markedEntryId(event) === id;
        if (isMarked && isSameContent(content, unmarkedContent(id, event))) return;
        await calendar.updateEvent(event, markedFields(id, content), zone());
        await saveLink({ id, eventId: event.id, lastSeen: content, state: 'linked' });
    }

    async function reconcile(id: string, event: PhoneEvent, link: Link | undefined) {
        await readBack(id, event, link);
        if (!event.recurring) await writeOut(id, event);
    }

    async function syncOne(id: string, findEvent: EventFinder): Promise<SyncOutcome> {
        const link = links.get().byId(id);
        const entry = entries.get().byId(id);
        const appointment = entry?.type === 'appointment' ? entry : undefined;
        const event = await findEvent(id, link, appointment?.span);

        if (event) await reconcile(id, event, link);
        else if (!appointment) await links.remove(id);
        else if (!link?.eventId) return create(appointment);
        else if (link.state !== 'removed') await links.save({ ...link, state: 'removed' });
        return 'done';
    }

    /** Past appointments are not copied, and events over a year old are no longer read back. */
    function needsSync(entry: Entry, presentZone: string): boolean {
        const link = links.get().byId(entry.id);
        if (entry.type !== 'appointment') return link !== undefined;
        const age = Date.now() - momentsOf(entry.span, presentZone).to.getTime();
        if (!link) return age < 0;
        const isWritten =
            link.eventId && link.lastSeen && isSameContent(link.lastSeen, contentOf(entry));
        return !isWritten || age < SEARCH_REACH_MS;
    }

    function idsToSync(): string[] {
        const { all, byId, damagedIds } = entries.get();
        const isDeleted = ({ id }: Link) => !byId(id) && !damagedIds.includes(id);
        // Asked once, since it is a native call and there can be thousands of entries.
        const presentZone = zone();
        const due = all().filter((entry) => needsSync(entry, presentZone));
        return [...due, ...links.get().all().filter(isDeleted)].map(({ id }) => id);
    }

    async function run(chooseIds: () => string[]): Promise<SyncOutcome> {
        if ((await calendar.permission()) !== 'granted') return 'denied';
        await Promise.all([entries.load(), links.load()]);
        const findEvent = createEventFinder(calendar, zone());
        let outcome: SyncOutcome = 'done';
        for (const id of chooseIds()) {
            const result = await syncOne(id, findEvent).catch(failed);
            if (result !== 'done') outcome = result;
        }
        return outcome;
    }

    async function entryChanged(id: string): Promise<SyncOutcome> {
        await links.load();
        const entry = entries.get().byId(id);
        if (!links.get().byId(id)) {
            if (entry?.type !== 'appointment') return 'done';
            if ((await askOnce()) !== 'granted') return 'denied';
            // With a link, even a past appointment is tried again if this sync fails.
            await links.save(unwrittenLink(id));
        }
        return run(() => [id]);
    }

    async function askOnce() {
        const permission = await calendar.permission();
        return permission === 'unasked' ? calendar.requestPermission() : permission;
    }

    async function putBack(id: string): Promise<SyncOutcome> {
        await links.update(id, (link) => link && { ...link, eventId: null, state: 'linked' });
        return run(() => [id]);
    }

    return {
        syncAll: () => enqueue(() => run(idsToSync)).catch(failed),
        /** Call it after saving or deleting an entry. The first appointment asks for permission. */
        entryChanged: (id: string) => enqueue(() => entryChanged(id)).catch(failed),
        putBack: (id: string) => enqueue(() => putBack(id)).catch(failed),
    };
}

function unwrittenLink(id: string): Link {
    return { id, eventId: null, lastSeen: null, state: 'linked' };
}

const failed = (): SyncOutcome => 'failed';
