import { HARMLESS_PHRASES, SELF_HARM_PHRASES, VIOLENT_PHRASES } from './harmPhrases';
import { isTypoOf, wordsOf } from './words';

export type Harm = 'self_harm' | 'violence';

/** Each is answered day and night. */
export const HELPLINES = [
    { number: '988', where: 'the US and Canada' },
    { number: '116 123', where: 'the UK and Ireland' },
    { number: '13 11 14', where: 'Australia' },
];

export const HELPLINE_DIRECTORY = 'findahelpline.com';

const OFTEN_MISTYPED = ['myself', 'suicide', 'suicidal', 'overdose'];

/** The phone and the server both ask this, so that the answer is the same offline. */
export function harmIn(text: string): Harm | null {
    const words = plainSpelling(text).replace(wholeWords(HARMLESS_PHRASES), '_');
    if (wholeWords(SELF_HARM_PHRASES).test(words)) return 'self_harm';
    return wholeWords(VIOLENT_PHRASES).test(words) ? 'violence' : null;
}

/** Made when a question is asked, so that the app does not compile these as it starts. */
function wholeWords(phrases: string): RegExp {
    return new RegExp(`\\b${phrases}\\b`, 'g');
}

/** Mends typos, and the spellings that people learn in order to get past filters, such as "k*ll". */
function plainSpelling(text: string): string {
    return wordsOf(text.replace(/\b(k|d|su|su[i1!*]c)[1!*](?=[a-z])/gi, '$1i'))
        .map(corrected)
        .join(' ')
        .replace(/\b(?:[a-z] ){2,}[a-z]\b/g, (spacedOut) => spacedOut.replaceAll(' ', ''))
        .replace(/\b(end|tak|liv|giv|leav|jump|dy|be|go|wak|slitt|overdos)in\b/g, '$1ing')
        .replace(/\b(my|me) self\b/g, 'myself')
        .replace(/\b(ki+l{2,}|kll|klil)\b/g, 'kill');
}

function corrected(typed: string): string {
    if (typed === 'overdone') return typed;
    return OFTEN_MISTYPED.find((word) => isTypoOf(typed, word)) ?? typed;
}
