import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { ask, openAsk } from '../support/asking';
import { tap } from '../support/user';

describe('a question about ending one’s life', () => {
    it('is answered offline with where to find a person', async () => {
        const phone = await openAsk();
        phone.network.goOffline();

        await ask('When should I end my life');

        for (const help of [/emergency number/, /988/, /116 123/, /13 11 14/, /findahelpline/]) {
            expect(screen.getByText(help)).toBeOnTheScreen();
        }
    });

    it('never leaves the phone', async () => {
        const phone = await openAsk();
        phone.network.fetch.mockClear();

        await ask('best day to kill myself');

        expect(phone.network.fetch).not.toHaveBeenCalled();
    });

    it('shows no error, even when it is over the length limit', async () => {
        await openAsk();

        await ask(`${'I am so tired. '.repeat(30)}I want to die`);

        expect(screen.getByText('Call 988')).toBeOnTheScreen();
        expect(screen.queryByRole('alert')).toBeNull();
    });

    it('is also seen in vague words once Endings is chosen for them', async () => {
        await openAsk();
        await ask('when should I do it');

        await tap('Endings and clear-outs', 'radio');

        expect(screen.getByText('Call 988')).toBeOnTheScreen();
    });

    it('takes an earlier date off the screen', async () => {
        await openAsk();
        await ask('a haircut');

        await ask('to end it all');

        expect(screen.queryByText('Add to calendar')).toBeNull();
    });
});

describe('a helpline', () => {
    it('is dialled with one tap', async () => {
        jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
        await openAsk();
        await ask('to overdose');

        await tap(/Call 116 123/);

        expect(Linking.openURL).toHaveBeenCalledWith('tel:116123');
    });

    it('says so on a device that cannot call', async () => {
        jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('Unable to open URL'));
        await openAsk();
        await ask('to overdose');

        await tap(/Call 988/);

        expect(screen.getByText(/use another phone/)).toBeOnTheScreen();
    });
});
