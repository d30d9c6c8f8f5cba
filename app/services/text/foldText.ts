const ACCENTS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]/g;

/** Letters that Unicode does not split into a plain letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
    ß: 'ss',
    æ: 'ae',
    œ: 'oe',
    ø: 'o',
    ł: 'l',
    ı: 'i',
    đ: 'd',
    ð: 'd',
    þ: 'th',
    ħ: 'h',
    ə: 'a',
    ς: 'σ',
};

/** In lower case and without accents, for comparing what people type. */
export function foldText(text: string): string {
    return text
        .normalize('NFKD')
        .toLowerCase()
        .replace(ACCENTS, '')
        .replace(/[^ -~]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
}
