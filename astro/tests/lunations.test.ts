import {
    adjacentLunationId,
    eclipseAt,
    HOUR_MS,
    localDate,
    lunationById,
    lunationIdsAround,
    lunationsIn,
    moonDay,
    moonEventsBetween,
} from '../src';

const events = moonEventsBetween(new Date('2027-01-01'), new Date('2028-01-01'));
const lunations = lunationsIn(events);

describe('a lunation id', () => {
    it('is the same on both sides of the date line', () => {
        expect(moonDay('2027-04-21', 'Australia/Sydney', events).lunation?.id).toBe('full-337');
        expect(moonDay('2027-04-20', 'America/Los_Angeles', events).lunation?.id).toBe('full-337');
    });

    it('survives an ephemeris that moves every moon by an hour', () => {
        const moved = lunationsIn(events.map((event) => ({ ...event, at: event.at + HOUR_MS })));

        expect(moved.map(({ id }) => id)).toEqual(lunations.map(({ id }) => id));
    });

    it('counts from the new moon of 6 January 2000, as Meeus does', () => {
        expect(localDate(lunationById('new-0')!.moment, 'UTC')).toBe('2000-01-06');
    });
});

describe('lunationById', () => {
    it('finds each moon of a year again, to the second', () => {
        expect(lunations.map(({ id }) => lunationById(id))).toEqual(lunations);
    });

    it.each(['new--2500', 'full--1', 'full-2500'])('reaches %s', (id) => {
        expect(lunationById(id)?.id).toBe(id);
    });

    it.each([
        '',
        'full',
        'half-336',
        'full-3.5',
        'full-0336',
        'new--0',
        'full-336 ',
        'full-99999999',
    ])('finds nothing for "%s"', (id) => {
        expect(lunationById(id)).toBeNull();
    });
});

it.each([
    ['full-336', -1, 'new-336'],
    ['full-336', 1, 'new-337'],
    ['new-336', -1, 'full-335'],
    ['new-0', -1, 'full--1'],
    ['full--1', 1, 'new-0'],
] as const)('steps from %s by %d to %s', (id, step, adjacent) => {
    expect(adjacentLunationId(lunationById(id)!, step)).toBe(adjacent);
});

it('knows which moon falls around a moment without the ephemeris', () => {
    const ids = lunations.flatMap(({ moment }) => lunationIdsAround(+moment, +moment));

    expect(ids).toEqual(lunations.map(({ id }) => id));
});

// Eclipse predictions by Fred Espenak and Jean Meeus, NASA's GSFC.
it('finds the five eclipses of 2027, the very faint one of July among them', () => {
    const eclipses = lunations
        .filter((lunation) => eclipseAt(lunation) !== null)
        .map((lunation) => `${localDate(lunation.moment, 'UTC')} ${eclipseAt(lunation)}`);

    expect(eclipses).toEqual([
        '2027-02-06 solar',
        '2027-02-20 lunar',
        '2027-07-18 lunar',
        '2027-08-02 solar',
        '2027-08-17 lunar',
    ]);
});
