import { foldText } from '../text/foldText';

/** A stretch of a text, and whether the query matched it. */
export type Run = { text: string; isMatch: boolean };

/** How many characters an excerpt shows before its first match, at most. */
const LEAD_IN = 40;

/** More than a card has room for, so that the card is what cuts the text. */
const EXCERPT_LENGTH = 400;

const foldedCharacters = new Map(Object.entries({ '‘': "'", '’': "'", '“': '"', '”': '"' }));

/** Hermes is slow at Unicode's normal forms, so each character is folded only once. */
function foldCharacter(character: string): string {
    const folded = foldedCharacters.get(character) ?? foldText(character);
    foldedCharacters.set(character, folded);
    return folded;
}

export function foldForSearch(text: string): string {
    return text.toLowerCase().replace(/[^\0-\x7f]/g, foldCharacter);
}

/** Folded, and without the punctuation that stands around a word. */
export function wordsOf(query: string): string[] {
    return foldForSearch(query)
        .split(/[\s,;"()]+/)
        .map((word) => word.replace(/^[.:!?']+|[.:!?']+$/g, ''))
        .filter((word) => word !== '');
}

/** Parts a text into what the folded `words` match and what lies between. */
export function runsOf(text: string, words: string[]): Run[] {
    if (words.length === 0) return [{ text, isMatch: false }];
    // Folding changes lengths (ß is ss), so each character is marked by where its folded form lies.
    const characters = text.split('');
    const forms = characters.map(foldCharacter);
    const matched = matchedPlaces(forms.join(''), words);
    const runs: Run[] = [];
    let start = 0;

    characters.forEach((character, index) => {
        const last = runs.at(-1);
        const end = start + forms[index].length;
        const isMatch = matched.slice(start, end).includes(true);
        const isAccent = start === end;
        if (last && (isAccent || last.isMatch === isMatch)) last.text += character;
        else runs.push({ text: character, isMatch });
        start = end;
    });
    return runs;
}

function matchedPlaces(folded: string, words: string[]): boolean[] {
    const matched = Array<boolean>(folded.length).fill(false);
    for (const word of words) {
        for (let at = folded.indexOf(word); at !== -1; at = folded.indexOf(word, at + 1)) {
            matched.fill(true, at, at + word.length);
        }
    }
    return matched;
}

/** The text on one line, from a few words before its first match, and short enough for a card. */
export function excerptOf(text: string, words: string[]): string {
    const line = text.trim().replace(/\s+/g, ' ');
    const from = firstMatchIn(line, words) - LEAD_IN;
    if (from <= 0) return line.slice(0, EXCERPT_LENGTH);
    const leadIn = line.slice(from, from + LEAD_IN).replace(/^\S*\s?/, '');
    return `… ${leadIn}${line.slice(from + LEAD_IN, from + EXCERPT_LENGTH)}`;
}

/** 0 where nothing matches. */
function firstMatchIn(text: string, words: string[]): number {
    const [first, second] = runsOf(text, words);
    return second?.isMatch ? first.text.length : 0;
}
