import { localTime, moonRiseAndSet } from '../src';
import swissMoonrises from './fixtures/swissMoonrises.generated.json';

const LONDON = { lat: 51.51, lon: -0.13, zone: 'Europe/London' };
const LOS_ANGELES = { lat: 34.05, lon: -118.24, zone: 'America/Los_Angeles' };
const TROMSO = { lat: 69.65, lon: 18.96, zone: 'Europe/Oslo' };

function timesIn(place: typeof LONDON, date: string) {
    const { rises, sets, allDay } = moonRiseAndSet(date, place.zone, place);
    const onTheClock = (moment: Date) => localTime(moment, place.zone);
    return { rises: rises.map(onTheClock), sets: sets.map(onTheClock), allDay };
}

it('finds the rises and sets of Swiss Ephemeris, each within 30 seconds', () => {
    const agree = (found: Date[], expected: string[]) =>
        found.length === expected.length &&
        found.every((moment, index) => Math.abs(+moment - Date.parse(expected[index])) <= 30_000);

    const wrong = swissMoonrises.rows.filter((row) => {
        const { rises, sets } = moonRiseAndSet(row.date, row.zone, row);
        return !agree(rises, row.rises) || !agree(sets, row.sets);
    });

    expect(wrong).toEqual([]);
});

it('gives no rise on a day that has none', () => {
    expect(timesIn(LONDON, '2027-03-26')).toEqual({ rises: [], sets: ['06:50'], allDay: null });
});

it('gives a rise just after midnight to the day that has begun', () => {
    expect(timesIn(LONDON, '2027-03-27').rises).toEqual(['00:08']);
});

it('follows the clocks on the day that they change', () => {
    expect(timesIn(LONDON, '2027-03-28')).toMatchObject({ rises: ['02:15'], sets: ['09:03'] });
});

it('ends a 23-hour day at its midnight', () => {
    expect(timesIn(LOS_ANGELES, '2027-03-14')).toMatchObject({ rises: ['10:42'], sets: [] });
});

it.each([
    ['2027-01-07', 'down'],
    ['2027-01-21', 'up'],
])('finds that on %s the moon over Tromsø is %s all day', (date, allDay) => {
    expect(timesIn(TROMSO, date)).toEqual({ rises: [], sets: [], allDay });
});

it('finds both sets of a day that has two', () => {
    expect(timesIn(TROMSO, '2027-08-02').sets).toHaveLength(2);
});
