import { anyOf } from '@phaseleaf/contract';

import { capitalised } from '../astrology/wording';

const GOOD = anyOf(
    'best, good, right, lucky, luckiest, ideal, perfect, great, better, ok, okay, (most )?auspicious',
);
const DAY = '(day|date|time|moment|night|week|month)s?( of (the )?(week|month|year))?';
const IS = "(['’]?s| is| are| would be| will be)";
const FOR = '( for (me|us) to\\b| to\\b| for\\b|(?= ?([,.;:?!]|$)))';

/** The words that ask for a day. The plan usually follows them. */
const QUESTION = new RegExp(
    `\\b${anyOf(`
        (when|(what|which) ${DAY}) (do you think )?((should|can|could|do|shall|would|will|must|may) (i|we)|(i|we) should|to)\\b,
        ((what|when|which)( ${DAY})?${IS} |(is|was|would) (it |there |be )?)?((the|an?|my) )?${GOOD} ${DAY}${FOR},
        (when|(what|which)( ${DAY})?)(${IS}| works)( it| the)? ${GOOD}${FOR},
        (pick|find|choose|suggest|give)( me| us)? (a|the) ${DAY}${FOR},
        (when|(what|which) ${DAY})(?=\\W*$)`)}`,
    'i',
);

const OPENING_WORDS = new RegExp(
    `^([\\s,.;:?!–-]|${anyOf(`
        hey, hi, just, finally, kindly, ok, okay, so, um+, please, and, but, maybe, for, to, is, would, be, it, an?, the, my,
        our, ${GOOD} (for|to), (can|could) you, (tell|help|find|give) me, (what|how) about,
        (what|when|which)${IS}, (should|can|could|may|shall) (i|we),
        ((i|we)(['’]?d| would)? )?(really )?(want|need|like|wanna|gotta),
        (i|we) (have|plan|hope|may|might|should|must), ((i|we)(['’]?m|['’]re| am| are) )?(thinking (of|about)|planning( on)?|hoping|looking to)`)}(?![\\p{Letter}'’-]))+`,
    'iu',
);

const CLOSING_WORDS = new RegExp(
    `([\\s,.;:?!–-]|\\b${anyOf('please, thanks, though, maybe, ideally, preferably, only, sometime, any ?time, before (then|that), beforehand, if possible, or so, and, but, or')})$`,
    'i',
);

const CLOCK_TIME =
    /\b(at |around )?\d\d?([:.]\d\d)? ?[ap]m\b|\bat (\d\d?:\d\d|noon)\b|\bin the (morning|afternoon|evening)\b/gi;

/** "When should I go?" only points back at a plan that was named before it. */
const POINTS_BACK =
    /^(go( for it)?|start|book|(go and )?(do|book|have|get|hold|schedule|take|buy|start) (it|this|that|one|them)( done| sorted| for)?)$/i;

/** "When should I ask for a raise?" is titled "Ask for a raise". Empty if no plan is named. */
export function titleOf(text: string): string {
    const [statement] = text.split(QUESTION);
    return capitalised(subjectAskedIn(text) || trimmed(statement));
}

/** What follows the words that ask for a day. Empty if they are not there, or nothing new follows. */
export function subjectAskedIn(text: string): string {
    const question = QUESTION.exec(text);
    const subject = question ? trimmed(text.slice(question.index + question[0].length)) : '';
    return POINTS_BACK.test(subject) ? '' : subject;
}

function trimmed(text: string): string {
    let subject = text.replace(CLOCK_TIME, '').replace(OPENING_WORDS, '');
    while (CLOSING_WORDS.test(subject)) subject = subject.replace(CLOSING_WORDS, '');
    return subject.replace(/ +(?=[ ,])/g, '');
}
