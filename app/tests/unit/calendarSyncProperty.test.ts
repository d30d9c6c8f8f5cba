import fc from 'fast-check';
import { markedEntryId, unmarkedContent } from '@/services/calendar/marker';
import { contentOf, isSameContent } from '@/services/entries/entry';
import { wholeDay } from '@/services/entries/span';
import { anAppointment } from '../support/records';
import { createSyncedDiary } from '../support/syncedDiary';

const SEEDED = { seed: 20270318, numRuns: 200 };
const ENTRIES = [anAppointment(), anAppointment()];
const STRANGER = {
    id: 'theirs',
    calendarId: 'personal',
    recurring: false,
    title: 'Choir',
    notes: '',
    span: wholeDay('2027-03-20'),
};

const steps = fc.array(
    fc.record({
        action: fc.constantFrom(
            'typeInApp',
            'typeOnPhone',
            'moveInApp',
            'moveOnPhone',
            'swapIds',
            'restart',
            'sync',
        ),
        entry: fc.constantFrom(...ENTRIES),
        field: fc.constantFrom('title', 'body'),
        /** Which of the step's calls to the calendar or the link store fails, if it makes so many. */
        failingCall: fc.nat(12),
        failsAfterDoingIt: fc.boolean(),
    }),
    { minLength: 5, maxLength: 25, size: 'max' },
);

function injectFailures(world) {
    let plan = { failingCall: -1, failsAfterDoingIt: false };
    let calls = 0;
    const flaky =
        (call) =>
        async (...args) => {
            if (calls++ !== plan.failingCall) return call(...args);
            if (plan.failsAfterDoingIt) await call(...args);
            throw new Error('Injected failure');
        };

    for (const name of Object.keys(world.calendar))
        world.calendar[name] = flaky(world.calendar[name]);
    const { setItem } = world.storage;
    world.storage.setItem = (key, value) =>
        (key.includes(':link:') ? flaky(setItem) : setItem)(key, value);

    return (next) => ([plan, calls] = [next, 0]);
}

/** Plays the steps, lets one sync run undisturbed, and returns every word that was typed. */
async function play(script) {
    const world = await createSyncedDiary();
    await world.changeEvents(() => [STRANGER]);
    const failAs = injectFailures(world);
    const typed = [];

    for (const [index, step] of script.entries()) {
        await world.diary.entries.load();
        const entry = world.entry(step.entry.id) ?? step.entry;
        const span = wholeDay(`2027-05-${String(index + 1).padStart(2, '0')}`);
        const phoneField = step.field === 'body' ? 'notes' : 'title';
        const typeInto = (text) => {
            typed.push({ id: entry.id, word: `月${index}🌙` });
            return `月${index}🌙 ${text}`;
        };
        const onPhone = (change) =>
            world.changeEvents((events) =>
                events.map((event) =>
                    markedEntryId(event) === entry.id ? { ...event, ...change(event) } : event,
                ),
            );

        failAs(step);
        await {
            typeInApp: () => world.save({ ...entry, [step.field]: typeInto(entry[step.field]) }),
            typeOnPhone: () => onPhone((event) => ({ [phoneField]: typeInto(event[phoneField]) })),
            moveInApp: () => world.save({ ...entry, span }),
            moveOnPhone: () => onPhone(() => ({ span })),
            swapIds: () =>
                world.changeEvents((events) =>
                    events.map((event, at) => ({ ...event, id: events.at(at - 1).id })),
                ),
            restart: world.restart,
            sync: world.sync,
        }[step.action]();
    }

    failAs({ failingCall: -1 });
    await world.sync();
    return { world, typed, events: await world.events() };
}

const afterAnySteps = (check) =>
    fc.assert(
        fc.asyncProperty(steps, async (script) => check(await play(script))),
        SEEDED,
    );

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-03-18T09:00:00Z') }));

describe('after random edits on both sides, with failures', () => {
    it('no typed word is lost', () =>
        afterAnySteps(({ world, typed }) => {
            for (const { id, word } of typed) {
                expect(world.entry(id).title + world.entry(id).body).toContain(word);
            }
        }));

    it('each appointment has exactly one event, which matches it', () =>
        afterAnySteps(({ world, events }) => {
            for (const entry of world.diary.entries.get().all()) {
                const own = events.filter((event) => markedEntryId(event) === entry.id);
                expect(own).toHaveLength(1);
                expect(isSameContent(unmarkedContent(entry.id, own[0]), contentOf(entry))).toBe(
                    true,
                );
            }
        }));

    it('someone else’s event is as it was', () =>
        afterAnySteps(({ events }) => {
            expect(events.filter((event) => !markedEntryId(event))).toEqual([
                { ...STRANGER, id: expect.any(String) },
            ]);
        }));
});
