import {
    addDays,
    daysBetween,
    HOUR_MS,
    localDate,
    localTime,
    momentAt,
    momentsAt,
    type CalendarDate,
} from '@phaseleaf/astro';
import { z } from 'zod';
import type { StorageServices } from '../services';
import type { Format } from '../storage/format';
import { userKey } from '../storage/keys';
import { createRecordStore, type RecordStore } from '../storage/recordStore';
import { draftToVersion2 } from '../storage/upgrades/draftToVersion2';
import {
    entrySchema,
    frequencySchema,
    reminderSchema,
    spanOf,
    storedTextSchema,
    type Entry,
} from './entry';
import { timedSpan, type Span } from './span';

const USUAL_START = '09:00';
const USUAL_END = '10:00';

const timingSchema = z.object({
    allDay: z.boolean(),
    startDate: z.iso.date(),
    startTime: z.iso.time({ precision: -1 }),
    endDate: z.iso.date(),
    endTime: z.iso.time({ precision: -1 }),
});

const repeatSchema = z.object({ frequency: frequencySchema, until: z.iso.date().nullable() });

const draftSchema = timingSchema.extend({
    /** The id that the entry has, or will have. */
    id: z.uuid(),
    /** The entry as it was when the editor opened, or null for a new one. */
    original: entrySchema.nullable(),
    /** The zone whose clocks the times are read on. */
    zone: z.string(),
    type: z.enum(['todo', 'note', 'appointment']),
    title: storedTextSchema,
    body: storedTextSchema,
    reminder: reminderSchema,
    repeat: repeatSchema.nullable(),
    /** How the entry repeated when the editor opened. */
    originalRepeat: repeatSchema.nullable(),
    /** What the user has picked of the end: nothing, only its time, or its date. */
    chosenEnd: z.enum(['time', 'date']).nullable(),
});

type Timing = z.infer<typeof timingSchema>;

/** The editor's fields as they stand, valid or not. A note's date is `startDate`. */
export type Draft = z.infer<typeof draftSchema>;

export const draftFormat: Format<Draft> = { schema: draftSchema, upgrades: [draftToVersion2] };

export function createDraftStore(services: StorageServices, userId: string): RecordStore<Draft> {
    return createRecordStore(services, { name: userKey(userId, 'draft'), format: draftFormat });
}

/** On today's sheet an appointment starts at the next full hour. */
export function blankDraft(id: string, date: CalendarDate, zone: string, now: Date): Draft {
    const inAnHour = new Date(now.getTime() + HOUR_MS);
    const isLaterToday = localDate(now, zone) === date && localDate(inAnHour, zone) === date;
    const startTime = isLaterToday ? `${localTime(inAnHour, zone).slice(0, 2)}:00` : USUAL_START;
    const start = momentAt(date, startTime, zone);
    const timing = timingOf(timedSpan(start, new Date(start.getTime() + HOUR_MS)), zone);
    return {
        id,
        original: null,
        zone,
        type: 'todo',
        title: '',
        body: '',
        reminder: 'asInSettings',
        repeat: null,
        originalRepeat: null,
        chosenEnd: null,
        ...timing,
    };
}

export function draftOf(entry: Entry, zone: string): Draft {
    const { id, type, title, body, reminder } = entry;
    return {
        id,
        original: entry,
        zone,
        type,
        title,
        body,
        reminder,
        repeat: null,
        originalRepeat: null,
        chosenEnd: null,
        ...timingOf(spanOf(entry), zone),
    };
}

function timingOf(span: Span, zone: string): Timing {
    if (span.allDay) {
        return {
            allDay: true,
            startDate: span.first,
            startTime: USUAL_START,
            endDate: span.last,
            endTime: USUAL_END,
        };
    }
    const [start, end] = [new Date(span.start), new Date(span.end)];
    return {
        allDay: false,
        startDate: localDate(start, zone),
        startTime: localTime(start, zone),
        endDate: localDate(end, zone),
        endTime: localTime(end, zone),
    };
}

/** In an hour that the clocks repeat, the end is the first such time after the start. */
export function momentsOfDraft({ startDate, startTime, endDate, endTime, zone }: Draft) {
    const start = momentAt(startDate, startTime, zone);
    const laterEnd = momentsAt(endDate, endTime, zone).find((moment) => moment > start);
    return { start, end: laterEnd ?? momentAt(endDate, endTime, zone) };
}

/** Moves the end along, so that the length stays. */
export function moveStart(draft: Draft, startDate: CalendarDate, startTime: string): Draft {
    if (draft.allDay) {
        const endDate = addDays(draft.endDate, daysBetween(draft.startDate, startDate));
        return { ...draft, startDate, endDate };
    }
    const before = momentsOfDraft(draft);
    const length = before.end.getTime() - before.start.getTime();
    const end = new Date(momentAt(startDate, startTime, draft.zone).getTime() + length);
    return {
        ...draft,
        startDate,
        startTime,
        endDate: localDate(end, draft.zone),
        endTime: localTime(end, draft.zone),
    };
}

/** An end at midnight does not add a day. */
export function setAllDay(draft: Draft, allDay: boolean): Draft {
    const endsAtMidnight = draft.endTime === '00:00';
    const shift = allDay ? -1 : 1;
    return { ...draft, allDay, endDate: addDays(draft.endDate, endsAtMidnight ? shift : 0) };
}

/** Whoever picks 20:00 to 02:00 means the next morning. */
export function moveEndTime(draft: Draft, endTime: string): Draft {
    const endDateFor = (time: string) => addDays(draft.startDate, time < draft.startTime ? 1 : 0);
    const lastsUnderADay = draft.endDate === endDateFor(draft.endTime);
    return { ...draft, endTime, endDate: lastsUnderADay ? endDateFor(endTime) : draft.endDate };
}

export function keepsTimingOf(draft: Draft, entry: Entry): boolean {
    const timing = timingOf(spanOf(entry), draft.zone);
    return timingSchema.keyof().options.every((field) => draft[field] === timing[field]);
}

/** Whether leaving the editor would lose something. */
export function hasChanges(draft: Draft): boolean {
    const { original, type, title, body } = draft;
    if (!original) return (title + body).trim() !== '';
    return (
        type !== original.type ||
        title !== original.title ||
        body !== original.body ||
        !keepsTimingOf(draft, original)
    );
}
