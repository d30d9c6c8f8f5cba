import { readBackup, writeBackup } from '@/services/backup/backupFile';
import { refusalMessage } from '@/services/backup/backupWording';
import { draftOf } from '@/services/entries/draft';
import { anAppointment, aTodo, aReflection, fileOf } from '../support/records';

const writing = {
    entries: [aTodo({ title: 'Café ☕ 月' }), anAppointment()],
    reflections: [aReflection()],
    series: [],
    drafts: [{ ...draftOf(aTodo(), 'UTC'), body: 'Half a thought' }],
};
const exported = writeBackup(writing);

const messageFor = (content) => readBackup(fileOf(content)).catch(refusalMessage);

it.each([
    ['as exported', exported],
    ['with a moment spelt in another zone', exported.replace('T15:00:00.000Z', 'T20:30:00+05:30')],
    ['saved again on Windows', `\uFEFF${exported.replaceAll('\n', '\r\n')}`],
])('gives back the writing %s', async (_how, text) => {
    expect(await readBackup(fileOf(text))).toEqual(writing);
});

it.each([
    ['an empty file', '', /not a Phaseleaf export/],
    ['another app’s file', '{"entries": []}', /not a Phaseleaf export/],
    ['a file cut short', exported.slice(0, -40), /cut short/],
    ['a newer file', exported.replace('"version": 2', '"version": 3'), /newer Phaseleaf/],
    ['newer entries', exported.replace(/"entries": \d+/, '"entries": 99'), /newer Phaseleaf/],
    ['another encoding', Buffer.from(exported, 'latin1'), /text encoding/],
])('refuses %s', async (_what, content, cause) => {
    expect(await messageFor(content)).toMatch(cause);
});

it.each([
    ['"2027-03-18"', '"18/03/2027"', /^Entry 1 \(“Café ☕ 月”\) .* date or time/],
    ['"2027-03-18T15:00:00.000Z"', '"3 pm"', /^Entry 2 \(“Dentist”\) .* date or time/],
    ['"Libra"', '"Lobster"', /^Reflection 1 .* damaged/],
])('names the record in which %s became %s', async (good, bad, message) => {
    expect(await messageFor(exported.replace(good, bad))).toMatch(message);
});

it('refuses a file over 50 MB without reading it', async () => {
    const file = { size: 50_000_001, bytes: jest.fn() };

    await expect(readBackup(file)).rejects.toMatchObject({ reason: 'tooLarge' });
    expect(file.bytes).not.toHaveBeenCalled();
});

it('writes no file that is too large to import', () => {
    const entries = Array(170).fill(aTodo({ body: '月'.repeat(100_000) }));

    expect(() => writeBackup({ ...writing, entries })).toThrow('tooLargeToExport');
});
