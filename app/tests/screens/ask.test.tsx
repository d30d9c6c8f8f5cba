import { fireEvent, screen } from '@testing-library/react-native';
import { systemCalendar } from '../support/fakeExpoCalendar';
import { createPhone, openApp } from '../support/phone';
import { openTab, settle, sheetFor, tap, type, wait } from '../support/user';

const subscriber = { signedInAs: 'monthly@phaseleaf.test' };
const microphone = () => screen.queryByRole('button', { name: 'Speak your question' });
const openAsk = () => openApp({ ...subscriber, url: '/ask' });

async function ask(text: string) {
    await type('What are you planning?', text);
    await tap('Find the day');
}

describe('Ask', () => {
    it('turns a spoken “best day for a haircut” into a date with reasons and then an entry', async () => {
        await openAsk();

        await tap('Speak your question');
        await wait(1500);
        await settle();
        expect(screen.getByDisplayValue('best day for a haircut')).toBeOnTheScreen();
        expect(screen.getAllByRole('listitem').length).toBeGreaterThan(0);
        const day = screen.getByRole('heading', { name: /day \d+ \w+$/ }).props.children;
        await tap('Add to calendar');
        await tap(/Open that day/);

        expect(sheetFor(day)).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: /Haircut/ })).toHaveTextContent(/^All day/);
    });

    it('adds the day to the phone’s calendar once on a double tap', async () => {
        await openAsk();
        await ask('a trip');

        const add = screen.getByRole('button', { name: 'Add to calendar' });
        fireEvent.press(add);
        fireEvent.press(add);
        await settle();

        expect(systemCalendar.events()).toHaveLength(1);
    });

    it('names the span that the chosen chip searched', async () => {
        await openAsk();

        await tap('7 days', 'radio');
        await ask('a trip');

        expect(screen.getByText('Searched Thu 18 Mar to Wed 24 Mar.')).toBeOnTheScreen();
    });

    it.each([
        ['nothing', '  ', /Say what you are planning/],
        ['too much', 'x'.repeat(301), /300 characters/],
        ['a medical plan', 'knee surgery', /medical|doctor|treatment/i],
    ])('answers %s with a message', async (_what, text, message) => {
        await openAsk();

        await ask(text);

        expect(screen.getByRole('alert')).toHaveTextContent(message);
    });

    it('says so when offline, and asks again on Retry', async () => {
        const phone = await openAsk();
        phone.network.goOffline();
        await ask('a trip');
        expect(screen.getByText('You’re offline')).toBeOnTheScreen();

        phone.network.goOnline();
        await tap('Retry');

        expect(screen.getByRole('button', { name: 'Add to calendar' })).toBeOnTheScreen();
    });

    it('has no microphone where speech is unavailable', async () => {
        const phone = await createPhone(subscriber);
        jest.spyOn(phone.transcriber, 'isAvailable').mockResolvedValue(false);

        await phone.launch('/ask');

        expect(microphone()).toBeNull();
    });

    it('hides the microphone once it is refused', async () => {
        const phone = await openAsk();
        jest.spyOn(phone.transcriber, 'start').mockResolvedValue(false);

        await tap('Speak your question');

        expect(microphone()).toBeNull();
    });
});

describe('Readings', () => {
    it.each(['Week', 'Career', 'Love', 'Year'])(
        'shows the %s reading with the date it was generated',
        async (kind) => {
            const phone = await openAsk();
            const server = await phone.network.elsewhereAs(subscriber.signedInAs);
            const { text } = await server.reading(kind.toLowerCase(), 'Europe/London');
            await tap('Readings');

            await tap(kind, 'radio');

            expect(screen.getByText(text.split('\n\n')[0])).toBeOnTheScreen();

            expect(screen.getByText('Generated on 18 March 2027')).toBeOnTheScreen();
        },
    );

    it('shows a free user the paywall', async () => {
        await openApp({ url: '/readings' });

        expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
    });

    it('shows the offline message in airplane mode, while Today still works', async () => {
        const phone = await openAsk();
        phone.network.goOffline();

        await tap('Readings');
        expect(screen.getByText('You’re offline')).toBeOnTheScreen();
        await tap('Back');
        await openTab('Today');

        expect(screen.getByText('4 days to full moon')).toBeOnTheScreen();
    });
});
