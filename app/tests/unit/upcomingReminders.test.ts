import { addDays } from '@phaseleaf/astro';
import { wholeDay } from '@/services/entries/span';
import { createMoonCache } from '@/services/moon/moonCache';
import { upcomingReminders } from '@/services/reminders/upcomingReminders';
import { anAppointment, aNote, aTodo, between } from '../support/records';

const moon = createMoonCache();

function remindersFor(entries, preferences = {}) {
    return upcomingReminders({
        now: new Date('2027-03-18T09:30Z'),
        zone: 'Europe/London',
        preferences: { moonReminders: false, appointmentReminder: 'never', ...preferences },
        moon,
        entries,
    });
}

const timesFor = (entry, preferences?) => remindersFor([entry], preferences).map(({ at }) => at);

// The clocks go forward in the night before this.
const sundayNoon = between('2027-03-28T12:00+01:00', '2027-03-28T13:00+01:00');

it.each([
    ['atTime', '2027-03-28T12:00+01:00', 'Starts now'],
    ['quarterHourBefore', '2027-03-28T11:45+01:00', 'Starts in 15 minutes'],
    ['hourBefore', '2027-03-28T11:00+01:00', 'Starts in an hour'],
    ['dayBefore', '2027-03-27T12:00Z', 'Starts at this time tomorrow'],
])('reminds of a noon appointment %s, at %s', (reminder, at, body) => {
    expect(remindersFor([anAppointment({ span: sundayNoon, reminder })])).toMatchObject([
        { at: new Date(at), body, opens: { date: '2027-03-28' } },
    ]);
});

it.each([
    ['atTime', '2027-03-28T09:00+01:00'],
    ['dayBefore', '2027-03-27T09:00Z'],
])('reminds of a to-do %s, at %s', (reminder, at) => {
    expect(timesFor(aTodo({ date: '2027-03-28', reminder }))).toEqual([new Date(at)]);
});

it('reminds at 09:00 of an appointment that was made all-day in the calendar', () => {
    const entry = anAppointment({ span: wholeDay('2027-03-20'), reminder: 'hourBefore' });

    expect(timesFor(entry)).toEqual([new Date('2027-03-20T09:00Z')]);
});

it('names a note without a title by its first line', () => {
    const note = aNote({ date: '2027-03-20', body: 'Ask Sam\nabout April', reminder: 'atTime' });

    expect(remindersFor([note])).toMatchObject([{ title: 'Ask Sam' }]);
});

it.each([
    ['a ticked to-do', aTodo({ date: '2027-03-20', reminder: 'atTime', done: true })],
    ['a time that has passed', aTodo({ date: '2027-03-18', reminder: 'atTime' })],
    ['an appointment set to never', anAppointment({ reminder: 'never' })],
])('has none for %s, whatever the default', (_, entry) => {
    expect(timesFor(entry, { appointmentReminder: 'hourBefore' })).toEqual([]);
});

describe('with more than the phone’s 64 places hold', () => {
    const todos = Array.from({ length: 100 }, (_, index) =>
        aTodo({ date: addDays('2027-03-18', 100 - index), reminder: 'atTime' }),
    );
    const reminders = () => remindersFor(todos, { moonReminders: true });

    it('fills them', () => {
        expect(reminders()).toHaveLength(64);
    });

    it('takes the soonest: four moons and sixty days of to-dos', () => {
        expect(reminders().at(-1).opens).toEqual({ date: '2027-05-17' });
    });
});
