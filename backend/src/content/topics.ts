import type { Planet, Sign } from '@phaseleaf/astro';
import type { TopicId } from '@phaseleaf/contract';

/** The planets whose retrogrades are brief enough to plan around. */
export type QuickPlanet = 'Mercury' | 'Venus' | 'Mars';

export type Topic = {
    /** The part of the moon's cycle that suits it. */
    tide: 'growing' | 'full' | 'fading';
    /** These finish a sentence such as "The day falls on a new moon, …". */
    waxing: string;
    waning: string;
    /** The signs that suit it. Each line finishes "The moon is in Leo, known as …". */
    signs: Partial<Record<Sign, string>>;
    house: number;
    chartPlanets: readonly Planet[];
    /** The retrogrades to avoid, each with what to do where it cannot be avoided. */
    retrogrades: Partial<Record<QuickPlanet, string>>;
    /** For plans that wait on offices being open. */
    needsWeekday?: true;
    /** Said after the reasons, where they could be mistaken for advice. */
    caution?: string;
};

export const TOPICS: Record<TopicId, Topic> = {
    looks: {
        tide: 'growing',
        waxing: 'the traditional time for a change you want noticed',
        waning: 'which tradition keeps for a tidy-up more than a whole new look',
        signs: {
            Taurus: 'a sign that likes good materials and a result that lasts',
            Leo: 'the sign of the lion, which takes a mane seriously',
            Virgo: 'the sign with the steadiest hand for detail',
            Libra: 'a sign with a good eye for what suits you',
        },
        house: 1,
        chartPlanets: ['Venus', 'Sun'],
        retrogrades: { Venus: 'choose a change that you could undo' },
    },
    love: {
        tide: 'full',
        waxing: 'the traditional time for showing what you feel',
        waning: 'which tradition keeps for something quiet more than a grand gesture',
        signs: {
            Taurus: 'an affectionate sign that is in no hurry to leave',
            Cancer: 'a tender sign that looks after its own',
            Leo: 'a warm sign that says what it feels out loud',
            Libra: 'the sign of pairs and of meeting halfway',
        },
        house: 7,
        chartPlanets: ['Venus', 'Moon', 'Mars'],
        retrogrades: { Venus: 'leave the other person time to think' },
    },
    work: {
        tide: 'growing',
        waxing: 'the traditional time for putting yourself forward',
        waning: 'when the custom is to lead with what you have already done',
        signs: {
            Aries: 'a sign that is not afraid to ask',
            Leo: 'a sign at ease with all eyes on it',
            Virgo: 'a sign that comes well prepared',
            Capricorn: 'the sign of ambition and of being taken seriously',
        },
        house: 10,
        chartPlanets: ['Sun', 'Saturn', 'Mercury'],
        retrogrades: {
            Mercury: 'get whatever is agreed in writing',
            Mars: 'allow longer than usual for an answer',
        },
        needsWeekday: true,
    },
    money: {
        tide: 'growing',
        waxing: 'the traditional time for plans that build slowly',
        waning: 'the traditional time for taking stock',
        signs: {
            Taurus: 'a patient sign that knows what things are worth',
            Virgo: 'a sign that reads the small print',
            Scorpio: 'a sign that asks what has been left unsaid',
            Capricorn: 'a sober sign that takes the long view',
        },
        house: 2,
        chartPlanets: ['Jupiter', 'Venus'],
        retrogrades: {
            Mercury: 'read every figure twice',
            Venus: 'give yourself a night to think it over',
        },
        needsWeekday: true,
        caution: 'The sky can suggest a day, but it cannot tell you whether the sums add up.',
    },
    travel: {
        tide: 'growing',
        waxing: 'the traditional time for setting out',
        waning: 'which tradition keeps for a slow pace or a place you already know',
        signs: {
            Aries: 'a sign that is first out of the door',
            Gemini: 'a curious sign that enjoys the getting there',
            Sagittarius: 'the traveller’s sign, happiest a long way from home',
            Aquarius: 'a sign with a taste for the unfamiliar',
        },
        house: 9,
        chartPlanets: ['Jupiter', 'Mercury'],
        retrogrades: { Mercury: 'check the tickets and leave room between connections' },
    },
    home: {
        tide: 'growing',
        waxing: 'the traditional time for putting down roots',
        waning: 'when the custom is to begin with the sorting and clearing',
        signs: {
            Taurus: 'a settled sign, good for things that are meant to stay put',
            Cancer: 'the sign most attached to home',
            Virgo: 'a practical sign that measures before it lifts',
        },
        house: 4,
        chartPlanets: ['Moon', 'Saturn', 'Venus'],
        retrogrades: { Mercury: 'confirm times and measurements beforehand' },
    },
    rest: {
        tide: 'fading',
        waxing: 'which tradition counts as a busy time, so guard your hours off',
        waning: 'the traditional time for winding down',
        signs: {
            Taurus: 'the sign that is best at being comfortable',
            Cancer: 'a sign that likes a closed door and something warm',
            Pisces: 'a dreamy sign with no interest in the clock',
        },
        house: 12,
        chartPlanets: ['Moon', 'Venus'],
        retrogrades: {},
    },
    study: {
        tide: 'growing',
        waxing: 'the traditional time for taking the next step',
        waning: 'the traditional time for checking and finishing',
        signs: {
            Gemini: 'a quick sign that finds the right word',
            Virgo: 'a sign that catches the mistake on page three',
            Capricorn: 'a sign that stays at the desk until it is done',
            Aquarius: 'a cool-headed sign that sees how the parts fit',
        },
        house: 3,
        chartPlanets: ['Mercury', 'Saturn'],
        retrogrades: { Mercury: 'read everything once more than seems necessary' },
        needsWeekday: true,
    },
    friends: {
        tide: 'full',
        waxing: 'the traditional time for gathering people together',
        waning: 'which tradition keeps for a small table more than a crowd',
        signs: {
            Gemini: 'a talkative sign that is never short of a story',
            Leo: 'a generous sign that loves an occasion',
            Libra: 'a gracious sign and a natural host',
            Aquarius: 'the sign of friendship',
        },
        house: 11,
        chartPlanets: ['Venus', 'Jupiter', 'Moon'],
        retrogrades: { Mercury: 'make sure everyone has the same time and place' },
    },
    talks: {
        tide: 'fading',
        waxing: 'the traditional time for bringing something into the open',
        waning: 'the traditional time for clearing the air',
        signs: {
            Taurus: 'a calm sign that is slow to take offence',
            Gemini: 'a sign that asks as much as it tells',
            Libra: 'the sign that hears both sides',
            Aquarius: 'a sign that keeps a cool head',
        },
        house: 3,
        chartPlanets: ['Mercury', 'Moon', 'Venus'],
        retrogrades: { Mercury: 'check that each of you heard what the other meant' },
    },
    sport: {
        tide: 'growing',
        waxing: 'the traditional time for anything you mean to build on',
        waning: 'when the custom is to think more of form than of records',
        signs: {
            Aries: 'the sign that most enjoys a starting line',
            Leo: 'a proud sign that rises to a challenge',
            Sagittarius: 'a restless sign that wants to be outdoors',
            Capricorn: 'the sign of the mountain goat, which keeps climbing',
        },
        house: 6,
        chartPlanets: ['Mars', 'Sun'],
        retrogrades: { Mars: 'be content with a modest first goal' },
    },
    endings: {
        tide: 'fading',
        waxing: 'which tradition keeps for beginnings, so think of what you are making room for',
        waning: 'the traditional time for letting things go',
        signs: {
            Virgo: 'a sign that can tell what is still of use',
            Scorpio: 'the sign that knows how to finish a thing properly',
            Capricorn: 'a firm sign that keeps to a decision',
            Aquarius: 'a sign that can look at the past without clinging',
        },
        house: 8,
        chartPlanets: ['Saturn', 'Mars'],
        retrogrades: {},
    },
    general: {
        tide: 'growing',
        waxing: 'the traditional time for getting something under way',
        waning: 'which tradition keeps for what you have already thought through',
        signs: {
            Aries: 'a sign that gets on with it',
            Taurus: 'a steady sign that sees things through',
            Leo: 'a sign that lends a little confidence',
            Sagittarius: 'a hopeful sign that is willing to try',
        },
        house: 1,
        chartPlanets: ['Sun', 'Jupiter'],
        retrogrades: { Mercury: 'check the details beforehand' },
    },
};
