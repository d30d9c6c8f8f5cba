import { skyAt } from '@phaseleaf/astro';
import { screen } from '@testing-library/react-native';
import { aspectTitle } from '@/services/sky/skyLines';
import { openApp } from '../support/phone';
import { openTab, textsMatching, wait } from '../support/user';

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

it('ends with the aspects, tightest first', async () => {
    const now = '2027-03-18T09:00:00Z';
    const expected = skyAt(new Date(now)).aspects.map(aspectTitle);

    await openSkyOffline(now);

    const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
    expect(headings.slice(-expected.length)).toEqual(expected);
});
