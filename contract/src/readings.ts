import { z } from 'zod';
import { zoneField } from './fields';

export const READING_KINDS = ['week', 'career', 'love', 'year'] as const;

export type ReadingKind = (typeof READING_KINDS)[number];

export const readingParamsSchema = z.object({ kind: z.enum(READING_KINDS) });

export const readingQuerySchema = z.object({ zone: zoneField });

const readingDaySchema = z.object({
    date: z.iso.date(),
    text: z.string(),
    /** Whether the reading says to go gently on this day. */
    isGentle: z.boolean(),
});

export type ReadingDay = z.infer<typeof readingDaySchema>;

export const readingSchema = z.object({
    kind: z.enum(READING_KINDS),
    periodStart: z.iso.date(),
    /** The last date that it covers. */
    periodEnd: z.iso.date(),
    /** Paragraphs, with a blank line between them. */
    overview: z.string(),
    /** Monday to Sunday. A Year reading has none. */
    days: z.array(readingDaySchema),
    /** The overview and the days as one plain text. */
    text: z.string(),
    createdAt: z.iso.datetime(),
});

export type Reading = z.infer<typeof readingSchema>;
