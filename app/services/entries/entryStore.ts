import { addDays, datesBetween, type CalendarDate } from '@phaseleaf/astro';
import type { StorageServices } from '../services';
import { userKey } from '../storage/keys';
import { createRecordStore, type Records, type RecordStore } from '../storage/recordStore';
import { entryFormat, spanOf, type Entry, type Occurrence, type Todo } from './entry';
import { spansTouching } from './span';

export type EntryStore = RecordStore<Entry>;

const UNTICKED = 'unticked';
const WITH_REMINDER = 'withReminder';

export function createEntryStore(services: StorageServices, storageId: string): EntryStore {
    return createRecordStore(services, {
        name: userKey(storageId, 'entry'),
        format: entryFormat,
        groupsOf,
    });
}

function groupsOf(entry: Entry): string[] {
    const groups = utcDatesOf(entry);
    if (entry.series) groups.push(entry.series.id);
    if (entry.type === 'todo' && !entry.done) groups.push(UNTICKED);
    if (entry.reminder !== 'never') groups.push(WITH_REMINDER);
    return groups;
}

const utcDateIn = (moment: string) => moment.slice(0, 'YYYY-MM-DD'.length);

/** Entries are filed under UTC dates, so that a zone change needs no refiling. */
function utcDatesOf(entry: Entry): CalendarDate[] {
    const span = spanOf(entry);
    const first = span.allDay ? span.first : utcDateIn(span.start);
    const last = span.allDay ? span.last : utcDateIn(span.end);
    // Most entries have one date, and at start-up the arithmetic on thousands would add up.
    if (first === last) return [first];
    return datesBetween(first, last);
}

export function entriesOn(entries: Records<Entry>, date: CalendarDate, zone: string): Entry[] {
    const touchesDate = spansTouching(date, zone);
    const nearby = [-1, 0, 1].flatMap((days) => entries.inGroup(addDays(date, days)));
    return [...new Set(nearby)].filter((entry) => touchesDate(spanOf(entry)));
}

export function occurrencesOf(entries: Records<Entry>, seriesId: string) {
    return entries.inGroup(seriesId) as readonly Occurrence[];
}

export function untickedTodos(entries: Records<Entry>) {
    return entries.inGroup(UNTICKED) as readonly Todo[];
}

export function entriesWithReminder(entries: Records<Entry>): readonly Entry[] {
    return entries.inGroup(WITH_REMINDER);
}
