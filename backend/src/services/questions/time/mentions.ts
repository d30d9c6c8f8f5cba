import { DAILY_EVENT, NOT_A_TIME } from '../../../content/timeWords';
import { lengthOf } from '../../astrology/spans';
import { planAskedIn } from '../title';
import type { Asker, Period } from './period';
import { phrasesIn } from './phrases';
import { roleBetween, type Role } from './roles';
import { spellOutTimes } from './spelling';

/** A time that a question names. `words` are the user's own, fit to quote. */
export type TimeMention = Period & { role: Role; words: string };

const NO_TIME = new RegExp(`\\b${NOT_A_TIME}\\b`, 'g');

/** "A weekend away" names days, and is also the name of the plan. */
const NAMES_THE_PLAN =
    /^(a )?(weekend (away|trip|break|getaway|off|at|with|of|in(?! time))|\w+day (lunch|roast|brunch|dinner))\b/;

const UNDATED_EVENT = new RegExp(
    `(?<!look(ing)? )\\b(before|after|until|ahead of|in time for) (?!${DAILY_EVENT}\\b)\\w[^,.;?!]*?(?= ?([,.;?!]|$| (when|what|which)\\b))`,
    'i',
);

/** Parts a question into the times that it names and the rest of its words. */
export function timesIn(question: string, asker: Asker) {
    const text = spellOutTimes(question.normalize('NFKC').replace(/\s+/g, ' '));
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
        rest += text.slice(readTo, NAMES_THE_PLAN.test(plain.slice(first)) ? end : first);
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
function settled(role: Role | null, { spans }: Period, text: Surroundings, asker: Asker): Role {
    // "We move in March, when should I start packing?" dates the move and not the packing.
    const isInOtherClause = /\w+ \w+ [^,.;]*$/.test(text.before) && planAskedIn(text.after) !== '';
    const isAside = role === null && isInOtherClause && /\b(i|im|we|my|our)\b/.test(text.before);

    const isPast = spans.length > 0 && spans.every(({ to }) => to < asker.today);
    const isLookingBack =
        /\b(from|about|for|after) $/.test(text.before) || text.after.startsWith("'s");
    if (isPast && (isAside || isLookingBack || role === 'aside')) return 'recalled';

    const isRange = /[-–]| (to|until|till|through|thru) /i.test(text.words);
    if (role === 'from' && isRange && spans.some((span) => lengthOf(span) > 1)) return 'in';

    return role ?? (isAside ? 'aside' : 'in');
}
