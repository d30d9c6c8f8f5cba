import { SIGNS } from '@phaseleaf/astro';

import { ECLIPSE_LINES } from '@/content/eclipseLines';
import { FULL_MOON_PIECES } from '@/content/fullMoonPieces';
import { NEW_MOON_PIECES } from '@/content/newMoonPieces';
import { SIGN_NOTES } from '@/content/signNotes';
import { THOUGHTS } from '@/content/thoughts';

function wordCount(text: string): number {
    return text.trim().split(/\s+/).length;
}

function repeatsIn(texts: string[]): string[] {
    return texts.filter((text, index) => texts.indexOf(text) !== index);
}

describe('the thoughts', () => {
    const thoughts = Object.values(THOUGHTS);

    it('number 366', () => {
        expect(thoughts).toHaveLength(366);
    });

    it('fit in 110 characters', () => {
        expect(thoughts.filter((thought) => thought.length > 110)).toEqual([]);
    });

    it('differ from the first sentence on, which is all that the widget shows', () => {
        expect(repeatsIn(thoughts.map((thought) => thought.replace(/[.?!].*/, '')))).toEqual([]);
    });
});

describe('the new and full moon pieces', () => {
    const pairs = SIGNS.flatMap((sign) => [NEW_MOON_PIECES[sign], FULL_MOON_PIECES[sign]]);
    const pieces = pairs.flat();
    const questions = pieces.flatMap((piece) => piece.questions);

    it('number two for each sign and kind', () => {
        expect(pairs.map((pair) => pair.length)).toEqual(Array(24).fill(2));
    });

    it('run from 40 to 90 words', () => {
        expect(pieces.filter(({ text }) => wordCount(text) < 40 || wordCount(text) > 90)).toEqual(
            [],
        );
    });

    it('share no title', () => {
        expect(repeatsIn(pieces.map((piece) => piece.title))).toEqual([]);
    });

    it('share no sentence', () => {
        expect(repeatsIn(pieces.flatMap((piece) => piece.text.split(/(?<=[.?!])\s+/)))).toEqual([]);
    });

    it('ask exactly two questions each', () => {
        expect(pieces.map((piece) => piece.questions.length)).toEqual(Array(48).fill(2));
    });

    it('ask open questions', () => {
        const openQuestion = /\b(what|which|who|whom|whose|where|when|why|how)\b.*\?$/i;

        expect(questions.filter((question) => !openQuestion.test(question))).toEqual([]);
    });

    it('never ask the same question twice', () => {
        expect(repeatsIn(questions)).toEqual([]);
    });
});

describe('the sign notes', () => {
    const sets = SIGNS.flatMap((sign) => [SIGN_NOTES[sign].waxing, SIGN_NOTES[sign].waning]);
    const notes = sets.flat();

    it('number three for each sign, waxing and waning', () => {
        expect(sets.map((set) => set.length)).toEqual(Array(24).fill(3));
    });

    it('fit in 30 words', () => {
        expect(notes.filter((note) => wordCount(note) > 30)).toEqual([]);
    });

    it('all differ', () => {
        expect(repeatsIn(notes)).toEqual([]);
    });
});

it.each(['solar', 'lunar'] as const)('has a line that names a %s eclipse', (kind) => {
    expect(ECLIPSE_LINES[kind]).toContain(`${kind} eclipse`);
});
