import type { Sign } from '@phaseleaf/astro';

export type GuidePlanet = 'Mercury' | 'Venus' | 'Jupiter' | 'Saturn';

/** Read as "Venus, `role`, is in Leo, where it `verb` `signs.Leo`." */
type Placement = { role: string; verb: string; signs: Record<Sign, string> };

export const PLACEMENTS: Record<GuidePlanet, Placement> = {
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
