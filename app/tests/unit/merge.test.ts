import { contentOf } from '@/services/entries/entry';
import { mergeInto } from '@/services/entries/merge';
import { wholeDay } from '@/services/entries/span';
import { anAppointment } from '../support/records';

const dentist = anAppointment({ body: 'Bring the card' });
const base = contentOf(dentist);
const [inMay, inJune] = [wholeDay('2027-05-01'), wholeDay('2027-06-01')];

const merge = (inApp, inCalendar) =>
    mergeInto({ ...dentist, ...inApp }, { ...base, ...inCalendar }, base);

it('takes each field from the side that changed it', () => {
    expect(merge({ title: 'Hygienist' }, { span: inJune })).toMatchObject({
        title: 'Hygienist',
        span: inJune,
    });
});

it('keeps the words that the calendar replaced', () => {
    expect(merge({}, { body: 'Second floor' }).keptWords).toMatchObject([
        { body: 'Bring the card', reason: 'replacedByCalendar' },
    ]);
});

it('keeps the calendar’s words where both sides changed them', () => {
    expect(merge({ body: 'Bring the form' }, { body: 'Second floor' })).toMatchObject({
        body: 'Bring the form',
        keptWords: [{ body: 'Second floor', reason: 'fromCalendar' }],
    });
});

it('keeps no words when only the time was changed in the calendar', () => {
    expect(merge({ title: 'Hygienist' }, { span: inJune }).keptWords).toEqual([]);
});

it('takes the app’s time where both sides changed it', () => {
    expect(merge({ span: inMay }, { span: inJune })).toMatchObject({ span: inMay });
});

it('does not take a title that was cleared in the calendar', () => {
    expect(merge({}, { title: ' ' })).toEqual(dentist);
});
