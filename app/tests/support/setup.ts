import { notifyManager } from '@tanstack/react-query';
import { setUpTests } from 'react-native-reanimated';
import { systemCalendar } from './fakeExpoCalendar';

jest.mock('expo-calendar', () => jest.requireActual('./fakeExpoCalendar').fakeExpoCalendar);
jest.mock(
    'expo-calendar/legacy',
    () => jest.requireActual('./fakeExpoCalendar').fakeExpoCalendarLegacy,
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-haptics', () => ({
    ...jest.requireActual('expo-haptics'),
    impactAsync: jest.fn(),
}));
jest.mock('react-native-keyboard-controller', () =>
    jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
    'react-native-pager-view/lib/commonjs/PagerViewNativeComponent',
    () => jest.requireActual('./fakeNativePager').fakePagerModule,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

// The router's testing library puts this module in Reanimated's place. The tear needs the real one.
jest.mock('react-native-reanimated/mock', () => ({
    __esModule: true,
    ...jest.requireActual('react-native-reanimated'),
    useReducedMotion: jest.fn(() => false),
}));

setUpTests();

// Queries tell their screens through a timer, and the tests' clock stands still.
notifyManager.setScheduler(queueMicrotask);

beforeEach(() => {
    jest.clearAllMocks();
    systemCalendar.reset();
});
