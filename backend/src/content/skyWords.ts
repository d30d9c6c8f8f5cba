import type { AspectName, PhaseName, Planet, Sign } from '@phaseleaf/astro';

/** Each explains a planet of the birth chart, and follows "your Mars,". */
export const CHART_MEANINGS: Record<Planet, string> = {
    Sun: 'the heart of your birth chart',
    Moon: 'which describes your inner life',
    Mercury: 'which shapes how you think and talk',
    Venus: 'which shows what you love and value',
    Mars: 'the source of your drive',
    Jupiter: 'the optimist in your chart',
    Saturn: 'the steady hand in your chart',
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
    waningGibbous: 'in the days after a full moon',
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

/** The outer three move too slowly to set one day apart from the next. */
export type VisiblePlanet = Exclude<Planet, 'Uranus' | 'Neptune' | 'Pluto'>;

/** What a passing planet lends to a day when it is at an easy angle to the chart. */
export const PLANET_GIFTS: Record<VisiblePlanet, readonly string[]> = {
    Sun: [
        'That is good for a little extra confidence.',
        'It may be easier than usual to know your own mind.',
        'It helps you come across as you really are.',
    ],
    Moon: [
        'That puts the mood of the day on your side.',
        'Small things may fall into place more readily.',
        'You may feel more at ease than you expected.',
        'That makes it a good day for you in particular.',
        'Think of it as a light wind at your back.',
    ],
    Mercury: [
        'That helps you say just what you want.',
        'Arrangements may be simpler to make.',
        'It is good for keeping a clear head.',
    ],
    Venus: [
        'You may find people more obliging than usual.',
        'That can make the whole business more pleasant.',
        'It takes the edge off anything awkward.',
    ],
    Mars: [
        'That lends you a little extra resolve.',
        'Getting started may take less of a push.',
        'It helps you get from intending to doing.',
    ],
    Jupiter: [
        'Astrologers count this among the kindest links.',
        'It helps you see the larger picture.',
    ],
    Saturn: [
        'That is good backing for anything meant to last.',
        'It lends patience where you need it.',
    ],
};
