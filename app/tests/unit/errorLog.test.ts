import { createMemoryStorage } from '@phaseleaf/dev-stand-ins/storage';
import { z } from 'zod';
import { createErrorLog } from '@/services/errorLog/errorLog';

const BUILD = 'Phaseleaf 1.0.0 (42) on ios 27.0';

let storage: ReturnType<typeof createMemoryStorage>;
let log: ReturnType<typeof createErrorLog>;

const storedText = async () => JSON.stringify(await storage.multiGet(await storage.getAllKeys()));
const messages = async () => (await log.readErrorLog()).match(/Failure \d+/g);

async function restart() {
    await log.readErrorLog();
    log = createErrorLog(storage, BUILD);
}

function logFailures(first: number, last: number) {
    for (let count = first; count <= last; count++) log.logError(new Error(), `Failure ${count}`);
}

function thrownBy(action: () => unknown) {
    try {
        action();
    } catch (error) {
        return error;
    }
}

beforeEach(() => {
    jest.useFakeTimers({ now: new Date('2027-03-18T09:00Z') });
    storage = createMemoryStorage();
    log = createErrorLog(storage, BUILD);
});

it('is empty until something fails', async () => {
    expect(await log.readErrorLog()).toBe('');
});

it('says when, in which build, while doing what, and where an error was thrown', async () => {
    const error = Object.assign(new TypeError('No event'), { code: 'ERR_EVENT_NOT_FOUND' });
    error.stack = [
        'TypeError: No event',
        '    at saveDraft (address at /var/containers/Phaseleaf.app/main.jsbundle:1:52311)',
        '    at next (native)',
        '    at ?anon_0_ (address at index.android.bundle:1:907)',
    ].join('\n');

    log.logError(error, 'Could not save');

    expect((await log.readErrorLog()).split('\n')).toEqual([
        `2027-03-18T09:00:00.000Z, ${BUILD}`,
        'Could not save',
        'TypeError ERR_EVENT_NOT_FOUND',
        '  saveDraft@1:52311',
        '  ?anon_0_@1:907',
    ]);
});

describe.each([
    ['JSON that it quotes', thrownBy(() => JSON.parse('Marta’s biopsy'))],
    ['a key that zod refused', z.strictObject({}).safeParse({ Marta: 1 }).error],
    ['a key that zod threw for', thrownBy(() => z.strictObject({}).parse({ Marta: 1 }))],
    ['an event’s title', new Error('Event "Lunch with Marta" could not be saved')],
    ['an e-mail address', new Error('Marta@example.com is already invited')],
    ['a line that looks like a frame', new Error('Bad notes:\n    at Marta (flat:10:30)')],
    ['its cause', new Error('Could not import', { cause: new Error('Marta') })],
    ['a sentence as its code', Object.assign(new Error(), { code: 'Lunch with Marta' })],
    ['a thrown text', 'Marta'],
    ['a thrown record', { name: 'Marta', code: 'Marta', message: 'Marta' }],
])('writing that reaches an error through %s', (_way, error) => {
    beforeEach(() => log.logError(error, 'Failure 1'));

    it('is not shared', async () => {
        expect(await log.readErrorLog()).not.toContain('Marta');
    });

    it('is not stored', async () => {
        await restart();

        expect(await storedText()).toContain('Failure 1');
        expect(await storedText()).not.toContain('Marta');
    });
});

it('keeps the last 100 across restarts, newest first', async () => {
    logFailures(1, 70);
    await restart();
    logFailures(71, 130);
    await restart();

    expect(await messages()).toEqual(
        Array.from({ length: 100 }, (_, age) => `Failure ${130 - age}`),
    );
});

it('stores a burst of failures in one write', async () => {
    const write = jest.spyOn(storage, 'setItem');

    logFailures(1, 500);
    await restart();

    expect(write).toHaveBeenCalledTimes(1);
});

it('still has a failure to share when the disk is full', async () => {
    jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Disk full'));

    logFailures(1, 2);

    expect(await messages()).toEqual(['Failure 2', 'Failure 1']);
});

it('still has a failure to share when storage cannot be read', async () => {
    jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('Busy'));

    logFailures(1, 1);

    expect(await messages()).toEqual(['Failure 1']);
});

it('loses nothing to a read that fails once', async () => {
    logFailures(1, 1);
    await restart();
    jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('Busy'));

    logFailures(2, 3);
    await restart();

    expect(await messages()).toEqual(['Failure 3', 'Failure 2', 'Failure 1']);
});

it('starts again when the stored log is damaged', async () => {
    await storage.setItem('error-log', '{"version":1,"rec');

    logFailures(1, 1);
    await restart();

    expect(await messages()).toEqual(['Failure 1']);
});
