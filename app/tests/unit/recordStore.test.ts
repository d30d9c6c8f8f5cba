import { createMemoryStorage } from '@phaseleaf/dev-stand-ins/storage';
import { createEntryStore } from '@/services/entries/entryStore';
import { NotRead } from '@/services/storage/recordStore';
import { allowLogged, logError } from '../support/errorLog';
import { aTodo } from '../support/records';

const [good, bad] = [aTodo(), aTodo()];
const badKey = `user:ana:entry:${bad.id}`;

let storage;

async function reopen(userId = 'ana') {
    const store = createEntryStore({ storage, logError }, userId);
    await store.load();
    return store;
}

beforeEach(async () => {
    storage = createMemoryStorage();
    await (await reopen()).save(good);
});

it('keeps each entry under its own key, with the format’s version', async () => {
    expect(JSON.parse(await storage.getItem(`user:ana:entry:${good.id}`))).toEqual({
        version: 2,
        record: good,
    });
});

it('shows one user nothing of another’s', async () => {
    expect((await reopen('ben')).get().all()).toEqual([]);
});

describe.each([
    ['cut short', '{"version":1,"rec'],
    ['of the wrong shape', '{"version":1,"record":{"title":7}}'],
    ['from a newer version', JSON.stringify({ version: 99, record: bad })],
])('a record that is %s', (_kind, text) => {
    beforeEach(async () => {
        allowLogged(/is damaged/);
        await storage.setItem(badKey, text);
    });

    it('hides no other', async () => {
        expect((await reopen()).get().all()).toEqual([good]);
    });

    it('is kept when another takes its id', async () => {
        await (await reopen()).save(bad);

        const values = await storage.multiGet(await storage.getAllKeys());
        expect(values.map(([, value]) => value)).toContain(text);
    });
});

describe('a record whose read fails', () => {
    let store;

    beforeEach(async () => {
        await (await reopen()).save(bad);
        const { getItem } = storage;
        allowLogged(/Busy/);
        jest.spyOn(storage, 'multiGet').mockRejectedValue(new Error('Busy'));
        jest.spyOn(storage, 'getItem').mockImplementation((key) =>
            key === badKey ? Promise.reject(new Error('Busy')) : getItem(key),
        );
        store = createEntryStore({ storage, logError }, 'ana');
        await Promise.allSettled([store.load()]);
    });

    it('makes the store say that it is not complete', () => {
        expect(store.get().status).toBe('failed');
    });

    it('does not count as damaged', () => {
        expect(store.get().damagedIds).toEqual([]);
    });

    it('hides no other', () => {
        expect(store.get().all()).toEqual([good]);
    });

    it('cannot be written over', async () => {
        await expect(store.save({ ...bad, title: 'Other' })).rejects.toThrow(NotRead);
    });

    it('does not stop new writing', async () => {
        const added = aTodo();

        await store.save(added);

        expect(store.get().byId(added.id)).toEqual(added);
    });

    it('is there once a later read succeeds', async () => {
        jest.restoreAllMocks();

        await store.load();

        expect(store.get().byId(bad.id)).toEqual(bad);
    });
});

it('writes nothing while the keys cannot be listed', async () => {
    allowLogged(/Busy/);
    jest.spyOn(storage, 'getAllKeys').mockRejectedValue(new Error('Busy'));
    const store = createEntryStore({ storage, logError }, 'ana');

    await expect(store.save({ ...good, title: 'Other' })).rejects.toThrow(NotRead);
});

it('leaves a snapshot as it was handed out', async () => {
    const store = await reopen();
    const snapshot = store.get();

    await store.remove(good.id);

    expect(snapshot.all()).toEqual([good]);
    expect(snapshot.inGroup(good.date)).toEqual([good]);
});

it('keeps a group the same array while other groups change', async () => {
    const store = await reopen();
    const before = store.get().inGroup(good.date);

    await store.save(aTodo({ date: '2027-06-01' }));

    expect(store.get().inGroup(good.date)).toBe(before);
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
