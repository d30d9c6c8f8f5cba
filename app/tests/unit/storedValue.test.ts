import { createMemoryStorage } from '@phaseleaf/dev-stand-ins/storage';
import { z } from 'zod';
import { createStoredValue } from '@/services/storage/storedValue';
import { allowLogged, logError } from '../support/errorLog';

let storage;

const format = {
    schema: z.array(z.string()),
    upgrades: [(words) => [...words, 'second'], (words) => [...words, 'third']],
};

const open = () => createStoredValue({ storage, logError }, { key: 'words', format, initial: [] });

beforeEach(() => {
    storage = createMemoryStorage();
});

it('takes a value without a version through every upgrade, in order', async () => {
    await storage.setItem('words', '["first"]');

    expect(await open().load()).toEqual(['first', 'second', 'third']);
});

it('skips the upgrades that a value has had', async () => {
    await storage.setItem('words', '{"version":2,"record":["stored"]}');

    expect(await open().load()).toEqual(['stored', 'third']);
});

it('does not upgrade what it wrote itself', async () => {
    await open().update(() => ['fresh']);

    expect(await open().load()).toEqual(['fresh']);
});

it('falls back on the initial value where the stored one is damaged', async () => {
    allowLogged(/is damaged/);
    await storage.setItem('words', '["fir');

    expect(await open().load()).toEqual([]);
});

it('does not write over a value whose read failed', async () => {
    await open().update(() => ['kept']);
    jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('Busy'));

    await Promise.allSettled([open().update((words) => [...words, 'added'])]);

    expect(await open().load()).toEqual(['kept']);
});

it('keeps no key for a value that is back at its initial one', async () => {
    await open().update(() => ['passing']);

    await open().update(() => []);

    expect(await storage.getAllKeys()).toEqual([]);
});
