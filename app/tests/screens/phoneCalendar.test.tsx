import { screen } from '@testing-library/react-native';
import { wholeDay } from '@/services/entries/span';
import { eventTitles } from '../support/calendarPhone';
import { allowLogged } from '../support/errorLog';
import { systemCalendar } from '../support/fakeExpoCalendar';
import { createPhone, openApp } from '../support/phone';
import { between } from '../support/records';
import { addAppointment, addNote, startAppointment, tap, type } from '../support/user';

async function openWithDentist() {
    const phone = await openApp();
    await addAppointment('Dentist', '15:00');
    return { phone, eventId: systemCalendar.events()[0].id };
}

describe('with calendar permission', () => {
    it('puts an appointment for 15:00 on the sheet, once, and in the phone’s calendar', async () => {
        const { phone, eventId } = await openWithDentist();

        expect(screen.getByRole('button', { name: /Dentist/ })).toHaveTextContent(/^15:00/);
        expect(await phone.calendar.findEvent(eventId, 'Europe/London')).toMatchObject({
            title: 'Dentist',
            span: between('2027-03-18T15:00Z', '2027-03-18T16:00Z'),
        });
    });

    it('removes a deleted appointment from both', async () => {
        await openWithDentist();

        await tap(/Dentist/);
        await tap('Delete entry');

        expect(screen.getByText('No plans yet')).toBeOnTheScreen();
        expect(eventTitles()).toEqual([]);
    });

    it('does not ask for a note', async () => {
        await openApp();

        await addNote('Bins');

        expect(systemCalendar.promptCount()).toBe(0);
    });

    it('names the calendar in the editor', async () => {
        systemCalendar.setPermission('granted');
        await openApp();

        await startAppointment('Dentist', '15:00');

        expect(
            screen.getByText('Also goes into your phone’s calendar “Personal”'),
        ).toBeOnTheScreen();
    });

    it('keeps the location and alarm added on the phone when it updates the event', async () => {
        const { eventId } = await openWithDentist();
        const added = { location: 'High Street', alarms: [{ relativeOffset: -30 }] };
        systemCalendar.editEvent(eventId, added);

        await tap(/Dentist/);
        await type('Title', 'Hygienist');
        await tap('Save');

        expect(systemCalendar.events()).toMatchObject([{ title: 'Hygienist', ...added }]);
    });

    it('removes the event when an appointment becomes a to-do', async () => {
        await openWithDentist();

        await tap(/Dentist/);
        await tap('To-do', 'radio');
        await tap('Save');

        expect(screen.getByRole('checkbox', { name: /Dentist/ })).toBeOnTheScreen();
        expect(eventTitles()).toEqual([]);
    });

    it.each(['foreground', 'restart'])('reads an edit back on %s', async (comeBack) => {
        const { phone, eventId } = await openWithDentist();
        systemCalendar.editEvent(eventId, {
            title: 'Hygienist',
            span: between('2027-03-18T17:00Z', '2027-03-18T18:00Z'),
        });

        await phone[comeBack]();

        expect(screen.getByRole('button', { name: /Hygienist/ })).toHaveTextContent(/^17:00/);
        expect(screen.queryByText('Dentist')).toBeNull();
    });

    it('tells the user when the calendar write fails, and keeps the entry', async () => {
        await openApp();
        allowLogged(/could not be written/);
        systemCalendar.failWrites(true);

        await addAppointment('Dentist', '15:00');

        expect(screen.getByText(/calendar could not be updated/)).toBeOnTheScreen();
        expect(screen.getByText('Dentist')).toBeOnTheScreen();
    });

    it.each([true, 'afterSaving'] as const)(
        'retries a failed write (%s) without a duplicate',
        async (failure) => {
            const phone = await openApp();
            allowLogged(/could not be written/);
            systemCalendar.failWrites(failure);
            await addAppointment('Dentist', '15:00');

            systemCalendar.failWrites(false);
            await phone.foreground();

            expect(eventTitles()).toEqual(['Dentist']);
        },
    );

    it('marks an entry whose event was deleted on the phone', async () => {
        const { phone, eventId } = await openWithDentist();
        systemCalendar.deleteEvent(eventId);

        await phone.foreground();

        expect(screen.getByText('Dentist')).toBeOnTheScreen();
        expect(screen.getByText('Removed from your calendar')).toBeOnTheScreen();
    });

    it.each([
        ['Put back', ['Dentist']],
        ['Delete', []],
    ])('settles a removed event with “%s”', async (choice, titles) => {
        const { phone, eventId } = await openWithDentist();
        systemCalendar.deleteEvent(eventId);
        await phone.foreground();

        await tap(choice);

        expect(screen.queryByText('Removed from your calendar')).toBeNull();
        expect(eventTitles()).toEqual(titles);
    });
});

describe('with calendar permission denied', () => {
    beforeEach(() => systemCalendar.answerPromptWith('denied'));

    it('saves an appointment in the app only and shows a notice', async () => {
        await openApp();

        await addAppointment('Dentist', '15:00');

        expect(screen.getByText('Dentist')).toBeOnTheScreen();
        expect(screen.getByText(/Saved in Phaseleaf only/)).toBeOnTheScreen();
        expect(eventTitles()).toEqual([]);
    });

    it('explains in Settings how to allow it', async () => {
        systemCalendar.setPermission('denied');

        await openApp({ url: '/settings' });

        expect(screen.getByText(/open the phone’s settings, then choose/)).toBeOnTheScreen();
    });

    it('copies upcoming appointments once when it is granted later', async () => {
        const phone = await openApp();
        await addAppointment('Early swim', '06:00');
        await addAppointment('Dentist', '15:00');

        systemCalendar.setPermission('granted');
        await phone.foreground();
        await phone.foreground();

        expect(eventTitles()).toEqual(['Dentist']);
    });
});

describe('the phone’s other events', () => {
    const weekly = {
        title: 'Choir',
        span: between('2027-03-01T19:00Z', '2027-03-01T20:00Z'),
        weekly: true,
    };

    async function openWith(event, options) {
        const phone = await createPhone(options);
        systemCalendar.setPermission('granted');
        systemCalendar.addEvent(event);
        await phone.launch();
    }

    it.each([
        ['2027-05-06', 0],
        ['2027-05-07', 1],
        ['2027-05-08', 0],
    ])('on %s in Los Angeles lists 7 May’s all-day event %i times', async (date, count) => {
        await openWith(
            { title: 'Fair', span: wholeDay('2027-05-07') },
            { now: `${date}T19:00:00Z`, zone: 'America/Los_Angeles' },
        );

        expect(screen.queryAllByText('Fair')).toHaveLength(count);
    });

    it.each(['2027-03-01', '2027-03-08', '2027-04-12'])(
        'lists a weekly event on Monday %s with its calendar’s name',
        async (date) => {
            await openWith(weekly, { now: `${date}T09:00:00Z` });

            expect(screen.getByRole('button', { name: /Choir/ })).toHaveTextContent(/Personal/);
        },
    );

    it('opens one in the system calendar, where our editor and its Delete cannot reach', async () => {
        await openWith(weekly, { now: '2027-03-08T09:00:00Z' });

        await tap(/Choir/);

        expect(systemCalendar.opened()).toHaveLength(1);
        expect(screen).toHavePathname('/');
    });

    it('hides them with the switch', async () => {
        await openWith(weekly, { now: '2027-03-08T09:00:00Z' });

        await tap('Settings');
        await tap(/Show other events/, 'switch');
        await tap('Back');

        expect(screen.getByText('No plans yet')).toBeOnTheScreen();
    });
});
