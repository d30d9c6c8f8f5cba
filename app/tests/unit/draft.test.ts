import { createMemoryStorage } from '@phaseleaf/dev-stand-ins/storage';
import { checkDraft } from '@/services/entries/checkDraft';
import { draftOf } from '@/services/entries/draft';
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
    ['repeatsTooOften', { repeat: { frequency: 'day', until: null } }],
    ['outlastsRepeat', { repeat: { frequency: 'week', until: null }, endDate: '2027-06-25' }],
    ['untilTooSoon', { repeat: { frequency: 'week', until: '2027-05-06' } }],
    ['untilTooSoon', { repeat: { frequency: 'fullMoon', until: '2027-05-10' } }],
])('refuses a repeat as %s', (problem, fields) => {
    expect(checkDraft({ ...evening, ...fields }).timing).toBe(problem);
});

it('gives an appointment without a title the first line of its details', async () => {
    const entry = anAppointment();
    const draft = { ...draftOf(entry, 'UTC'), title: '', body: '\n  Hygienist \r\nSecond floor' };

    expect((await savedOver(entry, draft)).title).toBe('Hygienist');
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

it('keeps a to-do ticked when it is edited', async () => {
    const todo = aTodo({ done: true });

    expect((await savedOver(todo, { ...draftOf(todo, 'UTC'), title: 'Basil' })).done).toBe(true);
});
