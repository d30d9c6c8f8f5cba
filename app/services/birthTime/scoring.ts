import {
    birthTimeForRisingSign,
    signsRisingOn,
    type Birth,
    type BirthPlace,
    type CalendarDate,
    type Sign,
} from '@phaseleaf/astro';

import { TEST_QUESTIONS } from '@/content/testQuestions';

export type TestResult = {
    risingSign: Sign;
    /** The sign's share of the weight of all signs that could be rising, as a whole percentage. */
    confidence: number;
    birthTime: string;
    birthTimeOccurrence?: Birth['birthTimeOccurrence'];
    windowMin: number;
};

/** `answers` holds the index of the chosen option for every question. */
export function scoreAnswers(
    answers: number[],
    birthDate: CalendarDate,
    birthPlace: BirthPlace,
): TestResult {
    const chosen = chosenWeights(answers);
    const scores = signsRisingOn(birthDate, birthPlace).map((sign) => ({
        sign,
        points: sum(chosen.map((weights) => weights[sign] ?? 0)),
    }));
    // A tie goes to the sign that comes first in the zodiac.
    const top = scores.reduce((best, score) => (score.points > best.points ? score : best));
    const confidence = Math.round((100 * top.points) / sum(scores.map(({ points }) => points)));

    const time = birthTimeForRisingSign(top.sign, birthDate, birthPlace);
    if (!time) throw new RangeError(`${top.sign} does not rise on ${birthDate}`);
    return { risingSign: top.sign, confidence, ...time };
}

function chosenWeights(answers: number[]): Partial<Record<Sign, number>>[] {
    return TEST_QUESTIONS.map(({ options }, index) => {
        const answer = answers[index];
        const option = answer === undefined ? undefined : options[answer];
        if (!option) throw new RangeError(`Question ${index + 1} has no valid answer`);
        return option.weights;
    });
}

function sum(values: number[]): number {
    return values.reduce((total, value) => total + value, 0);
}
