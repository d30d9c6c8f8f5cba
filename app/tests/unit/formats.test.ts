import { createFormats } from '@/services/clock/formats';

function formatsOf(locale: string, uses24Hours = true) {
    return createFormats({ zone: 'UTC', locale, uses24Hours, firstWeekday: 1 }, '2027-03-18');
}

describe.each([
    'de-DE',
    'th-TH',
    'fa-IR',
    'ar-SA',
    'ar-EG-u-nu-arab',
    'th-TH-u-ca-buddhist',
    'ca-ES',
    'pt-BR',
    'my-MM',
    'en-TH',
    'fi-FI',
])('a phone set to %s', (locale) => {
    it('names the day in English, before the month', () => {
        expect(formatsOf(locale).day('2027-03-19')).toBe('Friday 19 March');
    });

    it('has the Gregorian month and year', () => {
        expect(formatsOf(locale).month('2027-03-19')).toBe('March 2027');
    });

    it('writes the time in Latin digits', () => {
        expect(formatsOf(locale).time('15:05')).toBe('15:05');
    });
});

it.each(['en-US', 'es-US', 'en-CA', 'fil-PH', 'ja-JP-u-ca-japanese', 'zh-Hant-TW', 'hu-HU'])(
    'puts the month before the day on a phone set to %s',
    (locale) => {
        expect(formatsOf(locale).fullDate('2027-03-19')).toBe('March 19, 2027');
    },
);

it.each([
    ['de-DE', false, /^12:05\sam$/],
    ['ar-SA', false, /^12:05\sam$/],
    ['en-US', false, /^12:05\sAM$/],
    ['en-US', true, /^00:05$/],
])('keeps the clock of a phone set to %s with 24 hours %s', (locale, uses24Hours, time) => {
    expect(formatsOf(locale, uses24Hours).time('00:05')).toMatch(time);
});
