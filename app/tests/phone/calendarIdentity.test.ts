import {
    createCalendarPhone,
    duplicateFirstEvent,
    editFirstEvent,
    eventTitles,
    firstEvent,
    hourOn,
} from '../support/calendarPhone';
import { systemCalendar } from '../support/fakeExpoCalendar';
import { anAppointment } from '../support/records';

const TODAY = '2027-03-18';
const dentist = anAppointment({ body: 'Bring the card', reminder: 'hourBefore' });
const inJune = hourOn('2027-06-01');

let phone: Awaited<ReturnType<typeof createCalendarPhone>>;

const entry = () => phone.entry(dentist.id);
const linkState = () => phone.linkState(dentist.id);

beforeEach(async () => {
    jest.useFakeTimers({ now: new Date('2027-03-18T09:00:00Z') });
    phone = await createCalendarPhone();
    await phone.save(dentist);
});

describe('when the id has come to name someone else’s event', () => {
    const stranger = { title: 'Choir', notes: '', span: inJune };

    beforeEach(() => editFirstEvent(stranger));

    it('leaves the entry as it was', async () => {
        await phone.foreground();

        expect(entry()).toEqual(dentist);
    });

    it('does not change that event', async () => {
        await phone.save({ ...dentist, title: 'Hygienist' });

        expect(systemCalendar.events()).toMatchObject([stranger]);
    });

    it('does not delete that event', async () => {
        await phone.remove(dentist.id);

        expect(systemCalendar.events()).toMatchObject([stranger]);
    });
});

describe('a copy that the user made of our event', () => {
    it('is not taken for the original when all ids change', async () => {
        duplicateFirstEvent({ span: inJune });
        systemCalendar.changeIds();

        await phone.lookAt('2027-06-01');

        expect(entry()).toEqual(dentist);
    });

    it.each([
        ['time', { span: hourOn('2027-03-25') }],
        ['title', { title: 'Optician' }],
    ])('with only another %s stays theirs once we have seen both', async (_, changes) => {
        duplicateFirstEvent(changes);
        await phone.foreground();
        systemCalendar.deleteEvent(firstEvent().id);

        await phone.foreground();

        expect(linkState()).toBe('removed');
    });

    it('stays theirs when it is first seen after the original was deleted', async () => {
        duplicateFirstEvent({ span: hourOn('2027-09-20') });
        systemCalendar.deleteEvent(firstEvent().id);
        await phone.foreground();

        await phone.lookAt('2027-09-20');

        expect(entry()).toEqual(dentist);
    });

    it('stays theirs when the original is put back', async () => {
        duplicateFirstEvent({ title: 'Optician', span: hourOn(TODAY) });
        systemCalendar.deleteEvent(firstEvent().id);
        await phone.foreground();
        await phone.diary.calendarSync.putBack(dentist.id);
        systemCalendar.changeIds();

        await phone.foreground();

        expect(eventTitles()).toEqual(['Optician', 'Dentist']);
    });
});

describe('once our event is deleted', () => {
    it('the user’s own event of the same title and time is not taken for it', async () => {
        systemCalendar.addEvent({ title: 'Dentist', span: dentist.span });
        systemCalendar.deleteEvent(firstEvent().id);

        await phone.remove(dentist.id);

        expect(eventTitles()).toEqual(['Dentist']);
    });

    it('the entry is linked again if the event comes back', async () => {
        const bringBack = systemCalendar.holdBack();
        await phone.foreground();
        bringBack();

        await phone.lookAt(TODAY);

        expect(linkState()).toBe('linked');
    });

    it('two taps on Put back make one event', async () => {
        systemCalendar.deleteEvent(firstEvent().id);
        await phone.foreground();
        const { putBack } = phone.diary.calendarSync;

        await Promise.all([putBack(dentist.id), putBack(dentist.id)]);

        expect(eventTitles()).toEqual(['Dentist']);
    });
});

it('reminds again of an event that was away only while its account synced', async () => {
    await phone.save({ ...dentist, span: inJune });
    const bringBack = systemCalendar.holdBack();
    await phone.foreground();
    bringBack();
    systemCalendar.changeIds();

    await phone.foreground();

    expect(linkState()).toBe('linked');
});
