import type { Content } from '../entries/entry';
import type { EventFields } from '../ports/phoneCalendar';

/**
 * The last line of our events' notes names their entry. Event ids change after an account sync or
 * a restore, and notes are the only text that both platforms carry through those.
 */
const markerFor = (entryId: string) => `Phaseleaf entry ${entryId}`;

const ANY_MARKER = new RegExp(markerFor('([0-9a-fA-F-]{36})'), 'g');

export function markedFields(entryId: string, { title, body, span }: Content): EventFields {
    return { title, span, notes: `${body}\n\n${markerFor(entryId)}`.trim() };
}

/** The last marker counts, since a body may hold one that was pasted from another event. */
export function markedEntryId(event: EventFields): string | undefined {
    return [...event.notes.matchAll(ANY_MARKER)].at(-1)?.[1];
}

export function unmarkedContent(entryId: string, { title, notes, span }: EventFields): Content {
    return { title, span, body: notes.replaceAll(markerFor(entryId), '').trim() };
}
