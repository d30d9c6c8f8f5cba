import { screen } from '@testing-library/react-native';
import { allowLogged } from '../support/errorLog';
import { createPhone, openApp } from '../support/phone';
import { sheetFor, tap, wait } from '../support/user';

let mockCrash: Error | null = null;

jest.mock('expo-status-bar', () => ({
    StatusBar() {
        if (mockCrash) throw mockCrash;
        return null;
    },
}));

const SHARE = /Share the error log/;

describe('Settings', () => {
    async function openAfterFailure() {
        allowLogged(/Could not refresh the widget/);
        const phone = await openApp({ url: '/settings' });
        phone.widget.refresh.mockRejectedValue(new Error('No App Group'));
        await wait(1000);
        return phone;
    }

    it('shares a failure that the app carried on after', async () => {
        const { files } = await openAfterFailure();

        await tap(SHARE);

        expect(files.shareText.mock.lastCall[0]).toContain('Could not refresh the widget');
    });

    it('says so when nothing has failed', async () => {
        await openApp({ url: '/settings' });

        await tap(SHARE);

        expect(screen.getByText(/the log is empty/)).toBeOnTheScreen();
    });

    it('says so when the share sheet will not open', async () => {
        allowLogged(/Could not share the error log/);
        const { files } = await openAfterFailure();
        files.shareText.mockRejectedValue(new Error('Failed to open share dialog'));

        await tap(SHARE);

        expect(screen.getByText(/The log could not be shared/)).toBeOnTheScreen();
    });
});

describe('a crash at launch', () => {
    let phone: Awaited<ReturnType<typeof createPhone>>;

    beforeEach(async () => {
        allowLogged(/A screen crashed/);
        // React prints each error that a boundary catches.
        jest.spyOn(console, 'error').mockImplementation();
        mockCrash = new RangeError('Cannot draw "Lunch with Marta"');
        phone = await createPhone();
        await phone.launch();
        mockCrash = null;
    });

    afterEach(() => jest.mocked(console.error).mockRestore());

    it('can be shared from the crash screen, without what it quotes', async () => {
        await tap(SHARE);

        const [shared] = phone.files.shareText.mock.lastCall;
        expect(shared).toContain('A screen crashed\nRangeError');
        expect(shared).not.toContain('Marta');
    });

    it('gives way to today’s sheet on a second try', async () => {
        await tap('Retry');

        expect(sheetFor('Thursday 18 March')).toBeOnTheScreen();
    });
});
