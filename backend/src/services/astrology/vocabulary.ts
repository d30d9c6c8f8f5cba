import { wordsOf } from '@phaseleaf/contract';

/** What each word or phrase means, by its plain spelling. */
type Vocabulary<Meaning> = ReadonlyMap<string, Meaning>;

/** `start` and `end` count words, and `end` is the first word after the phrase. */
type Mention<Meaning> = { meaning: Meaning; start: number; end: number };

const LONGEST_PHRASE = 3;

/** Takes comma-separated lists. Plurals are added, but never displace a listed word. */
export function vocabularyOf<Meaning extends string>(
    lists: Partial<Record<Meaning, string>>,
): Vocabulary<Meaning> {
    const listed = (Object.entries(lists) as [Meaning, string][]).flatMap(([meaning, list]) =>
        list.split(',').map((phrase) => [wordsOf(phrase).join(' '), meaning] as const),
    );
    const plurals = listed.map(([phrase, meaning]) => [pluralOf(phrase), meaning] as const);
    return new Map([...plurals, ...listed]);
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
