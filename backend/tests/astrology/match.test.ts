import { PLANETS, SIGNS, type Chart, type Planet } from '@phaseleaf/astro';
import fc from 'fast-check';

import { matchCharts } from '../../src/services/astrology/match';
import { QUICK, sentencesOf, timedChart } from './support';

const pairs = fc.sample(fc.tuple(timedChart, timedChart), { ...QUICK, numRuns: 200 });
const matches = pairs.map(([a, b]) => matchCharts(a, b));

function chartAt(longitude: number, moved: Partial<Record<Planet, number>> = {}): Chart {
    const all = Object.fromEntries(PLANETS.map((planet) => [planet, longitude]));
    return {
        longitudes: { ...all, ...moved } as Chart['longitudes'],
        ascendant: null,
        risingSign: null,
    };
}

/** Two charts with no link but those that the moved planets make to 0°. */
function matchWith(moved: Partial<Record<Planet, number>>) {
    return matchCharts(chartAt(0), chartAt(30, moved));
}

test('is the same either way round', () => {
    expect(pairs.map(([a, b]) => matchCharts(b, a))).toEqual(matches);
});

test('scores in whole numbers from 0 to 100', () => {
    const scores = matches.flatMap(({ score, subScores }) => [score, ...Object.values(subScores)]);

    expect(scores.filter((score) => !Number.isInteger(score) || score < 0 || score > 100)).toEqual(
        [],
    );
});

test('spreads the middle four fifths of random pairs over at least 30 points', () => {
    const scores = matches.map(({ score }) => score).sort((a, b) => a - b);

    expect(scores[180] - scores[20]).toBeGreaterThanOrEqual(30);
});

test.each([
    ['Moon', 'emotion'],
    ['Mercury', 'communication'],
    ['Venus', 'attraction'],
    ['Mars', 'attraction'],
])('a link through %s raises only %s', (planet, area) => {
    expect(matchWith({ [planet]: 0 }).subScores).toEqual({
        ...matchWith({}).subScores,
        [area]: 100,
    });
});

test('names the strongest link', () => {
    expect(matchWith({ Moon: 120, Mercury: 66 }).text).toMatch(/^Your strongest link[^.]*Moons/);
    expect(matchWith({ Moon: 66, Mercury: 120 }).text).toMatch(/^Your strongest link[^.]*Mercury/);
});

test('does not pass off a square as an easy link', () => {
    expect(matchWith({ Moon: 90 }).text).toMatch(/^[^.]*testing[^.]*Moons/);
});

test('names the closest link between other planets when no scored area has one', () => {
    const match = matchCharts(chartAt(0, { Moon: 10 }), chartAt(30, { Sun: 128 }));

    expect(match.text).toMatch(/^Your strongest link runs[^.]*Sun[^.]*Moon/);
});

test('names a link for every pair', () => {
    const link = /^Your strongest link[^.]*(Sun|Moon|Mercury|Venus|Mars)/;

    expect(matches.filter(({ text }) => !link.test(text))).toEqual([]);
});

test('keeps to four sentences', () => {
    expect(matches.filter(({ text }) => sentencesOf(text).length > 4)).toEqual([]);
});

test('does not tell apart two Moons in the same degree', () => {
    expect(matchWith({ Moon: 121.6 })).toEqual(matchWith({ Moon: 122.4 }));
});

test('names no sign, house or figure that would hint at birth data', () => {
    const hint = new RegExp(`${SIGNS.join('|')}|house|rising|\\d`);

    expect(matches.filter(({ text }) => hint.test(text))).toEqual([]);
});

test('does not show whether a birth time is known', () => {
    const [a, b] = pairs[0];

    expect(matchCharts(a, { ...b, ascendant: null, risingSign: null })).toEqual(matches[0]);
});
