import { addDays } from '@phaseleaf/astro';
import { createCalendarPhone, hourOn } from './calendarPhone';
import { systemCalendar } from './fakeExpoCalendar';
import { anAppointment, aTodo } from './records';

const TODAY = '2027-03-18';

const CALENDAR_COUNT = 8;
const OTHER_EVENT_COUNT = 5000;
const DAY_COUNT = 730;

/** Spreads `count` things evenly over the year before today and the year after. */
const dateOf = (index: number, count: number) =>
    addDays(TODAY, Math.floor((index / count - 0.5) * DAY_COUNT));

/**
 * A phone that shows today's sheet, with 5,000 other events in 8 calendars, one of them all
 * invitations. Every second entry is an appointment that has a reminder and an event.
 */
export async function createBusyPhone(entryCount: number) {
    jest.useFakeTimers({ now: new Date(`${TODAY}T09:00:00Z`) });
    const calendarIds = Array.from({ length: CALENDAR_COUNT }, (_, index) =>
        index === 0
            ? systemCalendar.mainCalendarId
            : systemCalendar.addCalendar({ title: `Calendar ${index}` }),
    );
    for (let index = 0; index < OTHER_EVENT_COUNT; index++) {
        systemCalendar.addEvent({
            title: `Event ${index}`,
            calendarId: calendarIds[index % CALENDAR_COUNT],
            answer: index % CALENDAR_COUNT === 1 ? 'accepted' : null,
            span: hourOn(dateOf(index, OTHER_EVENT_COUNT)),
        });
    }

    const entries = Array.from({ length: entryCount }, (_, index) => {
        const [title, date] = [`Entry ${index}`, dateOf(index, entryCount)];
        return index % 2
            ? aTodo({ title, date })
            : anAppointment({ title, span: hourOn(date, 15), reminder: 'hourBefore' });
    });
    const phone = await createCalendarPhone();
    phone.diary.calendarSync.watch({ first: addDays(TODAY, -2), last: addDays(TODAY, 2) });
    await phone.save(...entries);
    return phone;
}

export function weeklyAppointments() {
    return Array.from({ length: 53 }, (_, week) =>
        anAppointment({ title: 'Choir', span: hourOn(addDays(TODAY, 7 * week), 19) }),
    );
}
