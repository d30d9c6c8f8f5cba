const LIMIT = 140;

/** Words whose full stop ends no sentence: titles, initials, and the number of an answer. */
const ABBREVIATION = /^(Mrs?|Ms|Dr|St|e\.g|i\.e|[A-HJ-Z]|[12])\.$/;
const SENTENCE_END = /[.!?…।][)"'”’]*$/;

/** The first sentence of a text. A very long one is cut after a whole word. */
export function firstWords(text: string): string {
    const characters = [...firstSentence(text)];
    if (characters.length <= LIMIT) return characters.join('');
    const start = characters.slice(0, LIMIT).join('');
    return `${start.replace(/[,;:]? \S*$/, '')}…`;
}

function firstSentence(text: string): string {
    // Chinese and Japanese put no space after a sentence.
    const [firstLine] = text.trim().match(/^[^\n。！？]*[。！？]?/) ?? [''];
    const words = firstLine.trim().split(/\s+/);
    const last = words.findIndex((word) => SENTENCE_END.test(word) && !ABBREVIATION.test(word));
    return (last === -1 ? words : words.slice(0, last + 1)).join(' ');
}
