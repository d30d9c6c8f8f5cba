import { PLANETS, SIGNS, type Aspect } from '@phaseleaf/astro';

import { ASPECT_WORDING, MEANING_LEAD_INS } from '@/content/aspectWording';
import { HOUSE_LINES } from '@/content/houseLines';
import { aspectLine, aspectTitle, moonSignLine, retrogradeLine } from '@/services/sky/skyLines';

const ASPECT_NAMES = ['conjunction', 'sextile', 'square', 'trine', 'opposition'] as const;

const EVERY_ASPECT = PLANETS.flatMap((first, index) =>
    PLANETS.slice(index + 1).flatMap((second) =>
        ASPECT_NAMES.map((name): Aspect => ({ planets: [first, second], name, orb: 1 })),
    ),
);

const TURNING_PLANETS = PLANETS.filter((planet) => planet !== 'Sun' && planet !== 'Moon');

describe('every possible sky line', () => {
    const lines = [
        ...SIGNS.map(moonSignLine),
        ...TURNING_PLANETS.map(retrogradeLine),
        ...EVERY_ASPECT.map(aspectLine),
    ];

    it('fits in 40 words', () => {
        expect(lines.filter((line) => line.split(' ').length > 40)).toEqual([]);
    });

    it('is two sentences, for what is happening and what it is taken to mean', () => {
        expect(lines.filter((line) => !/^[A-Z][^.]+\. [A-Z][^.]+\.$/.test(line))).toEqual([]);
    });

    it('differs from all the others', () => {
        expect(new Set(lines).size).toBe(lines.length);
    });
});

it('names the sign in each moon line', () => {
    expect(SIGNS.filter((sign) => !moonSignLine(sign).includes(sign))).toEqual([]);
});

it('names the planet in each retrograde line', () => {
    expect(TURNING_PLANETS.filter((planet) => !retrogradeLine(planet).includes(planet))).toEqual(
        [],
    );
});

describe('an aspect', () => {
    it('has a short plain title', () => {
        expect(aspectTitle({ planets: ['Venus', 'Mars'], name: 'conjunction', orb: 1 })).toBe(
            'Venus and Mars line up',
        );
    });

    it('gives the sun and the moon their articles', () => {
        expect(aspectTitle({ planets: ['Sun', 'Moon'], name: 'opposition', orb: 1 })).toBe(
            'The sun and the moon face each other',
        );
    });

    it('takes its planets in either order', () => {
        expect(aspectLine({ planets: ['Saturn', 'Mars'], name: 'square', orb: 1 })).toContain(
            'driving with the handbrake on',
        );
    });

    it.each(ASPECT_NAMES)('frames no two pairs in %s with the same words', (name) => {
        const phrases = [...ASPECT_WORDING[name].sightings, ...MEANING_LEAD_INS];
        const frames = EVERY_ASPECT.filter((aspect) => aspect.name === name)
            .map(aspectLine)
            .map((line) => phrases.filter((phrase) => line.includes(phrase)).join());

        expect(new Set(frames).size).toBe(frames.length);
    });
});

describe('the house lines', () => {
    it('name the twelve houses in order', () => {
        const ordinals = HOUSE_LINES.map((line) => /your (\w+) house/.exec(line)?.[1]);

        expect(ordinals.join(' ')).toBe(
            'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth',
        );
    });

    it('fit in 75 characters', () => {
        expect(HOUSE_LINES.filter((line) => line.length > 75)).toEqual([]);
    });
});
