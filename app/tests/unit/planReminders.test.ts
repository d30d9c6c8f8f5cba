import { DAY_MS, HOUR_MS } from '@phaseleaf/astro';
import { createMemoryStorage } from '@phaseleaf/dev-stand-ins/storage';
import { timedSpan } from '@/services/entries/span';
import { createMoonCache } from '@/services/moon/moonCache';
import { planReminders } from '@/services/reminders/planReminders';
import { anAppointment } from '../support/records';

const now = new Date('2027-03-22T20:00:00Z');
const situation = {
    now,
    zone: 'Europe/London',
    preferences: { moonReminders: true, appointmentReminders: true, showPhoneEvents: true },
    moon: createMoonCache(createMemoryStorage()),
    entries: [],
};

function appointmentIn(days: number) {
    const start = now.getTime() + days * DAY_MS;
    return anAppointment({
        title: `In ${days}`,
        span: timedSpan(new Date(start), new Date(start + HOUR_MS)),
    });
}

it('covers a year of moons, leaving out this evening’s once 19:00 has passed', () => {
    const ids = planReminders(situation).map(({ id }) => id);

    expect([ids.length, ids[0], ids.at(-1)]).toEqual([24, 'new-337', 'full-348']);
});

it('fills the phone’s 64 places with the moons and the soonest appointments', () => {
    const entries = Array.from({ length: 100 }, (_, index) => appointmentIn(100 - index));

    const reminders = planReminders({ ...situation, entries });

    expect([reminders.length, reminders.at(-1).title]).toEqual([64, 'In 40']);
});

it('has no reminder for an appointment that has begun', () => {
    expect(planReminders({ ...situation, entries: [appointmentIn(0)] })).toHaveLength(24);
});
