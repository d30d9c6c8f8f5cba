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
            Mercury: {
                easy: 'A muddle may come clear as soon as you explain it to someone.',
                hard: 'Hear the other view to the end before improving on it.',
            },
            Mars: {
                easy: 'Start the task you have been walking round.',
                hard: 'Impatience is better spent on a cupboard than on a person.',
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
            Mercury: {
                easy: 'Clear the unanswered messages while the words come easily.',
                hard: 'Wires cross easily, so repeat the time and place back.',
            },
            Mars: {
                easy: 'A decision you have been circling could take five minutes.',
                hard: 'The clever retort will keep, and may look less clever tomorrow.',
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
            Mercury: {
                easy: 'Send the thank-you that has been sitting in your head.',
                hard: 'Take care that a polite answer is also a true one.',
            },
            Mars: {
                easy: 'Do something purely because it sounds like fun.',
                hard: 'If you are torn between the list and the sofa, give each half the afternoon.',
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
            Mercury: {
                easy: 'Take on the knotty problem while your mind has an edge.',
                hard: 'Write the quick reply if you must, then send the slower one.',
            },
            Mars: {
                easy: 'Effort goes further than usual, so begin with the hardest part.',
                hard: 'Leave ten minutes early and there will be less to be cross about.',
            },
        },
    },
    quiet: 'The faster planets ask little of your chart this week, which leaves the moon to set the pace.',
    moonDays: {
        easy: [
            'Keep that day for something you have been looking forward to.',
            'If anything needs a fair wind, put it there.',
            'Ordinary things may go right with less pushing.',
            'It is a good day to ask a small favour.',
            'Leave a gap in it for whatever turns up.',
        ],
        hard: [
            'Plan a little less than you think you can manage.',
            'Any crossness is likely to be gone by morning.',
            'An early night would not be wasted.',
            'Let a minor annoyance stay minor.',
            'Give yourself longer than usual between one thing and the next.',
        ],
    },
};
