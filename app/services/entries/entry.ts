import { z } from 'zod';
import type { Format } from '../storage/format';
import { entryToVersion2 } from '../storage/upgrades/entryToVersion2';
import { dateSchema, isSameSpan, momentSchema, spanSchema, wholeDay, type Span } from './span';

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

const common = {
    id: z.uuid(),
    title: storedTextSchema,
    body: storedTextSchema,
    keptWords: z.array(keptWordsSchema),
    createdAt: momentSchema,
    updatedAt: momentSchema,
};

export const entrySchema = z.discriminatedUnion('type', [
    z.object({ ...common, type: z.literal('note'), date: dateSchema, done: z.boolean() }),
    z.object({ ...common, type: z.literal('appointment'), span: spanSchema }),
]);

export type Entry = z.infer<typeof entrySchema>;
export type Note = Extract<Entry, { type: 'note' }>;
export type Appointment = Extract<Entry, { type: 'appointment' }>;

export const entryFormat: Format<Entry> = { schema: entrySchema, upgrades: [entryToVersion2] };

export const contentSchema = z.object({
    title: storedTextSchema,
    body: storedTextSchema,
    span: spanSchema,
});

/** What an entry and an event in the phone's calendar have in common. */
export type Content = z.infer<typeof contentSchema>;

export function spanOf(entry: Entry): Span {
    return entry.type === 'note' ? wholeDay(entry.date) : entry.span;
}

export function contentOf(entry: Entry): Content {
    return { title: entry.title, body: entry.body, span: spanOf(entry) };
}

/** Calendar accounts trim text and rewrite line ends, which is not an edit by a person. */
export function isSameText(a: string, b: string): boolean {
    const plain = (text: string) => text.replaceAll('\r\n', '\n').trim();
    return plain(a) === plain(b);
}

export function isSameContent(a: Content, b: Content): boolean {
    return isSameText(a.title, b.title) && isSameText(a.body, b.body) && isSameSpan(a.span, b.span);
}
