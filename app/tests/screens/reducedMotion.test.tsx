import { openApp } from '../support/phone';
import { sheetFor, swipe, tearingSheets } from '../support/user';

it('simply slides the page under Reduce Motion', async () => {
    jest.requireMock('react-native-reanimated').useReducedMotion.mockReturnValue(true);
    await openApp();

    await swipe('left');

    expect(sheetFor('Friday 19 March')).toBeOnTheScreen();
    expect(tearingSheets()).toEqual([]);
});
