import { anyOf } from '@phaseleaf/contract';

import { PART_RULES } from './partRules';
import { eitherOf, rangeOf, type Asker, type Period } from './period';
import { PERIOD_RULES, type Context } from './periodRules';

/** Time words in a text. `end` is the first character after them. */
export type Phrase = { period: Period; start: number; end: number };

const WORD_START = /\b\w/g;
const TIME_OF_DAY = / (morning|afternoon|evening|night(?! out)|lunchtime)s?\b/y;
const RANGE_LINK = new RegExp(`^ ?${anyOf('-, –, to, until, till, through, thru')} ?(the )?$`);
const CHOICE_LINK = /^(,? (or|and|nor)( maybe| else)?( on| in| a| on a)? |, | ?\/ ?)$/;

/** In reading order. A range or a choice, such as "Friday or Saturday", is one phrase. */
export function phrasesIn(text: string, asker: Asker): Phrase[] {
    const phrases: Phrase[] = [];
    for (const { index } of text.matchAll(WORD_START)) {
        const previous = phrases.at(-1);
        if (previous && index < previous.end) continue;

        const anchor = previous?.period.spans.find(({ to }) => to >= asker.today)?.from;
        const phrase = phraseAt(text, index, { ...asker, anchor });
        if (!phrase) continue;

        const end = phrase.end + (matchAt(TIME_OF_DAY, text, phrase.end)?.[0].length ?? 0);
        const joined = previous && joinedPeriod(previous, phrase, text);
        if (joined) phrases[phrases.length - 1] = { period: joined, start: previous.start, end };
        else phrases.push({ ...phrase, end });
    }
    return phrases;
}

/** The longest that starts there. `parts` limits how deep "the end of the first week of" can go. */
function phraseAt(text: string, start: number, context: Context, parts = 2): Phrase | undefined {
    const wholes = PERIOD_RULES.flatMap(({ pattern, read }) => {
        const match = matchAt(pattern, text, start);
        if (!match) return [];
        return { period: read(match.groups ?? {}, context), start, end: start + match[0].length };
    });
    const narrowed = PART_RULES.flatMap(({ pattern, read }) => {
        const match = parts > 0 && matchAt(pattern, text, start);
        const whole = match && phraseAt(text, start + match[0].length, context, parts - 1);
        if (!whole || whole.period.spans.length === 0) return [];
        return { period: read(whole.period.spans[0], match.groups ?? {}), start, end: whole.end };
    });
    return [...wholes, ...narrowed].sort((a, b) => b.end - a.end).at(0);
}

function joinedPeriod(first: Phrase, second: Phrase, text: string): Period | null {
    const link = text.slice(first.end, second.start);
    const isBetween = link === ' and ' && /\bbetween $/.test(text.slice(0, first.start));
    if (isBetween || RANGE_LINK.test(link)) return rangeOf(first.period, second.period);

    // "Saturday, 9 January" and "in March and on a Saturday" narrow the time and offer no choice.
    const isWeekday = ({ period }: Phrase) => period.weekdays.length > 0;
    const isChoice = link.includes('or') || isWeekday(first) === isWeekday(second);
    return CHOICE_LINK.test(link) && isChoice ? eitherOf(first.period, second.period) : null;
}

function matchAt(stickyPattern: RegExp, text: string, index: number): RegExpExecArray | null {
    stickyPattern.lastIndex = index;
    return stickyPattern.exec(text);
}
