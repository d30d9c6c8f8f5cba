import { foldText } from '../text/foldText';

const SEPARATORS = /[\s!-/:-@[-`{-\u00bf\u02b9-\u02bf\u2000-\u206f،、。・]+/;

export function searchWords(text: string): string[] {
    return foldText(text)
        .split(SEPARATORS)
        .filter((word) => word !== '');
}

/** Has no spaces, so that "L'Aquila", "l aquila" and "laquila" are one key. */
export function searchKey(text: string): string {
    return searchWords(text).join('');
}
