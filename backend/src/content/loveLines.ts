import type { WeeklyLines } from './transitLines';

export const LOVE_LINES: WeeklyLines = {
    transits: {
        Sun: {
            Sun: {
                easy: 'You are easiest to be fond of when you are not performing, so come as you are.',
                hard: 'Make room for someone else’s plans without quietly dropping your own.',
            },
            Moon: {
                easy: 'Let someone see an ordinary, untidied hour of your life.',
                hard: 'Say what you need before it turns into a test that nobody knows they are taking.',
            },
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
            Sun: {
                easy: 'Tell a story about yourself that you do not usually tell.',
                hard: 'Ask one more question before you explain your side.',
            },
            Moon: {
                easy: 'A talk about feelings may go best side by side, on a walk or at the sink.',
                hard: 'Someone may want a listener more than a solution, and it may be you.',
            },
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
            Sun: {
                easy: 'Warmth is easier to come by, so let some of it reach you.',
                hard: 'Agreeing to everything makes you harder to know.',
            },
            Moon: {
                easy: 'Share a meal with someone who feels like home.',
                hard: 'Care may arrive in a form you would not have picked, and it still counts.',
            },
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
            Sun: {
                easy: 'Show that you care by turning up and doing something.',
                hard: 'Wanting time to yourself is fine, and kinder said than shown.',
            },
            Moon: {
                easy: 'The honest thing takes ten seconds of courage, and you may find you have them.',
                hard: 'If you feel prickly, say so before someone finds out by touch.',
            },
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
    quiet: 'The faster planets leave matters of the heart mostly alone this week, so small attentions count for more than big scenes.',
    moonDays: {
        easy: [
            'Keep the evening for someone whose company you enjoy.',
            'An invitation sent then has the mood on its side.',
            'A small kindness goes a long way that day.',
            'It is a good day to ring someone you miss.',
            'If the company is good, stay a little longer than you planned.',
        ],
        hard: [
            'Try not to read much into a short reply.',
            'Assume the kinder meaning, at least until morning.',
            'A delicate subject can wait a day.',
            'If you feel overlooked, be good company to yourself first.',
            'Keep plans simple and easy to change.',
        ],
    },
};
