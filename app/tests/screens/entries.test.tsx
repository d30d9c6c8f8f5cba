import { fireEvent, screen } from '@testing-library/react-native';
import { allowLogged, loggedErrors } from '../support/errorLog';
import { openApp } from '../support/phone';
import {
    addAppointment,
    addTodo,
    pick,
    settle,
    sheetFor,
    startAppointment,
    startTodo,
    swipe,
    tap,
    textsMatching,
    type,
    wait,
} from '../support/user';

describe('planning a day', () => {
    it('keeps an entry across a restart, emoji and script intact', async () => {
        const phone = await openApp();
        await addTodo('お月見 👩🏽‍🚀 قمر');

        await phone.restart();

        expect(screen.getByText('お月見 👩🏽‍🚀 قمر')).toBeOnTheScreen();
    });

    it('adds to the day that is shown', async () => {
        await openApp();
        await swipe('left');

        await addTodo('Bins');

        expect(sheetFor('Friday 19 March')).toBeOnTheScreen();
        expect(screen.getByText('Bins')).toBeOnTheScreen();
    });

    it('edits an entry that is tapped', async () => {
        await openApp();
        await addTodo('Bins');

        await tap('Bins');
        await type('Title', 'Bins and glass');
        await tap('Save');

        expect(screen.getByText(/^Bins/)).toHaveTextContent('Bins and glass');
    });

    it('lists all-day items, then timed ones in order, then to-dos', async () => {
        await openApp();
        await addTodo('Plan A');
        await addAppointment('Plan B', '15:00');
        await addAppointment('Plan C', '09:30');
        await startAppointment('Plan D', '12:00');
        await tap('All day', 'switch');
        await tap('Save');

        expect(textsMatching(/^Plan /)).toEqual(['Plan D', 'Plan C', 'Plan B', 'Plan A']);
    });

    it('keeps to-dos in the order they were added, also after a tick', async () => {
        await openApp();
        await addTodo('Plan Z');
        await wait(1000);
        await addTodo('Plan A');
        await wait(1000);

        await tap(/Plan Z/, 'checkbox');

        expect(textsMatching(/^Plan /)).toEqual(['Plan Z', 'Plan A']);
    });

    it('ticks a to-do off', async () => {
        await openApp();
        await addTodo('Bins');

        await tap(/Bins/, 'checkbox');

        expect(screen.getByRole('checkbox')).toBeChecked();
    });

    it('follows an entry that is moved to another date', async () => {
        await openApp();
        await addTodo('Bins');

        await tap('Bins');
        await pick('Date', '2027-04-02');
        await tap('Save');

        expect(sheetFor('Friday 2 April')).toBeOnTheScreen();
        expect(screen.getByText('Bins')).toBeOnTheScreen();
    });

    it.each([
        [true, 0],
        [false, 1],
    ])('when deleting is confirmed: %s, leaves %i entries', async (answer, count) => {
        const phone = await openApp();
        await addTodo('Bins');
        phone.confirm.mockResolvedValue(answer);

        await tap('Bins');
        await tap('Delete entry');
        await phone.restart();

        expect(screen.queryAllByText('Bins')).toHaveLength(count);
    });
});

describe('appointments and the clock', () => {
    it.each([
        ['00:00', 0],
        ['02:00', 1],
    ])('from 20:00 to %s shows %i times on the next day', async (end, count) => {
        await openApp({ now: '2027-05-07T09:00:00Z' });
        await startAppointment('Party', '20:00');
        await pick('End time', end);
        await tap('Save');
        await screen.findByText('Party');

        await swipe('left');

        expect(screen.queryAllByText('Party')).toHaveLength(count);
    });

    it('shows 19 April at 09:00 in Sydney as 18 April at 16:00 in Los Angeles', async () => {
        const phone = await openApp({ now: '2027-04-18T20:00:00Z', zone: 'Australia/Sydney' });
        await addAppointment('Call', '09:00');

        await phone.travelTo('America/Los_Angeles');

        expect(sheetFor('Sunday 18 April')).toBeOnTheScreen();
        expect(screen.getByText('16:00')).toBeOnTheScreen();
    });

    it('says that the clocks skip 02:30 on 14 March in Los Angeles', async () => {
        await openApp({ now: '2027-03-14T20:00:00Z', zone: 'America/Los_Angeles' });

        await addAppointment('Night bus', '02:30');

        expect(screen.getByRole('alert')).toHaveTextContent(/The clocks skip 02:30/);
    });
});

describe('bad input', () => {
    it.each([
        ['Title', '   ', 'Give it a title or some details.'],
        ['Title', 'x'.repeat(121), 'There is room for 120 characters, and this has 121.'],
        ['Details', 'x'.repeat(2001), 'There is room for 2,000 characters, and this has 2,001.'],
    ])('in %s gets a message and stays in the field (%#)', async (field, text, message) => {
        await openApp();
        await startTodo('Bins');

        await type(field, text);
        await tap('Save');

        expect(screen.getByRole('alert')).toHaveTextContent(message);
        expect(screen.getByLabelText(field).props.value).toBe(text);
    });
});

describe('nothing typed is lost', () => {
    it('stays in the editor when discarding is declined', async () => {
        const phone = await openApp();
        await startTodo('Half a thought');
        phone.confirm.mockResolvedValue(false);

        await tap('Close');

        expect(screen.getByDisplayValue('Half a thought')).toBeOnTheScreen();
    });

    it('leaves no draft when discarding is confirmed', async () => {
        await openApp();
        await startTodo('Half a thought');

        await tap('Close');

        expect(sheetFor('Thursday 18 March')).toBeOnTheScreen();
        expect(screen.queryByText('Half a thought')).toBeNull();
    });

    it('does not ask when nothing was changed', async () => {
        const phone = await openApp();
        await addAppointment('Dentist', '15:00');
        await tap(/Dentist/);

        await tap('Close');

        expect(phone.confirm).not.toHaveBeenCalled();
    });

    it('has the draft after the system ends the app', async () => {
        const phone = await openApp();
        await startTodo('Half a thought');
        await type('Details', 'and the other half');

        await phone.restart();
        await tap(/Half a thought/);

        expect(screen.getByDisplayValue('and the other half')).toBeOnTheScreen();
    });

    it('says that a save failed and keeps the editor open', async () => {
        const phone = await openApp();
        await startTodo('Bins');
        phone.fillStorage();

        await tap('Save');

        expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
        expect(screen.getByDisplayValue('Bins')).toBeOnTheScreen();
    });

    it('logs a save that failed', async () => {
        const phone = await openApp();
        await startTodo('Bins');
        phone.fillStorage();

        await tap('Save');

        expect(loggedErrors()).toEqual([expect.stringMatching(/^An action failed/)]);
    });

    it('saves once on a double tap', async () => {
        await openApp();
        await startTodo('Bins');

        const save = screen.getByRole('button', { name: 'Save' });
        fireEvent.press(save);
        fireEvent.press(save);
        await settle();

        expect(screen.getAllByText('Bins')).toHaveLength(1);
    });

    it('offers a retry when storage cannot be read', async () => {
        const phone = await openApp();
        await addTodo('Bins');
        allowLogged(/could not be listed/);
        const failure = jest
            .spyOn(phone.storage, 'getAllKeys')
            .mockRejectedValue(new Error('Busy'));
        await phone.restart();

        failure.mockRestore();
        await tap('Retry');

        expect(screen.getByText('Bins')).toBeOnTheScreen();
    });
});
