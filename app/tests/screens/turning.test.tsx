import { fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { openApp } from '../support/phone';
import { openTab, sheetFor, swipe, tap, tearingSheets } from '../support/user';

it('shows the date two days ahead with its own moon after two swipes to the left', async () => {
    await openApp();

    await swipe('left');
    await swipe('left');

    expect(sheetFor('Saturday 20 March')).toBeOnTheScreen();
    expect(screen.getByText('Waxing gibbous · 95%')).toBeOnTheScreen();
    expect(screen.getByText('2 days to full moon')).toBeOnTheScreen();
});

it('turns one date on a 25-hour day', async () => {
    await openApp({ now: '2027-11-07T07:30:00Z', zone: 'America/Los_Angeles' });

    await swipe('left');

    expect(sheetFor('Monday 8 November')).toBeOnTheScreen();
});

it('keeps turning past the pager’s first run of slots', async () => {
    await openApp();

    for (let day = 0; day < 33; day++) await swipe('left');

    expect(sheetFor('Tuesday 20 April')).toBeOnTheScreen();
});

it.each([
    ['Next day', 'Friday 19 March'],
    ['Previous day', 'Wednesday 17 March'],
])('turns with the “%s” button', async (button, day) => {
    await openApp();

    await tap(button);

    expect(sheetFor(day)).toBeOnTheScreen();
});

it('offers the way back to today only when away from it', async () => {
    await openApp();
    await swipe('left');
    await swipe('left');

    await tap('Back to today');

    expect(sheetFor('Thursday 18 March')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Back to today' })).toBeNull();
});

it('gives one light tick as a sheet comes off', async () => {
    await openApp();

    await swipe('left');

    expect(jest.mocked(impactAsync).mock.calls).toEqual([['light']]);
});

it('gives a screen reader only the current sheet', async () => {
    await openApp();

    expect(screen.getAllByText(/to full moon/)).toHaveLength(1);
});

it('tells a screen reader the new date', async () => {
    await openApp();

    await swipe('left');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Friday 19 March');
});

it('has the shown sheet and its neighbours ready to tear', async () => {
    await openApp();

    expect(tearingSheets()).toHaveLength(3);
});

describe('the Today tab', () => {
    it('returns to today when it is tapped again', async () => {
        await openApp();
        await swipe('left');

        fireEvent.press(screen.getByLabelText('Today'));

        expect(sheetFor('Thursday 18 March')).toBeOnTheScreen();
    });

    it('keeps its sheet when it is opened from another tab', async () => {
        await openApp();
        await swipe('left');
        await openTab('Sky');

        await openTab('Today');

        expect(sheetFor('Friday 19 March')).toBeOnTheScreen();
    });
});
