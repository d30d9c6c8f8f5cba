import fc from 'fast-check';

import {
    addDays,
    hemisphereOf,
    HOUR_MS,
    isZone,
    localDate,
    localTime,
    momentAt,
    momentsAt,
    startOfDay,
} from '../src';
import { anyDate, anyZone, QUICK } from './arbitraries';

const LOS_ANGELES = 'America/Los_Angeles';

describe('local date and time', () => {
    it('cuts a time to the minute, so that it stays in its day', () => {
        const moment = new Date('2027-01-10T23:59:59.999Z');

        expect(localDate(moment, 'Europe/London')).toBe('2027-01-10');
        expect(localTime(moment, 'Europe/London')).toBe('23:59');
    });

    it('follows an offset that is not whole hours', () => {
        expect(localTime(new Date('2027-03-22T10:44:00Z'), 'Asia/Kathmandu')).toBe('16:29');
    });

    it('goes from 00:30 on a 25-hour day to the next date', () => {
        const today = localDate(new Date('2027-11-07T00:30:00-07:00'), LOS_ANGELES);

        expect(addDays(today, 1)).toBe('2027-11-08');
    });

    it('names a zone that it does not know', () => {
        expect(() => localDate(new Date(0), 'Moon/Tycho')).toThrow('Unknown time zone: Moon/Tycho');
    });
});

describe('momentsAt', () => {
    it('finds none for a time that the clocks skip', () => {
        expect(momentsAt('2027-03-14', '02:30', LOS_ANGELES)).toEqual([]);
    });

    it('finds two for a time that the clocks repeat', () => {
        expect(momentsAt('2027-11-07', '01:30', LOS_ANGELES)).toEqual([
            new Date('2027-11-07T01:30:00-07:00'),
            new Date('2027-11-07T01:30:00-08:00'),
        ]);
    });

    it('finds a moment again from its local date and time, in any zone', () => {
        fc.assert(
            fc.property(
                anyDate('1975-01-01', '2060-01-01'),
                fc.nat(23),
                anyZone,
                (date, hour, zone) => {
                    const moment = new Date(Date.parse(date) + hour * HOUR_MS);
                    const found = momentsAt(localDate(moment, zone), localTime(moment, zone), zone);

                    expect(found).toContainEqual(moment);
                },
            ),
            QUICK,
        );
    });
});

describe('momentAt', () => {
    it('takes the first of a repeated time', () => {
        expect(momentAt('2027-11-07', '01:30', LOS_ANGELES)).toEqual(
            new Date('2027-11-07T01:30:00-07:00'),
        );
    });

    it('reads a skipped time with the earlier offset', () => {
        expect(momentAt('2027-03-14', '02:30', LOS_ANGELES)).toEqual(
            new Date('2027-03-14T02:30:00-08:00'),
        );
    });
});

describe('startOfDay', () => {
    it('is 01:00 where the clocks jump at midnight', () => {
        expect(startOfDay('2027-09-05', 'America/Santiago')).toEqual(
            new Date('2027-09-05T01:00:00-03:00'),
        );
    });

    it('is 00:30 where the clocks jumped from 23:30', () => {
        expect(startOfDay('1919-03-31', 'America/Toronto')).toEqual(
            new Date('1919-03-31T00:30:00-04:00'),
        );
    });

    it('is the first midnight where there are two', () => {
        expect(startOfDay('2027-11-07', 'America/Havana')).toEqual(
            new Date('2027-11-07T00:00:00-04:00'),
        );
    });

    it('is the first instant of its date, in any zone', () => {
        fc.assert(
            fc.property(anyDate('2020-01-01', '2060-01-01'), anyZone, (date, zone) => {
                const start = startOfDay(date, zone);

                expect(localDate(start, zone)).toBe(date);
                expect(localDate(new Date(start.getTime() - 1), zone)).toBe(addDays(date, -1));
            }),
            QUICK,
        );
    });
});

describe('a zone named by its offset', () => {
    const noon = new Date('2027-03-18T12:00Z');

    it.each([
        ['GMT+05:30', '17:30'],
        ['GMT+0545', '17:45'],
        ['GMT-03:30', '08:30'],
        ['GMT-00:30', '11:30'],
        ['GMT+8', '20:00'],
        ['GMT+14:00', '02:00'],
    ])('in %s shows %s at noon UTC', (zone, time) => {
        expect(localTime(noon, zone)).toBe(time);
    });

    it('starts its day at its own midnight', () => {
        expect(startOfDay('2027-03-18', 'GMT+05:30')).toEqual(new Date('2027-03-17T18:30Z'));
    });
});

describe('isZone', () => {
    it.each(['Europe/London', 'Asia/Calcutta', 'UTC', 'GMT+05:30'])('knows %s', (name) => {
        expect(isZone(name)).toBe(true);
    });

    it.each(['', 'Moon/Tycho', 'constructor', 'GMT+25:00', 'GMT+05:75'])(
        'does not know "%s"',
        (name) => {
            expect(isZone(name)).toBe(false);
        },
    );
});

describe('hemisphereOf', () => {
    it.each(['Australia/Sydney', 'Africa/Nairobi', 'Atlantic/St_Helena'])(
        'puts %s in the south',
        (zone) => {
            expect(hemisphereOf(zone)).toBe('south');
        },
    );

    it.each(['America/Buenos_Aires', 'Australia/NSW', 'NZ'])('knows the old name %s', (zone) => {
        expect(hemisphereOf(zone)).toBe('south');
    });

    it.each(['Europe/London', 'America/Bogota', 'Africa/Asmera', 'Pacific/Truk', 'UTC'])(
        'puts %s in the north',
        (zone) => {
            expect(hemisphereOf(zone)).toBe('north');
        },
    );
});
