import { localDate, type CalendarDate } from '@phaseleaf/astro';
import { spanOf, type Entry } from '../entries/entry';
import { datesOf } from '../entries/span';
import type { Reflection } from '../moon/reflections';
import { forEachBetweenFrames, yieldToInterface } from '../state/betweenFrames';
import { foldForSearch } from './matching';

type Written = Entry | Reflection;

export type JournalItem = {
    written: Written;
    date: CalendarDate;
    /** All of its words, folded as a query is. */
    searchText: string;
    seriesId?: string;
};

export const isEntry = (written: Written): written is Entry => 'type' in written;

/** Everything that was written, newest first. */
export async function buildJournal(writing: Written[], zone: string): Promise<JournalItem[]> {
    const byDate = new Map<CalendarDate, JournalItem[]>();
    await forEachBetweenFrames(writing, (written) => {
        const item = itemOf(written, zone);
        const day = [item, ...(byDate.get(item.date) ?? [])];
        byDate.set(item.date, day.sort(lastWrittenFirst));
    });
    await yieldToInterface();
    const dates = [...byDate.keys()].sort().reverse();
    return dates.flatMap((date) => byDate.get(date) ?? []);
}

function itemOf(written: Written, zone: string): JournalItem {
    if (!isEntry(written)) {
        const date = localDate(new Date(written.moment), zone);
        return { written, date, searchText: foldForSearch(`${written.line}\n${written.text}`) };
    }
    return {
        written,
        date: datesOf(spanOf(written), zone).first,
        searchText: foldForSearch(`${written.title}\n${written.body}`),
        seriesId: written.series?.id,
    };
}

function lastWrittenFirst(a: JournalItem, b: JournalItem): number {
    const timeOf = ({ written }: JournalItem) =>
        Date.parse(isEntry(written) ? written.createdAt : written.moment);
    return timeOf(b) - timeOf(a);
}

/** Reflections and notes. Occurrences of a repeating note that say the same are listed once. */
export function browseJournal(journal: JournalItem[], today: CalendarDate): JournalItem[] {
    const prose = journal.filter(({ written }) => !isEntry(written) || written.type === 'note');
    return onePerKey(prose, today, ({ seriesId, searchText }) => seriesId && seriesId + searchText);
}

/** What holds every one of the folded `words`. A series is listed once. */
export function searchJournal(journal: JournalItem[], words: string[], today: CalendarDate) {
    const matches = words.reduce(
        (left, word) => left.filter(({ searchText }) => searchText.includes(word)),
        journal,
    );
    return onePerKey(matches, today, ({ seriesId }) => seriesId);
}

/** Of the items that share a key, keeps the next one from today on, or else the latest. */
function onePerKey(
    newestFirst: JournalItem[],
    today: CalendarDate,
    keyOf: (item: JournalItem) => string | undefined,
): JournalItem[] {
    const chosen = new Map<string, JournalItem>();
    newestFirst.forEach((item) => {
        const key = keyOf(item);
        if (key && (!chosen.has(key) || item.date >= today)) chosen.set(key, item);
    });
    const kept = new Set(chosen.values());
    return newestFirst.filter((item) => !item.seriesId || kept.has(item));
}
