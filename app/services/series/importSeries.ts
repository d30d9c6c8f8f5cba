import { daysBetween, type CalendarDate } from '@phaseleaf/astro';
import type { Entry, KeptWords, Occurrence } from '../entries/entry';
import { occurrencesOf, type EntryStore } from '../entries/entryStore';
import { keepWords } from '../entries/keptWords';
import { followSeries, updateOccurrences } from './followSeries';
import { changesMissingFrom, mergeSeries, type Series } from './series';
import type { SeriesStores } from './topUp';

type Offered = { series: Series[]; entries: Entry[] };

/**
 * Merges a file's series into the phone's, and brings the occurrences on both sides in step with
 * the result. Gives the file's entries as they then are, without those that have been deleted.
 * Both stores must have loaded.
 */
export async function importSeries(stores: SeriesStores, offered: Offered): Promise<Entry[]> {
    const merged = new Map<string, Series>();
    for (const copy of offered.series) merged.set(copy.id, await importOne(stores, copy));

    return offered.entries.flatMap((entry) => {
        const series = entry.series && merged.get(entry.series.id);
        return (series ? followSeries(entry, series) : entry) ?? [];
    });
}

async function importOne({ entries, series }: SeriesStores, offered: Series): Promise<Series> {
    const held = series.get().byId(offered.id) ?? offered;
    const merged = mergeSeries(held, offered);
    await series.save(merged);
    await updateOccurrences(entries, merged);
    await keepOverruledWords(entries, held, offered, 'replacedByImport');
    await keepOverruledWords(entries, offered, held, 'fromImport');
    return merged;
}

/**
 * Where two phones changed a series apart, the words that `copy` gave it may have lost to `rival`.
 * They are kept with the occurrence nearest to where they began.
 */
async function keepOverruledWords(
    entries: EntryStore,
    copy: Series,
    rival: Series,
    reason: KeptWords['reason'],
) {
    const hasRivalMovedOn =
        changesMissingFrom(copy, rival).length > 0 || rival.untilSetAt > copy.untilSetAt;
    if (!hasRivalMovedOn) return;

    for (const { from, fields } of changesMissingFrom(rival, copy)) {
        const words = { title: fields.title ?? '', body: fields.body ?? '' };
        const id = nearestOccurrence(entries, copy, from)?.id ?? copy.firstEntryId;
        await entries.update(id, (entry) => entry && keepWords(entry, words, reason));
    }
}

function nearestOccurrence(entries: EntryStore, series: Series, date: CalendarDate) {
    const distance = (entry: Occurrence) => Math.abs(daysBetween(date, entry.series.date));
    return [...occurrencesOf(entries.get(), series.id)]
        .sort((a, b) => distance(a) - distance(b))
        .at(0);
}
