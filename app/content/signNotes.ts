import type { Sign } from '@phaseleaf/astro';

export const SIGN_NOTES: Record<
    Sign,
    Record<'waxing' | 'waning', readonly [string, string, string]>
> = {
    Aries: {
        waxing: [
            'Take the first thing on the menu that you want, and shut the menu.',
            'Somebody has to go first. Put your hand up and work out the rest on the way.',
            'Impatience is good fuel for about an hour. Point it at something useful.',
        ],
        waning: [
            'If you are spoiling for a fight, there is cardboard that needs flattening.',
            'Write the sharp reply, by all means. Then go round the block and reread it.',
            'See how many loose ends you can tie before one loud song is over.',
        ],
    },
    Taurus: {
        waxing: [
            'Go at the pace you could keep up all week. It is slower than you think.',
            'Give one meal a proper plate, a chair and your whole attention.',
            'Add one more row to whatever you are making. Dull progress still counts.',
        ],
        waning: [
            'The old jumper, the usual soup, the song you know. Familiar will do nicely.',
            'Rub a little oil into old wood, slowly, and watch the grain come back.',
            'Find the most comfortable seat in the place, and be hard to shift.',
        ],
    },
    Gemini: {
        waxing: [
            'Keep two books on the go and let them interrupt each other.',
            'Look up where a word comes from, then find someone to tell.',
            'Half an idea is enough to start talking. The other half may be across the table.',
        ],
        waning: [
            'Close the tabs you were never going to read. The good ones come round again.',
            'One piece of gossip could end its travels with you, however well you would tell it.',
            'Try saying it in half the words, and enjoy the quiet left over.',
        ],
    },
    Cancer: {
        waxing: [
            'Cook a little more than you need and think who might like the rest.',
            'Invite someone in without tidying first. They are coming to see you.',
            'A keepsake does little in a box. Put it where someone will ask whose it was.',
        ],
        waning: [
            'Draw the curtains early. The world can leave a message.',
            'An old photograph is good company today. Look at what is in the background.',
            'Put on the film that always makes you cry, and have the blanket ready.',
        ],
    },
    Leo: {
        waxing: [
            'Warmth comes easily today. Show someone a piece of work before it feels ready.',
            'Wear the thing you always try on, admire and put back on the hanger.',
            'Tell the story properly, with the voices. Somebody could use the laugh.',
        ],
        waning: [
            'Take a seat in the audience today, and be the one who starts the clapping.',
            'Do one thing beautifully, mention it to no one, and see how it keeps.',
            'Lions lie about for most of the day, and nobody doubts that they are lions.',
        ],
    },
    Virgo: {
        waxing: [
            'One tidy drawer can quiet a whole afternoon. Stop at one.',
            'Practise only the tricky part, slowly, five times over.',
            'Offer help with a noun in it: a lift, a ladder, a second pair of eyes.',
        ],
        waning: [
            'While you remember what went wrong, pencil a correction on the instructions.',
            'Of course you spotted the mistake. If it harms nobody, let it live.',
            'Clean the brush, coil the cable. Putting away is the last step of making.',
        ],
    },
    Libra: {
        waxing: [
            'A chore for one can be an outing for two. Ask who else needs to go.',
            'Move the lamp, or put a leafy twig in a glass. Rooms notice these things.',
            'Suggest a time and a place. Two polite people can say ‘whenever’ for years.',
        ],
        waning: [
            'Concede the part they were right about. It is easier to be gracious in instalments.',
            'Return something today: a book, a dish, a favour, a call.',
            'Two people can leave a question unsettled and still share the biscuits.',
        ],
    },
    Scorpio: {
        waxing: [
            'Shut the door and give one thing the kind of hour that has no gaps in it.',
            'When someone says they are fine, leave a pause. There may be a second half.',
            'Admit how much you want it, if only to the bathroom mirror.',
        ],
        waning: [
            'You know which box you have been avoiding. It is probably mostly cables.',
            'Leave one mystery uninvestigated, especially if it involves scrolling.',
            'Delete the draft you kept in case the quarrel started up again.',
        ],
    },
    Sagittarius: {
        waxing: [
            'Open an atlas at random and work out how you would get there from your door.',
            'Read something a little too hard for you, and enjoy the altitude.',
            'Find someone who grew up far from here and ask what breakfast was like.',
        ],
        waning: [
            'Pack for the day as if you had to carry it uphill. Something can stay behind.',
            'Your advice may well be excellent. See if anyone asks for it.',
            'The fish in your favourite story has been growing. Try it at its original size.',
        ],
    },
    Capricorn: {
        waxing: [
            'Count back from the day it must be ready, and see which step falls to this one.',
            'Fill in the official form, every box, and enjoy being entirely in order.',
            'Ask someone who has done it for thirty years. They know where the steps are.',
        ],
        waning: [
            'Decide what counts as done before you start, and stop when you get there.',
            'An old ambition may be ready to retire. Thank it for its years of service.',
            'Hand one task to somebody else, and resist going back to inspect it.',
        ],
    },
    Aquarius: {
        waxing: [
            'Do a familiar thing in the wrong order and see which steps mattered.',
            'You know two people who ought to know each other. It takes one message.',
            'Give the ridiculous idea five minutes before the sensible ones arrive.',
        ],
        waning: [
            'Watch your day as a visitor from another planet might. Note what puzzles them.',
            'The group chat can run itself for an evening. Go and look at the sky.',
            'Leave a shared place slightly better for a stranger you will never meet.',
        ],
    },
    Pisces: {
        waxing: [
            'Catch the daydream on paper before it has to make sense.',
            'Play one piece of music and do nothing else until it ends.',
            'Imagine a whole life for the stranger opposite, and give it a kind ending.',
        ],
        waning: [
            'Find some water to look at. A canal will do, or a puddle with sky in it.',
            'Stay for the credits, or sit on after the last page. Come back slowly.',
            'That clumsy thing you said has probably dissolved in every memory except yours.',
        ],
    },
};
