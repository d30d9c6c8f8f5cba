import { momentAt } from '@phaseleaf/astro';
import { Platform } from 'react-native';
import { phoneCalendar } from '@/phone/calendar';
import { timedSpan, wholeDay, type Span } from '@/services/entries/span';
import type { PhoneEvent } from '@/services/ports/phoneCalendar';
import { systemCalendar } from '../support/fakeExpoCalendar';
import type { StoredEvent } from '../support/fakeSystemCalendar';

const ZONE = 'America/Los_Angeles';
const { mainCalendarId } = systemCalendar;

const morningOf = (date: string) =>
    timedSpan(momentAt(date, '09:00', ZONE), momentAt(date, '10:00', ZONE));

const DENTIST = { title: 'Dentist', notes: 'Bring the card', span: morningOf('2027-03-01') };

async function eventOn(date: string): Promise<PhoneEvent> {
    const query = { first: date, last: date, calendarIds: [mainCalendarId] };
    return (await phoneCalendar.listEvents(query, ZONE)).events[0];
}

function addAndRead(details: Partial<StoredEvent> = {}): Promise<PhoneEvent> {
    systemCalendar.addEvent({ ...DENTIST, ...details });
    return eventOn('2027-03-01');
}

beforeEach(() => {
    systemCalendar.reset();
    systemCalendar.setPermission('granted');
    systemCalendar.setZone(ZONE);
});

describe('creating an event', () => {
    test('stores it in the given calendar and the phone’s zone', async () => {
        const calendarId = systemCalendar.addCalendar({ title: 'Work' });
        const id = await phoneCalendar.createEvent(calendarId, DENTIST, ZONE);
        expect(systemCalendar.events()).toMatchObject([
            { ...DENTIST, id, calendarId, timeZone: ZONE },
        ]);
    });

    test.each([ZONE, 'Australia/Sydney', 'Pacific/Kiritimati', 'America/Havana'])(
        'keeps all-day dates in %s',
        async (zone) => {
            const span: Span = { allDay: true, first: '2027-03-14', last: '2027-03-16' };
            systemCalendar.setZone(zone);
            await phoneCalendar.createEvent(mainCalendarId, { ...DENTIST, span }, zone);
            expect(systemCalendar.events()).toMatchObject([{ span }]);
        },
    );

    test('rejects when the calendar is gone', async () => {
        systemCalendar.deleteCalendar(mainCalendarId);
        await expect(phoneCalendar.createEvent(mainCalendarId, DENTIST, ZONE)).rejects.toThrow();
    });

    test('rejects when the write fails', async () => {
        systemCalendar.failWrites();
        await expect(phoneCalendar.createEvent(mainCalendarId, DENTIST, ZONE)).rejects.toThrow();
    });
});

describe('updating an event', () => {
    test('changes its text and time', async () => {
        const fields = { title: '歯医者 🦷', notes: 'موعد\nRoom 2', span: morningOf('2027-09-01') };
        await phoneCalendar.updateEvent(await addAndRead(), fields, ZONE);
        expect(systemCalendar.events()).toMatchObject([fields]);
    });

    test('keeps its alarms and location', async () => {
        const added = { location: '12 Elm Street', alarms: [{ relativeOffset: -30 }] };
        await phoneCalendar.updateEvent(await addAndRead(added), DENTIST, ZONE);
        expect(systemCalendar.events()).toMatchObject([added]);
    });

    test('clears its notes', async () => {
        await phoneCalendar.updateEvent(await addAndRead(), { ...DENTIST, notes: '' }, ZONE);
        expect(systemCalendar.events()).toMatchObject([{ notes: '' }]);
    });

    test('turns a timed one into an all-day one', async () => {
        const span = wholeDay('2027-03-01');
        await phoneCalendar.updateEvent(await addAndRead(), { ...DENTIST, span }, ZONE);
        expect(systemCalendar.events()).toMatchObject([{ span }]);
    });

    test('turns an all-day one into a timed one in the phone’s zone', async () => {
        const event = await addAndRead({ span: wholeDay('2027-03-01'), timeZone: 'UTC' });
        await phoneCalendar.updateEvent(event, DENTIST, ZONE);
        expect(systemCalendar.events()).toMatchObject([{ span: DENTIST.span, timeZone: ZONE }]);
    });

    test('reaches into a hidden calendar', async () => {
        const event = await addAndRead();
        systemCalendar.editCalendar(mainCalendarId, { visible: false });
        await phoneCalendar.updateEvent(event, { ...DENTIST, title: 'Doctor' }, ZONE);
        expect(systemCalendar.events()).toMatchObject([{ title: 'Doctor' }]);
    });
});

test('deleting an event leaves its lookalike', async () => {
    const event = await addAndRead();
    const id = systemCalendar.addEvent(DENTIST);
    await phoneCalendar.deleteEvent(event, ZONE);
    expect(systemCalendar.events()).toMatchObject([{ id }]);
});

describe.each([
    [
        'an update',
        (event: PhoneEvent) => phoneCalendar.updateEvent(event, { ...DENTIST, title: 'Vet' }, ZONE),
    ],
    ['a delete', (event: PhoneEvent) => phoneCalendar.deleteEvent(event, ZONE)],
])('%s rejects and changes nothing', (_, change) => {
    async function expectRefusal(event: PhoneEvent, reason?: string) {
        const before = systemCalendar.events();
        await expect(change(event)).rejects.toThrow(reason);
        expect(systemCalendar.events()).toEqual(before);
    }

    test('for an occurrence of a weekly event', async () => {
        systemCalendar.addEvent({ ...DENTIST, weekly: true });
        await expectRefusal(await eventOn('2027-03-08'), 'recurring');
    });

    test('for an occurrence that was edited on its own', async () => {
        const id = systemCalendar.addEvent({ ...DENTIST, weekly: true });
        systemCalendar.editOccurrence(id, 1, { title: 'Hygienist' });
        await expectRefusal(await eventOn('2027-03-08'), 'recurring');
    });

    test('when the event was made weekly after it was read', async () => {
        const event = await addAndRead();
        systemCalendar.editEvent(event.id, { weekly: true });
        await expectRefusal(event, 'recurring');
    });

    test.each([
        ['title', { title: 'Doctor' }],
        ['notes', { notes: 'Second floor' }],
        ['time', { span: morningOf('2027-03-02') }],
    ])('after a change of its %s since it was read', async (_, edit) => {
        const event = await addAndRead();
        systemCalendar.editEvent(event.id, edit);
        await expectRefusal(event, 'has changed');
    });

    test('when the event has got another id', async () => {
        const event = await addAndRead();
        systemCalendar.changeIds();
        await expectRefusal(event);
    });

    test('when the write fails', async () => {
        systemCalendar.failWrites();
        await expectRefusal(await addAndRead(), 'could not be written');
    });
});

describe('opening an event', () => {
    test('shows it in the system calendar, where it can be edited', async () => {
        const event = await addAndRead({ span: wholeDay('2027-03-01') });
        await phoneCalendar.openEvent(event, ZONE);
        expect(systemCalendar.opened()).toMatchObject([{ id: event.id, editable: true }]);
    });

    test('shows the occurrence on iOS, and its series on Android', async () => {
        const id = systemCalendar.addEvent({ ...DENTIST, weekly: true });
        await phoneCalendar.openEvent(await eventOn('2027-03-15'), ZONE);
        const span = morningOf(Platform.OS === 'ios' ? '2027-03-15' : '2027-03-01');
        expect(systemCalendar.opened()).toMatchObject([{ id, span }]);
    });
});
