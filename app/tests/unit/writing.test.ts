import { SIGNS } from '@phaseleaf/astro';

import { ECLIPSE_LINES } from '@/content/eclipseLines';
import { FULL_MOON_PIECES } from '@/content/fullMoonPieces';
import { NEW_MOON_PIECES } from '@/content/newMoonPieces';
import { SIGN_WORDS } from '@/content/signWords';
import { THOUGHTS } from '@/content/thoughts';
import { WANING_NOTES } from '@/content/waningNotes';
import { WAXING_NOTES } from '@/content/waxingNotes';

const thoughts = Object.values(THOUGHTS);
const noteSets = SIGNS.flatMap((sign) => [WAXING_NOTES[sign], WANING_NOTES[sign]]);
const notes = noteSets.flat();
const piecePairs = SIGNS.flatMap((sign) => [NEW_MOON_PIECES[sign], FULL_MOON_PIECES[sign]]);
const pieces = piecePairs.flat();
const pieceTexts = pieces.map((piece) => piece.text);
const questions = pieces.flatMap((piece) => piece.questions);

function wordCount(text: string): number {
    return text.trim().split(/\s+/).length;
}

function sentencesOf(text: string): string[] {
    return text.split(/(?<=[.?!])\s+/);
}

function repeatsIn(texts: string[]): string[] {
    return texts.filter((text, index) => texts.indexOf(text) !== index);
}

function matching(texts: string[], pattern: RegExp): string[] {
    return texts.filter((text) => pattern.test(text));
}

function notMatching(texts: string[], pattern: RegExp): string[] {
    return texts.filter((text) => !pattern.test(text));
}

describe('the thoughts', () => {
    it('number 366', () => {
        expect(thoughts).toHaveLength(366);
    });

    it('fit in 100 characters', () => {
        expect(thoughts.filter((thought) => thought.length > 100)).toEqual([]);
    });

    it('differ from the first sentence on, which is all that the widget shows', () => {
        expect(repeatsIn(thoughts.map((thought) => thought.replace(/[.?!].*/, '')))).toEqual([]);
    });

    it('ask no question, since any date can be a new or full moon with two of its own', () => {
        expect(matching(thoughts, /\?/)).toEqual([]);
    });

    it('name no phase of the moon', () => {
        const phase = /\b(crescent|gibbous|waxing|waning|moonless|(new|full|half)[ -]moon)\b/i;

        expect(matching(thoughts, phase)).toEqual([]);
    });
});

describe('the new and full moon pieces', () => {
    it('number two for each sign and kind', () => {
        expect(piecePairs.map((pair) => pair.length)).toEqual(Array(24).fill(2));
    });

    it('run from 40 to 90 words', () => {
        const misfits = pieceTexts.filter((text) => wordCount(text) < 40 || wordCount(text) > 90);

        expect(misfits).toEqual([]);
    });

    it('include at least a dozen of 65 words or fewer', () => {
        const short = pieceTexts.filter((text) => wordCount(text) <= 65);

        expect(short.length).toBeGreaterThanOrEqual(12);
    });

    it('have two paragraphs each', () => {
        expect(notMatching(pieceTexts, /^.+\n\n.+$/)).toEqual([]);
    });

    it('each speak of the moon', () => {
        expect(notMatching(pieceTexts, /\bmoon\b/)).toEqual([]);
    });

    it('look back over the two weeks at a full moon', () => {
        const texts = SIGNS.flatMap((sign) => FULL_MOON_PIECES[sign]).map((piece) => piece.text);

        expect(notMatching(texts, /two weeks|since the new moon/i)).toEqual([]);
    });

    it('share no title', () => {
        expect(repeatsIn(pieces.map((piece) => piece.title))).toEqual([]);
    });

    it('share no sentence', () => {
        expect(repeatsIn(pieceTexts.flatMap(sentencesOf))).toEqual([]);
    });
});

describe('the pieces’ questions', () => {
    it('number two for each piece', () => {
        expect(pieces.map((piece) => piece.questions.length)).toEqual(Array(48).fill(2));
    });

    it('are open ones', () => {
        const openQuestion = /\b(what|which|who|whom|whose|where|when|why|how)\b.*\?$/i;

        expect(notMatching(questions, openQuestion)).toEqual([]);
    });

    it('begin with What or Which less than half the time', () => {
        expect(matching(questions, /^(What|Which)/).length).toBeLessThan(questions.length / 2);
    });

    it('fit in 60 characters when they come first, and so stand on the sheet', () => {
        const firstQuestions = pieces.map((piece) => piece.questions[0]);

        expect(firstQuestions.filter((question) => question.length > 60)).toEqual([]);
    });

    it('all differ', () => {
        expect(repeatsIn(questions)).toEqual([]);
    });
});

describe('the sign notes', () => {
    it('number 15 for each sign, waxing and waning', () => {
        expect(noteSets.map((set) => set.length)).toEqual(Array(24).fill(15));
    });

    it('fit in 110 characters', () => {
        expect(notes.filter((note) => note.length > 110)).toEqual([]);
    });

    it('all differ', () => {
        expect(repeatsIn(notes)).toEqual([]);
    });
});

describe('all the daily writing', () => {
    const texts = [...thoughts, ...notes, ...pieceTexts, ...questions];

    it.each([
        ['stock words', /\b(energy|manifest|embrace|journey|universe)\b/i],
        ['seasons, which differ by hemisphere', /\b(spring|summer|autumn|winter)\b/i],
        ['words that mislead outside Britain', /\b(bin|cooker|jumper|lorry|pavement|torch)s?\b/i],
    ])('avoids %s', (_, pattern) => {
        expect(matching(texts, pattern)).toEqual([]);
    });
});

it('describes no two signs with the same word', () => {
    expect(repeatsIn(SIGNS.flatMap((sign) => SIGN_WORDS[sign]))).toEqual([]);
});

it.each(['solar', 'lunar'] as const)('has a line that names a %s eclipse', (kind) => {
    expect(ECLIPSE_LINES[kind]).toContain(`${kind} eclipse`);
});
