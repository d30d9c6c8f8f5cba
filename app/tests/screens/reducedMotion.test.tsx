import { openApp } from '../support/phone';
import { sheetFor, swipe, tearingSheets } from '../support/user';

beforeEach(() => {
    jest.requireMock('react-native-reanimated').useReducedMotion.mockReturnValue(true);
});

it('simply slides the page under Reduce Motion', async () => {
    await openApp();

    await swipe('left');

    expect(sheetFor('Friday 19 March')).toBeOnTheScreen();
    expect(tearingSheets()).toEqual([]);
});

it('opens on a new day without a tear under Reduce Motion', async () => {
    const phone = await openApp();
    jest.setSystemTime(new Date('2027-03-19T08:00:00Z'));

    await phone.restart();

    expect(sheetFor('Friday 19 March')).toBeOnTheScreen();
    expect(tearingSheets()).toEqual([]);
});
