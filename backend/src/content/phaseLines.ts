import type { PhaseName } from '@phaseleaf/astro';

/**
 * How a week's reading opens. A quarter's `event` is followed by its date. The other
 * phases open only a week that has no quarter.
 */
export const PHASE_LINES: Record<PhaseName, { event: string; advice: readonly string[] }> = {
    new: {
        event: 'The week turns on a new moon',
        advice: [
            'Begin something small enough to need no announcement.',
            'Clear a little space beforehand, and see what you want to put in it.',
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
        event: 'The high point of the week is a full moon',
        advice: [
            'Look at what has come of the last fortnight before adding to it.',
            'Things are easier to see in that light, including the ones that are going well.',
            'Leave the evening loose, and look up if the sky is clear.',
        ],
    },
    lastQuarter: {
        event: 'The fading moon is down to half',
        advice: [
            'It is a better week for finishing than for starting.',
            'Cross one thing off the list by deciding not to do it.',
            'Return what you borrowed and answer what is waiting.',
        ],
    },
    waxingCrescent: {
        event: 'The moon is a growing crescent',
        advice: ['Give a new plan a few minutes every day.'],
    },
    waxingGibbous: {
        event: 'The moon is filling out',
        advice: ['Stay with what you have started, and improve it as you go.'],
    },
    waningGibbous: {
        event: 'The moon is easing back from full',
        advice: ['Pass on something that you have lately learned.'],
    },
    waningCrescent: {
        event: 'The moon is a thinning crescent',
        advice: ['Let the week be a quiet one if it wants to be.'],
    },
};
