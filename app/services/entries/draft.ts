import type { CalendarDate } from '@phaseleaf/astro';
import { z } from 'zod';
import type { StorageServices } from '../services';
import type { Format } from '../storage/format';
import { userKey } from '../storage/keys';
import { createRecordStore, type RecordStore } from '../storage/recordStore';
import { draftToVersion2 } from '../storage/upgrades/draftToVersion2';
import {
    entrySchema,
    entryTypeSchema,
    frequencySchema,
    reminderSchema,
    spanOf,
    storedTextSchema,
    type Entry,
} from './entry';
import { isSameTiming, suggestedTiming, timingOf, timingSchema } from './timing';

const repeatSchema = z.object({ frequency: frequencySchema, until: z.iso.date().nullable() });

export type Repeat = z.infer<typeof repeatSchema>;

const draftSchema = timingSchema.extend({
    /** The id that the entry has, or will have. */
    id: z.uuid(),
    /** The entry as it was when the editor opened, or null for a new one. */
    original: entrySchema.nullable(),
    /** How the entry repeated when the editor opened. */
    originalRepeat: repeatSchema.nullable(),
    type: entryTypeSchema,
    title: storedTextSchema,
    body: storedTextSchema,
    reminder: reminderSchema,
    repeat: repeatSchema.nullable(),
    /** What the user has picked of the end: nothing, only its time, or its date. */
    chosenEnd: z.enum(['time', 'date']).nullable(),
});

/** The editor's fields as they stand, valid or not. The date of a to-do or note is `startDate`. */
export type Draft = z.infer<typeof draftSchema>;

export const draftFormat: Format<Draft> = { schema: draftSchema, upgrades: [draftToVersion2] };

export function createDraftStore(services: StorageServices, storageId: string): RecordStore<Draft> {
    return createRecordStore(services, { name: userKey(storageId, 'draft'), format: draftFormat });
}

export function blankDraft(id: string, date: CalendarDate, zone: string, now: Date): Draft {
    return {
        id,
        original: null,
        originalRepeat: null,
        type: 'todo',
        title: '',
        body: '',
        reminder: 'asInSettings',
        repeat: null,
        chosenEnd: null,
        ...suggestedTiming(date, zone, now),
    };
}

export function draftOf(entry: Entry, zone: string, repeat: Repeat | null = null): Draft {
    return {
        id: entry.id,
        original: entry,
        originalRepeat: repeat,
        type: entry.type,
        title: entry.title,
        body: entry.body,
        reminder: entry.reminder,
        repeat,
        chosenEnd: null,
        ...timingOf(spanOf(entry), zone),
    };
}

/**
 * The draft on the clocks of the zone that the phone is in. Times that the user picked read as they
 * did, and an entry's own times keep their moments, as they do on the sheet.
 */
export function inZone(draft: Draft, zone: string): Draft {
    if (draft.zone === zone) return draft;
    return draft.original && keepsTiming(draft)
        ? { ...draft, ...timingOf(spanOf(draft.original), zone) }
        : { ...draft, zone };
}

export function hasTime({ type, allDay }: Draft): boolean {
    return type === 'appointment' && !allDay;
}

export function keepsTiming(draft: Draft): boolean {
    const { original, zone } = draft;
    return original !== null && isSameTiming(draft, timingOf(spanOf(original), zone));
}

export function keepsRepeat({ repeat, originalRepeat }: Draft): boolean {
    return (
        repeat?.frequency === originalRepeat?.frequency && repeat?.until === originalRepeat?.until
    );
}

/** Whether leaving the editor would lose something. */
export function hasChanges(draft: Draft): boolean {
    const { original, type, title, body, reminder } = draft;
    if (!original) return (title + body).trim() !== '';
    return (
        type !== original.type ||
        title !== original.title ||
        body !== original.body ||
        reminder !== original.reminder ||
        !keepsTiming(draft) ||
        !keepsRepeat(draft)
    );
}
