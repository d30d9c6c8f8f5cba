import { addDays, daysBetween, type CalendarDate } from '@phaseleaf/astro';
import type { StorageServices } from '../services';
import { userKey } from '../storage/keys';
import { createRecordStore, type Records, type RecordStore } from '../storage/recordStore';
import { entryFormat, spanOf, type Entry } from './entry';
import { datesOf, spansTouching } from './span';

export type EntryStore = RecordStore<Entry>;

export function createEntryStore(services: StorageServices, userId: string): EntryStore {
    return createRecordStore(services, {
        name: userKey(userId, 'entry'),
        format: entryFormat,
        groupsOf: utcDatesOf,
    });
}

/** Entries are filed under UTC dates, so that a zone change needs no refiling. */
function utcDatesOf(entry: Entry): CalendarDate[] {
    const { first, last } = datesOf(spanOf(entry), 'UTC');
    return Array.from({ length: daysBetween(first, last) + 1 }, (_, day) => addDays(first, day));
}

export function entriesOn(entries: Records<Entry>, date: CalendarDate, zone: string): Entry[] {
    const touchesDate = spansTouching(date, zone);
    const nearby = [-1, 0, 1].flatMap((days) => entries.inGroup(addDays(date, days)));
    return [...new Set(nearby)].filter((entry) => touchesDate(spanOf(entry)));
}
