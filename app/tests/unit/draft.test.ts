import { createMemoryStorage } from '@phaseleaf/dev-stand-ins/storage';
import { checkDraft } from '@/services/entries/checkDraft';
import { blankDraft, draftOf, moveEndTime, moveStart, setAllDay } from '@/services/entries/draft';
import { createEntryStore } from '@/services/entries/entryStore';
import { saveDraft } from '@/services/entries/saveDraft';
import { logError } from '../support/errorLog';
import { anAppointment, aTodo, between } from '../support/records';

const LOS_ANGELES = 'America/Los_Angeles';

const draftFor = (span, zone = 'UTC') => draftOf(anAppointment({ span }), zone);
const evening = draftFor(between('2027-05-07T20:00Z', '2027-05-07T21:30Z'));

async function savedOver(stored, draft) {
    const store = createEntryStore({ storage: createMemoryStorage(), logError }, 'ana');
    await store.save(stored);
    await saveDraft(store, draft);
    return store.get().byId(draft.id);
}

it.each([
    ['2027-03-18', '2027-03-18T14:20Z', '15:00'],
    ['2027-03-19', '2027-03-18T14:20Z', '09:00'],
])('starts a new appointment on %s, made at %s, at %s', (date, now, startTime) => {
    expect(blankDraft('id', date, 'UTC', new Date(now))).toMatchObject({
        startDate: date,
        startTime,
    });
});

describe('moving the start keeps the length', () => {
    it('past midnight', () => {
        expect(moveStart(evening, '2027-05-07', '23:00')).toMatchObject({
            endDate: '2027-05-08',
            endTime: '00:30',
        });
    });

    it('across a change of the clocks', () => {
        const moved = moveStart({ ...evening, zone: LOS_ANGELES }, '2027-03-14', '01:00');

        expect(moved.endTime).toBe('03:30');
    });

    it('of an all-day item', () => {
        const weekend = draftFor({ allDay: true, first: '2027-05-08', last: '2027-05-09' });

        expect(moveStart(weekend, '2027-05-31', weekend.startTime).endDate).toBe('2027-06-01');
    });
});

it('brings an end back to the same day when it is again later than the start', () => {
    expect(moveEndTime(moveEndTime(evening, '02:00'), '22:00').endDate).toBe('2027-05-07');
});

it('makes one all-day date of an evening that ends at midnight', () => {
    expect(setAllDay(moveEndTime(evening, '00:00'), true).endDate).toBe('2027-05-07');
});

it('refuses an end before the start', () => {
    expect(checkDraft({ ...evening, endDate: '2027-05-06' }).timing).toBe('endsTooSoon');
});

it('counts an emoji as one character of the title', () => {
    expect(checkDraft({ ...evening, title: '🌙'.repeat(120) }).title).toBeUndefined();
});

it('lets overlong text from the phone’s calendar stay as it is', () => {
    expect(checkDraft(draftOf(aTodo({ body: 'x'.repeat(3000) }), 'UTC')).body).toBeUndefined();
});

it('leaves an appointment in the second 01:15 of the night when only its title changes', async () => {
    const entry = anAppointment({ span: between('2027-11-07T09:15Z', '2027-11-07T09:45Z') });

    const saved = await savedOver(entry, { ...draftOf(entry, LOS_ANGELES), title: 'Night shift' });

    expect(saved.span).toEqual(entry.span);
});

it('keeps an edit that was read back while the editor was open', async () => {
    const entry = anAppointment();

    const saved = await savedOver(
        { ...entry, body: 'Second floor' },
        { ...draftOf(entry, 'UTC'), title: 'Hygienist' },
    );

    expect(saved).toMatchObject({ title: 'Hygienist', body: 'Second floor' });
});

it('keeps a note ticked when it is edited', async () => {
    const note = aTodo({ done: true });

    expect((await savedOver(note, { ...draftOf(note, 'UTC'), title: 'Basil' })).done).toBe(true);
});
