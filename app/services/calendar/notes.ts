import { htmlToText, isHtml } from './html';
import { withoutMarker, withoutStartOfMarker } from './marker';

/** What a cut can leave at the end: an ellipsis, or half a character, entity or tag. */
const RAGGED_END = /(…|\.{3}|\uFFFD|&#?\w*|<\/?[a-z]*)$/;

const lettersOf = (text: string) => text.replace(/\s/g, '');

/**
 * The details that the notes of an entry's event hold. `known` is what they held before, and is
 * the answer unless a person has edited them: calendars also empty, cut and re-wrap notes.
 */
export function detailsIn(notes: string, entryId: string, known: string): string {
    const text = (isHtml(notes, known) ? htmlToText(notes) : notes).trim();
    const details = withoutMarker(text, entryId).trim();
    const isWhole = details !== text;
    if (isWhole) return lettersOf(details) === lettersOf(known) ? known : details;

    const remains = withoutStartOfMarker(text.replace(RAGGED_END, ''), entryId);
    const isCut = lettersOf(known).startsWith(lettersOf(remains));
    return isCut ? known : withoutStartOfMarker(text, entryId).trim();
}
