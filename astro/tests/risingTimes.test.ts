import fc from 'fast-check';
import { tz } from 'moment-timezone';

import {
    birthTimeForRisingSign,
    castChart,
    localDate,
    SIGNS,
    signsRisingOn,
    type BirthPlace,
} from '../src';
import { risingSpansOn } from '../src/risingSpans';
import { anyDate, anyPlace, QUICK } from './arbitraries';
import swissRisingSpans from './fixtures/swissRisingSpans.generated.json';
import { APIA, BERLIN, HAMMERFEST, PARIS, ROVANIEMI } from './places';

const anyBirthDate = anyDate('1900-01-01', '2027-12-31');

describe.each(swissRisingSpans.rows)(
    'against Swiss Ephemeris for $place.name on $date',
    ({ date, place, spans, neverRising }) => {
        const ours = risingSpansOn(date, place);

        it('raises the same signs in the same order', () => {
            expect(ours.map(({ sign }) => sign)).toEqual(spans.map(({ sign }) => sign));
        });

        it('starts and ends every span within five seconds', () => {
            const errors = spans.flatMap(({ start, end }, index) => [
                (ours[index]?.start ?? NaN) - Date.parse(start),
                (ours[index]?.end ?? NaN) - Date.parse(end),
            ]);

            expect(Math.max(...errors.map(Math.abs))).toBeLessThanOrEqual(5000);
        });

        it('offers no sign that never rises', () => {
            const offered: string[] = signsRisingOn(date, place);

            expect(neverRising.filter((sign) => offered.includes(sign))).toEqual([]);
        });
    },
);

describe('signsRisingOn', () => {
    function signsLeftOut(date: string, place: BirthPlace): string[] {
        return SIGNS.filter((sign) => !signsRisingOn(date, place).includes(sign));
    }

    it('gives all twelve away from the poles', () => {
        fc.assert(
            fc.property(anyBirthDate, anyPlace(0, 45), (date, place) => {
                expect(signsRisingOn(date, place)).toEqual(SIGNS);
            }),
            QUICK,
        );
    });

    it('leaves out the four that never rise in Hammerfest', () => {
        expect(signsLeftOut('1989-10-04', HAMMERFEST)).toEqual([
            'Gemini',
            'Cancer',
            'Sagittarius',
            'Capricorn',
        ]);
    });

    it('leaves out signs that come and go between one minute and the next', () => {
        expect(signsLeftOut('1991-11-11', ROVANIEMI)).toEqual(['Aries', 'Pisces']);
    });
});

describe('birthTimeForRisingSign', () => {
    it('gives the middle of the span and half its length', () => {
        expect(birthTimeForRisingSign('Leo', '1990-07-15', BERLIN)).toStrictEqual({
            birthTime: '07:15',
            windowMin: 86,
        });
    });

    it('takes the longer piece of a sign that rises at both ends of the date', () => {
        expect(birthTimeForRisingSign('Aries', '1990-07-15', BERLIN)).toStrictEqual({
            birthTime: '23:46',
            windowMin: 14,
        });
    });

    it('finds the one whole minute in a span of 41 seconds', () => {
        expect(birthTimeForRisingSign('Aquarius', '1991-11-11', ROVANIEMI)).toStrictEqual({
            birthTime: '14:56',
            windowMin: 1,
        });
    });

    it.each([
        ['first', 28],
        ['second', 13],
    ])('says when it means the %s of a repeated time', (birthTimeOccurrence, lon) => {
        const place = { ...PARIS, lon };

        expect(birthTimeForRisingSign('Virgo', '1998-10-25', place)).toMatchObject({
            birthTimeOccurrence,
        });
    });

    it('gives nothing for a sign that never rises', () => {
        expect(birthTimeForRisingSign('Gemini', '1989-10-04', HAMMERFEST)).toBeNull();
    });
});

describe('the chart cast from the time for a sign has that sign rising', () => {
    function expectEverySignBack(birthDate: string, birthPlace: BirthPlace): void {
        const signs = signsRisingOn(birthDate, birthPlace);
        const signsCast = signs.map((sign) => {
            const time = birthTimeForRisingSign(sign, birthDate, birthPlace);
            return time && castChart({ ...time, birthDate, birthPlace }).risingSign;
        });

        expect(signs).not.toEqual([]);
        expect(signsCast).toEqual(signs);
    }

    it.each([
        [0, 66],
        [66, 67],
        [67, 90],
    ])('between latitudes %d° and %d°', (from, to) => {
        fc.assert(fc.property(anyBirthDate, anyPlace(from, to), expectEverySignBack), {
            ...QUICK,
            numRuns: 50,
        });
    });

    it('on dates when the clocks changed', () => {
        fc.assert(
            fc.property(anyBirthDate, anyPlace(0, 70), (date, place) => {
                const change = tz.zone(place.tz)?.untils.find((until) => until > Date.parse(date));
                fc.pre(change !== undefined && change < Infinity);

                expectEverySignBack(localDate(new Date(change), place.tz), place);
            }),
            { ...QUICK, numRuns: 100 },
        );
    });

    it('on the date that Samoa skipped', () => {
        expectEverySignBack('2011-12-30', APIA);
    });
});
