import fc from 'fast-check';
import { importSummary } from '@/services/backup/backupWording';
import { joinTexts } from '@/services/backup/joinTexts';
import { collectWriting, mergeWriting } from '@/services/backup/transfer';
import { draftOf } from '@/services/entries/draft';
import { aTodo, aReflection } from '../support/records';
import { createSyncedDiary } from '../support/syncedDiary';

const LATER = '2027-04-01T00:00:00.000Z';
const EARLIER = '2027-01-01T00:00:00.000Z';

const todo = aTodo({ title: 'Call Sam' });

let diary;

beforeEach(async () => {
    ({ diary } = await createSyncedDiary());
});

const nothing = () => createSyncedDiary().then((empty) => collectWriting(empty.diary));
const importing = async (lists) =>
    importSummary(await mergeWriting(diary, { ...(await nothing()), ...lists }));

const entry = () => diary.entries.get().byId(todo.id);
const reflection = () => diary.reflections.get().byId('full-336');

it('says how much it added and changed', async () => {
    await diary.entries.save(todo);
    const entries = [aTodo(), aTodo(), { ...todo, title: 'Call Sam back', updatedAt: LATER }];

    expect(await importing({ entries, reflections: [aReflection()] })).toBe(
        'Added 2 entries, 1 reflection. Changed 1 entry, keeping the earlier words.',
    );
});

describe('two copies of an entry', () => {
    beforeEach(() => diary.entries.save(todo));

    it('keeps the words that a newer copy replaces', async () => {
        await importing({ entries: [{ ...todo, title: 'Write to Sam', updatedAt: LATER }] });

        expect(entry()).toMatchObject({
            title: 'Write to Sam',
            keptWords: [{ title: 'Call Sam', reason: 'replacedByImport' }],
        });
    });

    it('keeps the words of an older copy', async () => {
        await importing({ entries: [{ ...todo, title: 'Write to Sam', updatedAt: EARLIER }] });

        expect(entry()).toMatchObject({
            title: 'Call Sam',
            keptWords: [{ title: 'Write to Sam', reason: 'fromImport' }],
        });
    });

    it('keeps no words where only a tick differs', async () => {
        await importing({ entries: [{ ...todo, done: true, updatedAt: LATER }] });

        expect(entry()).toMatchObject({ done: true, keptWords: [] });
    });

    it('keeps both wordings of an entry that one file holds twice', async () => {
        const entries = ['One', 'Two'].map((title) => ({ ...todo, title }));

        await importing({ entries });

        expect(entry().keptWords.map(({ title }) => title)).toEqual(['One', 'Two']);
    });

    it.each([EARLIER, LATER])('changes nothing on a second import from %s', async (updatedAt) => {
        const entries = [{ ...todo, title: 'Write to Sam', updatedAt }];
        await importing({ entries });

        expect(await importing({ entries })).toBe('Everything in that file is already here.');
    });
});

describe('two reflections for one moon', () => {
    const other = aReflection({ text: 'From the old phone.', line: 'Walk more.' });

    beforeEach(() => diary.reflections.save(aReflection({ text: 'Here.', line: 'Swim more.' })));

    it('keeps both texts and both lines', async () => {
        await importing({ reflections: [other] });

        expect(reflection()).toMatchObject({
            text: 'Here.\n\nFrom the old phone.\n\nWalk more.',
            line: 'Swim more.',
        });
    });

    it('changes nothing on a second import', async () => {
        await importing({ reflections: [other] });

        expect(await importing({ reflections: [other] })).toMatch(/already here/);
    });

    it('takes a text that goes on from ours in its place', async () => {
        await importing({ reflections: [aReflection({ text: 'Here. And more.' })] });

        expect(reflection().text).toBe('Here. And more.');
    });
});

describe('a draft in the file', () => {
    const draft = { ...draftOf(todo, 'UTC'), body: 'About April' };

    it('joins a different draft of the same entry', async () => {
        await diary.drafts.save({ ...draft, body: 'About the keys' });

        await importing({ entries: [todo], drafts: [draft] });

        expect(diary.drafts.get().byId(todo.id).body).toBe('About the keys\n\nAbout April');
    });

    it('stays away once it has been saved', async () => {
        await diary.entries.save({ ...todo, body: 'About April', updatedAt: LATER });

        await importing({ drafts: [draft] });

        expect(diary.drafts.get().all()).toEqual([]);
    });
});

describe('joining any two texts', () => {
    const piece = fc.constantFrom('No', 'Nothing', 'yes', ' ', ' ', '\n', '\n\n', '\r\n\r\n');
    const text = fc.array(piece).map((pieces) => pieces.join(''));
    const holds = (check) => fc.assert(fc.property(text, text, check), { seed: 13, numRuns: 500 });

    it('loses no word', () => {
        holds((a, b) => {
            const words = `${a} ${b}`.split(/\s+/).filter(Boolean);
            expect(joinTexts(a, b).split(/\s+/)).toEqual(expect.arrayContaining(words));
        });
    });

    it('settles after two phones have swapped files', () => {
        holds((a, b) => {
            expect(joinTexts(joinTexts(a, b), joinTexts(b, a))).toBe(joinTexts(a, b));
        });
    });
});
