import { blankDraft, draftOf, hasChanges, inZone } from '@/services/entries/draft';
import {
    setAllDay,
    setEndDate,
    setEndTime,
    setStartDate,
    setStartTime,
} from '@/services/entries/editTiming';
import { anAppointment, between } from '../support/records';

const draftFor = (span, zone = 'UTC') => draftOf(anAppointment({ span }), zone);
const afternoon = draftFor(between('2027-05-07T15:00Z', '2027-05-07T16:00Z'));
const weekend = draftFor({ allDay: true, first: '2027-05-08', last: '2027-05-09' });

const endOf = ({ endDate, endTime }) => `${endDate} ${endTime}`;

it.each([
    ['2027-03-18', '14:20', '15:00'],
    ['2027-03-19', '14:20', '09:00'],
    ['2027-03-18', '23:20', '23:30'],
    ['2027-03-18', '23:50', '23:59'],
])('starts a new appointment on %s, made on 18 March at %s, at %s', (date, time, startTime) => {
    const draft = blankDraft('id', date, 'UTC', new Date(`2027-03-18T${time}Z`));

    expect(draft).toMatchObject({ startDate: date, startTime });
});

describe('a new start time keeps the length', () => {
    it('past midnight', () => {
        expect(endOf(setStartTime(afternoon, '23:30'))).toBe('2027-05-08 00:30');
    });

    it('across a change of the clocks', () => {
        const inMarch = setStartDate({ ...afternoon, zone: 'America/Los_Angeles' }, '2027-03-14');

        expect(setStartTime(inMarch, '01:30').endTime).toBe('03:30');
    });

    it('when it passes an end that was chosen', () => {
        expect(endOf(setStartTime(setEndTime(afternoon, '16:30'), '19:00'))).toBe(
            '2027-05-07 20:30',
        );
    });
});

describe('a new start date', () => {
    it('keeps 06:00 as the end of a night on which the clocks change', () => {
        const night = draftFor(between('2027-03-20T21:00Z', '2027-03-21T05:00Z'), 'Europe/Berlin');

        expect(endOf(setStartDate(night, '2027-03-27'))).toBe('2027-03-28 06:00');
    });

    it('keeps the number of whole days', () => {
        expect(setStartDate(weekend, '2027-05-31').endDate).toBe('2027-06-01');
    });

    it('takes a chosen end time along', () => {
        expect(endOf(setStartDate(setEndTime(afternoon, '17:00'), '2027-05-03'))).toBe(
            '2027-05-03 17:00',
        );
    });
});

describe('an end that was just chosen stays', () => {
    it.each([
        ['11:00', '10:00', '2027-05-07 11:00'],
        ['21:00', '19:00', '2027-05-07 21:00'],
        ['02:00', '22:00', '2027-05-08 02:00'],
    ])('at %s when the start is set to %s', (end, start, expected) => {
        expect(endOf(setStartTime(setEndTime(afternoon, end), start))).toBe(expected);
    });

    it('on its date when the start date is set', () => {
        expect(setStartDate(setEndDate(weekend, '2027-05-20'), '2027-05-15').endDate).toBe(
            '2027-05-20',
        );
    });

    it('on the next day when both times are set', () => {
        const overnight = setEndTime(setEndDate(afternoon, '2027-05-08'), '11:00');

        expect(endOf(setStartTime(overnight, '10:00'))).toBe('2027-05-08 11:00');
    });
});

it('brings an end back to the same day when it is again later than the start', () => {
    expect(setEndTime(setEndTime(afternoon, '02:00'), '22:00').endDate).toBe('2027-05-07');
});

describe.each(['00:00', '02:00'])('a night that ends at %s', (end) => {
    const night = setEndTime(afternoon, end);

    it('becomes one whole day', () => {
        expect(setAllDay(night, true).endDate).toBe('2027-05-07');
    });

    it('is as it was when All day is turned off again', () => {
        expect(setAllDay(setAllDay(night, true), false)).toEqual(night);
    });
});

describe('a draft in another zone', () => {
    it('shows an untouched appointment at the time that the sheet shows', () => {
        expect(inZone(afternoon, 'America/New_York').startTime).toBe('11:00');
    });

    it('has no changes for that alone', () => {
        expect(hasChanges(inZone(afternoon, 'America/New_York'))).toBe(false);
    });

    it('keeps a picked time as it was picked', () => {
        expect(inZone(setStartTime(afternoon, '19:00'), 'America/New_York').startTime).toBe(
            '19:00',
        );
    });
});
