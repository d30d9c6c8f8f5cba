import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { systemCalendar } from '../support/fakeExpoCalendar';
import { openApp } from '../support/phone';
import { between } from '../support/records';
import {
    addAppointment,
    pick,
    sheetFor,
    startAppointment,
    startTodo,
    tap,
    type,
} from '../support/user';

it('starts on To-do', async () => {
    await openApp({ url: '/entry' });

    expect(screen.getByRole('radio', { name: 'To-do' })).toBeChecked();
});

it('keeps a title that it was opened with when the app is ended', async () => {
    const phone = await openApp({ url: '/entry?date=2027-03-18&title=Buy%20stamps' });

    await phone.restart();

    expect(screen.getByRole('button', { name: /Buy stamps/ })).toHaveTextContent(/Not saved yet/);
});

it('saves 19:00 as 19:00 in a draft from Berlin that is resumed in New York', async () => {
    const phone = await openApp({ zone: 'Europe/Berlin' });
    await startAppointment('Dinner', '18:00');
    await phone.travelTo('America/New_York');
    await phone.restart();

    await tap(/Dinner/);
    await pick('Start time', '19:00');
    await tap('Save');

    expect(screen.getByRole('button', { name: /Dinner/ })).toHaveTextContent(/^19:00/);
});

it('returns to the day that the calendar moved the event to during the edit', async () => {
    const phone = await openApp();
    await addAppointment('Dentist', '15:00');
    await tap(/Dentist/);
    await type('Details', 'Second floor');
    systemCalendar.editEvent(systemCalendar.events()[0].id, {
        span: between('2027-03-22T15:00Z', '2027-03-22T16:00Z'),
    });
    await phone.foreground();

    await tap('Save');

    expect(sheetFor('Monday 22 March')).toBeOnTheScreen();
});

it('scrolls to the message of a faulty field on Save', async () => {
    await openApp();
    await startTodo('Bins');
    await type('Details', 'x'.repeat(2001));
    const layout = { y: 400, height: 1200 };
    fireEvent(screen.getByRole('alert'), 'layout', { nativeEvent: { layout } });

    await tap('Save');

    const [[{ y }]] = jest.mocked(ScrollView.prototype.scrollTo).mock.calls;
    expect(layout.y + layout.height - y).toBeLessThan(300);
});

it.each([
    ['Title', 20, null],
    ['Title', 110, '110 / 120'],
    ['Details', 1900, '1,900 / 2,000'],
])('with %s at %i characters shows the counter %s', async (field, length, counter) => {
    await openApp({ url: '/entry' });

    await type(field, 'x'.repeat(length));

    expect(screen.queryByText(/\d \/ \d/)?.props.children ?? null).toBe(counter);
});

describe('a draft', () => {
    it('has no "No plans yet" under it', async () => {
        const phone = await openApp();
        await startTodo('Half a thought');

        await phone.restart();

        expect(screen.queryByText('No plans yet')).toBeNull();
    });

    it('goes when its entry is deleted from the sheet', async () => {
        const phone = await openApp();
        await addAppointment('Dentist', '15:00');
        await tap(/Dentist/);
        await type('Details', 'Second floor');
        systemCalendar.deleteEvent(systemCalendar.events()[0].id);
        await phone.restart();

        await tap('Delete');

        expect(screen.queryByText('Dentist')).toBeNull();
    });

    it('that storage refuses gets a warning', async () => {
        const phone = await openApp({ url: '/entry' });
        phone.fillStorage();

        await type('Title', 'Bins');

        expect(screen.getByRole('alert')).toHaveTextContent(/No draft can be kept/);
    });
});
