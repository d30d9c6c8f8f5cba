import { addDays } from '@phaseleaf/astro';
import * as dayTexts from '@/services/moon/dayTexts';
import { createMoonCache } from '@/services/moon/moonCache';
import { sheetNow, sheetTimeline } from '@/services/widget/widgetSheets';

const moon = createMoonCache();

function at(moment: string, zone = 'Europe/London', locale = 'en-GB') {
    return {
        now: new Date(moment),
        region: { zone, locale, uses24Hours: true, firstWeekday: 1 },
        moon,
    };
}

afterEach(() => jest.restoreAllMocks());

describe('the sheet', () => {
    it('holds the date, the moon and the thought, and nothing else', () => {
        jest.spyOn(dayTexts, 'thoughtFor').mockReturnValue('Oil the hinge.');

        expect(sheetNow(at('2027-03-18T09:00Z'))).toEqual({
            weekday: 'Thursday',
            dayNumber: '18',
            month: 'March 2027',
            moon: {
                illumination: expect.closeTo(0.8, 1),
                waxing: true,
                phaseName: 'waxingGibbous',
                hemisphere: 'north',
            },
            phase: 'Waxing gibbous',
            countdown: '4 days to full moon',
            thought: 'Oil the hinge.',
            spoken: 'Thursday 18 March. Waxing gibbous. 4 days to full moon. Oil the hinge.',
        });
    });

    it.each([
        ['2027-03-21', '1 day to full moon'],
        ['2027-03-22', 'Full moon today'],
    ])('counts down on %s with "%s"', (date, countdown) => {
        expect(sheetNow(at(`${date}T20:00Z`)).countdown).toBe(countdown);
    });

    it('takes its date and hemisphere from the zone', () => {
        expect(sheetNow(at('2027-03-31T13:00Z', 'Australia/Sydney'))).toMatchObject({
            dayNumber: '1',
            month: 'April 2027',
            moon: { hemisphere: 'south' },
        });
    });

    it.each(['de-DE', 'th-TH', 'fa-IR', 'ar-SA'])('has an English date on a %s phone', (locale) => {
        expect(sheetNow(at('2027-03-18T09:00Z', 'UTC', locale))).toMatchObject({
            weekday: 'Thursday',
            dayNumber: '18',
            month: 'March 2027',
        });
    });

    it.each([
        ['Oil the hinge. It has waited. So have you.', 'Oil the hinge.'],
        ['Who taught you that? Tell them.', 'Who taught you that?'],
        ['Walk 1.5 miles, then turn round.', 'Walk 1.5 miles, then turn round.'],
    ])('keeps the first sentence of "%s"', (thought, sentence) => {
        jest.spyOn(dayTexts, 'thoughtFor').mockReturnValue(thought);

        expect(sheetNow(at('2027-03-18T09:00Z')).thought).toBe(sentence);
    });

    it('never has a thought longer than the layouts leave room for', () => {
        const leapYear = Array.from({ length: 366 }, (_, offset) => addDays('2028-01-01', offset));
        const thoughts = leapYear.map((date) => sheetNow(at(`${date}T12:00Z`)).thought);

        expect(thoughts.filter((thought) => thought.length > 80)).toEqual([]);
    });
});

describe('the timeline', () => {
    const timeline = sheetTimeline(at('2027-03-19T15:00Z'));
    const shownAt = (moment: string) => timeline.findLast(({ from }) => from <= new Date(moment));

    it('shows today at once', () => {
        expect(shownAt('2027-03-19T15:00Z')?.sheet?.dayNumber).toBe('19');
    });

    it('shows the full moon three days later', () => {
        expect(shownAt('2027-03-22T00:00Z')?.sheet).toMatchObject({
            dayNumber: '22',
            phase: 'Full moon',
        });
    });

    it.each([
        ['2027-03-28T22:59Z', '28'],
        ['2027-03-28T23:00Z', '29'],
    ])('at %s, after the clocks go forward, shows day %s', (moment, dayNumber) => {
        expect(shownAt(moment)?.sheet?.dayNumber).toBe(dayNumber);
    });

    it('reaches 60 days ahead', () => {
        expect(shownAt('2027-05-18T22:59Z')?.sheet).toMatchObject({
            dayNumber: '18',
            month: 'May 2027',
        });
    });

    it('ends without a sheet rather than with a wrong one', () => {
        expect(timeline.at(-1)).toEqual({ from: new Date('2027-05-18T23:00Z') });
    });
});
