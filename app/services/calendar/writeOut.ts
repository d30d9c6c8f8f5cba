import { contentOf, isSameContent, type Content } from '../entries/entry';
import type { PhoneEvent } from '../ports/phoneCalendar';
import { isPlaced, linkedTo, type KnownLink } from './links';
import { markedFields, markerIn } from './marker';
import type { Merged } from './readBack';
import type { SyncContext, SyncOutcome } from './syncContext';

/** Without a link, the entry and the calendar have nothing more to do with each other. */
type Result = { outcome: SyncOutcome; link?: KnownLink };

/** Makes the calendar match the entries. A write that fails is left for the next sync. */
export async function writeOut(context: SyncContext, matches: Merged[]) {
    const results = new Map<string, Result>();
    const changedIds: string[] = [];

    for (const match of matches) {
        const result = await writeOne(context, match).catch((error): Result => {
            context.logError(error, 'An event could not be written');
            return { outcome: 'failed', link: match.link };
        });
        results.set(match.link.id, result);
        if (result.link !== match.link) changedIds.push(match.link.id);
    }
    await context.links.updateEach(changedIds, (_, id) => results.get(id)?.link);
    return results;
}

async function writeOne(context: SyncContext, match: Merged): Promise<Result> {
    const { entry, link, event, twin } = match;
    if (entry?.type !== 'appointment') return deleteEvents(context, match);
    if (event && twin) return joinTwins(context, link, [event, twin], contentOf(entry));
    if (event) return update(context, link, event, contentOf(entry));
    if (link.state === 'sending') return create(context, link);
    return { outcome: isPlaced(link) ? 'failed' : 'done', link };
}

async function create({ calendar, target, zone }: SyncContext, link: KnownLink): Promise<Result> {
    if (!target) return { outcome: 'noCalendar', link };
    const eventId = await calendar.createEvent(target.id, markedFields(link.lastSeen, link), zone);
    return { outcome: 'done', link: { ...link, state: 'linked', eventId, calendarId: target.id } };
}

async function update(
    { calendar, zone }: SyncContext,
    link: KnownLink,
    event: PhoneEvent,
    content: Content,
): Promise<Result> {
    if (event.recurring) return { outcome: 'recurring', link };
    const unmarkedNotes = markerIn(event.notes) ? null : event.notes;
    // Notes that have lost the marker in the same way twice would only lose it again.
    const needsMarker = unmarkedNotes !== null && unmarkedNotes !== link.unmarkedNotes;
    if (!needsMarker && isSameContent(content, link.lastSeen)) return { outcome: 'done', link };

    const fields = markedFields(content, link);
    await calendar.updateEvent(event, fields, zone);
    const firstSeen = link.firstSeen ?? link.lastSeen;
    return { outcome: 'done', link: { ...link, firstSeen, lastSeen: content, unmarkedNotes } };
}

/** Both phones may do this at once, so both have to keep the same event: the older one. */
async function joinTwins(
    context: SyncContext,
    link: KnownLink,
    [event, twin]: PhoneEvent[],
    content: Content,
): Promise<Result> {
    const twinLink = linkedTo(twin, link);
    const keepsTwin = twin.recurring || twinLink.tag < link.tag;
    const result = keepsTwin
        ? await update(context, twinLink, twin, content)
        : await update(context, link, event, content);
    await context.calendar.deleteEvent(keepsTwin ? event : twin, context.zone);
    return result;
}

async function deleteEvents(
    { calendar, zone }: SyncContext,
    { link, event, twin, isSure }: Merged,
): Promise<Result> {
    if (!event && !isSure) return { outcome: 'failed', link };
    for (const each of [event, twin]) {
        if (each && !each.recurring) await calendar.deleteEvent(each, zone);
    }
    return { outcome: event?.recurring ? 'recurring' : 'done' };
}
