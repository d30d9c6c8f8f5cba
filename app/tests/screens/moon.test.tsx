import { screen } from '@testing-library/react-native';
import { ECLIPSE_LINES } from '@/content/eclipseLines';
import { openApp } from '../support/phone';
import { sheetFor, tap, textsMatching, type, wait } from '../support/user';

const FIELD = 'Your reflection';

async function openMoonOn(date: string) {
    const phone = await openApp({ now: `${date}T09:00:00Z` });
    await tap(/\d%/);
    return phone;
}

describe('the piece', () => {
    it('shows the full moon piece with exactly two questions on the full moon’s date', async () => {
        await openApp({ now: '2027-03-22T09:00:00Z' });

        await tap(/Read and reflect/);

        expect(
            screen.getByRole('heading', { name: 'What the scales already know' }),
        ).toBeOnTheScreen();
        expect(screen.getByText('Monday 22 March, 10:44')).toBeOnTheScreen();
        expect(screen.getAllByRole('listitem')).toHaveLength(2);
    });

    it('is that of the latest moon on or before the tapped day', async () => {
        await openMoonOn('2027-03-21');

        expect(screen.getByText('New moon in Pisces')).toBeOnTheScreen();
    });

    it.each([
        ['2027-08-02', 'solar'],
        ['2027-08-17', 'lunar'],
    ])('adds the eclipse line on %s', async (date, kind) => {
        await openMoonOn(date);

        expect(screen.getByText(ECLIPSE_LINES[kind])).toBeOnTheScreen();
    });

    it('lists the next four phase dates', async () => {
        await openMoonOn('2027-03-22');

        const dates = textsMatching(/^\d+ (Mar|Apr)$/);
        expect(dates).toEqual(['30 Mar', '7 Apr', '13 Apr', '20 Apr']);
    });

    it('opens a phase date’s sheet', async () => {
        await openMoonOn('2027-03-22');

        await tap(/^New moon,/);

        expect(sheetFor('Wednesday 7 April')).toBeOnTheScreen();
    });

    it('leads from a link to no moon back to today', async () => {
        await openApp({ url: '/moon/blue-1' });

        await tap('Go to today');

        expect(sheetFor('Thursday 18 March')).toBeOnTheScreen();
    });
});

describe('the reflection', () => {
    it('says that it is saved only once it is', async () => {
        await openMoonOn('2027-03-22');

        await type(FIELD, 'Ask Sam');
        expect(screen.queryByText('Saved on this phone')).toBeNull();
        await wait(1000);

        expect(screen.getByText('Saved on this phone')).toBeOnTheScreen();
    });

    it('is saved when the app goes to the background', async () => {
        const phone = await openMoonOn('2027-03-22');
        await type(FIELD, 'Ask Sam');

        await phone.background();

        expect(screen.getByText('Saved on this phone')).toBeOnTheScreen();
    });

    it('stays with its moon when travel changes the moon’s date', async () => {
        const phone = await openMoonOn('2027-03-22');
        await type(FIELD, 'Ask Sam');
        await tap('Back');

        await phone.travelTo('Pacific/Kiritimati');
        await tap('Next day');
        await tap(/Read and reflect/);

        expect(screen.getByDisplayValue('Ask Sam')).toBeOnTheScreen();
    });

    it('is saved on leaving', async () => {
        const phone = await openMoonOn('2027-03-22');
        await type(FIELD, 'Ask Sam');

        await tap('Back');
        await phone.restart();
        await tap(/Read and reflect/);

        expect(screen.getByDisplayValue('Ask Sam')).toBeOnTheScreen();
    });

    it('says so when it could not be saved', async () => {
        const phone = await openMoonOn('2027-03-22');
        phone.fillStorage();

        await type(FIELD, 'Ask Sam');
        await wait(1000);

        expect(screen.getByRole('alert')).toHaveTextContent(/Not saved/);
    });

    it('is not left behind unsaved without a question', async () => {
        const phone = await openMoonOn('2027-03-22');
        phone.fillStorage();
        phone.confirm.mockResolvedValue(false);
        await type(FIELD, 'Ask Sam');

        await tap('Back');

        expect(screen.getByDisplayValue('Ask Sam')).toBeOnTheScreen();
    });

    it('refuses text past 2,000 characters and keeps what was there', async () => {
        await openMoonOn('2027-03-22');
        await type(FIELD, '🌕'.repeat(2000));

        await type(FIELD, '🌕'.repeat(2001));

        expect(screen.getByRole('alert')).toHaveTextContent(/past 2,000 characters/);
        expect(screen.getByText('2,000 / 2,000')).toBeOnTheScreen();
    });
});

describe('with a reflection from the new moon', () => {
    beforeEach(async () => {
        const phone = await openMoonOn('2027-03-08');
        await type(FIELD, 'One free evening');
        await tap('Back');
        jest.setSystemTime(new Date('2027-03-22T20:00:00Z'));
        await phone.foreground();
        await tap(/Read and reflect/);
    });

    it('shows it at the full moon', () => {
        expect(screen.getByRole('button', { name: /At the new moon you wrote/ })).toHaveTextContent(
            /One free evening/,
        );
    });

    it('gives the full moon a field of its own', () => {
        expect(screen.getByLabelText(FIELD)).toHaveDisplayValue('');
    });

    it('lists past reflections newest first', async () => {
        await type(FIELD, 'Ask Sam');
        await wait(1000);

        await tap('Past reflections');

        const moons = textsMatching(/ moon in /);
        expect(moons).toEqual(['Full moon in Libra', 'New moon in Pisces']);
    });

    it('lets a past reflection be edited', async () => {
        await tap('Past reflections');

        await tap(/One free evening/);
        await type(FIELD, 'Two free evenings');
        await tap('Back');

        expect(screen.getByText('Two free evenings')).toBeOnTheScreen();
    });
});
