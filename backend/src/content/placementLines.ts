import type { Sign } from '@phaseleaf/astro';

import { HOUSES } from './skyWords';

export type GuidePlanet = 'Mercury' | 'Venus' | 'Jupiter' | 'Saturn';

/** Read as "Venus, `role`, is in Leo, where it `verb` `signs.Leo`." */
type Placement = { role: string; verb: string; signs: Record<Sign, string> };

const PLACEMENTS: Record<GuidePlanet, Placement> = {
    Mercury: {
        role: 'the planet of plans and messages',
        verb: 'favours',
        signs: {
            Aries: 'quick decisions',
            Taurus: 'doing one thing at a time',
            Gemini: 'asking around',
            Cancer: 'reading the room',
            Leo: 'speaking up for your ideas',
            Virgo: 'getting the details right',
            Libra: 'hearing both sides',
            Scorpio: 'digging for the real problem',
            Sagittarius: 'thinking a size bigger',
            Capricorn: 'plans with dates on them',
            Aquarius: 'questioning the usual method',
            Pisces: 'following a hunch',
        },
    },
    Venus: {
        role: 'the planet of affection',
        verb: 'favours',
        signs: {
            Aries: 'making the first move',
            Taurus: 'slow meals in familiar company',
            Gemini: 'talk that runs on past bedtime',
            Cancer: 'looking after each other',
            Leo: 'open admiration',
            Virgo: 'small, useful kindnesses',
            Libra: 'meeting halfway',
            Scorpio: 'telling the whole truth to one person',
            Sagittarius: 'going somewhere new together',
            Capricorn: 'promises that are kept',
            Aquarius: 'love that feels like friendship',
            Pisces: 'giving the benefit of the doubt',
        },
    },
    Jupiter: {
        role: 'the planet of growth',
        verb: 'rewards',
        signs: {
            Aries: 'going first',
            Taurus: 'letting good things ripen',
            Gemini: 'curiosity',
            Cancer: 'looking after your own people',
            Leo: 'daring to be seen',
            Virgo: 'getting good at something useful',
            Libra: 'joining forces',
            Scorpio: 'going deep into one thing',
            Sagittarius: 'going further afield',
            Capricorn: 'patient ambition',
            Aquarius: 'finding a common cause',
            Pisces: 'imagination',
        },
    },
    Saturn: {
        role: 'which sets the slower lessons',
        verb: 'asks for',
        signs: {
            Aries: 'the courage to act alone',
            Taurus: 'a clear idea of what is enough',
            Gemini: 'care with words',
            Cancer: 'firm foundations at home',
            Leo: 'pride that needs no applause',
            Virgo: 'daily practice',
            Libra: 'fair dealing',
            Scorpio: 'honesty about hard things',
            Sagittarius: 'beliefs that have been tested',
            Capricorn: 'work that will last',
            Aquarius: 'a share in the common chores',
            Pisces: 'kindness with limits',
        },
    },
};

type Move = { sign: Sign; isBackwards: boolean };

const introduced = (planet: GuidePlanet) => `${planet}, ${PLACEMENTS[planet].role},`;
const into = ({ sign, isBackwards }: Move) => `${isBackwards ? 'back into' : 'into'} ${sign}`;

function meaning(planet: GuidePlanet, sign: Sign): string {
    return `it ${PLACEMENTS[planet].verb} ${PLACEMENTS[planet].signs[sign]}`;
}

export const PLACEMENT_LINES = {
    stays: (planet: GuidePlanet, period: string, sign: Sign) =>
        `${introduced(planet)} spends the ${period} in ${sign}, where ${meaning(planet, sign)}.`,
    starts: (planet: GuidePlanet, period: string, sign: Sign) =>
        `${introduced(planet)} starts the ${period} in ${sign}, where ${meaning(planet, sign)}.`,
    travels(planet: GuidePlanet, [first, ...later]: Sign[], datedMoves: string) {
        const elsewhere = later.map((sign) => `in ${sign}, ${PLACEMENTS[planet].signs[sign]}`);
        return `${introduced(planet)} moves from ${first} ${datedMoves}. In ${first} ${meaning(planet, first)}; ${elsewhere.join('; ')}.`;
    },
    datedMove: (move: Move, date: string) => `${into(move)} on ${date}`,
    moves: (planet: GuidePlanet, move: Move) => `${planet} moves ${into(move)}.`,
    meaningThere: (planet: GuidePlanet, sign: Sign) => `There ${meaning(planet, sign)}.`,
    house: (house: number) => `${HOUSES[house - 1].ordinal} house (${HOUSES[house - 1].subject})`,
    ofChart: (houses: string) => `your chart’s ${houses}`,
    inHouse: (planet: GuidePlanet, house: string) => `That puts ${planet} in ${house}.`,
    throughHouses: (planet: GuidePlanet, houses: string) =>
        `That takes ${planet} through ${houses}.`,
};
