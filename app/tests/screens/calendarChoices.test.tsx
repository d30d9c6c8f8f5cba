import { screen } from '@testing-library/react-native';
import { wholeDay } from '@/services/entries/span';
import { firstEvent } from '../support/calendarPhone';
import { systemCalendar } from '../support/fakeExpoCalendar';
import { openApp } from '../support/phone';
import { createReleasedPhone } from '../support/releasedPhone';
import { addAppointment, tap } from '../support/user';

const span = wholeDay('2027-03-18');

let workId: string;

async function choose(name: RegExp, role: 'radio' | 'switch') {
    await tap('Settings');
    await tap(/^Calendars/);
    await tap(name, role);
    await tap('Back');
    await tap('Back');
}

beforeEach(() => {
    systemCalendar.setPermission('granted');
    workId = systemCalendar.addCalendar({ title: 'Work' });
    systemCalendar.addEvent({ title: 'Spring holiday', span, calendarId: workId });
});

describe('the sheet', () => {
    it('lists a holiday that two calendars hold once', async () => {
        systemCalendar.addEvent({ title: 'Spring Holiday', span });

        await openApp();

        expect(screen.getAllByText(/Spring holiday/i)).toHaveLength(1);
    });

    it.each([
        ['accepted', 1],
        ['declined', 0],
    ] as const)('lists an invitation that was %s %i times', async (answer, count) => {
        systemCalendar.addEvent({ title: 'Away day', span, answer });

        await openApp();

        expect(screen.queryAllByText('Away day')).toHaveLength(count);
    });

    it('lists no other events for someone who had hidden them in the first release', async () => {
        const phone = await createReleasedPhone();
        const key = (await phone.storage.getAllKeys()).find((each) => /:preferences$/.test(each));
        await phone.storage.setItem(key, JSON.stringify({ showPhoneEvents: false }));

        await phone.launch();

        expect(screen.getByText('Call the bank')).toBeOnTheScreen();
        expect(screen.queryByText('Team stand-up')).toBeNull();
    });
});

describe('a calendar that is switched off', () => {
    let phone;

    beforeEach(async () => {
        systemCalendar.addEvent({ title: 'Fair', span });
        phone = await openApp();
        await choose(/^Work/, 'switch');
    });

    it('leaves the sheet, and the others stay', () => {
        expect(screen.queryByText('Spring holiday')).toBeNull();
        expect(screen.getByText('Fair')).toBeOnTheScreen();
    });

    it('stays off when it comes back under another id', async () => {
        systemCalendar.deleteCalendar(workId);
        const calendarId = systemCalendar.addCalendar({ title: 'Work' });
        systemCalendar.addEvent({ title: 'Spring holiday', span, calendarId });

        await phone.restart();

        expect(screen.queryByText('Spring holiday')).toBeNull();
    });

    it('returns when it is switched on', async () => {
        await choose(/^Work/, 'switch');

        expect(screen.getByText('Spring holiday')).toBeOnTheScreen();
    });
});

describe('a new appointment', () => {
    beforeEach(async () => {
        await openApp();
        await choose(/^Work/, 'radio');
    });

    it('goes into the chosen calendar', async () => {
        await addAppointment('Dentist', '15:00');

        expect(systemCalendar.events().at(-1)).toMatchObject({
            title: 'Dentist',
            calendarId: workId,
        });
    });

    it('goes into the system’s default once the chosen calendar is gone', async () => {
        systemCalendar.deleteCalendar(workId);

        await addAppointment('Dentist', '15:00');

        expect(firstEvent().calendarId).toBe(systemCalendar.mainCalendarId);
    });
});
