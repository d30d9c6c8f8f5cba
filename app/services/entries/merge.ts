import { contentOf, isSameContent, isSameText, type Content, type Entry } from './entry';
import { isSameSpan } from './span';

/**
 * Brings into `entry` what was edited elsewhere. `base` is what both sides last had, as far as
 * that is known. Where both changed, our title and time win and their text joins the body.
 * Returns `entry` itself when there is nothing to bring in.
 */
export function mergeInto(entry: Entry, theirs: Content, base: Partial<Content> | null): Entry {
    const ours = contentOf(entry);
    // An entry needs a title, so a title cleared elsewhere is not taken over.
    const title = mergeText(ours.title, theirs.title.trim() || ours.title, base?.title);
    const body = mergeText(ours.body, theirs.body, base?.body);
    const onlyTheyMoved = base?.span !== undefined && isSameSpan(ours.span, base.span);
    const text = { title: title.kept, body: append(append(body.kept, title.rival), body.rival) };

    const merged: Entry =
        entry.type === 'appointment' && onlyTheyMoved
            ? { ...entry, ...text, span: theirs.span }
            : { ...entry, ...text };
    if (isSameContent(contentOf(merged), ours)) return entry;
    return { ...merged, updatedAt: new Date().toISOString() };
}

/** `rival` is their wording where both sides changed the text, and empty otherwise. */
function mergeText(ours: string, theirs: string, base: string | undefined) {
    const isUnchanged = (text: string) => base !== undefined && isSameText(text, base);
    if (isUnchanged(theirs) || isSameText(ours, theirs)) return { kept: ours, rival: '' };
    if (isUnchanged(ours)) return { kept: theirs, rival: '' };
    return { kept: ours, rival: theirs };
}

function append(body: string, addition: string): string {
    if (body.includes(addition)) return body;
    return body === '' ? addition : `${body}\n\n${addition}`;
}
