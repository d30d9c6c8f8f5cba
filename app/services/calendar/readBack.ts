import { replaceEqualDeep } from '@tanstack/react-query';
import { contentOf, contentSchema, isSameText, type Content, type Entry } from '../entries/entry';
import { mergeInto } from '../entries/merge';
import { isSameSpan } from '../entries/span';
import type { Match } from './findMatches';
import {
    awaitsEvent,
    contentIn,
    isCalendarGone,
    isPlaced,
    linkedTo,
    type KnownLink,
} from './links';
import { newTag } from './marker';
import type { SyncContext } from './syncContext';

/** A match whose entry and link have taken in what the calendar holds. */
export type Merged = Match & { entry: Entry | undefined };

/**
 * Stores what was changed in the calendar. Entries come first: should the app end before the
 * links are stored, the next sync merges the same edits again, which changes nothing.
 */
export async function readBack(context: SyncContext, matches: Match[]): Promise<Merged[]> {
    const { entries, links } = context;
    const storable = matches.filter((match) => isStorable(match, context));
    const byId = new Map(storable.map((match) => [match.link.id, match]));
    const merged = new Map<string, Merged>();

    await entries.updateEach([...byId.keys()], (stored, id) => {
        const match = byId.get(id);
        if (!match) return stored;
        const entry = stored && entryAfterReading(stored, match);
        merged.set(id, { ...match, entry, link: linkAfterReading(entry, match, context) });
        return entry;
    });
    await links.updateEach([...merged.keys()], (stored, id) =>
        replaceEqualDeep(stored, merged.get(id)?.link),
    );
    return [...merged.values()];
}

/** An event that no entry could hold, such as one in the year 2200, must not hold up the others. */
function isStorable({ link, event, twin }: Match, { logError }: SyncContext): boolean {
    return [event, twin].every((each) => {
        const error = each && contentSchema.safeParse(contentIn(each, link)).error;
        if (error) logError(error, 'An event does not fit into its entry');
        return !error;
    });
}

function entryAfterReading(entry: Entry, { link, event, twin }: Match): Entry {
    if (!event) return entry;
    const theirs = contentIn(event, link);
    const merged = mergeInto(entry, theirs, baseFor(entry, theirs, link, event.recurring));
    if (!twin) return merged;
    return mergeInto(merged, contentIn(twin, link), link.firstSeen ?? link.lastSeen);
}

/** A field in which the entry equals the base gives way to the event's. */
function baseFor(entry: Entry, theirs: Content, link: KnownLink, isRecurring: boolean): Content {
    const ours = contentOf(entry);
    const { lastSeen } = link;
    // A recurring event cannot take the entry's changes, so the entry takes all that it holds.
    if (isRecurring && entry.type === 'appointment') return ours;
    if (link.state !== 'imported') return lastSeen;
    // A file is older than the calendar, so it loses wherever the event has changed as well.
    return {
        title: isSameText(theirs.title, lastSeen.title) ? lastSeen.title : ours.title,
        body: isSameText(theirs.body, lastSeen.body) ? lastSeen.body : ours.body,
        span: isSameSpan(theirs.span, lastSeen.span) ? lastSeen.span : ours.span,
    };
}

function linkAfterReading(entry: Entry | undefined, match: Match, context: SyncContext): KnownLink {
    const { event, isSure } = match;
    const link = {
        ...match.link,
        copyIds: [...new Set([...match.link.copyIds, ...match.copyIds])],
    };

    if (event) return linkedTo(event, link);
    if (isPlaced(link) && isSure) {
        const state = isCalendarGone(link, context.calendars) ? 'calendarGone' : 'removed';
        return { ...link, state };
    }
    if (awaitsEvent(link.state) && entry?.type === 'appointment') {
        // If an earlier event has been overlooked, a new tag makes the two twins, and one will go.
        const tag = isSure ? link.tag : newTag();
        return { ...link, state: 'sending', lastSeen: contentOf(entry), tag };
    }
    return link;
}
