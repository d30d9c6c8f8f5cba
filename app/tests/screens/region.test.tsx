import { screen } from '@testing-library/react-native';
import { openApp } from '../support/phone';
import { addAppointment, openTab, sheetFor } from '../support/user';

it.each(['de-DE', 'th-TH', 'fa-IR', 'ar-SA'])(
    'dates the sheet in English on a %s phone',
    async (locale) => {
        await openApp({ locale });

        expect(sheetFor('Thursday 18 March')).toBeOnTheScreen();
    },
);

it('heads Month with the Gregorian month on a Persian phone', async () => {
    await openApp({ locale: 'fa-IR', firstWeekday: 6 });

    await openTab('Month');

    expect(screen.getByText('March 2027')).toBeOnTheScreen();
});

it.each([
    ['2027-03-18T18:29:00Z', 'Thursday 18 March'],
    ['2027-03-18T18:30:00Z', 'Friday 19 March'],
])('at %s, shows %s on a phone whose zone is GMT+05:30', async (now, day) => {
    await openApp({ now, zone: 'GMT+05:30' });

    expect(sheetFor(day)).toBeOnTheScreen();
});

it('keeps an appointment at its time on a phone whose zone is GMT+05:30', async () => {
    await openApp({ zone: 'GMT+05:30' });

    await addAppointment('Dentist', '15:00');

    expect(screen.getByText('15:00')).toBeOnTheScreen();
});
