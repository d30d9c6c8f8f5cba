import { localTime } from '@phaseleaf/astro';
import { Platform } from 'react-native';
import { readRegion } from '@/phone/region';
import { createFormats } from '@/services/clock/formats';

let mockCalendar;
let mockLocale;

jest.mock('expo-localization', () => ({
    getCalendars: () => [mockCalendar],
    getLocales: () => [mockLocale],
}));

const clockAtNoonUtc = () => localTime(new Date('2027-03-18T12:00Z'), readRegion().zone);
const spelledDate = () => createFormats(readRegion(), '2027-03-18').fullDate('2027-03-19');

beforeEach(() => {
    mockCalendar = { timeZone: 'Europe/Berlin', uses24hourClock: true, firstWeekday: 2 };
    mockLocale = { languageTag: 'de-DE', languageCode: 'de', regionCode: 'DE' };
});

it('reads a German phone’s settings', () => {
    expect(readRegion()).toEqual({
        zone: 'Europe/Berlin',
        locale: 'de-DE',
        uses24Hours: true,
        firstWeekday: 1,
    });
});

it('starts the week on Saturday in Iran', () => {
    mockCalendar.firstWeekday = 7;

    expect(readRegion().firstWeekday).toBe(6);
});

it('keeps the half hour of a zone that the phone names by its offset', () => {
    mockCalendar.timeZone = Platform.OS === 'ios' ? 'GMT+0530' : 'GMT+05:30';

    expect(clockAtNoonUtc()).toBe('17:30');
});

it.each([
    [-345, '17:45'],
    [210, '08:30'],
    [0, '12:00'],
])('in an unknown zone %d minutes behind UTC, shows %s at noon UTC', (minutesBehind, time) => {
    mockCalendar.timeZone = 'Asia/Not_Yet_Named';
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValueOnce(minutesBehind);

    expect(clockAtNoonUtc()).toBe(time);
});

it('orders a date by the region, where the language names another', () => {
    mockLocale = { languageTag: 'en-US', languageCode: 'en', regionCode: 'DE' };

    expect(spelledDate()).toBe('19 March 2027');
});

it('spells a date on a phone with no region', () => {
    mockLocale = { languageTag: 'ar', languageCode: 'ar', regionCode: null };

    expect(spelledDate()).toBe('19 March 2027');
});
