import type { Sign } from '@phaseleaf/astro';

/** Two plain words that tell a newcomer what a sign stands for. They share a line with its name. */
export const SIGN_WORDS: Record<Sign, readonly [string, string]> = {
    Aries: ['quick', 'direct'],
    Taurus: ['slow', 'steady'],
    Gemini: ['curious', 'chatty'],
    Cancer: ['tender', 'loyal'],
    Leo: ['warm', 'bold'],
    Virgo: ['careful', 'useful'],
    Libra: ['fair', 'tactful'],
    Scorpio: ['deep', 'private'],
    Sagittarius: ['free', 'frank'],
    Capricorn: ['patient', 'firm'],
    Aquarius: ['original', 'open'],
    Pisces: ['dreamy', 'gentle'],
};
