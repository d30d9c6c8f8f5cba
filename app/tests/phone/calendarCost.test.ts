import { randomUUID } from 'node:crypto';
import { createBusyPhone, weeklyAppointments } from '../support/busyCalendar';
import { hourOn } from '../support/calendarPhone';
import { systemCalendar } from '../support/fakeExpoCalendar';
import { anAppointment, aTodo } from '../support/records';

const { usageOf } = systemCalendar;

function expectCheap({ calls, eventsRead }) {
    expect(calls).toBeLessThanOrEqual(50);
    expect(eventsRead).toBeLessThan(1000);
}

describe('a return to the foreground makes at most 50 calls and reads under 1,000 events', () => {
    it.each([40, 300, 10_000])('with %i entries', async (count) => {
        const phone = await createBusyPhone(count);

        expectCheap(await usageOf(phone.foreground));
    });

    it('after an event was deleted in the calendar', async () => {
        const phone = await createBusyPhone(10_000);
        await phone.save(anAppointment());
        systemCalendar.deleteEvent(systemCalendar.events().at(-1).id);

        expectCheap(await usageOf(phone.foreground));
    });

    it('when a repeat has gained an occurrence', async () => {
        const phone = await createBusyPhone(300);
        const date = '2028-03-18';
        const series = { id: randomUUID(), date, frequency: 'week', appliedChanges: [] };

        const topUp = () => phone.receive(anAppointment({ series, span: hourOn(date) }));

        expectCheap(await usageOf(topUp));
    });
});

describe('saving', () => {
    it('an appointment reads no more than a week and a half of events', async () => {
        const phone = await createBusyPhone(300);

        const { eventsRead } = await usageOf(() => phone.save(anAppointment()));

        expect(eventsRead).toBeLessThan(70);
    });

    it('a weekly appointment does not read the year that it spans', async () => {
        const phone = await createBusyPhone(300);

        const { eventsRead } = await usageOf(() => phone.save(...weeklyAppointments()));

        expect(eventsRead).toBeLessThan(70 + 53);
    });

    it('a to-do asks nothing of the calendar', async () => {
        const phone = await createBusyPhone(40);

        expect(await usageOf(() => phone.save(aTodo()))).toMatchObject({ calls: 0 });
    });
});
