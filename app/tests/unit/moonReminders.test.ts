import { localDate, localTime } from '@phaseleaf/astro';
import { createMoonCache } from '@/services/moon/moonCache';
import { moonReminders } from '@/services/reminders/moonReminders';

const moon = createMoonCache();

it.each([
    ['00:03 on 16 September', 'full-342', 'Europe/London', '2027-09-15 19:00'],
    ['16:03 on 15 September', 'full-342', 'America/Los_Angeles', '2027-09-15 19:00'],
    ['06:44 on 22 March', 'full-336', 'America/New_York', '2027-03-21 19:00'],
    ['07:44 on 22 March', 'full-336', 'America/Halifax', '2027-03-22 19:00'],
    ['23:44 on 22 March', 'full-336', 'Pacific/Auckland', '2027-03-22 19:00'],
])('reminds of a moon at %s on the nearest evening', (_exact, id, zone, expected) => {
    const { at } = moonReminders(moon, new Date('2027-03-01'), zone).find((row) => row.id === id);

    expect(`${localDate(at, zone)} ${localTime(at, zone)}`).toBe(expected);
});

it('does not remind again of a moon whose evening has passed', () => {
    const [next] = moonReminders(moon, new Date('2027-09-15T20:00Z'), 'Europe/London');

    expect(next.id).toBe('new-343');
});

it('reminds of a year of moons', () => {
    expect(moonReminders(moon, new Date('2027-03-18T09:00Z'), 'Europe/London')).toHaveLength(25);
});
