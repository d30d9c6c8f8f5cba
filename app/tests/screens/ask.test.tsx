import { fireEvent, screen } from '@testing-library/react-native';
import { ask, openAsk, SUBSCRIBER } from '../support/asking';
import { systemCalendar } from '../support/fakeExpoCalendar';
import { createPhone } from '../support/phone';
import { settle, sheetFor, tap, type, wait } from '../support/user';

const microphone = () => screen.queryByRole('button', { name: 'Speak your question' });
const addButton = () => screen.queryByRole('button', { name: 'Add to calendar' });
const chip = (name: string) => screen.queryByRole('radio', { name });
const asksSent = (phone) => phone.network.fetch.mock.calls.filter(([url]) => url === '/ask');

async function speak() {
    await tap('Speak your question');
    await wait(1500);
    await settle();
}

describe('the microphone', () => {
    it('fills the field with what was said and asks it', async () => {
        await openAsk();

        await speak();

        expect(screen.getByDisplayValue('best day for a haircut')).toBeOnTheScreen();
        expect(addButton()).toBeOnTheScreen();
    });

    it('is not there where speech is unavailable', async () => {
        const phone = await createPhone({ signedInAs: SUBSCRIBER });
        jest.spyOn(phone.transcriber, 'isAvailable').mockResolvedValue(false);

        await phone.launch('/ask');

        expect(microphone()).toBeNull();
    });

    it('is hidden once it is refused', async () => {
        const phone = await openAsk();
        jest.spyOn(phone.transcriber, 'start').mockResolvedValue(false);

        await tap('Speak your question');

        expect(microphone()).toBeNull();
    });
});

describe('the kind of plan', () => {
    it('is asked for when the text is not recognised', async () => {
        await openAsk();

        await ask('asdfgh');

        expect(screen.getByText(/Which kind of plan.*do not time medical care/)).toBeOnTheScreen();
        expect(addButton()).toBeNull();
    });

    it('is shown with the answer', async () => {
        await openAsk();

        await ask('a hard talk');

        expect(chip('Important talks')).toBeChecked();
    });

    it.each(['asdfgh', 'a haircut'])('is set for “%s” with one tap', async (text) => {
        await openAsk();
        await ask(text);

        await tap('Money', 'radio');

        expect(chip('Money')).toBeChecked();
        expect(screen.getByText(/whether the sums add up/)).toBeOnTheScreen();
    });

    it('stays as chosen when the window changes', async () => {
        await openAsk();
        await ask('asdfgh');
        await tap('Money', 'radio');

        await tap('7 days', 'radio');

        expect(chip('Money')).toBeChecked();
    });

    it('does not carry over to another question', async () => {
        await openAsk();
        await ask('asdfgh');
        await tap('Money', 'radio');

        await ask('a trip');

        expect(chip('Travel')).toBeChecked();
    });
});

