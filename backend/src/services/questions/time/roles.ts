import { anyOf } from '@phaseleaf/contract';

import { DAILY_EVENT, OCCASION, PREPARING } from '../../../content/timeWords';

/**
 * What a time means for the search. One that is `recalled` says when something else happened, and
 * one that is `aside` dates something other than the plan, or may do.
 */
export type Role =
    'in' | 'around' | 'except' | 'before' | 'by' | 'after' | 'from' | 'recalled' | 'aside';

const SMALL_WORDS = `(${anyOf(`
    on, in, at, during, over, within, between, towards?, near, the, a, this, next, either, only, just,
    maybe, ideally, preferably, some ?time, any ?time, any day, one day`)} )*`;

const I_AM = anyOf("i'?m, i am, we'?re, we are, (i|we)('ll| will) be, (\\w+ ){1,2}(is|are)");
const TAKEN = anyOf(
    'away, busy, working, abroad, unavailable, closed, out of town, not (free|available|around)',
);
const NOT = anyOf("not, never, cannot, (can|don|won|doesn|isn|shouldn)'?t");
const EVENT = `(?!${DAILY_EVENT}\\b)(?!.*\\b(when|what|which)\\b)[^,.;?!]+`;

/** The first that matches the words leading up to a time is its role. */
const LEADING: [Role, string][] = [
    [
        'recalled',
        '(?<!\\bif )(i|we|he|she|they) (got )?((?!need|feed|weed|want|plann|hop)\\w{2,}ed|met|bought|saw|made|sent|lost|left|broke|went)( (?!to\\b)\\w+){0,2}, since',
    ],
    ['after', `${I_AM} ${TAKEN} (until|till)`],
    [
        'from',
        `(not|wait) (before|until|till), not? (earlier|sooner) than, on or after, (?<=\\b${NOT} [\\w ]+)(until|till|before)`,
    ],
    [
        'by',
        'not after, not? later than, on or before, (due )?by, until, till, up to, (is )?due, deadline( is)?, in time for',
    ],
    [
        'except',
        `(but )?(not|never|no|neither), except( for)?, avoid(ing)?, other than, apart from, excluding, any ?(day|time|thing) but, (i |we )?(cannot|can'?t) (do|make|go)( it)?, ${I_AM} ${TAKEN}( all| from)?, (?<!should )(i|we) work`,
    ],
    ['in', `${I_AM} (only )?(free|off|available), (i|we) can( only)? do`],
    ['from', '(starting )?from, starting, as of'],
    ['around', 'around, roughly'],
    ['before', `(before|ahead of|prior to|in time for)( ${EVENT})?`],
    ['after', `(?<!look(ing)? )after( ${EVENT})?`],
    ['before', `(?<=\\b${PREPARING} ([\\w']+ ){0,4})for ([\\w']+ ){1,3}${OCCASION}`],
    ['by', `(?<!\\b(book|schedule|plan) .*)(?<=\\b${PREPARING} ([\\w']+ ){0,4})for`],
    [
        'aside',
        `(my|our|the|his|her) (?!best|right)([\\w']+ ){1,3}(is|are|starts|ends|expires|arrives?|(is|are) \\w+ing)`,
    ],
    ['aside', `${NOT} (?!know|sure|decide|wait)(?!.*\\b(when|what|which)\\b)[\\w' ]+`],
    ['in', 'for'],
];

/** These follow a time, and overrule the words before it. */
const TRAILING: [Role, string][] = [
    [
        'by',
        'at the latest, or (earlier|sooner|before), is (over|out)(?<=(month|week|year) is \\w+)',
    ],
    ['from', 'at the earliest, or (later|after), onwards?'],
    [
        'except',
        `(is|are) (bad|busy|out|no good|not \\w+), (doesn|don|won)'?t (work|suit)( for me)?`,
    ],
];

const leading = LEADING.map(([role, patterns]) => ({
    role,
    pattern: new RegExp(`\\b${anyOf(patterns)} ${SMALL_WORDS}$`),
}));
const trailing = TRAILING.map(([role, patterns]) => ({
    role,
    pattern: new RegExp(`^ ${anyOf(patterns)}\\b`),
}));
const PLAIN_LEAD = new RegExp(`(\\b${SMALL_WORDS})?$`);

/** Also gives the words on either side that belong with the time, such as "not on a". */
export function roleBetween(before: string, after: string) {
    const lead = firstMatch(leading, before);
    const trail = firstMatch(trailing, after);
    return {
        role: trail?.role ?? lead?.role ?? null,
        lead: lead?.words ?? PLAIN_LEAD.exec(before)?.[0] ?? '',
        trail: trail?.words ?? '',
    };
}

function firstMatch(rules: { role: Role; pattern: RegExp }[], text: string) {
    for (const { role, pattern } of rules) {
        const match = pattern.exec(text);
        if (match) return { role, words: match[0] };
    }
    return null;
}
