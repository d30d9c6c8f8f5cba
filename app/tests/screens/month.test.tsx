import { screen, within } from '@testing-library/react-native';
import { openApp } from '../support/phone';
import { addNote, openTab, pick, sheetFor, tap } from '../support/user';

const august = { now: '2027-08-10T09:00:00Z', url: '/month' };

const dayLabels = (name: RegExp) =>
    screen.getAllByLabelText(name).map((day) => day.props.accessibilityLabel);

it('gives August 2027 six rows with Monday first, the first holding only Sunday the 1st', async () => {
    await openApp(august);

    const weeks = screen.getAllByTestId('week');
    expect(weeks).toHaveLength(6);
    expect(within(weeks[0]).getByRole('button')).toHaveAccessibleName('Sunday 1 August');
});

it('starts the week as the phone does', async () => {
    await openApp({ ...august, firstWeekday: 0 });

    expect(within(screen.getAllByTestId('week')[0]).getAllByRole('button')).toHaveLength(7);
});

it.each([
    ['Europe/London', ['Monday 2 August, new moon', 'Tuesday 31 August, new moon']],
    ['Australia/Sydney', ['Monday 2 August, new moon']],
])('marks August’s new moons in %s', async (zone, days) => {
    await openApp({ ...august, zone });

    expect(dayLabels(/, new moon/)).toEqual(days);
});

it.each([
    [/New moon in Leo/, /Solar eclipse/],
    [/Full moon in Aquarius/, /Lunar eclipse/],
])('lists August’s %s as a %s', async (name, eclipse) => {
    await openApp(august);

    expect(screen.getByRole('button', { name })).toHaveTextContent(eclipse);
});

it('opens a tapped day in Today', async () => {
    await openApp({ url: '/month' });

    await tap('Friday 26 March');

    expect(sheetFor('Friday 26 March')).toBeOnTheScreen();
});

it('tells a screen reader a day’s moon and entries', async () => {
    await openApp({ url: '/month' });
    await tap('Monday 22 March, full moon');
    await addNote('One');
    await addNote('Two');

    await openTab('Month');

    expect(dayLabels(/22 March/)).toEqual(['Monday 22 March, full moon, 2 entries']);
});

it('opens a listed moon, whose phase dates lead on to Today', async () => {
    await openApp({ url: '/month' });

    await tap(/Full moon in Libra/);
    await tap(/^Last quarter,/);

    expect(sheetFor('Tuesday 30 March')).toBeOnTheScreen();
});

it('has a way back to this month', async () => {
    await openApp({ url: '/month' });
    await tap('Next month');
    await tap('Next month');

    await tap('This month');

    expect(screen.getByText('March 2027')).toBeOnTheScreen();
});

it('opens a day beyond the pad as a single sheet', async () => {
    await openApp({ url: '/month' });
    for (let month = 0; month < 13; month++) await tap('Previous month');

    await tap(/ 10 February 2026/);

    expect(sheetFor(/10 February 2026/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next day' })).toBeDisabled();
});

it('goes to the month of a date picked from its title', async () => {
    await openApp(august);

    await pick('Go to a date', '2019-01-17');

    expect(screen.getByText('January 2019')).toBeOnTheScreen();
});
