import { z } from 'zod';
import type { Format } from '../storage/format';
import { entryToVersion2 } from '../storage/upgrades/entryToVersion2';
import {
    dateSchema,
    datesOf,
    isSameSpan,
    momentSchema,
    spanSchema,
    wholeDay,
    type Span,
} from './span';

/** Far above what the editor accepts, because text from a calendar or an import is never cut. */
export const storedTextSchema = z.string().max(100_000);

const keptWordsSchema = z.object({
    title: storedTextSchema,
    body: storedTextSchema,
    /** `replacedBy…`: they were the entry's own. `from…`: they arrived, and the entry's own stayed. */
    reason: z.enum(['replacedByCalendar', 'replacedByImport', 'fromCalendar', 'fromImport']),
    at: momentSchema,
});

/** A title and details that lost when two copies of an entry met. */
export type KeptWords = z.infer<typeof keptWordsSchema>;

export type Words = Pick<KeptWords, 'title' | 'body'>;

export const leadTimeSchema = z.enum([
    'never',
    'atTime',
    'quarterHourBefore',
    'hourBefore',
    'dayBefore',
]);

/** When an entry's reminder comes. */
export type LeadTime = z.infer<typeof leadTimeSchema>;

/** `asInSettings`: none was chosen for this entry, so the default for appointments applies. */
export const reminderSchema = z.enum([...leadTimeSchema.options, 'asInSettings']);

export const frequencySchema = z.enum([
    'day',
    'week',
    'twoWeeks',
    'month',
    'year',
    'newMoon',
    'fullMoon',
]);

export type Frequency = z.infer<typeof frequencySchema>;

const seriesLinkSchema = z.object({
    id: z.uuid(),
    /** The date that the series gave this occurrence. It stays the same when the entry is moved. */
    date: dateSchema,
    frequency: frequencySchema,
    /** The changes to the series that have reached this occurrence, each named by its time. */
    appliedChanges: z.array(momentSchema),
});

export type SeriesLink = z.infer<typeof seriesLinkSchema>;

const common = {
    id: z.uuid(),
    title: storedTextSchema,
    body: storedTextSchema,
    reminder: reminderSchema,
    series: seriesLinkSchema.nullable(),
    keptWords: z.array(keptWordsSchema),
    createdAt: momentSchema,
    updatedAt: momentSchema,
};

export const entryTypeSchema = z.enum(['todo', 'note', 'appointment']);

export const entrySchema = z.discriminatedUnion('type', [
    z.object({ ...common, type: z.literal('todo'), date: dateSchema, done: z.boolean() }),
    z.object({ ...common, type: z.literal('note'), date: dateSchema }),
    z.object({ ...common, type: z.literal('appointment'), span: spanSchema }),
]);

export type Entry = z.infer<typeof entrySchema>;
export type Todo = Extract<Entry, { type: 'todo' }>;
export type Note = Extract<Entry, { type: 'note' }>;
export type Appointment = Extract<Entry, { type: 'appointment' }>;
export type Occurrence = Entry & { series: SeriesLink };

export const entryFormat: Format<Entry> = {
    // Every entry is checked at each start, which a compiled schema does three times as fast.
    schema: z.compile(entrySchema),
    upgrades: [entryToVersion2],
};

export const contentSchema = z.object({
    title: storedTextSchema,
    body: storedTextSchema,
    span: spanSchema,
});

/** What an entry and an event in the phone's calendar have in common. */
export type Content = z.infer<typeof contentSchema>;

export function spanOf(entry: Entry): Span {
    return entry.type === 'appointment' ? entry.span : wholeDay(entry.date);
}

type EntryFields = Pick<Entry, keyof typeof common> & { done?: boolean };

/** An entry of the given type at `span`, which for a to-do or a note is one whole day. */
export function placedAt(fields: EntryFields, type: Entry['type'], span: Span): Entry {
    const { id, title, body, reminder, series, keptWords, createdAt, updatedAt } = fields;
    const shared = { id, title, body, reminder, series, keptWords, createdAt, updatedAt };
    if (type === 'appointment') return { ...shared, type, span };
    const date = datesOf(span, 'UTC').first;
    if (type === 'note') return { ...shared, type, date };
    return { ...shared, type, date, done: fields.done ?? false };
}

export function isOccurrence(entry: Entry): entry is Occurrence {
    return entry.series !== null;
}

export function contentOf(entry: Entry): Content {
    return { title: entry.title, body: entry.body, span: spanOf(entry) };
}

/** Calendar accounts trim text and rewrite line ends, which is not an edit by a person. */
export function isSameText(a: string, b: string): boolean {
    const plain = (text: string) => text.replaceAll('\r\n', '\n').trim();
    return a === b || plain(a) === plain(b);
}

export function isSameContent(a: Content, b: Content): boolean {
    return isSameText(a.title, b.title) && isSameText(a.body, b.body) && isSameSpan(a.span, b.span);
}
