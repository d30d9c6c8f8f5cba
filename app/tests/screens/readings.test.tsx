import { screen } from '@testing-library/react-native';
import { colors } from '@/theme';
import { openAsk, SUBSCRIBER } from '../support/asking';
import { openApp } from '../support/phone';
import { openTab, tap, textsMatching } from '../support/user';

async function openReading(kind: string) {
    const phone = await openAsk();
    await tap('Readings');
    await tap(kind, 'radio');
    const server = await phone.network.elsewhereAs(SUBSCRIBER);
    return server.reading(kind.toLowerCase(), 'Europe/London');
}

it.each(['Week', 'Career', 'Love', 'Year'])(
    'shows the %s reading with the date it was generated',
    async (kind) => {
        const { overview } = await openReading(kind);

        expect(screen.getByText(overview.split('\n\n')[0])).toBeOnTheScreen();
        expect(screen.getByText('Generated on 18 March 2027')).toBeOnTheScreen();
    },
);

it('dates each row of a week, and marks today', async () => {
    await openReading('Week');

    expect(textsMatching(/^(Today · )?\w{3} \d+ Mar$/)).toEqual([
        'Mon 15 Mar',
        'Tue 16 Mar',
        'Wed 17 Mar',
        'Today · Thu 18 Mar',
        'Fri 19 Mar',
        'Sat 20 Mar',
        'Sun 21 Mar',
    ]);
});

it('sets back the days that are past', async () => {
    const { days } = await openReading('Career');
    const textOn = (date: string) => screen.getByText(days.find((day) => day.date === date).text);

    expect(textOn('2027-03-17')).toHaveStyle({ color: colors.muted });
    expect(textOn('2027-03-18')).toHaveStyle({ color: colors.text });
});

it('shows a free user the paywall', async () => {
    await openApp({ url: '/readings' });

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
});

describe('in airplane mode', () => {
    beforeEach(async () => {
        const phone = await openAsk();
        phone.network.goOffline();
        await tap('Readings');
    });

    it('shows the offline message', () => {
        expect(screen.getByText('You’re offline')).toBeOnTheScreen();
    });

    it('leaves Today working', async () => {
        await tap('Back');
        await openTab('Today');

        expect(screen.getByText('4 days to full moon')).toBeOnTheScreen();
    });
});
