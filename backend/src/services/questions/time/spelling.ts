import { anyOf } from '@phaseleaf/contract';

import { DAY, MONTH, MONTHS, SHORT_FORMS, WEEKDAYS } from '../../../content/timeWords';
import { corrected } from '../vocabulary';

/** Sunday and the shorter months are left out, since each is one letter from another word. */
const OFTEN_MISTYPED = [
    ...WEEKDAYS.filter((name) => name !== 'Sunday'),
    ...MONTHS.filter((name) => name.length > 6),
    'tomorrow',
    'weekend',
];

const EXPANSIONS = Object.entries(SHORT_FORMS).map(([word, forms]) => ({
    pattern: new RegExp(`\\b${anyOf(forms)}\\b`, 'gi'),
    word,
}));

/** "Sat", "sun" and "wed" are everyday words too, so the words around them have to show a day. */
const SHORT_WEEKDAY = new RegExp(
    `\\b${anyOf(`
        mon, tues?, weds, thu(rs?)?, fri,
        (?<=\\b(on|this|next|last|by|before|after|until|every|not|or|(mon|fri|sat) ?(to|and|-|/)) ?)(sat|sun|wed),
        (sat|sun|wed)(?= (or|${DAY})\\b), (sat|wed)(?= (morning|afternoon|evening|night|to fri|and sun)|/),
        (?<=\\ba )(sat|sun|wed)(?= in\\b), (?<!\\b(to|get|we|i|be) )(sat|wed)(?=\\W*$| next week)`)}\\b`,
    'gi',
);

const LINK = '( ?[-–] ?| (?:to|and|or|until|through) )(?:the )?';
const DAYS_THEN_MONTH = new RegExp(
    `(?<!${MONTH} )\\b(${DAY})${LINK}(${DAY}) (?:of )?(${MONTH})\\b`,
    'gi',
);
const MONTH_THEN_DAYS = new RegExp(
    `\\b(${MONTH}) (${DAY})${LINK}(${DAY})\\b(?! (?:of )?${MONTH}\\b)`,
    'gi',
);

/** Writes out the time words that were shortened, mistyped or left to be understood. */
export function spellOutTimes(text: string): string {
    return EXPANSIONS.reduce((spelt, { pattern, word }) => spelt.replace(pattern, word), text)
        .replace(/\p{Letter}+/gu, (word) => corrected(word, OFTEN_MISTYPED))
        .replace(SHORT_WEEKDAY, (short) => WEEKDAYS[indexOfName(short, WEEKDAYS)])
        .replace(/\b(twenty|thirty) (?=first|second|third|\w+th\b)/gi, '$1-')
        .replace(/\bthis (week|weekend|month) or next\b(?! week| month)/gi, '$& $1')
        .replace(DAYS_THEN_MONTH, '$1 $4$2$3 $4')
        .replace(MONTH_THEN_DAYS, '$1 $2$3$1 $4');
}

/** Months and weekdays are told apart by their first three letters. */
export function indexOfName(word: string, names: readonly string[]): number {
    const start = word.slice(0, 3).toLowerCase();
    return names.findIndex((name) => name.toLowerCase().startsWith(start));
}
