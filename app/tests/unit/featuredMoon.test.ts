import { addDays } from '@phaseleaf/astro';
import { carriedFrom, featuredMoonOn } from '@/services/moon/featuredMoon';
import { createMoonCache } from '@/services/moon/moonCache';

const moon = createMoonCache();

const daysFrom = (first: string, length: number) =>
    Array.from({ length }, (_, index) => addDays(first, index));

it.each([
    ['2027-03-20', 'new-336', 'earlier'],
    ['2027-03-21', 'full-336', 'tomorrow'],
    ['2027-03-22', 'full-336', 'today'],
    ['2027-03-23', 'full-336', 'yesterday'],
    ['2027-03-24', 'full-336', 'earlier'],
    ['2027-04-06', 'new-337', 'tomorrow'],
    ['2027-09-15', 'full-342', 'tomorrow'],
])('features on %s in London %s, as %s', (date, id, when) => {
    expect(featuredMoonOn(date, 'Europe/London', moon)).toMatchObject({ lunation: { id }, when });
});

it('has a moon for every day of ten years, the longest fortnights among them', () => {
    const featured = daysFrom('2027-01-01', 3650).map((date) => featuredMoonOn(date, 'UTC', moon));

    expect(new Set(featured.map(({ lunation }) => lunation.id)).size).toBe(248);
});

it.each([
    ['Europe/London', '2027-03-08', 15],
    ['Pacific/Kiritimati', '2027-03-08', 16],
    ['Pacific/Honolulu', '2027-03-07', 16],
])('carries a line in %s from the new moon’s date through the full moon’s', (zone, first, days) => {
    const carrying = daysFrom('2027-02-20', 60).filter(
        (date) => carriedFrom(featuredMoonOn(date, zone, moon)) === 'new-336',
    );

    expect(carrying).toEqual(daysFrom(first, days));
});
