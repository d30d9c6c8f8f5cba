import type { PhaseName, Sign } from '@phaseleaf/astro';

/** What a Week reading says on the day of a new, half or full moon. */
export const QUARTER_LINES: Partial<
    Record<PhaseName, { event: string; advice: readonly string[] }>
> = {
    new: {
        event: 'The moon is new',
        advice: [
            'Begin something small enough to need no announcement.',
            'Clear a little space, and see what you want to put in it.',
            'One intention is plenty for the month that it opens.',
        ],
    },
    firstQuarter: {
        event: 'The growing moon is half lit',
        advice: [
            'This is where a new plan meets its first snag, and is usually worth the second try.',
            'Something you began lately may need a decision to keep it moving.',
            'Half done can look a lot like a mess, so keep going.',
        ],
    },
    full: {
        event: 'The moon is full',
        advice: [
            'Look at what has come of the last fortnight before adding to it.',
            'Things are easier to see in that light, including the ones that are going well.',
            'Leave the evening loose, and look up if the sky is clear.',
        ],
    },
    lastQuarter: {
        event: 'The fading moon is down to half',
        advice: [
            'It is a better time for finishing than for starting.',
            'Cross one thing off the list by deciding not to do it.',
            'Return what you borrowed and answer what is waiting.',
        ],
    },
};

export function quarterSentence(event: string, sign: Sign, house: string | null): string {
    return house ? `${event} in ${sign}, in ${house}.` : `${event} in ${sign}.`;
}
