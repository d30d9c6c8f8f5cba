import type { Sign } from '@phaseleaf/astro';

type TestOption = { label: string; weights: Partial<Record<Sign, number>> };
type TestQuestion = { prompt: string; options: readonly TestOption[] };

/**
 * To keep the test fair, every question names each sign once, and each sign has the heavy weight
 * in four questions. Answers are stored by position, so reordering changes what they mean.
 */
export const TEST_QUESTIONS: readonly TestQuestion[] = [
    {
        prompt: 'You arrive at a party where you know one person. What next?',
        options: [
            {
                label: 'I make an entrance and enjoy it',
                weights: { Leo: 4, Aries: 1, Sagittarius: 1 },
            },
            {
                label: 'I stay close to the person I know',
                weights: { Cancer: 4, Taurus: 1, Pisces: 1 },
            },
            {
                label: 'I’m chatting to strangers within a minute',
                weights: { Gemini: 4, Libra: 1, Aquarius: 1 },
            },
            {
                label: 'I find a corner and read the room',
                weights: { Scorpio: 4, Virgo: 1, Capricorn: 1 },
            },
        ],
    },
    {
        prompt: 'A flat-pack bookcase is waiting to be built. How do you start?',
        options: [
            {
                label: 'I count the screws and read every step',
                weights: { Virgo: 4, Capricorn: 1, Taurus: 1 },
            },
            {
                label: 'I rip the box open and get going',
                weights: { Aries: 4, Sagittarius: 1, Leo: 1 },
            },
            {
                label: 'I work out a better way than the leaflet’s',
                weights: { Aquarius: 4, Gemini: 1, Scorpio: 1 },
            },
            {
                label: 'I ask someone round, as it’s nicer with two',
                weights: { Libra: 4, Cancer: 1, Pisces: 1 },
            },
        ],
    },
    {
        prompt: 'A whole day turns out to be free. How do you spend it?',
        options: [
            {
                label: 'With good food and a comfortable chair',
                weights: { Taurus: 4, Cancer: 1, Libra: 1 },
            },
            {
                label: 'On a trip to somewhere I’ve never been',
                weights: { Sagittarius: 4, Gemini: 1, Aries: 1 },
            },
            {
                label: 'Getting ahead with a long project',
                weights: { Capricorn: 4, Virgo: 1, Scorpio: 1 },
            },
            {
                label: 'Drifting between music, drawing and daydreams',
                weights: { Pisces: 4, Aquarius: 1, Leo: 1 },
            },
        ],
    },
    {
        prompt: 'What do people say they thought when they first met you?',
        options: [
            {
                label: 'That I was serious and in control',
                weights: { Capricorn: 4, Scorpio: 1, Virgo: 1 },
            },
            {
                label: 'That I was charming and easy to be with',
                weights: { Libra: 4, Leo: 1, Gemini: 1 },
            },
            {
                label: 'That I was gentle and a little far away',
                weights: { Pisces: 4, Cancer: 1, Taurus: 1 },
            },
            {
                label: 'That I was direct and in a hurry',
                weights: { Aries: 4, Sagittarius: 1, Aquarius: 1 },
            },
        ],
    },
    {
        prompt: 'A plan falls through at the last minute. How do you take it?',
        options: [
            {
                label: 'Happily. I have three other ideas already',
                weights: { Gemini: 4, Aries: 1, Sagittarius: 1 },
            },
            {
                label: 'Stubbornly. I’d still like what we agreed',
                weights: { Taurus: 4, Leo: 1, Capricorn: 1 },
            },
            {
                label: 'Kindly. I check that everyone is all right',
                weights: { Cancer: 4, Pisces: 1, Libra: 1 },
            },
            {
                label: 'Coolly. I’m glad to do my own thing',
                weights: { Aquarius: 4, Scorpio: 1, Virgo: 1 },
            },
        ],
    },
    {
        prompt: 'A friend brings you a problem. What do you offer?',
        options: [
            {
                label: 'A safe place for the part they’ve told nobody',
                weights: { Scorpio: 4, Cancer: 1, Pisces: 1 },
            },
            {
                label: 'A practical list of things to try',
                weights: { Virgo: 4, Capricorn: 1, Taurus: 1 },
            },
            {
                label: 'The big picture, and a laugh about it',
                weights: { Sagittarius: 4, Gemini: 1, Aquarius: 1 },
            },
            {
                label: 'A rousing speech about how great they are',
                weights: { Leo: 4, Aries: 1, Libra: 1 },
            },
        ],
    },
    {
        prompt: 'How do you choose what to wear?',
        options: [
            { label: 'It all has to go together', weights: { Libra: 4, Virgo: 1, Pisces: 1 } },
            {
                label: 'I pick something that will be noticed',
                weights: { Leo: 4, Aries: 1, Gemini: 1 },
            },
            {
                label: 'It must feel good and last for years',
                weights: { Taurus: 4, Cancer: 1, Capricorn: 1 },
            },
            {
                label: 'I please myself, however odd it looks',
                weights: { Aquarius: 4, Sagittarius: 1, Scorpio: 1 },
            },
        ],
    },
    {
        prompt: 'You strongly disagree with someone at the table. What do you do?',
        options: [
            {
                label: 'I say so at once, then forget about it',
                weights: { Aries: 4, Leo: 1, Sagittarius: 1 },
            },
            {
                label: 'I sense why they feel that way and let it pass',
                weights: { Pisces: 4, Libra: 1, Cancer: 1 },
            },
            {
                label: 'I say little and remember everything',
                weights: { Scorpio: 4, Taurus: 1, Capricorn: 1 },
            },
            {
                label: 'I debate it, and could argue either side',
                weights: { Gemini: 4, Aquarius: 1, Virgo: 1 },
            },
        ],
    },
    {
        prompt: 'You are going away with a group. Which part falls to you?',
        options: [
            {
                label: 'Keeping everyone fed and looked after',
                weights: { Cancer: 4, Taurus: 1, Pisces: 1 },
            },
            {
                label: 'Taking charge and seeing the plan through',
                weights: { Capricorn: 4, Leo: 1, Scorpio: 1 },
            },
            {
                label: 'Comparing the options and checking the details',
                weights: { Virgo: 4, Gemini: 1, Libra: 1 },
            },
            {
                label: 'Talking everyone into a wild detour',
                weights: { Sagittarius: 4, Aries: 1, Aquarius: 1 },
            },
        ],
    },
    {
        prompt: 'How do you walk down a busy street?',
        options: [
            {
                label: 'Lost in thought, and often past my turning',
                weights: { Pisces: 4, Aquarius: 1, Cancer: 1 },
            },
            {
                label: 'Fast, and through every gap',
                weights: { Aries: 4, Gemini: 1, Sagittarius: 1 },
            },
            {
                label: 'Neatly, noticing whatever is out of place',
                weights: { Virgo: 4, Scorpio: 1, Libra: 1 },
            },
            {
                label: 'At my own pace, whoever is behind me',
                weights: { Taurus: 4, Leo: 1, Capricorn: 1 },
            },
        ],
    },
    {
        prompt: 'What sort of conversation keeps you up late?',
        options: [
            {
                label: 'Far-off places and what life is for',
                weights: { Sagittarius: 4, Aquarius: 1, Aries: 1 },
            },
            {
                label: 'Quick, funny and about twenty things',
                weights: { Gemini: 4, Leo: 1, Libra: 1 },
            },
            {
                label: 'One to one, getting to the bottom of something',
                weights: { Scorpio: 4, Pisces: 1, Virgo: 1 },
            },
            {
                label: 'Old stories with people I’ve known for years',
                weights: { Cancer: 4, Taurus: 1, Capricorn: 1 },
            },
        ],
    },
    {
        prompt: 'Which compliment would stay with you longest?',
        options: [
            {
                label: 'Nobody else thinks the way you do',
                weights: { Aquarius: 4, Gemini: 1, Scorpio: 1 },
            },
            { label: 'You light up the room', weights: { Leo: 4, Sagittarius: 1, Aries: 1 } },
            { label: 'You put everyone at ease', weights: { Libra: 4, Cancer: 1, Pisces: 1 } },
            {
                label: 'You always do what you said you would',
                weights: { Capricorn: 4, Taurus: 1, Virgo: 1 },
            },
        ],
    },
];
