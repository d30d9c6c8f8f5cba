import type { WeeklyLines } from './transitLines';

export const CAREER_LINES: WeeklyLines = {
    transits: {
        Sun: {
            Mercury: {
                easy: 'Put your idea into three plain sentences and try them on someone.',
                hard: 'An awkward question may show you the part that still needs work.',
            },
            Jupiter: {
                easy: 'Ask for slightly more than feels modest.',
                hard: 'Count the hours you really have before you volunteer them.',
            },
            Saturn: {
                easy: 'Steady work shows to advantage, so finish something and say that it is finished.',
                hard: 'A rule or a deadline may chafe, and the short way past it is probably through.',
            },
        },
        Mercury: {
            Mercury: {
                easy: 'Draft, apply or explain while the sentences are lining up.',
                hard: 'Check the attachment, the date and the name before you send.',
            },
            Jupiter: {
                easy: 'Step back from the list and sketch where you would like to be in a year.',
                hard: 'The big idea will travel further with one worked example.',
            },
            Saturn: {
                easy: 'Give the dull, exact task an unbroken hour.',
                hard: 'A slow answer is not yet a no, so use the wait to tighten your case.',
            },
        },
        Venus: {
            Mercury: {
                easy: 'Raise the delicate matter while tact comes easily.',
                hard: 'Soften the wording if you like, but leave the request in.',
            },
            Jupiter: {
                easy: 'Put in a good word for someone, and let others do the same for you.',
                hard: 'A flattering offer deserves the same questions as a plain one.',
            },
            Saturn: {
                easy: 'Get back in touch with someone who already trusts your work.',
                hard: 'If thanks are scarce, keep your own note of what you did well.',
            },
        },
        Mars: {
            Mercury: {
                easy: 'Make the call you have been preparing for, since you are prepared enough.',
                hard: 'Winning the point could cost you the room, so ask a question instead.',
            },
            Jupiter: {
                easy: 'Take one visible step towards the ambitious version of the plan.',
                hard: 'Enthusiasm may start three things where there is time for one.',
            },
            Saturn: {
                easy: 'Patience and drive are both to hand, so give them to your longest task.',
                hard: 'It may feel like cycling with the brake on, so find what is rubbing before you pedal harder.',
            },
        },
    },
    moonDays: {
        easy: [
            'Save your most important conversation for this day.',
            'Show someone a piece of work in progress.',
            'Use it for the task that takes the most nerve.',
            'If you have a request ready, make it.',
            'Set aside the first hour for your own priorities.',
            'Follow up the message that went unanswered.',
            'Offer to take the part that you would enjoy.',
            'Write down what went well while you still remember how.',
        ],
        hard: [
            'Routine tasks are the best use of the day.',
            'Try not to judge your whole direction by one flat afternoon.',
            'Keep the list to three things.',
            'If something stalls, pick up another task and come back.',
            'It is a better day for preparing than for presenting.',
        ],
    },
    moonSigns: {
        Aries: [
            'An Aries moon suits getting a bad first draft out of the way.',
            'With the moon in direct Aries, ask for the decision.',
            'The moon is in Aries, so start before you feel quite ready.',
        ],
        Taurus: [
            'With the moon in patient Taurus, stay with the task you began yesterday.',
            'A Taurus moon suits work that you can see piling up.',
            'The moon is in Taurus, so make the place where you work more comfortable.',
        ],
        Gemini: [
            'The moon is in talkative Gemini, so ask someone how they would do it.',
            'A Gemini moon suits calls, notes and quick replies.',
            'With the moon in Gemini, learn one small thing about your craft.',
        ],
        Cancer: [
            'A Cancer moon suits checking on the people you rely on.',
            'With the moon in watchful Cancer, listen for what is not being said.',
            'The moon is in Cancer, so look after an old project before you feed a new one.',
        ],
        Leo: [
            'With the moon in confident Leo, say plainly what you are good at.',
            'A Leo moon suits giving credit out loud.',
            'The moon is in Leo, so put some of yourself into a routine piece of work.',
        ],
        Virgo: [
            'A Virgo moon suits proofreading, filing and tying off ends.',
            'The moon is in precise Virgo, so mend the step that always goes wrong.',
            'With the moon in Virgo, decide what good enough looks like before you start.',
        ],
        Libra: [
            'The moon is in tactful Libra, so ask for a second opinion.',
            'A Libra moon suits agreeing who does what.',
            'With the moon in Libra, make the thing easier on the eye.',
        ],
        Scorpio: [
            'With the moon in searching Scorpio, ask why once more than usual.',
            'A Scorpio moon suits two hours with the messages switched off.',
            'The moon is in Scorpio, so drop the task that no longer leads anywhere.',
        ],
        Sagittarius: [
            'A Sagittarius moon suits reading outside your own field.',
            'The moon is in far-sighted Sagittarius, so remind yourself what the work is for.',
            'With the moon in Sagittarius, teach someone a thing you know.',
        ],
        Capricorn: [
            'With the moon in practical Capricorn, put a date on a vague intention.',
            'A Capricorn moon suits keeping a promise early.',
            'The moon is in Capricorn, so break the long job into steps you can count.',
        ],
        Aquarius: [
            'The moon is in inventive Aquarius, so try the odd idea on a small scale.',
            'An Aquarius moon suits comparing notes with your peers.',
            'With the moon in Aquarius, introduce two people who should know each other.',
        ],
        Pisces: [
            'A Pisces moon suits sketching more than deciding.',
            'With the moon in imaginative Pisces, take the problem for a walk.',
            'The moon is in Pisces, so note the hunch and check it tomorrow.',
        ],
    },
};
