import { screen } from '@testing-library/react-native';
import { THOUGHTS } from '@/content/thoughts';
import { allowLogged } from '../support/errorLog';
import { openApp } from '../support/phone';
import { tap } from '../support/user';

const openOn = (date: string, options = {}) => openApp({ now: `${date}T09:00:00Z`, ...options });

it.each([
    ['2027-03-18', 'Moon in Leo from 03:40 · warm, bold'],
    ['2027-03-19', 'Moon in Leo · warm, bold'],
    ['2027-03-19', 'New moon of 8 Mar'],
    ['2027-03-21', '1 day to full moon'],
    ['2027-03-21', 'Full moon tomorrow, 10:44'],
    ['2027-03-22', 'In Libra, 10:44'],
    ['2027-02-05', 'New moon tomorrow, 15:56'],
    ['2027-02-06', 'In Aquarius, 15:56 · Solar eclipse'],
    ['2027-02-20', /^In Virgo, 23:2\d · Lunar eclipse$/],
])('on %s in London reads “%s”', async (date, line) => {
    await openOn(date);

    expect(screen.getByText(line)).toBeOnTheScreen();
});

it.each([/full moon/i, /10:44/, /Libra/])('says %s once on a full moon’s day', async (fact) => {
    await openOn('2027-03-22');

    expect(screen.getAllByText(fact)).toHaveLength(1);
});

it('tells a screen reader which moon a tap on the moon opens', async () => {
    await openOn('2027-03-18');

    expect(screen.getByRole('button', { name: /80%/ })).toHaveProp(
        'accessibilityHint',
        'Opens the new moon of Monday 8 March',
    );
});

describe('the moon’s picture', () => {
    const UPSIDE_DOWN = { transform: [{ rotate: '180deg' }] };
    const picture = () => screen.getAllByTestId('moon', { includeHiddenElements: true })[0];

    it('is upright in London', async () => {
        await openOn('2027-03-12');

        expect(picture()).not.toHaveStyle(UPSIDE_DOWN);
    });

    it('is the other way up in Sydney', async () => {
        await openOn('2027-03-12', { zone: 'Australia/Sydney' });

        expect(picture()).toHaveStyle(UPSIDE_DOWN);
    });
});

describe('the thought', () => {
    it('is shared as text with the date of its sheet', async () => {
        const phone = await openOn('2027-03-18');
        await tap('Next day');

        await tap(/Share this thought/);

        expect(phone.files.shareText).toHaveBeenCalledWith(
            `${THOUGHTS['03-19']}\n\n19 March 2027 · Phaseleaf`,
        );
    });

    it('says so when the share sheet does not open', async () => {
        allowLogged(/could not be shared/);
        const phone = await openOn('2027-03-18');
        phone.files.shareText.mockRejectedValue(new Error('No activity'));

        await tap(/Share this thought/);

        expect(screen.getByText(/could not be shared/)).toBeOnTheScreen();
    });
});
