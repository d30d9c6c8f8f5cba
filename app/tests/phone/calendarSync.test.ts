import { addDays } from '@phaseleaf/astro';
import {
    createCalendarPhone,
    editFirstEvent,
    eventTitles,
    firstEvent,
    hourOn,
    MANGLERS,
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

describe('an edit in the calendar', () => {
    it('is not written back', async () => {
        editFirstEvent({ title: 'Dr Rao' });

        expect(await systemCalendar.usageOf(phone.foreground)).toMatchObject({ writes: 0 });
    });

    it('is kept beside an edit of the same field in the app', async () => {
        editFirstEvent({ title: 'Dr Rao' });

        await phone.save({ ...dentist, title: 'Hygienist' });

        expect(entry()).toMatchObject({ title: 'Hygienist', keptWords: [{ title: 'Dr Rao' }] });
    });

    it('is found after the id and the date have both changed', async () => {
        editFirstEvent({ span: inJune });
        systemCalendar.changeIds();

        await phone.foreground();

        expect(entry().span).toEqual(inJune);
    });

    it('is found in another calendar', async () => {
        editFirstEvent({ calendarId: systemCalendar.addCalendar({ title: 'Work' }) });
        systemCalendar.changeIds();

        await phone.foreground();

        expect(linkState()).toBe('linked');
    });

    it.each([5, 40, 60])('reaches the appointment that reminds in %i weeks', async (week) => {
        const weekly = Array.from({ length: 62 }, (_, index) =>
            anAppointment({ reminder: 'atTime', span: hourOn(addDays(TODAY, 7 * index)) }),
        );
        await phone.save(...weekly);
        systemCalendar.editEvent(systemCalendar.events()[week + 1].id, { title: 'Concert' });

        await phone.foreground();

        expect(phone.entry(weekly[week].id).title).toBe('Concert');
    });

    it('leaves the days that it does not touch as they were', async () => {
        systemCalendar.addEvent({ title: 'Fair', span: hourOn('2027-03-19') });
        phone.diary.calendarSync.watch({ first: TODAY, last: '2027-03-19' });
        await phone.foreground();
        const before = phone.diary.calendarView.get().days['2027-03-19'];
        systemCalendar.addEvent({ title: 'Lunch', span: hourOn(TODAY) });

        await phone.foreground();

        expect(phone.diary.calendarView.get().days['2027-03-19']).toBe(before);
    });
});

it('tells no screen of a sync that changed nothing', async () => {
    await phone.restart();
    phone.diary.calendarSync.watch({ first: TODAY, last: TODAY });
    await phone.foreground();
    const { entries, links, calendarView } = phone.diary;
    const listener = jest.fn();
    [entries, links, calendarView].forEach(({ subscribe }) => subscribe(listener));

    await phone.foreground();

    expect(listener).not.toHaveBeenCalled();
});

describe('an event of two years ago that was moved by a month', () => {
    beforeEach(async () => {
        await phone.save({ ...dentist, span: hourOn('2025-03-01') });
        editFirstEvent({ span: hourOn('2025-04-01') });
    });

    it('has left its day by the time that is looked at', async () => {
        expect(await phone.titlesOn('2025-03-01')).toEqual([]);
    });

    it('has taken its entry along by the time its new day is looked at', async () => {
        await phone.lookAt('2025-04-01');

        expect(entry().span).toEqual(hourOn('2025-04-01'));
    });
});

it('puts the marker back under notes that were typed over it', async () => {
    editFirstEvent({ notes: 'Second floor' });

    await phone.foreground();

    expect(firstEvent().notes).toMatch(new RegExp(`^Second floor\n\n.*entry ${dentist.id}$`));
});

describe.each(Object.entries(MANGLERS))('on a calendar whose notes come back %s', (_, mangle) => {
    const body = 'Milk & eggs\n<urgent> rice\n\n'.repeat(20).trim();

    beforeEach(async () => {
        systemCalendar.mangleNotes(mangle);
        await phone.save({ ...dentist, body });
        await phone.foreground();
    });

    it('the entry stays as it was saved', () => {
        expect(entry()).toEqual({ ...dentist, body });
    });

    it('the notes are not written again and again', async () => {
        expect(await systemCalendar.usageOf(phone.foreground)).toMatchObject({ writes: 0 });
    });

    it('the event is found under a new id', async () => {
        systemCalendar.changeIds();

        await phone.foreground();

        expect(linkState()).toBe('linked');
    });
});

describe('our event, made weekly in the calendar', () => {
    beforeEach(() => editFirstEvent({ weekly: true }));

    it('is not deleted with its entry', async () => {
        await phone.remove(dentist.id);

        expect(eventTitles()).toEqual(['Dentist']);
    });

    it('keeps the entry’s reminder at the time of its first occurrence', async () => {
        editFirstEvent({ span: hourOn(TODAY, 17) });

        await phone.lookAt('2027-04-01');

        expect(entry().span).toEqual(hourOn(TODAY, 17));
    });

    it('is not listed on a day whose occurrence was moved away', async () => {
        systemCalendar.editOccurrence(firstEvent().id, 0, { span: hourOn('2027-03-22') });

        expect(await phone.titlesOn(TODAY)).toEqual([]);
    });

    it('is listed although other events are hidden', async () => {
        await phone.diary.preferences.update((others) => ({ ...others, showPhoneEvents: false }));

        expect(await phone.titlesOn('2027-03-25')).toEqual(['Dentist']);
    });

    it('gives way to its entry when calendar access is turned off', async () => {
        await phone.lookAt(TODAY);
        systemCalendar.setPermission('denied');
        await phone.foreground();

        expect(await phone.titlesOn(TODAY)).toEqual(['Dentist']);
    });
});

it('hides another account’s event although its notes were emptied', async () => {
    editFirstEvent({ notes: null });

    const second = await createCalendarPhone({ storage: phone.storage, userId: 'ben' });

    expect(await second.titlesOn(TODAY)).toEqual([]);
});
