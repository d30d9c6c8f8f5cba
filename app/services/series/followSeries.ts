import { isSameText, placedAt, spanOf, type Entry, type SeriesLink } from '../entries/entry';
import { occurrencesOf, type EntryStore } from '../entries/entryStore';
import { isSameSpan } from '../entries/span';
import { occurrenceOn } from './occurrence';
import { changesOn, isWanted, type Series, type SeriesChange } from './series';

/** Brings the stored occurrences in step with their series. It adds none. */
export function updateOccurrences(entries: EntryStore, series: Series): Promise<void> {
    const ids = occurrencesOf(entries.get(), series.id).map(({ id }) => id);
    return entries.updateEach(ids, (entry) => entry && followSeries(entry, series));
}

/**
 * What an occurrence becomes, given its series as it stands. One that the series has dropped goes,
 * unless it holds a tick or words that the user did not delete: then it stays as a single entry.
 */
export function followSeries(entry: Entry, series: Series): Entry | undefined {
    const link = entry.series;
    if (link?.id !== series.id) return entry;
    if (isWanted(series, link.date)) return withNewChanges(entry, link, series);

    const wasDeleted = link.date in series.deleted && entry.updatedAt <= series.deleted[link.date];
    return !wasDeleted && isWorthKeeping(entry, series) ? { ...entry, series: null } : undefined;
}

export function isWorthKeeping(entry: Entry, series: Series): boolean {
    return (entry.type === 'todo' && entry.done) || hasOwnWords(entry, series);
}

/** Whether the occurrence holds words that were never the series'. */
export function hasOwnWords(entry: Entry, { template, changes }: Series): boolean {
    const versions = [template, ...changes.map(({ fields }) => fields)];
    const isOwn = (field: 'title' | 'body') =>
        entry[field].trim() !== '' &&
        !versions.some((version) => isSameText(version[field] ?? '', entry[field]));
    return isOwn('title') || isOwn('body') || entry.keptWords.length > 0;
}

/** Whatever was changed on this occurrence alone stays, and the rest follows the series. */
function withNewChanges(entry: Entry, link: SeriesLink, series: Series): Entry {
    const isApplied = ({ at }: SeriesChange) => link.appliedChanges.includes(at);
    if (changesOn(series, link.date).every(isApplied)) return entry;

    const before = occurrenceOn(
        { ...series, changes: series.changes.filter(isApplied) },
        link.date,
    );
    const after = occurrenceOn(series, link.date);
    const isInPlace = entry.type === before.type && isSameSpan(spanOf(entry), spanOf(before));
    const followed = {
        ...entry,
        title: isSameText(entry.title, before.title) ? after.title : entry.title,
        body: isSameText(entry.body, before.body) ? after.body : entry.body,
        reminder: entry.reminder === before.reminder ? after.reminder : entry.reminder,
        series: after.series,
    };
    return isInPlace ? placedAt(followed, after.type, spanOf(after)) : followed;
}
