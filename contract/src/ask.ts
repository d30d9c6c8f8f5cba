import { z } from 'zod';
import { textField, zoneField } from './fields';
import { characterCount } from './text';

export const ASKS_A_DAY = 20;

const TEXT_LIMIT = 300;
const BAD_WINDOW = 'Choose between 3 and 366 days to search.';

export const askRequestSchema = z.object({
    text: textField
        .min(1, 'Say what you are planning.')
        .refine(
            (text) => characterCount(text) <= TEXT_LIMIT,
            `Keep it to ${TEXT_LIMIT} characters.`,
        ),
    windowDays: z.int(BAD_WINDOW).min(3, BAD_WINDOW).max(366, BAD_WINDOW).default(90),
    zone: zoneField,
});

export type AskRequest = z.infer<typeof askRequestSchema>;

export const askAnswerSchema = z.object({
    /** What the plan was taken to be about, fit to show: "Hair and looks". */
    topic: z.string(),
    /** The first and last date searched. */
    from: z.iso.date(),
    to: z.iso.date(),
    best: z.iso.date(),
    alternatives: z.tuple([z.iso.date(), z.iso.date()]),
    reasons: z.array(z.string()),
});

export type AskAnswer = z.infer<typeof askAnswerSchema>;
