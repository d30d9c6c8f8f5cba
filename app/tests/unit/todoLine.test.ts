import { createMemoryStorage } from '@phaseleaf/dev-stand-ins/storage';
import { randomUUID } from 'node:crypto';
import { createEntryStore } from '@/services/entries/entryStore';
import { loadTodoLine } from '@/services/pad/todoLine';
import { allowLogged, logError, loggedErrors } from '../support/errorLog';

const [THURSDAY, FRIDAY] = ['2027-03-18', '2027-03-19'];

async function openLine(storage = createMemoryStorage()) {
    const entries = createEntryStore({ storage, logError }, 'ada');
    const line = await loadTodoLine({ storage, logError }, 'ada', entries);

    function fillStorage() {
        allowLogged(/Disk full/);
        return jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Disk full'));
    }

    return { line, storage, fillStorage, todos: () => entries.get().all() };
}

it('files text on the day where it was begun', async () => {
    const { line, todos } = await openLine();
    line.type('Buy', THURSDAY);
    line.type('Buy stamps', FRIDAY);

    await line.add(randomUUID());

    expect(todos()).toMatchObject([{ title: 'Buy stamps', date: THURSDAY }]);
});

it('belongs to no day once it holds only spaces', async () => {
    const { line } = await openLine();
    line.type(' Buy', THURSDAY);
    line.type(' ', THURSDAY);

    line.type(' Call', FRIDAY);

    expect(line.get().date).toBe(FRIDAY);
});

it('makes one title of pasted lines', async () => {
    const { line, todos } = await openLine();
    line.type(' Buy\r\n\tstamps\n', THURSDAY);

    await line.add(randomUUID());

    expect(todos()).toMatchObject([{ title: 'Buy stamps' }]);
});

it.each([
    [120, 1],
    [121, 0],
])('makes of %i emoji %i to-do', async (length, count) => {
    const { line, todos } = await openLine();
    line.type('🌙'.repeat(length), THURSDAY);

    await line.add(randomUUID());

    expect(todos()).toHaveLength(count);
});

it('adds one to-do for Return pressed twice', async () => {
    const { line, todos } = await openLine();
    line.type('Buy stamps', THURSDAY);

    await Promise.all([line.add(randomUUID()), line.add(randomUUID())]);

    expect(todos()).toHaveLength(1);
});

it('keeps what is typed while the last to-do is being stored', async () => {
    const { line } = await openLine();
    line.type('Buy stamps', THURSDAY);

    await Promise.all([line.add(randomUUID()), line.type('Call', THURSDAY)]);

    expect(line.get().text).toBe('Call');
});

it('still has the text if the app ends before its to-do is stored', async () => {
    const { line, storage } = await openLine();
    await line.type('Buy stamps', THURSDAY);
    jest.spyOn(storage, 'setItem').mockReturnValue(new Promise(() => {}));
    line.add(randomUUID());
    await new Promise(setImmediate);

    const restarted = await openLine(storage);

    expect(restarted.line.get()).toEqual({ text: 'Buy stamps', date: THURSDAY });
});

describe('on a full phone', () => {
    it('gives a refused to-do back in front of the next one', async () => {
        const { line, fillStorage } = await openLine();
        await line.type('Buy stamps', THURSDAY);
        fillStorage();

        await Promise.all([line.add(randomUUID()), line.type('Call', THURSDAY)]);

        expect(line.get().text).toBe('Buy stamps, Call');
    });

    it('logs the refusal once, and not for each letter', async () => {
        const { line, fillStorage } = await openLine();
        fillStorage();

        for (const text of ['B', 'Bu', 'Buy']) await line.type(text, THURSDAY);

        expect(loggedErrors()).toHaveLength(1);
    });

    it('stops warning once there is room', async () => {
        const { line, fillStorage } = await openLine();
        const full = fillStorage();
        await line.type('B', THURSDAY);
        full.mockRestore();

        await line.type('Bu', THURSDAY);

        expect(line.refused.get()).toBeNull();
    });
});
