import { createMemoryStorage } from '@phaseleaf/dev-stand-ins/storage';
import { createEntryStore } from '@/services/entries/entryStore';
import { aNote } from '../support/records';

const [good, bad] = [aNote(), aNote()];
const badKey = `user:ana:entry:${bad.id}`;

let storage;

async function reopen(userId = 'ana') {
    const store = createEntryStore(storage, userId);
    await store.load();
    return store;
}

beforeEach(async () => {
    storage = createMemoryStorage();
    await (await reopen()).save(good);
});

it('keeps each entry under its own key, with the format’s version', async () => {
    expect(JSON.parse(await storage.getItem(`user:ana:entry:${good.id}`))).toEqual({
        version: 1,
        record: good,
    });
});

it('shows one user nothing of another’s', async () => {
    expect((await reopen('ben')).get().all()).toEqual([]);
});

describe.each([
    ['cut short', '{"version":1,"rec'],
    ['of the wrong shape', '{"version":1,"record":{"title":7}}'],
    ['from a newer version', JSON.stringify({ version: 2, record: bad })],
])('a record that is %s', (_kind, text) => {
    beforeEach(() => storage.setItem(badKey, text));

    it('hides no other', async () => {
        expect((await reopen()).get().all()).toEqual([good]);
    });

    it('is kept when another takes its id', async () => {
        await (await reopen()).save(bad);

        const values = await storage.multiGet(await storage.getAllKeys());
        expect(values.map(([, value]) => value)).toContain(text);
    });
});

it('reads the others when one row fails its whole batch', async () => {
    jest.spyOn(storage, 'multiGet').mockRejectedValue(new Error('Row too big'));

    expect((await reopen()).get().all()).toEqual([good]);
});

it('does not show a change that could not be stored', async () => {
    const store = await reopen();
    jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Disk full'));

    await expect(store.save({ ...good, title: 'Changed' })).rejects.toThrow('Disk full');

    expect(store.get().byId(good.id)).toEqual(good);
});

it('applies overlapping changes one after the other', async () => {
    const store = await reopen();
    const add = (word) => store.update(good.id, (entry) => ({ ...entry, body: entry.body + word }));

    await Promise.all([add('one '), add('two')]);

    expect((await reopen()).get().byId(good.id).body).toBe('one two');
});
