import { Platform } from 'react-native';
import {
    createCalendarPhone,
    editFirstEvent,
    eventTitles,
    firstEvent,
    hourOn,
} from '../support/calendarPhone';
import { allowLogged, loggedErrors } from '../support/errorLog';
import { systemCalendar } from '../support/fakeExpoCalendar';
import { anAppointment } from '../support/records';

const TODAY = '2027-03-18';
const { mainCalendarId } = systemCalendar;
const dentist = anAppointment({ reminder: 'hourBefore' });
const lunch = anAppointment({ title: 'Lunch', span: hourOn(TODAY, 12) });

let phone: Awaited<ReturnType<typeof createCalendarPhone>>;

const linkState = () => phone.linkState(dentist.id);

beforeEach(async () => {
    jest.useFakeTimers({ now: new Date('2027-03-18T09:00:00Z') });
    phone = await createCalendarPhone();
    await phone.save(dentist);
});

describe('an event is not taken for deleted', () => {
    it('when reading fails', async () => {
        allowLogged(/could not be synced/);
        systemCalendar.failReads();

        await phone.foreground();

        expect(linkState()).toBe('linked');
    });

    it('when access is turned off', async () => {
        systemCalendar.setPermission('denied');

        await phone.foreground();

        expect(linkState()).toBe('linked');
    });
});

describe('an entry is not taken for deleted', () => {
    const key = `user:ana:entry:${dentist.id}`;

    it('when it is damaged', async () => {
        allowLogged(/is damaged/);
        await phone.storage.setItem(key, '{');

        await phone.restart();

        expect(eventTitles()).toEqual(['Dentist']);
    });

    it('when storage will not give it up', async () => {
        allowLogged(/could not be read/);
        const { getItem } = phone.storage;
        const refuse = () => Promise.reject(new Error('Disk busy'));
        phone.storage.multiGet = refuse;
        phone.storage.getItem = (asked) => (asked === key ? refuse() : getItem(asked));

        await phone.restart();

        expect(eventTitles()).toEqual(['Dentist']);
    });
});

it('deletes an event once access is back, if its entry was deleted meanwhile', async () => {
    systemCalendar.setPermission('denied');
    await phone.remove(dentist.id);
    systemCalendar.setPermission('granted');

    await phone.restart();

    expect(eventTitles()).toEqual([]);
});

it('finds the event of a write that never answered, although it was renamed and moved', async () => {
    allowLogged(/could not be written/);
    systemCalendar.failWrites('afterSaving');
    await phone.save(lunch);
    systemCalendar.failWrites(false);
    const changes = { title: 'Picnic', span: hourOn('2027-05-01') };
    systemCalendar.editEvent(systemCalendar.events()[1].id, changes);

    await phone.foreground();

    expect(eventTitles()).toEqual(['Dentist', 'Picnic']);
});

it('reads other edits back although one event has grown too long to store', async () => {
    allowLogged(/does not fit/);
    await phone.save(lunch);
    editFirstEvent({ notes: 'x'.repeat(200_000) });
    systemCalendar.editEvent(systemCalendar.events()[1].id, { title: 'Picnic' });

    await phone.foreground();

    expect(phone.entry(lunch.id).title).toBe('Picnic');
});

describe('another calendar that cannot be listed', () => {
    beforeEach(() => {
        allowLogged(/A calendar could not be read/);
        systemCalendar.addCalendar({ title: 'Club', listable: false });
    });

    it('hides no other calendar’s events', async () => {
        const calendarId = systemCalendar.addCalendar({ title: 'Work' });
        systemCalendar.addEvent({ title: 'Stand-up', span: hourOn(TODAY), calendarId });

        expect(await phone.titlesOn(TODAY)).toEqual(['Dentist', 'Stand-up']);
    });

    it.each(['save', 'receive'])('blocks no appointment that we %s', async (way) => {
        await phone[way](lunch);

        expect(eventTitles()).toEqual(['Dentist', 'Lunch']);
    });

    it('does not keep a deleted event from being noticed', async () => {
        systemCalendar.deleteEvent(firstEvent().id);

        await phone.foreground();

        expect(linkState()).toBe('removed');
    });

    it('is logged once', async () => {
        await phone.lookAt(TODAY);
        await phone.lookAt('2027-03-19');

        expect(loggedErrors()).toHaveLength(1);
    });
});

describe('our own calendar, when it cannot be listed,', () => {
    beforeEach(() => {
        allowLogged(/A calendar could not be read/);
        systemCalendar.editCalendar(mainCalendarId, { listable: false });
    });

    it('makes no entry look removed', async () => {
        systemCalendar.changeIds();

        await phone.foreground();

        expect(linkState()).toBe('linked');
    });

    it('still takes a new appointment', async () => {
        await phone.save(lunch);

        expect(eventTitles()).toEqual(['Dentist', 'Lunch']);
    });

    it('is left with one event after a write that never answered', async () => {
        allowLogged(/could not be written/);
        systemCalendar.failWrites('afterSaving');
        await phone.save(lunch);
        systemCalendar.failWrites(false);
        await phone.foreground();
        systemCalendar.editCalendar(mainCalendarId, { listable: true });

        await phone.foreground();

        expect(eventTitles()).toEqual(['Dentist', 'Lunch']);
    });
});

describe('when the calendar’s account is removed and then added again', () => {
    let addAccountAgain: () => void;

    beforeEach(async () => {
        const { id, ...event } = firstEvent();
        systemCalendar.deleteCalendar(mainCalendarId);
        systemCalendar.addCalendar({ title: 'On this phone' });
        await phone.foreground();
        jest.advanceTimersByTime(60_000);
        addAccountAgain = () => {
            const calendarId = systemCalendar.addCalendar({ title: 'Personal' });
            systemCalendar.addEvent({ ...event, calendarId, location: 'High Street' });
        };
    });

    it('the entry finds its event', async () => {
        addAccountAgain();

        await phone.foreground();

        expect(linkState()).toBe('linked');
    });

    it('the event that was put back meanwhile gives way to the original', async () => {
        await phone.diary.calendarSync.putAllBack();
        addAccountAgain();

        await phone.lookAt(TODAY);

        expect(systemCalendar.events()).toMatchObject([{ location: 'High Street' }]);
    });
});

it('counts a calendar whose sync was turned off as gone, which only Android reports', async () => {
    systemCalendar.editCalendar(mainCalendarId, { synced: false });
    systemCalendar.holdBack();

    await phone.foreground();

    expect(linkState()).toBe(Platform.OS === 'android' ? 'calendarGone' : 'removed');
});
