import type { Sign } from '@phaseleaf/astro';

import { HOUSES } from './skyWords';

/** By how many signs the moon is from the chart's Sun. Each follows "…, and". */
const MOON_FROM_SUN = [
    'the moon joins it there, which tradition calls your own day of the month',
    'the moon is in the sign next door, which tradition reads as quiet and undemanding',
    'the moon is in a sign that tradition counts as its friend',
    'the moon is in a sign that tradition says asks a little more effort of you',
    'the moon is in a sign of the same temperament, which tradition reads as a help',
    'the moon is in a very different sign, which tradition says is good for a fresh view',
    'the moon is in the opposite sign, which tradition links with seeing the other side',
];

/** The sentences that say why Ask chose a day. Their endings come from the topic. */
export const REASON_LINES = {
    signAllDay: (sign: Sign, meaning: string) => `The moon spends the day in ${sign}, ${meaning}.`,
    signFrom: (time: string, sign: Sign, meaning: string) =>
        `From ${time} the moon is in ${sign}, ${meaning}.`,
    signUntil: (time: string, sign: Sign, meaning: string) =>
        `Until ${time} the moon is in ${sign}, ${meaning}.`,
    suitedSign: (character: string) => `known as ${character}`,
    otherSign: (mood: string) => `whose mood is said to be ${mood}`,
    phase: (phase: string, meaning: string) => `The day falls ${phase}, ${meaning}.`,
    house: (house: number) =>
        `In your own chart, the moon is crossing the ${HOUSES[house - 1].ordinal} house, the part that covers ${HOUSES[house - 1].subject}.`,
    sunSign: (sign: Sign, signsAway: number) =>
        `In your own chart the Sun is in ${sign}, and ${MOON_FROM_SUN[signsAway]}.`,
    retrograde: (planet: string, advice: string) =>
        `${planet} is retrograde (it seems to move backwards), when the custom is to ${advice}.`,
    gentleDay: (reading: string) =>
        `Your ${reading} reading for that week says to go gently on this day, so leave yourself some slack.`,
};
