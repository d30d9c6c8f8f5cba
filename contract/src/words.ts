/** Lower-case words, without accents, apostrophes or punctuation. */
export function wordsOf(text: string): string[] {
    const plain = text
        .replace(/['’‘`´ʼ]/g, '')
        .normalize('NFKD')
        .replace(/[\p{Mark}\p{Cf}]/gu, '')
        .toLowerCase();
    return plain.match(/[\p{Letter}\p{Number}]+/gu) ?? [];
}

/** Makes one group of a regular expression from patterns with a comma and a space between them. */
export function anyOf(list: string): string {
    return `(?:${list.trim().split(/,\s+/).join('|')})`;
}

/** Whether `typed` is `word` with at most one letter added, dropped, changed or swapped. */
export function isTypoOf(typed: string, word: string): boolean {
    let shared = 0;
    while (shared < word.length && typed[shared] === word[shared]) shared++;
    const typedRest = typed.slice(shared);
    const wordRest = word.slice(shared);
    return (
        typedRest.slice(1) === wordRest ||
        typedRest === wordRest.slice(1) ||
        typedRest.slice(1) === wordRest.slice(1) ||
        typedRest === wordRest.charAt(1) + wordRest.charAt(0) + wordRest.slice(2)
    );
}
