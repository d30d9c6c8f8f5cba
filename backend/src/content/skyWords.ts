import type { AspectName, PhaseName, Planet, Sign } from '@phaseleaf/astro';

/** Each explains a planet of the birth chart, and follows "your Mars,". */
export const CHART_MEANINGS: Record<Planet, string> = {
    Sun: 'the heart of your birth chart',
    Moon: 'which describes your inner life',
    Mercury: 'which shapes how you think and talk',
    Venus: 'which shows what you love and value',
    Mars: 'the source of your drive',
    Jupiter: 'the optimist in your chart',
    Saturn: 'where you keep your staying power',
    Uranus: 'the rebel in your chart',
    Neptune: 'the dreamer in your chart',
    Pluto: 'which shows how you change',
};

/** Each stands between two planets: "Venus lines up with your Mars". */
export const ASPECT_VERBS: Record<AspectName, string> = {
    conjunction: 'lines up with',
    sextile: 'makes a friendly angle to',
    square: 'is at odds with',
    trine: 'is in harmony with',
    opposition: 'stands opposite',
};

/** From the first house to the twelfth. */
export const HOUSES: readonly { ordinal: string; subject: string }[] = [
    { ordinal: 'first', subject: 'appearance and fresh starts' },
    { ordinal: 'second', subject: 'what you own and value' },
    { ordinal: 'third', subject: 'learning and messages' },
    { ordinal: 'fourth', subject: 'home and roots' },
    { ordinal: 'fifth', subject: 'play and romance' },
    { ordinal: 'sixth', subject: 'habits and routines' },
    { ordinal: 'seventh', subject: 'close relationships' },
    { ordinal: 'eighth', subject: 'trust and change' },
    { ordinal: 'ninth', subject: 'travel and big ideas' },
    { ordinal: 'tenth', subject: 'work and reputation' },
    { ordinal: 'eleventh', subject: 'friends and groups' },
    { ordinal: 'twelfth', subject: 'rest and solitude' },
];

/** Each follows "The day falls". */
export const PHASE_WORDS: Record<PhaseName, string> = {
    new: 'on a new moon',
    waxingCrescent: 'under a growing crescent moon',
    firstQuarter: 'under a growing half moon',
    waxingGibbous: 'in the run-up to a full moon',
    full: 'on a full moon',
    waningGibbous: 'in the week after a full moon',
    lastQuarter: 'under a fading half moon',
    waningCrescent: 'under a fading crescent moon',
};

export const SIGN_MOODS: Record<Sign, string> = {
    Aries: 'brisk and direct',
    Taurus: 'slow and steady',
    Gemini: 'light and talkative',
    Cancer: 'gentle and private',
    Leo: 'warm and confident',
    Virgo: 'careful and practical',
    Libra: 'easy and courteous',
    Scorpio: 'quiet and determined',
    Sagittarius: 'frank and hopeful',
    Capricorn: 'calm and businesslike',
    Aquarius: 'cool and open-minded',
    Pisces: 'soft and unhurried',
};

/** What a passing planet lends to a day when it is at an easy angle to the chart. */
export const PLANET_GIFTS: Partial<Record<Planet, string>> = {
    Sun: 'Take a little extra confidence from that.',
    Moon: 'That puts the mood of the day on your side.',
    Mercury: 'It is a help in saying just what you want.',
    Venus: 'You may find people easier to win over.',
    Mars: 'That lends you the nerve to go ahead.',
    Jupiter: 'Astrologers count this among the luckier links.',
    Saturn: 'That is good backing for anything meant to last.',
};
