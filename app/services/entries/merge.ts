import { contentOf, isSameContent, isSameText, type Content, type Entry } from './entry';
import { keepWords } from './keptWords';
import { isSameSpan } from './span';

/**
 * Brings into `entry` what was edited in the calendar since `base`, which both sides last had.
 * Where both changed a field, the entry's value stays. Whichever words lose are kept with the
 * entry. Returns `entry` itself when there is nothing to bring in.
 */
export function mergeInto(entry: Entry, theirs: Content, base: Content): Entry {
    if (isSameContent(theirs, base)) return entry;
    const ours = contentOf(entry);
    const merged = withContent(entry, {
        // An appointment needs a title, so one that was cleared in the calendar is not taken.
        title: isSameText(ours.title, base.title) ? theirs.title.trim() || ours.title : ours.title,
        body: isSameText(ours.body, base.body) ? theirs.body : ours.body,
        span: isSameSpan(ours.span, base.span) ? theirs.span : ours.span,
    });

    const isLostEdit = (field: 'title' | 'body') =>
        !isSameText(theirs[field], base[field]) && !isSameText(theirs[field], merged[field]);
    const hasLostEdit = isLostEdit('title') || isLostEdit('body');
    return hasLostEdit ? keepWords(merged, theirs, 'fromCalendar') : merged;
}

function withContent(entry: Entry, { span, ...words }: Content): Entry {
    const changes = { ...words, updatedAt: new Date().toISOString() };
    const changed: Entry =
        entry.type === 'appointment' ? { ...entry, ...changes, span } : { ...entry, ...changes };
    if (isSameContent(contentOf(changed), contentOf(entry))) return entry;
    return keepWords(changed, entry, 'replacedByCalendar');
}
