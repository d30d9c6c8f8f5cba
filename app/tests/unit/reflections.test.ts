import { lunationById } from '@phaseleaf/astro';
import { createMemoryStorage } from '@phaseleaf/dev-stand-ins/storage';
import { createReflectionStore, saveReflection } from '@/services/moon/reflections';
import { logError } from '../support/errorLog';
import { aReflection } from '../support/records';

const libra = lunationById('full-336');
const pisces = lunationById('new-336');

let store;

beforeEach(() => {
    store = createReflectionStore({ storage: createMemoryStorage(), logError }, 'ana');
});

it('stores the questions with the answer', async () => {
    await saveReflection(store, libra, { text: 'Ask Sam' });

    expect(store.get().byId('full-336').questions[0]).toBe(
        'Where did you keep the peace at your own cost?',
    );
});

it('keeps the questions that were answered when the piece has since been reworded', async () => {
    await store.save(aReflection());

    await saveReflection(store, libra, { text: 'Ask Sam' });

    expect(store.get().byId('full-336').questions).toEqual(aReflection().questions);
});

it('removes a reflection whose text is cleared', async () => {
    await store.save(aReflection());

    await saveReflection(store, libra, { text: ' ' });

    expect(store.get().all()).toEqual([]);
});

it('keeps a line to carry when the text is cleared', async () => {
    await saveReflection(store, pisces, { text: 'More water.', line: 'Swim' });

    await saveReflection(store, pisces, { text: '' });

    expect(store.get().byId('new-336')).toMatchObject({ text: '', line: 'Swim' });
});

it('keeps the text when the line is cleared', async () => {
    await saveReflection(store, pisces, { text: 'More water.', line: 'Swim' });

    await saveReflection(store, pisces, { line: ' ' });

    expect(store.get().byId('new-336')).toMatchObject({ text: 'More water.', line: '' });
});
