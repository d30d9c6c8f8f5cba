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
        'Astrologers read that as a little extra confidence.',
        'By tradition it is a day for knowing your own mind.',
        'It is said to help you come across as you really are.',
    ],
    Moon: [
        'Astrologers would say that the mood of the day is on your side.',
        'Tradition links that with small things falling into place.',
        'It is read as a sign of feeling at ease.',
        'By tradition that makes it a good day for you in particular.',
        'Astrologers think of it as a light wind at your back.',
    ],
    Mercury: [
        'That is said to help you find the right words.',
        'Tradition links it with simple arrangements.',
        'Astrologers read it as a day for a clear head.',
    ],
    Venus: [
        'Tradition links that with goodwill.',
        'Astrologers count it among the pleasantest links.',
        'It is said to take the edge off anything awkward.',
    ],
    Mars: [
        'Astrologers read that as a little extra resolve.',
        'By tradition it is a day for getting started.',
        'It is said to help you get from intending to doing.',
    ],
    Jupiter: [
        'Astrologers count this among the kindest links.',
        'Tradition links it with seeing the larger picture.',
    ],
    Saturn: [
        'By tradition that is good backing for anything meant to last.',
        'Astrologers read it as patience where you need it.',
    ],
};
