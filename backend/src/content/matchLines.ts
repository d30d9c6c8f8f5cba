import type { AspectName } from '@phaseleaf/astro';
import type { Match } from '@phaseleaf/contract';

export type MatchArea = keyof Match['subScores'];

/** The slower planets stand much the same for everyone born in one year. */
export const PERSONAL_PLANETS = ['Sun', 'Moon', 'Mercury', 'Venus', 'Mars'] as const;

export type PersonalPlanet = (typeof PERSONAL_PLANETS)[number];

// Both people read the same words, so none names a sign, an angle or whose planet is whose.

/** Each follows "Your strongest link runs". */
const SAME_PLANET_LINKS: Record<PersonalPlanet, string> = {
    Sun: 'between your two Suns, which stand for who you are at heart',
    Moon: 'between your two Moons, which stand for moods and needs',
    Mercury: 'through Mercury, the planet of words and ideas',
    Venus: 'through Venus, the planet of affection and taste',
    Mars: 'through Mars, the planet of drive and daring',
};

/** For a link between two different planets. */
const PLANET_NAMES: Record<PersonalPlanet, string> = {
    Sun: 'the confident Sun',
    Moon: 'the tender Moon',
    Mercury: 'talkative Mercury',
    Venus: 'affectionate Venus',
    Mars: 'bold Mars',
};

export const AREA_LINES: Record<MatchArea, Record<AspectName, string>> = {
    emotion: {
        conjunction: 'The same things comfort you both, and a bad day seldom needs explaining.',
        sextile: 'Each of you has a knack for lifting the other’s mood.',
        square: 'When upset you need different things, and one person’s comfort can be the other’s fuss.',
        trine: 'Feelings are safe between you, and even a long silence is comfortable.',
        opposition: 'Your moods work like a seesaw, with one steady while the other wobbles.',
    },
    communication: {
        conjunction: 'In conversation, half a sentence is often enough.',
        sextile: 'Hand each other an idea and it tends to come back improved.',
        square: 'You can argue for an hour and then find that you agreed.',
        trine: 'Talk comes easily, and picks up wherever you last left it.',
        opposition:
            'You start from different ends of a question, and between you little gets missed.',
    },
    attraction: {
        conjunction: 'In a full room, you are likely to end up in the same corner.',
        sextile: 'There is a light, playful warmth here that makes plans easy to agree on.',
        square: 'Your ideas of a good time can clash, though the result is rarely dull.',
        trine: 'Liking each other takes no effort, and even an errand together can be fun.',
        opposition: 'Much of the appeal is that each has something the other lacks.',
    },
};

/** Most pairs have an area with no link, so someone with several friends needs several wordings. */
export const UNLINKED_LINES: Record<MatchArea, readonly string[]> = {
    emotion: [
        'Your moods keep separate timetables, so asking works better than guessing.',
        'Reading each other’s feelings takes practice, and improves with it.',
        'You are moved by different things, which leaves plenty to find out.',
    ],
    communication: [
        'In conversation you take different routes, and sometimes have to wait for each other.',
        'Your minds work differently enough that neither can predict the other’s next remark.',
        'A story may need telling twice before it lands, but it gets there.',
    ],
    attraction: [
        'Fondness here is the slow kind, built from things done together.',
        'Your tastes overlap only in places, and finding those is half the fun.',
        'The pull between you is a quiet one that grows with time in each other’s company.',
    ],
};

/** A last word for the area with the lowest score. */
export const MATCH_TIPS: Record<MatchArea, string> = {
    emotion: 'On a hard day, say whether you want company or room.',
    communication: 'If it matters, say it aloud rather than in a message.',
    attraction: 'Try taking turns to choose the outing.',
};

export function strongestLinkLine([first, second]: PersonalPlanet[], aspect: AspectName): string {
    const path =
        first === second
            ? SAME_PLANET_LINKS[first]
            : `between ${PLANET_NAMES[first]} in one chart and ${PLANET_NAMES[second]} in the other`;
    return aspect === 'square'
        ? `Your strongest link is a testing one, and runs ${path}.`
        : `Your strongest link runs ${path}.`;
}
