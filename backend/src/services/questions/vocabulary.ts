import { anyOf, isTypoOf, wordsOf } from '@phaseleaf/contract';

import { OFTEN_MISTYPED } from '../../content/topicWords';

/** What each word or phrase means, by its plain spelling. */
type Vocabulary<Meaning> = ReadonlyMap<string, Meaning>;

/** `start` and `end` count words, and `end` is the first word after the phrase. */
type Mention<Meaning> = { meaning: Meaning; start: number; end: number };

const LONGEST_PHRASE = 4;
const DETERMINERS = new Set([
    'a',
    'an',
    'my',
    'our',
    'his',
    'her',
    'their',
    'your',
    'this',
    'that',
    'some',
]);

/** Mends common typos, and reads "a", "my" and the like as "the" so that one phrase covers them all. */
export function plainWordsOf(text: string): string[] {
    return wordsOf(text).map((word) =>
        DETERMINERS.has(word) ? 'the' : corrected(word, OFTEN_MISTYPED),
    );
}

/** The one of `words` that was meant, if `typed` is a slip for it and not simply its plural. */
export function corrected(typed: string, words: readonly string[]): string {
    const plain = typed.toLowerCase();
    const isMeant = (word: string) => plain !== `${word}s` && isTypoOf(plain, word);
    return words.find((word) => isMeant(word.toLowerCase())) ?? typed;
}

/** Takes a comma-separated list of regular expressions, each for whole plain words. */
export function phraseDetector(list: string): (words: string[]) => boolean {
    const pattern = new RegExp(`\\b${anyOf(list)}\\b`);
    return (words) => pattern.test(words.join(' '));
}

/** Takes comma-separated lists. Plurals and -ing forms are added, but never displace a listed word. */
export function vocabularyOf<Meaning extends string>(
    lists: Partial<Record<Meaning, string>>,
): Vocabulary<Meaning> {
    const listed = (Object.entries(lists) as [Meaning, string][]).flatMap(([meaning, list]) =>
        list.split(',').map((phrase) => [plainWordsOf(phrase).join(' '), meaning] as const),
    );
    const otherForms = listed.flatMap(([phrase, meaning]) =>
        [pluralOf(phrase), phrase.replace(/^\w+/, ingFormOf)].map(
            (form) => [form, meaning] as const,
        ),
    );
    return new Map([...otherForms, ...listed]);
}

/** In reading order. The longest phrase wins, so "tree surgeon" hides "surgeon". */
export function mentionsIn<Meaning>(
    words: readonly string[],
    vocabulary: Vocabulary<Meaning>,
): Mention<Meaning>[] {
    const mentions: Mention<Meaning>[] = [];
    let start = 0;
    while (start < words.length) {
        const mention = mentionAt(start, words, vocabulary);
        if (mention) mentions.push(mention);
        start = mention ? mention.end : start + 1;
    }
    return mentions;
}

function mentionAt<Meaning>(
    start: number,
    words: readonly string[],
    vocabulary: Vocabulary<Meaning>,
): Mention<Meaning> | null {
    for (let end = Math.min(start + LONGEST_PHRASE, words.length); end > start; end--) {
        const meaning = vocabulary.get(words.slice(start, end).join(' '));
        if (meaning) return { meaning, start, end };
    }
    return null;
}

function pluralOf(phrase: string): string {
    if (/[^aeiou]y$/.test(phrase)) return `${phrase.slice(0, -1)}ies`;
    return /(s|x|ch|sh)$/.test(phrase) ? `${phrase}es` : `${phrase}s`;
}

function ingFormOf(word: string): string {
    const doublesItsEnd = /^[^aeiou]*[aeiou][bdgmnpt]$/.test(word);
    return doublesItsEnd ? `${word}${word.at(-1)}ing` : `${word.replace(/(?<=[^ey])e$/, '')}ing`;
}
