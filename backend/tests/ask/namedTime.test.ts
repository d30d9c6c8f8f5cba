import { addDays } from '@phaseleaf/astro';
import fc from 'fast-check';

import { anyDate } from '../astrology/support';
import { datesOf, NO_TIME_NAMED, read } from './support';

const ANY_KIND = { topicId: 'general' };

describe('the dates searched', () => {
    test.each([
        ['haircut next week', '01-11..01-17'],
        ['haircut this weekend', '01-09..01-10'],
        ['haircut before my interview on Monday', '01-07..01-10'],
        ['my interview is on Monday, haircut before then', '01-07..01-10'],
        ['a Saturday in March for my housewarming', '03-01..03-31 Sat'],
        ['a wedding in June', '06-01..06-30'],
        ['haircut in January', '01-07..01-31'],
        ['haircut this Thursday', '01-07'],
        ['haircut on Thursday', '01-14'],
        ['haircut between Monday and Friday', '01-11..01-15'],
        ['haircut from Monday to Wednesday next week', '01-11..01-13'],
        ['haircut next week but not Monday', '01-12..01-17'],
        ['haircut in March after the 20th', '03-21..03-31'],
        ['haircut after the 10th and before the 20th', '01-11..01-19'],
        ['haircut March twenty first', '03-21'],
        ['haircut by 5pm Friday', '01-07..01-08'],
        ['haircut when I get back on the 20th', '01-20..04-19'],
        ['haircut next wednsday', '01-13'],
        ['drinks after work on Friday', '01-08'],
        ['a party for 20 in March', '03-01..03-31'],
    ])('for “%s” are %s', (text, dates) => {
        expect(read(text, ANY_KIND).dates).toEqual(datesOf(dates));
    });

    test.each([
        'sit in the sun',
        'march in the parade',
        'May I get a haircut',
        'I may move house',
        'talk to June',
        'paint the 2nd bedroom',
        'spring clean the house',
        'fall in love',
        'a two week holiday',
        'do my 2026 taxes',
        'return the dress I bought last week',
    ])('are the window for “%s”, which names no time', (text) => {
        expect(read(text, ANY_KIND).dates).toEqual(datesOf(NO_TIME_NAMED));
    });

    test('keep to the window where only weekdays are named', () => {
        expect(read('haircut on a weekday', { windowDays: 7 }).dates).toEqual(
            datesOf('01-07..01-08 01-11..01-13'),
        );
    });

    test('follow the seasons of the southern hemisphere', () => {
        expect(read('a trip in winter', { zone: 'Australia/Sydney' }).dates).toEqual(
            datesOf('06-01..08-31'),
        );
    });

    test('for this weekend are only today on a Sunday', () => {
        expect(read('haircut this weekend', { today: '2027-01-10' }).dates).toEqual(['2027-01-10']);
    });

    test('are never past or over a year away, whatever time words are strung together', () => {
        const words = `
            next last this the a in on by before after from to between and or not until of end early mid
            first week weekend month year days Monday Saturdays tomorrow May Feb 0 2 29 31st 999 2028 13/13
            2027-02-30 Christmas spring ago , -`
            .trim()
            .split(/\s+/);
        const anyText = fc.array(fc.constantFrom(...words), { minLength: 1, maxLength: 7 });

        fc.assert(
            fc.property(anyText, anyDate, (text, today) => {
                const { dates = [] } = read(`haircut ${text.join(' ')}`, { today });
                expect(dates.filter((date) => date < today || date > addDays(today, 365))).toEqual(
                    [],
                );
            }),
            { seed: 2027, numRuns: 2000 },
        );
    });
});

describe('a time that cannot be searched', () => {
    test.each([
        ['haircut last week', 'time_past', 'last week'],
        ['haircut in 2029', 'time_too_far', 'in 2029'],
        ['haircut next year', 'time_too_far', 'next year'],
        ['haircut on 3/4', 'time_unclear', 'on 3/4'],
        ['haircut Monday week', 'time_unclear', 'Monday week'],
        ['haircut over half term', 'time_unclear', 'over half term'],
    ])('in “%s” is refused with %s, quoting it', (text, outcome, words) => {
        expect(read(text)).toEqual({ outcome, message: expect.stringContaining(`“${words}”`) });
    });
});

test.each([
    ['a Saturday in March', 'Saturdays in March'],
    ['next week', '11 to 17 January'],
    ['this weekend', 'Saturday 9 and Sunday 10 January'],
    ['not on a Monday', 'every day but Monday from 7 January to 6 April'],
    ['2 January 2028', 'Sunday 2 January 2028'],
])('the search for “%s” is described as “%s”', (time, description) => {
    expect(read(`haircut ${time}`).description).toBe(description);
});

test.each([
    ['When should I ask for a raise next month?', 'Ask for a raise'],
    ['best day for a haircut', 'Haircut'],
    ['What’s the best day to move house?', 'Move house'],
    ['a Saturday in March for my housewarming', 'Housewarming'],
    ['haircut before my interview on Monday', 'Haircut'],
    ['Trip to Rome: best day to go?', 'Trip to Rome'],
    ['I want a haircut next week, what’s the best day?', 'Haircut'],
    ['is 14 Feb a good day to pop the question', 'Pop the question'],
    ['move in on the 1st of February', 'Move in'],
    ['a weekend away in Feb', 'Weekend away'],
    ['may I have lunch with April', 'Have lunch with April'],
    ['next week?', 'General plans'],
])('“%s” is titled “%s”', (text, title) => {
    expect(read(text, ANY_KIND).title).toBe(title);
});
