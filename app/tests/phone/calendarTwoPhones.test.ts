import { addDays } from '@phaseleaf/astro';
import { collectWriting, mergeWriting } from '@/services/backup/transfer';
import {
    createCalendarPhone,
    duplicateFirstEvent,
    editFirstEvent,
    eventTitles,
    hourOn,
    MANGLERS,
} from '../support/calendarPhone';
import { systemCalendar } from '../support/fakeExpoCalendar';
import { anAppointment } from '../support/records';

const TODAY = '2027-03-18';
const flight = anAppointment({ title: 'Flight 12' });
const inOctober = hourOn('2027-10-01');

let oldPhone: Awaited<ReturnType<typeof createCalendarPhone>>;
let newPhone: typeof oldPhone;
let exported: Awaited<ReturnType<typeof collectWriting>>;

async function importOnNewPhone() {
    jest.advanceTimersByTime(60_000);
    await newPhone.importWriting(exported);
}

beforeEach(async () => {
    jest.useFakeTimers({ now: new Date('2027-03-18T09:00:00Z') });
    [oldPhone, newPhone] = [await createCalendarPhone(), await createCalendarPhone()];
    await oldPhone.save(flight);
    exported = await collectWriting(oldPhone.diary);
});

it('lists the other phone’s event where nothing was imported', async () => {
    expect(await newPhone.titlesOn(TODAY)).toEqual(['Flight 12']);
});

describe('an imported entry whose event is already there', () => {
    it('follows an event that was renamed and moved far since the export', async () => {
        await oldPhone.save({ ...flight, title: 'Flight 99', span: inOctober });

        await importOnNewPhone();

        expect(newPhone.entry(flight.id)).toMatchObject({ title: 'Flight 99', span: inOctober });
    });

    it('takes the original and not the user’s copy of it', async () => {
        duplicateFirstEvent({ title: 'Flight home', span: hourOn(TODAY, 10) });

        await importOnNewPhone();

        expect(newPhone.entry(flight.id)).toEqual(flight);
    });

    it('finds an event whose notes were cut before the marker', async () => {
        systemCalendar.mangleNotes(MANGLERS.cut);
        await oldPhone.save({ ...flight, body: 'Window seat. '.repeat(40) });
        exported = await collectWriting(oldPhone.diary);

        await importOnNewPhone();

        expect(eventTitles()).toEqual(['Flight 12']);
    });

    it('keeps an edit that was made before calendar access was allowed', async () => {
        systemCalendar.setPermission('denied');
        await importOnNewPhone();
        await newPhone.save({ ...flight, title: 'Flight 50', span: inOctober });
        systemCalendar.setPermission('granted');

        await newPhone.foreground();

        expect(systemCalendar.events()).toMatchObject([{ title: 'Flight 50', span: inOctober }]);
    });

    it('takes its event along when it is deleted before the first sync', async () => {
        await mergeWriting(newPhone.diary, exported);

        await newPhone.remove(flight.id);

        expect(eventTitles()).toEqual([]);
    });
});

describe('a second import, of a later export,', () => {
    beforeEach(async () => {
        await importOnNewPhone();
        const later = { ...flight, title: 'Flight 50', updatedAt: new Date().toISOString() };
        exported = { ...exported, entries: [later] };
    });

    it('does not undo what the calendar has had since', async () => {
        editFirstEvent({ title: 'Flight 99' });

        await importOnNewPhone();

        expect(eventTitles()).toEqual(['Flight 99']);
    });

    it('brings the event what it has not had', async () => {
        editFirstEvent({ span: inOctober });

        await importOnNewPhone();

        expect(systemCalendar.events()).toMatchObject([{ title: 'Flight 50', span: inOctober }]);
    });
});

describe('an import before the calendar has arrived', () => {
    async function importEarly(meanwhile = async () => {}) {
        const arrive = systemCalendar.holdBack();
        await importOnNewPhone();
        await meanwhile();
        arrive();
    }

    it('leaves one event for each appointment of the coming year', async () => {
        const others = Array.from({ length: 19 }, (_, index) =>
            anAppointment({ span: hourOn(addDays(TODAY, 18 * index + 1)) }),
        );
        await oldPhone.save(...others);
        exported = await collectWriting(oldPhone.diary);
        await importEarly(async () => void (await newPhone.foreground()));

        await newPhone.foreground();

        expect(systemCalendar.events()).toHaveLength(20);
    });

    it.each([
        ['new', () => [newPhone, oldPhone]],
        ['old', () => [oldPhone, newPhone]],
    ])('keeps the original event when the %s phone sees both first', async (_, inOrder) => {
        editFirstEvent({ location: 'Gate 4' });
        await importEarly();

        for (const phone of inOrder()) await phone.foreground();

        expect(systemCalendar.events()).toMatchObject([{ location: 'Gate 4' }]);
        expect(inOrder().map((phone) => phone.linkState(flight.id))).toEqual(['linked', 'linked']);
    });

    it('keeps an edit that the old phone made after the export', async () => {
        await oldPhone.save({ ...flight, title: 'Flight 99' });
        await importEarly();

        await newPhone.foreground();

        expect(eventTitles()).toEqual(['Flight 99']);
    });

    it('keeps an edit that the new phone made meanwhile', async () => {
        const edit = { title: 'Flight 50', span: hourOn('2027-03-20') };
        await importEarly(async () => void (await newPhone.save({ ...flight, ...edit })));

        await newPhone.foreground();

        expect(systemCalendar.events()).toMatchObject([edit]);
    });

    it('keeps an event that the first release made', async () => {
        const notes = `Phaseleaf entry ${flight.id}`;
        editFirstEvent({ notes });
        await importEarly();

        await newPhone.foreground();

        expect(systemCalendar.events()).toMatchObject([{ notes }]);
    });
});
