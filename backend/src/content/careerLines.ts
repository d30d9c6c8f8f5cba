import type { WeeklyLines } from './transitLines';

export const CAREER_LINES: WeeklyLines = {
    transits: {
        Sun: {
            Sun: {
                easy: 'Let something you made be seen, with your name on it.',
                hard: 'Measure your progress against your own plan before anyone else’s.',
            },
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
            Sun: {
                easy: 'Introduce yourself to the person you keep meaning to write to.',
                hard: 'Take the useful tenth of any criticism and leave the rest.',
            },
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
            Sun: {
                easy: 'Goodwill opens more doors than argument, so start with a chat.',
                hard: 'Being liked and being clear may pull apart, and clear is the one to keep.',
            },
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
            Sun: {
                easy: 'Take the lead on something that has been waiting for a volunteer.',
                hard: 'Push at the problem and go easy on the people standing near it.',
            },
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
    quiet: 'The faster planets make few demands on your working life this week, so it suits steady progress on what is already begun.',
    moonDays: {
        easy: [
            'Save your most important conversation for then.',
            'That is the day to show someone work in progress.',
            'Use it for the task that takes the most nerve.',
            'A request made then may get a better hearing.',
            'Set aside its first hour for your own priorities.',
        ],
        hard: [
            'Routine tasks are the best use of it.',
            'Try not to judge your whole direction by one flat afternoon.',
            'Keep the list to three things.',
            'If something stalls, turn to another task and come back.',
            'It is a better day for preparing than for presenting.',
        ],
    },
};
