import type { Role } from '../../../content/timeRoles';
import { DAILY_EVENT, NOT_A_TIME, OCCASION, PREPARING } from '../../../content/timeWords';
import { subjectAskedIn } from '../title';
import { isPast, type Asker, type Period } from './period';
import { phrasesIn } from './phrases';
import { roleBetween } from './roles';
import { spellOutTimes } from './spelling';

/** A time that a question names. `words` are the user's own, fit to quote. */
export type TimeMention = Period & { role: Role; words: string };

const NO_TIME = new RegExp(`\\b${NOT_A_TIME}\\b`, 'g');
const NAMES_OCCASION = new RegExp(`\\b${OCCASION}\\b`);
const PREPARES = new RegExp(`\\b(${PREPARING}|before|beforehand)\\b`);

/** "A weekend away" names days, and is also the name of the plan. */
const BELONGS_IN_TITLE =
    /^(a |this |next )?(weekend (away|trip|break|getaway|at|with|of|in)|\w+day (lunch|roast|brunch|dinner)|\w+ off)\b/;

const UNDATED_EVENT = new RegExp(
    `(?<!look(ing)? )\\b(before|after|until|during|ahead of|in time for) (?!(${DAILY_EVENT}|then|that|it)\\b)\\w[^,.;?!]*?(?= ?([,.;?!]|$| (when|what|which)\\b))`,
    'i',
);

/** Parts a question into the times that it names and the rest of its words. */
export function timesIn(question: string, asker: Asker) {
    const text = spellOutTimes(question.replace(/\s+/g, ' '));
    const plain = plainCopyOf(text);

    const mentions: TimeMention[] = [];
    let rest = '';
    let readTo = 0;
    for (const { period, start, end } of phrasesIn(plain, asker)) {
        const before = plain.slice(readTo, start);
        const after = plain.slice(end);
        const { role, lead, trail } = roleBetween(before, after);
        const first = start - lead.length;
        const words = text.slice(first, end + trail.length);

        mentions.push({
            ...period,
            words,
            role: settled(role, period, { before, after, words }, asker),
        });
        rest += text.slice(readTo, BELONGS_IN_TITLE.test(plain.slice(first)) ? end : first);
        readTo = end + (after.startsWith("'s") ? 2 : trail.length);
    }
    rest += text.slice(readTo);

    return {
        mentions: mentions.filter(({ role }) => role !== 'recalled'),
        rest: rest.replace(/ +/g, ' ').trim(),
    };
}

/** "Before the wedding", in a question that does not say when the wedding is. */
export function undatedEventIn(rest: string): string | null {
    return UNDATED_EVENT.exec(rest)?.[0] ?? null;
}

/** Keeps every character in its place, so that a position in the copy holds for the text too. */
function plainCopyOf(text: string): string {
    return text
        .replace(/[A-Z]/g, (letter) => letter.toLowerCase())
        .replace(/[’‘]/g, "'")
        .replace(NO_TIME, (phrase) => phrase.replace(/\w/g, '_'));
}

type Surroundings = { before: string; after: string; words: string };

/** Some roles show only in the dates, or in the shape of the whole sentence. */
function settled(role: Role | null, period: Period, text: Surroundings, { today }: Asker): Role {
    const { before, after, words } = text;
    const isAside = role === 'aside' || (role === null && datesAnotherClause(text));
    const isLookingBack = /\b(from|about|for|after) $/.test(before) || after.startsWith("'s");
    if (isPast(period, today) && (isAside || isLookingBack)) return 'recalled';
    if (isAside) return NAMES_OCCASION.test(before) && PREPARES.test(after) ? 'before' : 'aside';

    // "Back to work after my leave in June" may mean June, or the months that follow it.
    if (role === 'after' && /^after \D+ in /i.test(words)) return 'aside';
    const isRange = /\w ?[-–] ?\d| (to|until|till|through|thru) /i.test(words);
    if (role === 'from' && /^from /i.test(words) && isRange) return 'in';
    if (role === 'before' && /^before (the )?end\b/i.test(words)) return 'by';
    return role ?? 'in';
}

/** "We move in March, when should I start packing?" dates the move and not the packing. */
function datesAnotherClause({ before, after }: Surroundings): boolean {
    return /\b(i|im|ive|we|my|our)\b[^,.;]+$/.test(before) && subjectAskedIn(after) !== '';
}
