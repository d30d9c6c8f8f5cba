import type { TransitLines } from './transitLines';

/** Where a reading has no room for every transit, the planets listed first are told first. */
export const SLOW_TRANSITS: TransitLines = {
    Saturn: {
        Sun: {
            easy: 'Patient effort counts double in the weeks around it, so commit to something you would be proud to have built.',
            hard: 'Treat the weeks around it as a stocktaking, and keep the duties that you would choose again.',
        },
        Moon: {
            easy: 'It is a settling influence, good for making a habit of whatever steadies you.',
            hard: 'You may want fewer people and more quiet for a while, and it is fine to ask for help with the load.',
        },
        Mercury: {
            easy: 'Take up a difficult subject, and trust regular hours over bursts of brilliance.',
            hard: 'Doubts can make good editors, provided you let them see a draft.',
        },
        Venus: {
            easy: 'Loyalty comes into its own, so give time to the people who keep turning up.',
            hard: 'It is a time to learn which ties can bear weight, and to tend those first.',
        },
        Mars: {
            easy: 'Choose a long task and a pace that you could keep for months.',
            hard: 'Progress may be slower than you like, which leaves time to get the method right.',
        },
    },
    Jupiter: {
        Sun: {
            easy: 'Say yes to something a size larger than you are used to.',
            hard: 'Plenty may be on offer, and the skill lies in turning some of it down.',
        },
        Moon: {
            easy: 'Open your door more often, and let people be generous in return.',
            hard: 'Feelings may come a size too large, so let them settle before you act.',
        },
        Mercury: {
            easy: 'It is a fine stretch for a course, a language or a piece of writing.',
            hard: 'Ideas may outrun the hours, so write them all down and follow one.',
        },
        Venus: {
            easy: 'Accept more invitations than usual, including one you cannot quite explain.',
            hard: 'Enjoy what is going, and notice the point at which more stops being better.',
        },
        Mars: {
            easy: 'Keep a bold plan for these weeks, when nerve is easier to find.',
            hard: 'Before a big push, ask someone level-headed to look over the plan.',
        },
    },
    Pluto: {
        Sun: {
            easy: 'You may find that you are ready for more say in how your life is run.',
            hard: 'An old idea of yourself may have grown tight, and you can take your time replacing it.',
        },
        Moon: {
            easy: 'Something you have carried for years could be easier to talk about.',
            hard: 'If an old feeling comes back, meet it as the person you are now.',
        },
        Mercury: {
            easy: 'Follow one question all the way to the bottom.',
            hard: 'When a thought keeps circling, say it aloud to someone you trust.',
        },
        Venus: {
            easy: 'A bond can deepen if you let yourself be properly known.',
            hard: 'Practise holding the people and things you love with a looser grip.',
        },
        Mars: {
            easy: 'Your resolve runs deep, so spend it on a change that matters.',
            hard: 'Walking away from a tug of war is also a kind of strength.',
        },
    },
    Uranus: {
        Sun: {
            easy: 'Try a way of living that you had assumed was for other people.',
            hard: 'If you feel restless, make a small experiment before a large exit.',
        },
        Moon: {
            easy: 'A change of rooms or routines could be surprisingly refreshing.',
            hard: 'Keep one or two familiar rituals while other things shift.',
        },
        Mercury: {
            easy: 'Carry a notebook, since the odd ideas may be the good ones.',
            hard: 'Changing your mind is allowed, and need not be announced the same day.',
        },
        Venus: {
            easy: 'Leave room for a person or a pleasure that is not your usual type.',
            hard: 'If you want more freedom, describe it before you go looking for it.',
        },
        Mars: {
            easy: 'An untried method may shift what effort alone has not.',
            hard: 'Give a sudden urge a week, and act on it if it is still there.',
        },
    },
    Neptune: {
        Sun: {
            easy: 'Make time for music, water or whatever else lets you forget yourself.',
            hard: 'It is all right not to know where you are heading for a while.',
        },
        Moon: {
            easy: 'Your sense of other people is finely tuned, so trust it with small things first.',
            hard: 'Ask now and then whether a mood is yours or one you picked up.',
        },
        Mercury: {
            easy: 'Daydreams are worth writing down in these months.',
            hard: 'Where things sound lovely but vague, ask for an example.',
        },
        Venus: {
            easy: 'Make something beautiful without asking what it is for.',
            hard: 'Enjoy the rosy view, and take a second look in daylight.',
        },
        Mars: {
            easy: 'Effort comes more easily when it is for something you believe in.',
            hard: 'If your aim feels blurred, work towards something near enough to see.',
        },
    },
};

export function ownNewMoonLines(date: string, sign: string): string {
    return `The new moon closest to your Sun comes on ${date}, in ${sign}. Treat it as a private new year, and write down one thing you would like to begin.`;
}
