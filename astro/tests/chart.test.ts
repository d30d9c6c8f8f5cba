import { castChart, PLANETS, wholeSignHouse } from '../src';
import { angleBetween } from '../src/angles';
import swissCharts from './fixtures/swissCharts.generated.json';
import { OSLO, PARIS } from './places';

function arcminutesBetween(a: number, b: number): number {
    return Math.abs(angleBetween(a, b)) * 60;
}

describe('against 120 charts of Swiss Ephemeris', () => {
    const charts = swissCharts.rows.map((swiss) => ({ swiss, ours: castChart(swiss.birth) }));

    it('places every planet within an arcminute', () => {
        const errors = charts.flatMap(({ swiss, ours }) =>
            PLANETS.map((planet) =>
                arcminutesBetween(ours.longitudes[planet], swiss.longitudes[planet]),
            ),
        );

        expect(Math.max(...errors)).toBeLessThan(1);
    });

    it('places every ascendant within an arcminute', () => {
        const errors = charts.map(({ swiss, ours }) =>
            arcminutesBetween(ours.ascendant ?? NaN, swiss.ascendant),
        );

        expect(Math.max(...errors)).toBeLessThan(1);
    });

    it('names the same rising signs', () => {
        expect(charts.filter(({ swiss, ours }) => ours.risingSign !== swiss.risingSign)).toEqual(
            [],
        );
    });
});

describe('a birth in Oslo on 21 July 1962', () => {
    const birth = { birthDate: '1962-07-21', birthTime: '17:45', birthPlace: OSLO };

    it('has Scorpio rising at 17:45', () => {
        expect(castChart(birth).risingSign).toBe('Scorpio');
    });

    it('has the planets of local noon without a time', () => {
        expect(castChart({ ...birth, birthTime: null }).longitudes).toEqual(
            castChart({ ...birth, birthTime: '12:00' }).longitudes,
        );
    });

    it('has nothing rising without a time', () => {
        expect(castChart({ ...birth, birthTime: null })).toMatchObject({
            ascendant: null,
            risingSign: null,
        });
    });

    it('ignores a second occurrence, since the time came only once', () => {
        expect(castChart({ ...birth, birthTimeOccurrence: 'second' })).toEqual(castChart(birth));
    });
});

describe('a birth in Paris at 02:30 on 25 October 1998, which happened twice', () => {
    const birth = { birthDate: '1998-10-25', birthTime: '02:30', birthPlace: PARIS };

    it.each([
        ['Leo', undefined],
        ['Leo', 'first'],
        ['Virgo', 'second'],
    ] as const)('has %s rising when the occurrence is %s', (sign, birthTimeOccurrence) => {
        expect(castChart({ ...birth, birthTimeOccurrence }).risingSign).toBe(sign);
    });
});

it.each([
    ['Leo', 1],
    ['Virgo', 2],
    ['Aries', 9],
    ['Cancer', 12],
] as const)('makes %s house %d when Leo is rising', (sign, house) => {
    expect(wholeSignHouse(sign, 'Leo')).toBe(house);
});
