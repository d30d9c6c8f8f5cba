// Pieces of regular expressions over lower-case text with straight apostrophes.
import { anyOf } from '@phaseleaf/contract';

import { DAILY_EVENT, OCCASION, PREPARING } from './timeWords';

/**
 * What a time means for the search. One that is `recalled` says when something else happened, and is
 * ignored. One that is `aside` may or may not be meant for the search, so the user is asked.
 */
export type Role =
    'in' | 'around' | 'except' | 'before' | 'by' | 'after' | 'from' | 'recalled' | 'aside';

/** These can stand between a time and the words that give its role. */
export const SMALL_WORD = anyOf(`
    on, in, at, during, over, within, between, towards?, near, the, a, this, next, either, only, just,
    maybe, ideally, preferably, some ?time, any ?time, this time, first thing,
    (any|one) (day|morning|afternoon|evening|night)`);

const I_AM = anyOf("i'?m, i am, we'?re, we are, (i|we)('ll| will) be, (\\w+ ){1,2}(is|are)");
const BUSY = anyOf(`
    away, busy, working, abroad, unavailable, closed, out of town, not (free|available|around)`);
const NOT = anyOf("not, never, cannot, (can|don|won|doesn|isn|shouldn)'?t");
const PAST_VERB = anyOf(`
    (?!need|feed|weed|want|plann|hop|decid|settl|agree|pick)\\w{2,}ed,
    met, bought, saw, made, sent, lost, left, broke, went`);

const NO_QUESTION_FOLLOWS = '(?!.*\\b(when|what|which)\\b)';
const EVENT = `(?!${DAILY_EVENT}\\b)${NO_QUESTION_FOLLOWS}[^,.;?!]+`;
const PREPARING_FOR = `(?<=\\b${PREPARING} ([\\w']+ ){0,4})for`;

const cue = (role: Role, phrases: string) => ({ role, phrases: anyOf(phrases) });

/** The first that matches the words leading up to a time gives its role. */
export const CUES_BEFORE = [
    // "the house we saw on Tuesday"
    cue('recalled', `(?<!\\bif )(i|we|he|she|they) (got )?${PAST_VERB}( (?!to\\b)\\w+){0,2}`),
    cue('recalled', 'since'),
    cue('after', `${I_AM} ${BUSY} (until|till)`),
    cue('from', '(not|wait) (before|until|till), not? (earlier|sooner) than, on or after'),
    // "I can't go until March"
    cue('from', `(?<=\\b${NOT} [\\w ]+)(until|till|before)`),
    cue('by', 'not after, not? later than, on or before, until, till, up to, in time for'),
    cue('by', '(due )?by( \\d[\\d:]* ?[ap]m| noon| midnight)?, (is )?due, deadline( is)?'),
    cue('except', '(but )?(not|never|no|neither), (any|every) ?\\w+ but, except( for)?'),
    cue('except', 'avoid(ing)?, other than, apart from, excluding, without'),
    cue('except', "(i |we )?(cannot|can'?t) (do|make|go)( it)?, (?<!should |can )(i|we) work"),
    cue('except', `${I_AM} ${BUSY}( all| from)?`),
    cue('in', `${I_AM} (only )?(free|off|available), (i|we) can( only)? do`),
    cue('from', '(starting )?from, starting, as of'),
    // "when I get back on the 20th"
    cue('from', '(once|when) (i|im|we)\\b(?! should| can)[^,.;?!]+'),
    cue('around', 'around, roughly'),
    cue('before', `(before|ahead of|prior to|in time for)( ${EVENT})?`),
    cue('after', `((but )?not (until|till) )?(?<!look(ing)? )after( ${EVENT})?`),
    // "a haircut for my interview on Monday"
    cue('before', `${PREPARING_FOR} ([\\w']+ ){1,3}${OCCASION}`),
    // "buy a dress for Saturday", but not "book a haircut for Saturday"
    cue('by', `(?<!\\b(book|schedule|plan) .*)${PREPARING_FOR}`),
    // "my lease ends in April"
    cue(
        'aside',
        "(my|our|the|his|her) (?!best|right)([\\w']+ ){1,3}((is|are)( \\w+ing)?|starts|ends|expires|arrives?)",
    ),
    // "I don't want a haircut on Monday"
    cue('aside', `${NOT} (?!know|sure|decide|wait)${NO_QUESTION_FOLLOWS}[\\w' ]+`),
    cue('in', 'for'),
];

/** These follow a time, and overrule the words before it. */
export const CUES_AFTER = [
    cue('by', 'at the latest, or (earlier|sooner|before), (?<=(week|month|year) )is (over|out)'),
    cue('from', 'at the earliest, or (later|after), onwards?'),
    cue('except', '(is|are) (bad|busy|out|no good|not \\w+)'),
    cue('except', "(doesn|don|won)'?t (work|suit)( for me)?"),
];
