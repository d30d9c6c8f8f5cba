import { Body, EclipticGeoMoon, Illumination } from 'astronomy-engine';
import fc from 'fast-check';

import {
    addDays,
    localDate,
    localTime,
    momentAt,
    MOON_DAY_REACH,
    moonDay,
    moonEventsBetween,
    quartersAfter,
    signAt,
    startOfDay,
    type CalendarDate,
    type MoonDay,
} from '../src';
import { anyDate, anyZone, QUICK } from './arbitraries';

const LONDON = 'Europe/London';
const LOS_ANGELES = 'America/Los_Angeles';
const SYDNEY = 'Australia/Sydney';

const events = moonEventsBetween(new Date('2025-12-01'), new Date('2029-04-01'));

function dayIn(zone: string, date: CalendarDate): MoonDay {
    return moonDay(date, zone, events);
}

function fullMoonDates(zone: string, month: string): CalendarDate[] {
    const dates = Array.from({ length: 30 }, (_, index) => addDays(`${month}-01`, index));
    return dates.filter((date) => dayIn(zone, date).phaseName === 'full');
}

describe('days that are easy to get wrong', () => {
    it('puts a full moon at 23:03 UTC on its local date', () => {
        expect(fullMoonDates(LONDON, '2027-09')).toEqual(['2027-09-16']);
        expect(fullMoonDates(LOS_ANGELES, '2027-09')).toEqual(['2027-09-15']);
    });

    it('calls only one day the full moon', () => {
        expect(fullMoonDates(LONDON, '2027-03')).toEqual(['2027-03-22']);
    });

    it('moves the full moon with a phone that flies from Sydney to Los Angeles', () => {
        expect(fullMoonDates(SYDNEY, '2027-04')).toEqual(['2027-04-21']);
        expect(fullMoonDates(LOS_ANGELES, '2027-04')).toEqual(['2027-04-20']);
    });

    it('takes the light at local noon', () => {
        expect(dayIn(SYDNEY, '2027-03-12')).toMatchObject({ percentLit: 14, waxing: true });
    });

    it('does not force a quarter day to 50%', () => {
        expect(dayIn(LONDON, '2027-03-15')).toMatchObject({
            phaseName: 'firstQuarter',
            percentLit: 48,
        });
    });

    it('shows 99% the day after a full moon, though 99.6% is lit', () => {
        expect(dayIn(LONDON, '2027-02-21')).toMatchObject({
            illumination: expect.closeTo(0.996, 3),
            percentLit: 99,
            phaseName: 'waningGibbous',
        });
    });

    it('gives a full moon the sign of its exact moment, not of noon', () => {
        expect(dayIn(SYDNEY, '2027-03-22')).toMatchObject({ phaseName: 'full', moonSign: 'Libra' });
    });

    it('counts whole days across a clock change', () => {
        expect(dayIn(LOS_ANGELES, '2027-03-13').daysToFull).toBe(9);
    });

    it('times the full moon of 22 March 2027 as the US Naval Observatory does', () => {
        const { lunation } = dayIn(LONDON, '2027-03-22');

        expect(localTime(lunation!.moment, LONDON)).toBe('10:44');
    });
});

describe('on any day in any zone', () => {
    function forAnyDay(check: (day: MoonDay, zone: string) => void): void {
        const dates = anyDate('2026-01-01', '2028-12-31');
        fc.assert(
            fc.property(dates, anyZone, (date, zone) => check(dayIn(zone, date), zone)),
            QUICK,
        );
    }

    function shownMoment(day: MoonDay, zone: string): Date {
        return day.lunation?.moment ?? momentAt(day.date, '12:00', zone);
    }

    function moonSignAt(moment: Date) {
        return signAt(EclipticGeoMoon(moment).lon);
    }

    it('a quarter names its local date alone, between the right two phases', () => {
        const phasesAround = {
            new: ['waningCrescent', 'new', 'waxingCrescent'],
            firstQuarter: ['waxingCrescent', 'firstQuarter', 'waxingGibbous'],
            full: ['waxingGibbous', 'full', 'waningGibbous'],
            lastQuarter: ['waningGibbous', 'lastQuarter', 'waningCrescent'],
        };
        const anyQuarter = fc.constantFrom(
            ...quartersAfter(new Date('2026-01-01'), events).slice(0, 150),
        );

        fc.assert(
            fc.property(anyQuarter, anyZone, ({ name, moment }, zone) => {
                const dates = [-1, 0, 1].map((days) => addDays(localDate(moment, zone), days));

                expect(dates.map((date) => dayIn(zone, date).phaseName)).toEqual(
                    phasesAround[name],
                );
            }),
            QUICK,
        );
    });

    it('the countdown ends on the full moon day', () => {
        forAnyDay((day, zone) => {
            expect(dayIn(zone, addDays(day.date, day.daysToFull))).toMatchObject({
                phaseName: 'full',
                daysToFull: 0,
            });
        });
    });

    it('0% and 100% belong to new and full moon days alone', () => {
        forAnyDay((day) => {
            expect(day.percentLit === 0).toBe(day.phaseName === 'new');
            expect(day.percentLit === 100).toBe(day.phaseName === 'full');
        });
    });

    it('a waxing moon is one whose next lunation is full', () => {
        forAnyDay((day, zone) => {
            const coming = quartersAfter(startOfDay(addDays(day.date, 1), zone), events);
            const next = coming.find(({ name }) => name === 'new' || name === 'full');

            expect(day.waxing).toBe(next?.name === 'full');
        });
    });

    it('the light is within 0.01 of a percentage point of the ephemeris', () => {
        forAnyDay((day, zone) => {
            const exact = Illumination(Body.Moon, shownMoment(day, zone)).phase_fraction;

            expect(Math.abs(day.illumination - exact)).toBeLessThan(0.0001);
        });
    });

    it('the sign is that of the ephemeris', () => {
        forAnyDay((day, zone) => {
            expect(day.moonSign).toBe(moonSignAt(shownMoment(day, zone)));
        });
    });

    it('a sign change is given just when the day ends in another sign', () => {
        forAnyDay((day, zone) => {
            const atStart = moonSignAt(startOfDay(day.date, zone));
            const atEnd = moonSignAt(startOfDay(addDays(day.date, 1), zone));

            expect(day.signChange?.sign).toBe(atEnd === atStart ? undefined : atEnd);
        });
    });

    it('the events within the stated reach are enough', () => {
        forAnyDay((day, zone) => {
            const from = startOfDay(addDays(day.date, -MOON_DAY_REACH.daysBefore), zone);
            const to = startOfDay(addDays(day.date, MOON_DAY_REACH.daysAfter + 1), zone);
            const nearby = events.filter(({ at }) => at >= from.getTime() && at < to.getTime());

            expect(moonDay(day.date, zone, nearby)).toEqual(day);
        });
    });
});

it.each(['2025-06-01', '2030-01-01'])('refuses to guess at %s, outside its events', (date) => {
    expect(() => dayIn(LONDON, date)).toThrow('The moon events do not reach far enough');
});
