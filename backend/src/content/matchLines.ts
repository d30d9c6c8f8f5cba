import type { AspectName } from '@phaseleaf/astro';
import type { Match } from '@phaseleaf/contract';

export type MatchArea = keyof Match['subScores'];

// Both people read the same words, so none names a sign, an angle or whose planet is whose.

/** Each follows "Your strongest link runs". */
export const LINK_NAMES = {
    moons: 'between your two Moons, which stand for moods and needs',
    mercuries: 'through Mercury, the planet of thought and talk',
    venusAndMars: 'between affectionate Venus in one chart and bold Mars in the other',
    venuses: 'through Venus, the planet of affection and taste',
};

export const NO_LINK_LINE =
    'No single link stands out between your charts, so what you have is mostly of your own making.';

export const AREA_LINES: Record<MatchArea, Record<AspectName | 'none', string>> = {
    emotion: {
        conjunction: 'The same things comfort you both, and a bad day seldom needs explaining.',
        sextile: 'Each of you has a knack for lifting the other’s mood.',
        square: 'When upset you need different things, and one person’s comfort can be the other’s fuss.',
        trine: 'Feelings pass easily between you, and so does a long silence.',
        opposition: 'Your moods work like a seesaw, with one steady while the other wobbles.',
        none: 'Your moods keep separate timetables, so asking works better than guessing.',
    },
    communication: {
        conjunction: 'In conversation, half a sentence is often enough.',
        sextile: 'Hand each other an idea and it tends to come back improved.',
        square: 'It is possible for you to argue for an hour and then find that you agreed.',
        trine: 'Talk comes easily, and picks up wherever you last left it.',
        opposition:
            'You start from different ends of a question, and between you little gets missed.',
        none: 'In conversation you take different routes, and sometimes have to wait for each other.',
    },
    attraction: {
        conjunction: 'In a full room, you are likely to end up in the same corner.',
        sextile: 'There is a light, playful warmth here that makes plans easy to agree on.',
        square: 'Your ideas of a good time can clash, though the result is rarely dull.',
        trine: 'Liking each other takes no effort, and even an errand together can be fun.',
        opposition: 'Much of the appeal is that each has something the other lacks.',
        none: 'Fondness here is the slow kind, built from things done together.',
    },
};

/** A last word for the area with the lowest score. */
export const MATCH_TIPS: Record<MatchArea, string> = {
    emotion: 'On a hard day, say whether you want company or room.',
    communication: 'If it matters, say it aloud rather than in a message.',
    attraction: 'Try taking turns to choose the outing.',
};
