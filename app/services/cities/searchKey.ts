const ACCENTS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]/g;
const SEPARATORS = /[\s!-/:-@[-`{-\u00bf\u02b9-\u02bf\u2000-\u206f،、。・]+/;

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

export function searchWords(text: string): string[] {
    return text
        .normalize('NFKD')
        .toLowerCase()
        .replace(ACCENTS, '')
        .replace(/[^ -~]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
        .split(SEPARATORS)
        .filter((word) => word !== '');
}

/** Has no spaces, so that "L'Aquila", "l aquila" and "laquila" are one key. */
export function searchKey(text: string): string {
    return searchWords(text).join('');
}
