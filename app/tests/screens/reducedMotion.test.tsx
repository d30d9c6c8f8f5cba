import { openApp } from '../support/phone';
import { sheetFor, swipe, tearingSheets } from '../support/user';

// After the imports, since the test phone chooses the real Reanimated as it loads.
const reanimated = jest.requireActual('react-native-reanimated');
jest.doMock('react-native-reanimated', () =>
    Object.create(reanimated, { useReducedMotion: { value: () => true } }),
);

it('simply slides the page under Reduce Motion', async () => {
    await openApp();

    await swipe('left');

    expect(sheetFor('Friday 19 March')).toBeOnTheScreen();
    expect(tearingSheets()).toEqual([]);
});
