import { act, screen } from '@testing-library/react-native';
import { systemCalendar } from '../support/fakeExpoCalendar';
import { openApp } from '../support/phone';
import { fileOf } from '../support/records';
import { createReleasedPhone, openReleasedPhone, releasedExport } from '../support/releasedPhone';
import {
    addAppointment,
    addTodo,
    choose,
    openTab,
    pick,
    settle,
    sheetFor,
    startAppointment,
    startTodo,
    swipe,
    tap,
} from '../support/user';

const timeOf = (phone, title) => phone.notifier.pending().find((each) => each.title === title)?.at;

async function setDefault(leadTime: string) {
    await tap('Settings');
    await choose('New appointments', leadTime);
    await tap('Back');
}

describe('in the editor', () => {
    it('asks for no permission while there is no reminder', async () => {
        const { notifier } = await openApp();

        await addAppointment('Dentist', '15:00');

        expect(await notifier.permission()).toBe('unasked');
    });

    it('asks for permission at the first reminder', async () => {
        const { notifier } = await openApp();
        await startAppointment('Dentist', '15:00');

        await choose('Remind', 'At the time');

        expect(await notifier.permission()).toBe('granted');
    });

    it('says so when permission is refused', async () => {
        await openApp({ allowsNotifications: false });
        await startAppointment('Dentist', '15:00');

        await choose('Remind', 'At the time');

        expect(screen.getByRole('alert')).toHaveTextContent(/Notifications are off/);
    });

    it('says so when the reminder’s time has passed', async () => {
        await openApp({ now: '2027-03-18T14:00:00Z' });
        await startTodo('Bins');

        await choose('Remind', '09:00 on the day');

        expect(screen.getByText(/That time has passed/)).toBeOnTheScreen();
    });
});

describe('a to-do’s reminder', () => {
    let phone;

    beforeEach(async () => {
        phone = await openApp();
        await startTodo('Bins');
        await pick('Date', '2027-03-20');
        await choose('Remind', '09:00 the day before');
        await tap('Save');
    });

    it('comes when the editor said', () => {
        expect(timeOf(phone, 'Bins')).toEqual(new Date('2027-03-19T09:00Z'));
    });

    it('goes with the tick', async () => {
        await tap(/Bins/, 'checkbox');

        expect(phone.notifier.pending()).toEqual([]);
    });
});

describe('the default for new appointments', () => {
    let phone;

    beforeEach(async () => {
        phone = await openApp();
        await setDefault('15 minutes before');
        await addAppointment('Dentist', '15:00');
    });

    it('reminds of one', () => {
        expect(timeOf(phone, 'Dentist')).toEqual(new Date('2027-03-18T14:45Z'));
    });

    it('does not remind of a to-do', async () => {
        await swipe('left');

        await addTodo('Bins');

        expect(timeOf(phone, 'Bins')).toBeUndefined();
    });

    it('leaves a saved appointment as it is when it changes', async () => {
        await setDefault('Never');

        expect(timeOf(phone, 'Dentist')).toEqual(new Date('2027-03-18T14:45Z'));
    });

    it('gives a reminder that opens its day from another tab', async () => {
        await openTab('Month');

        act(() => phone.notifier.tap(phone.notifier.pending()[0]));
        await settle();

        expect(sheetFor('Thursday 18 March')).toBeOnTheScreen();
    });

    it('gives a reminder that goes when the event is deleted in the calendar', async () => {
        systemCalendar.deleteEvent(systemCalendar.events()[0].id);

        await phone.foreground();

        expect(phone.notifier.pending()).toEqual([]);
    });

    describe('once permission has been withdrawn', () => {
        beforeEach(async () => {
            phone.notifier.withdrawPermission();
            await phone.restart('/settings');
        });

        it('still shows in Settings, with a warning', () => {
            expect(screen.getByText('15 minutes before')).toBeOnTheScreen();
            expect(screen.getByRole('alert')).toHaveTextContent(/Notifications are off/);
        });

        it('loses its warning when the moons’ switch gets the permission back', async () => {
            await tap(/New and full moons/, 'switch');

            expect(screen.queryByRole('alert')).toBeNull();
        });

        it('is scheduled again as soon as notifications are allowed', async () => {
            await tap('Allow notifications');

            expect(timeOf(phone, 'Dentist')).toEqual(new Date('2027-03-18T14:45Z'));
        });
    });
});

describe('after the first release', () => {
    async function releasedPhoneWithout(keyPart: RegExp) {
        const phone = await createReleasedPhone();
        const keys = await phone.storage.getAllKeys();
        await phone.storage.multiRemove(keys.filter((key) => keyPart.test(key)));
        return phone;
    }

    it('whoever had reminders on gets one for a new appointment', async () => {
        const phone = await openReleasedPhone();

        await addAppointment('Optician', '17:30');

        expect(timeOf(phone, 'Optician')).toEqual(new Date('2027-03-18T17:15Z'));
    });

    it('whoever had them on gets one for an appointment from an old export', async () => {
        const phone = await releasedPhoneWithout(/:(entry|draft|link):/);
        phone.files.pick.mockResolvedValue(fileOf(releasedExport()));
        await phone.launch('/settings');

        await tap(/^Import/);

        expect(timeOf(phone, 'Dentist')).toEqual(new Date('2027-03-18T14:45Z'));
    });

    it('whoever never turned them on gets none', async () => {
        const phone = await releasedPhoneWithout(/:preferences$/);

        await phone.launch();

        expect(phone.notifier.pending()).toEqual([]);
    });
});
