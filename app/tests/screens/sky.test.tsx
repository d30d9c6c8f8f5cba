import { skyAt } from '@phaseleaf/astro';
import { screen } from '@testing-library/react-native';
import { aspectTitle } from '@/services/sky/skyLines';
import { openApp } from '../support/phone';
import { openTab, tap, textsMatching, wait } from '../support/user';

async function openSkyOffline(now: string) {
    const phone = await openApp({ now });
    phone.network.goOffline();
    await openTab('Sky');
    await wait(100);
}

it('opens before the planets are worked out', async () => {
    await openApp();

    await openTab('Sky');

    expect(screen.getByText('The sky right now')).toBeOnTheScreen();
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it('shows the moon’s sign at this moment, not at noon', async () => {
    await openSkyOffline('2027-03-18T02:00:00Z');

    expect(screen.getByText('Moon in Cancer')).toBeOnTheScreen();
});

it('has a card for each retrograde planet', async () => {
    await openSkyOffline('2027-03-18T09:00:00Z');

    const titles = textsMatching(/^\w+ is retrograde$/);
    expect(titles).toEqual(['Mars is retrograde', 'Jupiter is retrograde']);
});

it('says when no planet is retrograde', async () => {
    await openSkyOffline('2027-04-25T09:00:00Z');

    expect(screen.getByText('No planets retrograde today')).toBeOnTheScreen();
});

it.each([
    ['2027-05-08T05:00:00Z', 'Pluto turns retrograde today'],
    ['2027-04-13T20:00:00Z', 'Jupiter’s retrograde ends today'],
])('at %s says “%s”, and not that none is retrograde today', async (now, title) => {
    await openSkyOffline(now);

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.queryByText('No planets retrograde today')).toBeNull();
});

it.each([
    ['2027-03-18', /New moon of 8 Mar/, 'New moon in Pisces'],
    ['2027-03-21', /Full moon tomorrow, 10:44/, 'Full moon in Libra'],
    ['2027-03-22', /Full moon today, 10:44/, 'Full moon in Libra'],
])('on %s opens the moon that it names', async (date, name, label) => {
    await openSkyOffline(`${date}T09:00:00Z`);

    await tap(name);

    expect(screen.getByText(label)).toBeOnTheScreen();
});

describe.each([
    {
        now: '2027-01-11T06:30:00Z',
        sheet: /^Moon in Aquarius until 11:35, then Pisces/,
        sky: /Moon in Aquarius.*Until 11:35, then Pisces/,
    },
    {
        now: '2027-01-11T12:30:00Z',
        sheet: /^Moon in Pisces from 11:35/,
        sky: /Moon in Pisces.*From 11:35, after Aquarius/,
    },
    {
        now: '2027-03-24T21:00:00Z',
        sheet: /^Moon in Libra .* until \d\d:\d\d, then Scorpio$/,
        sky: /Moon in Scorpio.*From \d\d:\d\d, after Libra/,
    },
])('a change of sign, seen from Berlin at $now', ({ now, sheet, sky }) => {
    it('is told on the sheet', async () => {
        await openApp({ now, zone: 'Europe/Berlin' });

        expect(screen.getByText(sheet)).toBeOnTheScreen();
    });

    it('is told alike on Sky', async () => {
        await openApp({ now, zone: 'Europe/Berlin', url: '/sky' });

        expect(screen.getByRole('button', { name: /^Moon in/ })).toHaveTextContent(sky);
    });
});

it('ends with the aspects, tightest first', async () => {
    const now = '2027-03-18T09:00:00Z';
    const expected = skyAt(new Date(now)).aspects.map(aspectTitle);

    await openSkyOffline(now);

    const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
    expect(headings.slice(-expected.length)).toEqual(expected);
});
