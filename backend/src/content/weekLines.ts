import type { WeeklyLines } from './transitLines';
import { SLOW_TRANSITS } from './yearLines';

export const WEEK_LINES: WeeklyLines = {
    transits: {
        ...SLOW_TRANSITS,
        Sun: {
            Sun: {
                easy: 'Spend the best hour of the day on something you chose yourself.',
                hard: 'Check whether the things filling your days are still the ones you meant to do.',
            },
            Moon: {
                easy: 'What you want and what you need are close together for once, so keep the plan simple.',
                hard: 'If the diary says one thing and your mood another, trim the diary.',
            },
        },
        Mercury: {
            Sun: {
                easy: 'Say what you think in the first sentence, and save the reasons for the second.',
                hard: 'A passing remark may sound more personal than it was meant to.',
            },
            Moon: {
                easy: 'It is a good moment to put a vague feeling into words, even just on paper.',
                hard: 'When head and heart disagree, let both have a night’s sleep.',
            },
        },
        Venus: {
            Sun: {
                easy: 'Accept the compliment or the invitation without arguing.',
                hard: 'Pleasing everyone would take all day, so pick who matters.',
            },
            Moon: {
                easy: 'Make one corner of your home nicer to sit in.',
                hard: 'Before reaching for a treat, ask whether it is company you want.',
            },
        },
        Mars: {
            Sun: {
                easy: 'You may have more push than usual, so find it something worth shifting.',
                hard: 'Pick one thing worth the effort and let the small contests go.',
            },
            Moon: {
                easy: 'Standing up for what you need may be simpler than you rehearsed.',
                hard: 'If a small thing stings, take a walk before deciding what it meant.',
            },
        },
    },
    moonDays: {
        easy: [
            'Keep the day for something you have been looking forward to.',
            'If anything needs a fair wind, put it here.',
            'Ordinary things may go right with less pushing.',
            'It is a good day to ask a small favour.',
            'Leave a gap for whatever comes along.',
            'Say yes to the easy version of the plan.',
            'Take the longer, nicer way home.',
            'Notice what is already working, and do a little more of it.',
        ],
        hard: [
            'Plan a little less than you think you can manage.',
            'Any crossness may well be gone by morning.',
            'An early night would not be wasted.',
            'Let a minor annoyance stay minor.',
            'Give yourself longer than usual between one thing and the next.',
        ],
    },
    moonSigns: {
        Aries: [
            'With the moon in brisk Aries, do the quick thing before it gets onto a list.',
            'An Aries moon suits a first attempt, however rough.',
            'The moon is in Aries, so spend any restlessness out of doors.',
        ],
        Taurus: [
            'The moon is in unhurried Taurus, so sit down for at least one meal.',
            'A Taurus moon suits the familiar route and the favourite chair.',
            'Finish one thing before you pick up the next, as the moon in Taurus would.',
        ],
        Gemini: [
            'A Gemini moon suits short errands and long chats.',
            'With the moon in curious Gemini, look up the thing you keep wondering about.',
            'The moon is in Gemini, so answer one message properly.',
        ],
        Cancer: [
            'With the moon in homely Cancer, cook something you know by heart.',
            'A Cancer moon suits staying near your own front door.',
            'The moon is in Cancer, so let a mood pass without explaining it.',
        ],
        Leo: [
            'A Leo moon suits the brighter shirt.',
            'With the moon in playful Leo, give half an hour to something with no use at all.',
            'The moon is in Leo, so be generous with your applause.',
        ],
        Virgo: [
            'The moon is in orderly Virgo, so put one shelf to rights.',
            'A Virgo moon suits the small repair you have learned to step around.',
            'With the moon in Virgo, a short list will do more than a long one.',
        ],
        Libra: [
            'With the moon in even-handed Libra, give the neglected half of your life an hour.',
            'A Libra moon suits doing an ordinary errand in company.',
            'The moon is in Libra, so if both choices are good, toss a coin.',
        ],
        Scorpio: [
            'A Scorpio moon suits a shut door and one absorbing task.',
            'The moon is in private Scorpio, so write down what you would not say aloud.',
            'With the moon in Scorpio, throw out one thing that you are done with.',
        ],
        Sagittarius: [
            'With the moon in roving Sagittarius, walk down a street you have never tried.',
            'A Sagittarius moon suits maps, long views and large questions.',
            'The moon is in Sagittarius, so leave part of the day unplanned.',
        ],
        Capricorn: [
            'The moon is in steady Capricorn, so do the dull job first.',
            'A Capricorn moon suits one more step on something slow.',
            'With the moon in Capricorn, decide when you will stop, and then stop.',
        ],
        Aquarius: [
            'An Aquarius moon suits doing a routine thing in a different order.',
            'With the moon in independent Aquarius, question one habit.',
            'The moon is in Aquarius, so lend a hand with something shared.',
        ],
        Pisces: [
            'With the moon in dreamy Pisces, let your mind wander for a whole song.',
            'A Pisces moon suits water, music and an open afternoon.',
            'The moon is in Pisces, so be as kind to yourself as you would be to a guest.',
        ],
    },
};
