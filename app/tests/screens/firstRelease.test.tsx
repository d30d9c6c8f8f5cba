import { fireEvent, screen } from '@testing-library/react-native';
import { systemCalendar } from '../support/fakeExpoCalendar';
import { signIn } from '../support/flows';
import { openApp } from '../support/phone';
import { aBirth, fileOf } from '../support/records';
import { createReleasedPhone, openReleasedPhone, releasedExport } from '../support/releasedPhone';
import { settle, sheetFor, tap } from '../support/user';

const TITLES = [
    'Trip to the coast',
    'Call the bank',
    'Lunch with Zoë',
    'Dentist',
    'Choir',
    'Repot the basil 🌿',
    'Return library books',
];

const titlesMissing = () => TITLES.filter((title) => screen.queryAllByText(title).length === 0);

const reflection = () => screen.getByLabelText('Your reflection');

/** The test's server knows neither Ana's token nor her user id. */
async function signInOnNewServer(phone) {
    const server = await phone.network.elsewhereAs('ana@example.com');
    await server.saveProfile(aBirth());
    phone.network.goOnline();
    await phone.foreground();
    await signIn(phone, 'ana@example.com');
    return server;
}

describe('a phone that the first release filled', () => {
    it('opens on today’s sheet, offline and still signed in', async () => {
        await openReleasedPhone();

        expect(sheetFor('Thursday 18 March')).toBeOnTheScreen();
    });

    it('lists every entry', async () => {
        await openReleasedPhone();

        expect(titlesMissing()).toEqual([]);
    });

    it('keeps a tick', async () => {
        await openReleasedPhone();

        expect(screen.getByRole('checkbox', { name: 'Done: Return library books' })).toBeChecked();
    });

    it('keeps details as they were typed', async () => {
        await openReleasedPhone();

        await tap(/^Return library books/);

        expect(screen.getByLabelText('Details')).toHaveProp(
            'value',
            'Two novels\nand the <urgent> atlas & map',
        );
    });

    it('resumes the draft of a new entry', async () => {
        await openReleasedPhone();

        await tap(/Half a thought/);

        expect(screen.getByLabelText('Details')).toHaveDisplayValue('Typed when the app was ended');
    });

    it('resumes the draft of a change', async () => {
        await openReleasedPhone();

        fireEvent.press(screen.getAllByText('Dentist')[0]);
        await settle();

        expect(screen.getByLabelText('Details')).toHaveDisplayValue('14 Park Row, second floor');
    });

    it('keeps a reflection', async () => {
        await openReleasedPhone('/moon/new-336');

        expect(reflection()).toHaveDisplayValue(/^I want to swim again/);
    });

    it('keeps the questions that a reflection answered', async () => {
        await openReleasedPhone('/moon/full-335');

        expect(screen.getByText('Which flaw is visible only to you?')).toBeOnTheScreen();
    });

    it('keeps the birth-time test’s result', async () => {
        await openReleasedPhone('/result');

        expect(screen.getByText('Leo rising')).toBeOnTheScreen();
    });

    it('still has the purchase that was not sent, and sends it', async () => {
        const phone = await openReleasedPhone();

        const server = await signInOnNewServer(phone);

        expect((await server.profile()).entitlement.plan).toBe('yearlyUpfront');
    });

    it('keeps the writing for its address under a new user id', async () => {
        const phone = await openReleasedPhone();

        await signInOnNewServer(phone);

        expect(titlesMissing()).toEqual([]);
    });

    it('keeps the writing for its address when a backup brought no token', async () => {
        const phone = await createReleasedPhone();
        await phone.tokenVault.clear();
        await phone.launch();

        await signInOnNewServer(phone);

        expect(titlesMissing()).toEqual([]);
    });

    it('still reminds of appointments', async () => {
        const phone = await openReleasedPhone();

        expect(phone.notifier.pending().map(({ title }) => title)).toContain('Dentist');
    });

    it('finishes the calendar writes that were due, and doubles no event', async () => {
        await openReleasedPhone();

        const titles = systemCalendar.events().map(({ title }) => title);

        expect(titles.sort()).toEqual([
            'Call the bank',
            'Choir',
            'Dentist',
            'Team stand-up',
            'Trip to the coast',
        ]);
    });

    it('still says which event was removed from the calendar', async () => {
        await openReleasedPhone();

        expect(screen.getAllByText('Removed from your calendar')).toHaveLength(1);
    });
});

describe('a file that the first release exported', () => {
    async function importIt() {
        const phone = await openApp({ url: '/settings' });
        phone.network.goOffline();
        phone.files.pick.mockResolvedValue(fileOf(releasedExport()));
        await tap(/^Import/);
        return phone;
    }

    it('brings every entry', async () => {
        await importIt();

        await tap('Back');

        expect(titlesMissing()).toEqual([]);
    });

    it('brings the reflections', async () => {
        const phone = await importIt();

        await phone.restart('/moon/full-336');

        expect(reflection()).toHaveDisplayValue(/^Three swims out of four/);
    });
});
