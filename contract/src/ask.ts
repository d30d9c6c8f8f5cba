import { z } from 'zod';
import { textField, zoneField } from './fields';
import { characterCount } from './text';

export const ASKS_A_DAY = 20;
export const USUAL_WINDOW = 90;
export const LONGEST_WINDOW = 366;

const TEXT_LIMIT = 300;
const BAD_WINDOW = `Choose between 3 and ${LONGEST_WINDOW} days to search.`;

/** The kinds of plan that Ask can time. `general` is only ever chosen, never recognised. */
export const TOPIC_LABELS = {
    looks: 'Hair and looks',
    love: 'Love',
    work: 'Work',
    money: 'Money',
    travel: 'Travel',
    home: 'Home and garden',
    rest: 'Rest',
    study: 'Study and paperwork',
    friends: 'Friends and family',
    talks: 'Important talks',
    sport: 'Sport and exercise',
    endings: 'Endings and clear-outs',
    general: 'General plans',
};

export type TopicId = keyof typeof TOPIC_LABELS;

export const TOPIC_IDS = Object.keys(TOPIC_LABELS) as TopicId[];

export const askRequestSchema = z.object({
    text: textField
        .min(1, 'Say what you are planning.')
        .refine(
            (text) => characterCount(text) <= TEXT_LIMIT,
            `Keep it to ${TEXT_LIMIT} characters.`,
        ),
    /** The user's own choice, which takes the place of what the text suggests. */
    topicId: z.enum(TOPIC_IDS, 'That is not a kind of plan we know.').optional(),
    /** Applies where the text names no dates. */
    windowDays: z
        .int(BAD_WINDOW)
        .min(3, BAD_WINDOW)
        .max(LONGEST_WINDOW, BAD_WINDOW)
        .default(USUAL_WINDOW),
    zone: zoneField,
    uses24Hours: z.boolean().default(true),
});

export type AskRequest = z.infer<typeof askRequestSchema>;

export const askAnswerSchema = z.object({
    topicId: z.enum(TOPIC_IDS),
    /** The topic's name, fit to show: "Hair and looks". */
    topic: z.string(),
    /** What is planned, without the question or its time words: "Ask for a raise". */
    title: z.string(),
    /** The first and last date searched. */
    from: z.iso.date(),
    to: z.iso.date(),
    /** The dates searched, fit to show: "Saturdays in March". */
    searched: z.string(),
    /** False where the text named the dates, so that `windowDays` played no part. */
    usesWindow: z.boolean(),
    /** Time words that could not narrow the search for want of a date: "before the wedding". */
    undatedEvent: z.string().nullable(),
    best: z.iso.date(),
    reasons: z.array(z.string()),
    /** Fewer than two only where fewer than three dates were searched. */
    alternatives: z.array(z.iso.date()).max(2),
    alternativeReasons: z.record(z.iso.date(), z.array(z.string())),
});

export type AskAnswer = z.infer<typeof askAnswerSchema>;