describe('an answer', () => {
    it('follows a change of window', async () => {
        await openAsk();
        await ask('a trip');

        await tap('7 days', 'radio');

        expect(screen.getByText('Searched 18 to 24 March.')).toBeOnTheScreen();
    });

    it('follows the last of two windows tapped in quick succession', async () => {
        await openAsk();
        await ask('a trip');

        fireEvent.press(chip('30 days'));
        await tap('7 days', 'radio');

        expect(screen.getByText('Searched 18 to 24 March.')).toBeOnTheScreen();
    });

    it('for a named time says what was searched, under no window chip', async () => {
        await openAsk();

        await ask('a Saturday in June for my housewarming');

        expect(screen.getByText('Searched Saturdays in June.')).toBeOnTheScreen();
        expect(chip('90 days')).toBeNull();
    });

    it('says when it could not date an event in the question', async () => {
        await openAsk();

        await ask('a haircut before Ana’s wedding');

        expect(screen.getByText(/do not know when “before Ana’s wedding” is/)).toBeOnTheScreen();
    });

    it('gives times on the phone’s 12-hour clock', async () => {
        await openAsk({ uses24Hours: false });

        await ask('a haircut this weekend');

        expect(screen.getByText(/^(From|Until) \d+:\d\d\s[ap]m/)).toBeOnTheScreen();
    });

    it('has reasons for each of its three days', async () => {
        await openAsk();

        await ask('a trip');

        expect(screen.getAllByText(/^The day falls/)).toHaveLength(3);
    });

    it('goes once the question is changed', async () => {
        await openAsk();
        await ask('a trip');

        await type('What are you planning?', 'a haircut');

        expect(addButton()).toBeNull();
    });

    it('is gone the next day, when its dates may be past', async () => {
        const phone = await openAsk();
        await ask('a haircut today');

        jest.setSystemTime(new Date('2027-03-19T09:00:00Z'));
        await phone.foreground();

        expect(addButton()).toBeNull();
    });

    it('is not asked for again by taps that change nothing', async () => {
        const phone = await openAsk();
        await ask('a trip');

        await tap('Find the day');
        await tap('90 days', 'radio');
        await tap('Travel', 'radio');

        expect(asksSent(phone)).toHaveLength(1);
    });

    it('is asked for once on a double tap', async () => {
        const phone = await openAsk();
        await type('What are you planning?', 'a trip');

        fireEvent.press(screen.getByRole('button', { name: 'Find the day' }));
        await tap('Find the day');

        expect(asksSent(phone)).toHaveLength(1);
    });
});

describe('adding a day', () => {
    it('puts the plan on that day’s sheet, without the question or its time words', async () => {
        await openAsk();
        await ask('Should I ask for a raise tomorrow?');

        await tap('Add to calendar');
        await tap(/Open that day/);

        expect(sheetFor(/Friday 19 March/)).toBeOnTheScreen();
        expect(screen.getByText('Ask for a raise')).toBeOnTheScreen();
    });

    it('works for an alternative', async () => {
        await openAsk();
        await ask('a haircut this weekend');

        await tap(/^Add (Sat 20|Sun 21) Mar$/);

        expect(systemCalendar.events()).toMatchObject([{ title: 'Haircut' }]);
        expect(addButton()).toBeOnTheScreen();
    });

    it('makes one entry on a double tap', async () => {
        await openAsk();
        await ask('a trip');

        fireEvent.press(addButton());
        await tap('Add to calendar');

        expect(systemCalendar.events()).toHaveLength(1);
    });

    it('is not offered again for the same answer, even after a restart', async () => {
        const phone = await openAsk();
        await ask('a trip');
        await tap('Add to calendar');
        await phone.restart('/ask');

        await ask('Best day for a trip?');

        expect(screen.getByText('Added. Open that day')).toBeOnTheScreen();
        expect(addButton()).toBeNull();
    });
});

describe('a question that gets no date', () => {
    it.each([
        ['knee surgery', /you and your doctor/],
        ['my dad’s funeral', /the one that suits you/],
        ['a haircut last week', /in the past/],
        ['a trip in 2029', /over a year away/],
    ])('has a calm reply for “%s”', async (text, reply) => {
        await openAsk();

        await ask(text);

        expect(screen.getByText(reply)).toBeOnTheScreen();
        expect(screen.queryByRole('alert')).toBeNull();
    });

    it.each([
        ['empty', '  ', /Say what you are planning/],
        ['too long', 'x'.repeat(301), /300 characters/],
    ])('has an error when it is %s', async (_what, text, message) => {
        await openAsk();

        await ask(text);

        expect(screen.getByRole('alert')).toHaveTextContent(message);
    });

    it('says so when offline', async () => {
        const phone = await openAsk();
        phone.network.goOffline();

        await ask('a trip');

        expect(screen.getByText('You’re offline')).toBeOnTheScreen();
    });

    it('is asked again on Retry', async () => {
        const phone = await openAsk();
        phone.network.goOffline();
        await ask('a trip');
        phone.network.goOnline();

        await tap('Retry');

        expect(addButton()).toBeOnTheScreen();
    });
});
