import { SIGNS, type Sign } from '@phaseleaf/astro';
import fc from 'fast-check';

import { RISING_SIGN_TEXTS } from '@/content/risingSigns';
import { TEST_QUESTIONS } from '@/content/testQuestions';
import { scoreAnswers } from '@/services/birthTime/scoring';

const BERLIN = { name: 'Berlin', lat: 52.5244, lon: 13.4105, tz: 'Europe/Berlin' };
const HAMMERFEST = { name: 'Hammerfest', lat: 70.6631, lon: 23.6809, tz: 'Europe/Oslo' };

function scoreInBerlin(answers: number[]) {
    return scoreAnswers(answers, '1990-07-15', BERLIN);
}

function scoreInHammerfest(answers: number[]) {
    return scoreAnswers(answers, '1989-10-04', HAMMERFEST);
}

function answersTrueTo(sign: Sign): number[] {
    return TEST_QUESTIONS.map(({ options }) => options.findIndex(({ weights }) => sign in weights));
}

function randomAnswers(people: number): number[][] {
    const answers = fc.array(fc.nat(3), { minLength: 12, maxLength: 12 });
    return fc.sample(answers, { seed: 2027, numRuns: people, unbiased: true });
}

describe('the questions', () => {
    it('number twelve, with four options each', () => {
        expect(TEST_QUESTIONS.map(({ options }) => options.length)).toEqual(Array(12).fill(4));
    });

    it('have labels under 60 characters', () => {
        const options = TEST_QUESTIONS.flatMap((question) => question.options);

        expect(options.filter(({ label }) => label.length >= 60)).toEqual([]);
    });

    it('each name every sign once', () => {
        const named = TEST_QUESTIONS.map(({ options }) =>
            options.flatMap(({ weights }) => Object.keys(weights)).sort(),
        );

        expect(named).toEqual(Array(12).fill([...SIGNS].sort()));
    });
});

describe('scoreAnswers', () => {
    it.each(SIGNS)('gives %s a third of the weight for answers true to it', (sign) => {
        expect(scoreInBerlin(answersTrueTo(sign))).toMatchObject({
            risingSign: sign,
            confidence: 33,
        });
    });

    it('gives the time at which the winning sign was rising', () => {
        expect(scoreInBerlin(answersTrueTo('Leo'))).toMatchObject({
            birthTime: '07:15',
            windowMin: 86,
        });
    });

    it('lets every sign win between 5% and 12% of random answers', () => {
        const winners = randomAnswers(3000).map((answers) => scoreInBerlin(answers).risingSign);
        const shares = SIGNS.map(
            (sign) => winners.filter((winner) => winner === sign).length / winners.length,
        );

        expect(shares.filter((share) => share < 0.05 || share > 0.12)).toEqual([]);
    });

    it('gives a tie to the sign that comes first in the zodiac', () => {
        const taurusAndLeoAlike = [0, 1, 3, 0, 1, 2, 2, 1, 1, 3, 3, 1];

        expect(scoreInBerlin(taurusAndLeoAlike).risingSign).toBe('Taurus');
    });

    it('never gives a sign that did not rise at the birthplace', () => {
        const winners = randomAnswers(300).map((answers) => scoreInHammerfest(answers).risingSign);

        expect(SIGNS.filter((sign) => !winners.includes(sign))).toEqual([
            'Gemini',
            'Cancer',
            'Sagittarius',
            'Capricorn',
        ]);
    });

    it('leaves such signs out before working out the share', () => {
        const answers = answersTrueTo('Leo');

        expect(scoreInHammerfest(answers).confidence).toBeGreaterThan(
            scoreInBerlin(answers).confidence,
        );
    });

    it('refuses an unfinished test', () => {
        expect(() => scoreInBerlin([0, 1, 2])).toThrow('Question 4 has no valid answer');
    });

    it('refuses an option that does not exist', () => {
        expect(() => scoreInBerlin(Array(12).fill(4))).toThrow(RangeError);
    });
});

it('describes each rising sign in 25 to 40 words', () => {
    const counts = SIGNS.map((sign) => RISING_SIGN_TEXTS[sign].split(' ').length);

    expect(counts.filter((count) => count < 25 || count > 40)).toEqual([]);
});
