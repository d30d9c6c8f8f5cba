import type { WeeklyLines } from './transitLines';

export const LOVE_LINES: WeeklyLines = {
    transits: {
        Sun: {
            Venus: {
                easy: 'Wear the thing you feel good in and go where there are people.',
                hard: 'If you are hoping to be noticed, asking is quicker than waiting.',
            },
            Mars: {
                easy: 'Be the one who suggests a time and a place.',
                hard: 'Notice when a difference of taste is turning into a contest.',
            },
        },
        Mercury: {
            Venus: {
                easy: 'Tell someone exactly what you like about them.',
                hard: 'Tone goes missing in a message, so use your voice for anything tender.',
            },
            Mars: {
                easy: 'A little teasing and a direct question could both go down well.',
                hard: 'Keep a disagreement to the one thing it began with.',
            },
        },
        Venus: {
            Venus: {
                easy: 'Invite someone along to a thing you already love.',
                hard: 'Two people can like different things and still have a good evening.',
            },
            Mars: {
                easy: 'If there is a first move to be made, this is a fair moment for it.',
                hard: 'A spark and an irritation can feel alike, so give it a day to show which it is.',
            },
        },
        Mars: {
            Venus: {
                easy: 'Swap the usual plan for one with a little daring in it.',
                hard: 'Strong feelings like to hurry, so check that the pace suits everyone.',
            },
            Mars: {
                easy: 'Doing something active together may say more than a long talk.',
                hard: 'Decide whether you want to be right or to have a nice evening.',
            },
        },
    },
    moonDays: {
        easy: [
            'Keep the evening for someone whose company you enjoy.',
            'Send the invitation that you have been drafting.',
            'A small kindness can go a long way.',
            'It is a good day to ring someone you miss.',
            'If the company is good, stay a little longer than you planned.',
            'Pay the compliment while you are still thinking it.',
            'Let someone do something nice for you.',
            'Put the phone away and give one person the whole hour.',
        ],
        hard: [
            'Try not to read much into a short reply.',
            'Assume the kinder meaning, at least until morning.',
            'A delicate subject can wait a day.',
            'If you feel overlooked, be good company to yourself first.',
            'Keep plans simple and easy to change.',
        ],
    },
    moonSigns: {
        Aries: [
            'The moon is in bold Aries, so be the first to say hello.',
            'An Aries moon suits an outing decided on the spot.',
            'With the moon in Aries, say what you would like instead of hinting.',
        ],
        Taurus: [
            'A Taurus moon suits good food and nowhere to be afterwards.',
            'With the moon in loyal Taurus, go back to a place you were happy in.',
            'The moon is in Taurus, so let a silence be a comfortable one.',
        ],
        Gemini: [
            'With the moon in chatty Gemini, pass on the thing that made you laugh.',
            'A Gemini moon suits a question you have never thought to ask.',
            'The moon is in Gemini, so send a note for no reason.',
        ],
        Cancer: [
            'The moon is in tender Cancer, so ask how someone really is.',
            'A Cancer moon suits old photographs and a night in.',
            'With the moon in Cancer, make a little extra and share it.',
        ],
        Leo: [
            'With the moon in warm Leo, make a small fuss of someone.',
            'A Leo moon suits dressing up without an occasion.',
            'The moon is in Leo, so let it show when you are pleased to see someone.',
        ],
        Virgo: [
            'A Virgo moon suits doing a chore that is not yours.',
            'The moon is in attentive Virgo, so remember one detail and act on it.',
            'With the moon in Virgo, leave one small fault unmentioned.',
        ],
        Libra: [
            'With the moon in companionable Libra, let the other person choose.',
            'A Libra moon suits a table for two.',
            'The moon is in Libra, so return a favour that is overdue.',
        ],
        Scorpio: [
            'The moon is in deep Scorpio, so trust someone with one true thing.',
            'A Scorpio moon suits a long talk with the lights low.',
            'With the moon in Scorpio, see whether an old grudge still needs keeping.',
        ],
        Sagittarius: [
            'A Sagittarius moon suits getting slightly lost in good company.',
            'With the moon in easygoing Sagittarius, give the people you love some room.',
            'The moon is in Sagittarius, so ask someone where they have always wanted to go.',
        ],
        Capricorn: [
            'With the moon in dependable Capricorn, be there when you said you would.',
            'A Capricorn moon suits fixing a day for the visit you keep promising.',
            'The moon is in Capricorn, so thank someone who has stayed.',
        ],
        Aquarius: [
            'An Aquarius moon suits bringing your friends together.',
            'The moon is in friendly Aquarius, so enjoy what is odd about someone.',
            'With the moon in Aquarius, break one small routine that you share.',
        ],
        Pisces: [
            'The moon is in soft-hearted Pisces, so forgive something minor.',
            'A Pisces moon suits sharing a song or a film that you love.',
            'With the moon in Pisces, listen without planning your answer.',
        ],
    },
};
