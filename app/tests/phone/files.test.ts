import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { files } from '@/phone/files';
import { disk } from '../support/fakeExpoFileSystem';

jest.mock(
    'expo-file-system',
    () => jest.requireActual('../support/fakeExpoFileSystem').fakeExpoFileSystem,
);
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

/** What the receiving app reads, which may be long after the share sheet has closed. */
const received = () => disk.files.get(jest.mocked(shareAsync).mock.lastCall[0]);

beforeEach(() => disk.reset());

describe('a shared file', () => {
    it('can be read after the share sheet closes', async () => {
        await files.share('export.json', '{"title":"Café"}');

        expect(received()).toBe('{"title":"Café"}');
    });

    it('replaces an earlier one of the same name', async () => {
        await files.share('export.json', '[1]');
        await files.share('export.json', '[2]');

        expect(received()).toBe('[2]');
    });

    it('is reported, and not offered empty, when the disk is full', async () => {
        disk.isFull = true;

        await expect(files.share('export.json', '[]')).rejects.toThrow('No space');
        expect(shareAsync).not.toHaveBeenCalled();
    });

    it('is reported when the share sheet will not open', async () => {
        jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Failed to share the file'));

        await expect(files.share('export.json', '[]')).rejects.toThrow('Failed to share');
    });
});

describe('discarding what was shared', () => {
    it('removes every copy and nothing else', async () => {
        disk.files.set('/cache/font.ttf', '');
        await files.share('monday.json', '[]');
        await files.share('tuesday.json', '[]');

        await files.discardShared();

        expect([...disk.files.keys()]).toEqual(['/cache/font.ttf']);
    });

    it('succeeds when nothing was shared', async () => {
        await expect(files.discardShared()).resolves.toBeUndefined();
    });
});

describe('shared text', () => {
    const share = jest.spyOn(Share, 'share');

    it('goes as a message, which both phones take', async () => {
        share.mockResolvedValue({ action: 'sharedAction' });

        await files.shareText('Oil the hinge.');

        expect(share).toHaveBeenCalledWith({ message: 'Oil the hinge.' });
    });

    it('is no failure when the user closes the share sheet', async () => {
        share.mockResolvedValue({ action: 'dismissedAction' });

        await expect(files.shareText('Oil the hinge.')).resolves.toBeUndefined();
    });
});

describe('the file picker', () => {
    it('gives the chosen file', async () => {
        disk.files.set('/downloads/export.json', '"Café"');
        disk.chosenPath = '/downloads/export.json';

        const file = await files.pick();

        expect(Buffer.from(await file.bytes()).toString()).toBe('"Café"');
    });

    it('gives nothing when it is closed', async () => {
        expect(await files.pick()).toBeNull();
    });
});
