import { screen } from '@testing-library/react-native';
import { ECLIPSE_LINES } from '@/content/eclipseLines';
import { createPhone, openApp } from '../support/phone';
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

    it.each([
        ['2027-03-20', 'New moon in Pisces'],
        ['2027-03-21', 'Full moon in Libra'],
        ['2027-03-23', 'Full moon in Libra'],
    ])('opened from the moon of %s is that of the %s', async (date, label) => {
        await openMoonOn(date);

        expect(screen.getByText(label)).toBeOnTheScreen();
    });

    it.each([
        ['2027-08-02', 'solar'],
        ['2027-08-17', 'lunar'],
    ])('adds the eclipse line on %s, after the questions and their answer', async (date, kind) => {
        await openMoonOn(date);

        expect(textsMatching(/Only you can see this|is also a/)).toEqual([
            'Only you can see this',
            ECLIPSE_LINES[kind],
        ]);
    });

    it('lists the next four phase dates', async () => {
        await openMoonOn('2027-03-22');

        const dates = textsMatching(/^\d+ (Mar|Apr)$/);
        expect(dates).toEqual(['30 Mar', '7 Apr', '13 Apr', '20 Apr']);
    });

    it('lists no past phase under an old moon', async () => {
        await openApp({ now: '2027-03-22T20:00:00Z', url: '/moon/new-333' });

        const dates = textsMatching(/^\d+ [A-Z][a-z]+$/);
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
    it('is not called saved before it is', async () => {
        await openMoonOn('2027-03-22');

        await type(FIELD, 'Ask Sam');

        expect(screen.queryByText('Saved on this phone')).toBeNull();
    });

    it('says within a second that it is saved', async () => {
        await openMoonOn('2027-03-22');

        await type(FIELD, 'Ask Sam');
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
        await tap(/Answered/);

        expect(screen.getByDisplayValue('Ask Sam')).toBeOnTheScreen();
    });

    it('is saved on leaving', async () => {
        const phone = await openMoonOn('2027-03-22');
        await type(FIELD, 'Ask Sam');

        await tap('Back');
        await phone.restart();
        await tap(/Answered/);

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

    it('cannot be typed over before it has been read', async () => {
        const phone = await createPhone();
        jest.spyOn(phone.storage, 'getAllKeys').mockReturnValue(new Promise(() => {}));

        await phone.launch('/moon/new-336');

        expect(screen.getAllByRole('listitem')).toHaveLength(2);
        expect(screen.queryByLabelText(/Your reflection|A line to carry/)).toBeNull();
    });

    it('can be corrected when an import has made it longer than the limit', async () => {
        const phone = await openMoonOn('2027-03-22');
        await type(FIELD, 'Imported');
        await tap('Back');
        const key = (await phone.storage.getAllKeys()).find((name) => name.endsWith('full-336'));
        const long = 'a'.repeat(3000);
        await phone.storage.setItem(
            key,
            (await phone.storage.getItem(key)).replace('Imported', `${long}x`),
        );
        await phone.restart('/moon/full-336');

        await type(FIELD, long);
        await type(FIELD, `${long}y`);

        expect(screen.getByLabelText(FIELD)).toHaveDisplayValue(`${long}y`);
    });

    it('refuses text past 2,000 characters and keeps what was there', async () => {
        await openMoonOn('2027-03-22');
        await type(FIELD, '🌕'.repeat(2000));

        await type(FIELD, '🌕'.repeat(2001));

        expect(screen.getByRole('alert')).toHaveTextContent(/past 2,000 characters/);
        expect(screen.getByText('2,000 / 2,000')).toBeOnTheScreen();
    });
});

describe('stepping', () => {
    it.each([
        ['Previous moon', 'New moon in Pisces'],
        ['Next moon', 'New moon in Aries'],
    ])('goes with “%s” to the %s', async (button, label) => {
        await openMoonOn('2027-03-22');

        await tap(button);

        expect(screen.getByText(label)).toBeOnTheScreen();
    });

    it('leaves the sheet one step back, however far one has gone', async () => {
        await openMoonOn('2027-03-22');
        await tap('Next moon');
        await tap('Next moon');

        await tap('Back');

        expect(sheetFor('Monday 22 March')).toBeOnTheScreen();
    });

    it('keeps what was just typed with the moon that it was typed under', async () => {
        await openMoonOn('2027-03-22');
        await type(FIELD, 'Ask Sam');

        await tap('Next moon');
        await type(FIELD, 'Begin again');
        await tap('Previous moon');

        expect(screen.getByLabelText(FIELD)).toHaveDisplayValue('Ask Sam');
    });

    it('does not leave unsaved writing behind without a question', async () => {
        const phone = await openMoonOn('2027-03-22');
        phone.fillStorage();
        phone.confirm.mockResolvedValue(false);
        await type(FIELD, 'Ask Sam');

        await tap('Next moon');

        expect(screen.getByDisplayValue('Ask Sam')).toBeOnTheScreen();
    });
});

describe('the offer of a reminder', () => {
    const offer = () => screen.queryByRole('switch', { name: /New and full moons/ });

    async function reflect() {
        await type(FIELD, 'Ask Sam');
        await wait(1000);
    }

    beforeEach(() => openMoonOn('2027-03-22'));

    it('is not made before anything is written', () => {
        expect(offer()).toBeNull();
    });

    it('can be taken up after the first saved reflection', async () => {
        await reflect();

        await tap(/New and full moons/, 'switch');

        expect(offer()).toBeChecked();
    });

    it('is not made again at the next moon', async () => {
        await reflect();

        await tap('Next moon');
        await reflect();

        expect(offer()).toBeNull();
    });
});
