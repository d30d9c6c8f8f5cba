import { createMemoryStorage } from '@phaseleaf/dev-stand-ins/storage';
import { readBackup, writeBackup } from '@/services/backup/backupFile';
import { collectWriting, mergeWriting } from '@/services/backup/transfer';
import { createEntryStore } from '@/services/entries/entryStore';
import { createReflectionStore } from '@/services/moon/reflections';
import { logError } from '../support/errorLog';
import { anAppointment, aNote, aReflection, fileOf } from '../support/records';

const writing = {
    entries: [aNote({ title: 'Café ☕ 月' }), anAppointment()],
    reflections: [aReflection()],
};
const exported = writeBackup(writing);

describe('reading a file', () => {
    it.each([
        ['as exported', exported],
        [
            'with a moment spelt in another zone',
            exported.replace('T15:00:00.000Z', 'T20:30:00+05:30'),
        ],
        ['saved again on Windows', `\uFEFF${exported.replaceAll('\n', '\r\n')}`],
    ])('gives back the writing %s', async (_how, text) => {
        expect(await readBackup(fileOf(text))).toEqual(writing);
    });

    it.each([
        ['an empty file', '', 'notOurs'],
        ['other JSON', '{"entries": []}', 'notOurs'],
        ['a file cut short', exported.slice(0, -40), 'damaged'],

        ['a newer version', exported.replace('"version": 1', '"version": 2'), 'newerVersion'],
        ['another encoding', Buffer.from(exported, 'latin1'), 'notUtf8'],
    ])('refuses %s', async (_what, content, refusal) => {
        expect(await readBackup(fileOf(content))).toEqual({ refusal });
    });

    it.each([
        ['"2027-03-18"', '"18/03/2027"', 'entries[0].date'],
        ['"2027-03-18T15:00:00.000Z"', '"3 pm"', 'entries[1].span.start'],
    ])('names the place where %s became %s', async (good, bad, place) => {
        expect(await readBackup(fileOf(exported.replace(good, bad)))).toEqual({
            refusal: 'badValue',
            place,
        });
    });

    it('refuses a file over 50 MB without reading it', async () => {
        const file = { size: 50_000_001, bytes: jest.fn() };

        expect(await readBackup(file)).toEqual({ refusal: 'tooLarge' });
        expect(file.bytes).not.toHaveBeenCalled();
    });
});

describe('merging', () => {
    let stores;

    beforeEach(async () => {
        const storage = createMemoryStorage();
        stores = {
            entries: createEntryStore({ storage, logError }, 'ana'),
            reflections: createReflectionStore({ storage, logError }, 'ana'),
        };
        await mergeWriting(stores, writing);
    });

    it('adds what is missing', async () => {
        expect(await collectWriting(stores)).toEqual(writing);
    });

    it('changes nothing the second time', async () => {
        expect(await mergeWriting(stores, structuredClone(writing))).toBe(0);
    });

    it.each([
        ['2027-04-01T00:00:00.000Z', 'From the file'],
        ['2027-01-01T00:00:00.000Z', 'I said yes again.'],
    ])('keeps the newer, given a copy from %s', async (updatedAt, kept) => {
        await mergeWriting(stores, {
            entries: [],
            reflections: [aReflection({ text: 'From the file', updatedAt })],
        });

        expect(stores.reflections.get().byId('full-336').text).toBe(kept);
    });
});
