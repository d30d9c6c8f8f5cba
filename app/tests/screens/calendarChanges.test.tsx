import { screen } from '@testing-library/react-native';
import {
    duplicateFirstEvent,
    editFirstEvent,
    eventTitles,
    firstEvent,
    hourOn,
    MANGLERS,
} from '../support/calendarPhone';
import { systemCalendar } from '../support/fakeExpoCalendar';
import { signIn, signOut } from '../support/flows';
import { openApp } from '../support/phone';
import { addAppointment, choose, pick, startAppointment, tap, type } from '../support/user';

const TODAY = '2027-03-18';
const REMOVED = 'Removed from your calendar';

const details = () => screen.getByLabelText('Details');
const linesOf = (title: RegExp) => screen.queryAllByRole('button', { name: title });

async function openWithDentist(body = '') {
    const phone = await openApp();
    await startAppointment('Dentist', '15:00');
    await type('Details', body);
    await tap('Save');
    return phone;
}

describe('an event’s notes', () => {
    it.each(['emptied', 'cut', 'rewrapped'])('that come back %s leave the details', async (way) => {
        const body = 'Ask about the crown.\nBring the card. '.repeat(10).trim();
        const phone = await openWithDentist(body);
        editFirstEvent({ notes: MANGLERS[way](firstEvent().notes) });

        await phone.foreground();
        await tap(/Dentist/);

        expect(details()).toHaveProp('value', body);
    });

    it.each([
        ['Milk &amp; eggs<br>Rice', 'Milk & eggs\nRice'],
        ['Rice <urgent>', 'Rice <urgent>'],
    ])('that come back as %j read %j', async (notes, body) => {
        const phone = await openWithDentist('Bread');
        editFirstEvent({ notes: firstEvent().notes.replace('Bread', notes) });

        await phone.foreground();
        await tap(/Dentist/);

        expect(details()).toHaveProp('value', body);
    });

    it('that were typed over leave the earlier details in the editor', async () => {
        const phone = await openWithDentist('Bring the card');
        editFirstEvent({ notes: 'Second floor' });

        await phone.foreground();
        await tap(/Dentist/);

        expect(screen.getByText('Bring the card')).toBeOnTheScreen();
    });

    it('that were typed over as it was moved leave one entry, at the new time', async () => {
        const phone = await openWithDentist();
        editFirstEvent({ notes: 'Second floor', span: hourOn(TODAY, 16) });

        await phone.foreground();

        expect(screen.getByRole('button', { name: /Dentist/ })).toHaveTextContent(/^16:00/);
        expect(screen.queryByText(REMOVED)).toBeNull();
    });
});

describe('after our event was duplicated into another appointment and then deleted', () => {
    beforeEach(async () => {
        const phone = await openWithDentist();
        duplicateFirstEvent({ title: 'Optician', span: hourOn(TODAY, 17) });
        systemCalendar.deleteEvent(firstEvent().id);
        await phone.foreground();
    });

    it('the entry says that it was removed', () => {
        expect(screen.getByText('Dentist')).toBeOnTheScreen();
        expect(screen.getByText(REMOVED)).toBeOnTheScreen();
    });

    it('the copy is listed as the calendar’s', () => {
        expect(screen.getByRole('button', { name: /Optician/ })).toHaveTextContent(/Personal/);
    });

    it('deleting the entry leaves the copy', async () => {
        await tap('Delete');

        expect(eventTitles()).toEqual(['Optician']);
    });
});

describe('our event, made weekly in the calendar,', () => {
    it.each([TODAY, '2027-03-25'])('is listed once on %s', async (date) => {
        const phone = await openWithDentist();
        editFirstEvent({ weekly: true });
        jest.setSystemTime(new Date(`${date}T10:00:00Z`));

        await phone.foreground();

        expect(linesOf(/Dentist/)).toHaveLength(1);
    });

    it('opens in the calendar', async () => {
        const phone = await openWithDentist();
        editFirstEvent({ weekly: true });
        await phone.foreground();

        await tap(/Dentist/);

        expect(systemCalendar.opened()).toHaveLength(1);
    });

    it.each([
        ['moved', () => pick('Start time', '17:00').then(() => tap('Save'))],
        ['deleted', () => tap('Delete entry')],
    ])('stays as it is, with a word of why, when it is %s in an open editor', async (_, change) => {
        await openWithDentist();
        await tap(/Dentist/);
        editFirstEvent({ weekly: true });

        await change();

        expect(screen.getByRole('button', { name: /Dentist/ })).toHaveTextContent(/^15:00/);
        expect(screen.getByText(/can only be changed or deleted there/)).toBeOnTheScreen();
    });
});

describe('after the calendar’s account was removed', () => {
    let phone;

    beforeEach(async () => {
        phone = await openApp({ url: '/settings' });
        await choose('New appointments', '15 minutes before');
        await tap('Back');
        for (const title of ['Dentist', 'Choir']) await addAppointment(title, '15:00');
        systemCalendar.addCalendar({ title: 'Work' });
        systemCalendar.deleteCalendar(systemCalendar.mainCalendarId);
        await phone.foreground();
    });

    it('the reminders stay', () => {
        expect(phone.notifier.pending()).toHaveLength(2);
    });

    it('one tap on the sheet puts all back', async () => {
        await tap('Put all back');

        expect(eventTitles()).toEqual(expect.arrayContaining(['Dentist', 'Choir']));
        expect(screen.queryByText('A calendar has left this phone')).toBeNull();
    });

    it('Settings makes the same offer', async () => {
        await tap('Settings');

        expect(screen.getByText(/It held 2 of your appointments.*“Work”/)).toBeOnTheScreen();
    });
});

it('does not list an appointment that another account made on this phone', async () => {
    const phone = await openApp();
    await addAppointment('Dentist', '15:00');
    systemCalendar.addEvent({ title: 'Fair', span: hourOn(TODAY) });
    await signOut();

    await signIn(phone, 'yearly@phaseleaf.test');

    expect(screen.queryByText('Dentist')).toBeNull();
    expect(screen.getByText('Fair')).toBeOnTheScreen();
});
