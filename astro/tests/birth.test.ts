import fc from 'fast-check';

import { birthMoments, momentsAt } from '../src';
import { momentOfBirth } from '../src/birth';
import { anyDate, anyZone, QUICK } from './arbitraries';
import ianaBirthZones from './fixtures/ianaBirthZones.generated.json';

it('reads every sample birth as IANA does, to the second', () => {
    const wrong = ianaBirthZones.rows.filter(({ zone, local, utc }) => {
        const moment = momentOfBirth({
            birthDate: local.slice(0, 10),
            birthTime: local.slice(11),
            birthPlace: { name: zone, lat: 0, lon: 0, tz: zone },
        });
        return moment.getTime() !== Date.parse(utc);
    });

    expect(wrong).toEqual([]);
});

describe('birthMoments', () => {
    it('knows that Oslo kept summer time in 1962, when Berlin did not', () => {
        expect(birthMoments('1962-07-21', '17:45', 'Europe/Oslo')).toEqual([
            new Date('1962-07-21T15:45:00Z'),
        ]);
    });

    it('gives both moments of a repeated time, in order', () => {
        expect(birthMoments('1998-10-25', '02:30', 'Europe/Paris')).toEqual([
            new Date('1998-10-25T00:30:00Z'),
            new Date('1998-10-25T01:30:00Z'),
        ]);
    });

    it.each([
        ['1998-03-29', 'Europe/Paris'],
        ['1962-03-18', 'Europe/Oslo'],
    ])('gives none for the time skipped on %s in %s', (date, zone) => {
        expect(birthMoments(date, '02:30', zone)).toEqual([]);
    });

    it('agrees with the calendar’s clocks since 1970', () => {
        fc.assert(
            fc.property(anyDate('1970-01-02', '2027-12-31'), anyZone, (date, zone) => {
                expect(birthMoments(date, '02:30', zone)).toEqual(momentsAt(date, '02:30', zone));
            }),
            QUICK,
        );
    });

    it('refuses an unknown zone', () => {
        expect(() => birthMoments('1990-06-15', '12:00', 'Europe/Atlantis')).toThrow(RangeError);
    });
});
