import fc from 'fast-check';
import { contentIn } from '@/services/calendar/links';
import { markerIn } from '@/services/calendar/marker';
import { MANGLERS } from '../support/calendarPhone';
import { ACTIONS, ENTRIES, play, STRANGER } from '../support/calendarScript';
import { allowLogged } from '../support/errorLog';
import { systemCalendar } from '../support/fakeExpoCalendar';

const SEEDED = { seed: 20270318, numRuns: 50 };

const unchanged = (notes: string) => notes;
const ANY_CALENDAR = [unchanged, ...Object.values(MANGLERS)];
const KEEPING_THE_MARKER = [unchanged, MANGLERS.rewrapped, MANGLERS.html];

const steps = fc.array(
    fc.record({
        action: fc.constantFrom(...ACTIONS),
        phone: fc.constantFrom(0, 1),
        entry: fc.constantFrom(0, 1),
        field: fc.constantFrom('title', 'body'),
        file: fc.nat(5),
        isBehind: fc.boolean(),
        failingCall: fc.nat(25),
        failsAfterDoingIt: fc.boolean(),
    }),
    { minLength: 1, maxLength: 30, size: 'max' },
);

function afterAnySteps(manglers, check) {
    const run = async (script, mangle) => check(await play(script, mangle));
    return fc.assert(fc.asyncProperty(steps, fc.constantFrom(...manglers), run), SEEDED);
}

const lettersOf = (text: string) => text.replace(/\s/g, '');

/** What the editor shows of each entry: its fields and its kept words. */
function textsOn(phone): string[] {
    return phone.diary.entries
        .get()
        .all()
        .flatMap((entry) => [entry, ...entry.keptWords])
        .flatMap(({ title, body }) => [title, body]);
}

beforeEach(() => allowLogged(/Injected failure/));

describe('after random edits and imports on two phones that share a failing calendar', () => {
    it('each phone has every text that was saved or imported on it and not typed over there', () =>
        afterAnySteps(ANY_CALENDAR, ({ users }) => {
            for (const { phone, texts } of users) {
                expect(textsOn(phone)).toEqual(expect.arrayContaining([...texts]));
            }
        }));

    it('every text that was typed in the calendar is on a phone or still in the calendar', () =>
        afterAnySteps(ANY_CALENDAR, ({ users, typedInCalendar }) => {
            const reachable = [
                ...users.flatMap(({ phone }) => textsOn(phone)),
                ...systemCalendar.events().flatMap(({ title, notes }) => [title, notes]),
            ].join('\n');
            for (const text of typedInCalendar) expect(reachable).toContain(text);
        }));

    it('someone else’s event is as it was', () =>
        afterAnySteps(ANY_CALENDAR, () => {
            expect(systemCalendar.events()).toContainEqual(expect.objectContaining(STRANGER));
        }));

    it('the phones stop writing', () =>
        afterAnySteps(ANY_CALENDAR, async ({ syncBoth }) => {
            expect(await systemCalendar.usageOf(syncBoth)).toMatchObject({ writes: 0 });
        }));

    it('no two events name the same appointment', () =>
        afterAnySteps(KEEPING_THE_MARKER, () => {
            const ids = systemCalendar.events().flatMap(({ notes }) => markerIn(notes)?.id ?? []);
            expect(ids).toEqual([...new Set(ids)]);
        }));

    it('each appointment matches its event, unless it says that it was removed', () =>
        afterAnySteps(KEEPING_THE_MARKER, ({ users }) => {
            for (const { phone } of users) {
                const standing = ENTRIES.filter(
                    ({ id }) => phone.entry(id) && phone.linkState(id) !== 'removed',
                );
                for (const { id } of standing) {
                    const link = phone.diary.links.get().byId(id);
                    const event = systemCalendar.events().find((each) => each.id === link.eventId);
                    const { title, span, body } = contentIn(event, link);
                    expect(phone.entry(id)).toMatchObject({ title, span });
                    expect(lettersOf(phone.entry(id).body)).toBe(lettersOf(body));
                }
            }
        }));
});
