import { searchKey } from './searchKey';

const RESPELLINGS: [RegExp, string][] = [
    [/\b(saint|sainte|sankt|sint)(?=[ -])/g, 'st'],
    [/\b(st|sankt)(?=[. -])/g, 'saint'],
    [/\bsainte(?=[ -])/g, 'ste'],
    [/\bste(?=[. -])/g, 'sainte'],
    [/\bste(?=[. -])/g, 'st'],
    [/\bfort(?=[ -])/g, 'ft'],
    [/\bmount(?=[ -])/g, 'mt'],
    [/^the /g, ''],
];

const DIGRAPHS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa' };

/** The search keys of every way to type a name, and of each half of one like "Biel/Bienne". */
export function spellingsOf(name: string): string[] {
    const lowerCase = name.toLowerCase();
    const spellings = [lowerCase, ...lowerCase.replace(/\(.*\)/, '').split('/')]
        .flatMap((text) => [text, text.replace(/[äöüøå]/g, (letter) => DIGRAPHS[letter])])
        .flatMap((text) => [text, ...RESPELLINGS.map(([from, to]) => text.replace(from, to))]);
    return [...new Set(spellings.map(searchKey))].filter((key) => key !== '');
}
