// Our events' notes end in a marker: `[#<tag>] Phaseleaf entry <id>`. Event ids change after an
// account sync or a restore, and notes are the only text that both platforms carry through those.
import type { Content } from '../entries/entry';
import type { EventFields } from '../ports/phoneCalendar';

export type Marker = {
    /** The entry's id. */
    id: string;
    /**
     * Differs for each event that the app makes, whereas a copy that the user makes has the tag of
     * its original. An older event's tag sorts first. The first release's events have an empty one.
     */
    tag: string;
};

/** A calendar may break the marker anywhere, with a line end or with markup. */
const GAP = String.raw`(?:\s|&nbsp;|<\/?[a-z][^<>]*>)*`;

const TAG = String.raw`\[${GAP}#((?:${GAP}[0-9a-z])+)${GAP}\]${GAP}`;
const LABEL = [...'Phaseleafentry'].join(GAP);
const MARKER = new RegExp(`(?:${TAG})?${LABEL}((?:${GAP}[0-9a-fA-F-]){36})`, 'g');
const GAPS = new RegExp(GAP, 'g');

const withoutGaps = (text: string) => text.replace(GAPS, '');

const labelFor = (id: string) => `Phaseleaf entry ${id}`;

export function newTag(): string {
    return Date.now().toString(36) + Math.random().toString(36).slice(2, 6);
}

export function markedFields({ title, body, span }: Content, { id, tag }: Marker): EventFields {
    const marker = tag === '' ? labelFor(id) : `[#${tag}] ${labelFor(id)}`;
    return { title, span, notes: `${body}\n\n${marker}`.trim() };
}

/** The last marker counts, since the details may hold one that was pasted from another event. */
export function markerIn(notes: string): Marker | undefined {
    const match = [...notes.matchAll(MARKER)].at(-1);
    return match && { tag: withoutGaps(match[1] ?? ''), id: withoutGaps(match[2]) };
}

export function withoutMarker(notes: string, id: string): string {
    return notes.replace(MARKER, (marker, _tag, named) =>
        withoutGaps(named) === id ? '' : marker,
    );
}

/** For notes that a calendar cut off in the middle of the marker. */
export function withoutStartOfMarker(notes: string, id: string): string {
    const lastParagraph = notes.match(/\n\s*\n(?:\[(?:#[0-9a-z]*\]? ?)?)?(.*)$/);
    const isMarker = lastParagraph && labelFor(id).startsWith(lastParagraph[1]);
    return isMarker ? notes.slice(0, lastParagraph.index) : notes;
}
