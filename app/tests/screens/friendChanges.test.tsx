import { fireEvent, screen } from '@testing-library/react-native';
import { openApp } from '../support/phone';
import { openTab, settle, tap, type } from '../support/user';

const ME = 'free@phaseleaf.test';
const BEN = 'yearly@phaseleaf.test';
const CAI = 'monthly@phaseleaf.test';

let phone;
let myOtherPhone;
let ben;

beforeEach(async () => {
    phone = await openApp({ url: '/friends' });
    myOtherPhone = await phone.network.elsewhereAs(ME);
    ben = await phone.network.elsewhereAs(BEN);
});

async function invite(email: string) {
    await type('Friend’s e-mail', email);
    await tap('Invite');
}

const withdraw = (email: string) => tap(`Withdraw the invite to ${email}`);

async function reopenFriends() {
    await openTab('Sky');
    await openTab('Friends');
}

async function acceptOn(api) {
    const [request] = await api.friends();
    await api.acceptFriend(request.id);
}

async function removeOn(api) {
    const [friend] = await api.friends();
    await api.removeFriend(friend);
}

describe('withdrawing an invite', () => {
    beforeEach(() => invite(BEN));

    it('takes the request from the invitee', async () => {
        await withdraw(BEN);

        expect(await ben.friends()).toEqual([]);
    });

    it('does nothing if the question is cancelled', async () => {
        phone.confirm.mockResolvedValue(false);

        await withdraw(BEN);

        expect(screen.getByText('Pending')).toBeOnTheScreen();
    });

    it('shows Joined, with no message, if the invitee has just joined', async () => {
        await acceptOn(ben);

        await withdraw(BEN);

        expect(screen.getByText('Joined')).toBeOnTheScreen();
        expect(screen.queryByRole('alert')).toBeNull();
    });

    it('asks once and withdraws one after a double tap', async () => {
        await invite(CAI);
        const answers = [];
        phone.confirm.mockImplementation(() => new Promise((answer) => answers.push(answer)));
        const tapTopX = () => fireEvent.press(screen.getAllByLabelText(/^Withdraw/)[0]);

        tapTopX();
        await settle();
        tapTopX();
        answers.forEach((answer) => answer(true));
        await settle();

        expect(phone.confirm.mock.calls).toMatchObject([
            [{ message: expect.stringContaining(BEN) }],
        ]);
        expect(await myOtherPhone.friends()).toMatchObject([{ email: CAI }]);
    });
});

describe('a request', () => {
    beforeEach(async () => {
        await ben.invite(ME);
        await reopenFriends();
    });

    it('stays away once declined, though the inviter asks again', async () => {
        await tap('Decline');

        await removeOn(ben);
        await ben.invite(ME);
        await reopenFriends();

        expect(screen.getByText('Friends you invite will appear here.')).toBeOnTheScreen();
    });

    it('goes, with no message, when it is accepted after being withdrawn', async () => {
        await removeOn(ben);

        await tap('Accept');

        expect(screen.getByText('Friends you invite will appear here.')).toBeOnTheScreen();
        expect(screen.queryByRole('alert')).toBeNull();
    });

    it('shows Joined when it is declined after my other phone accepted it', async () => {
        await acceptOn(myOtherPhone);

        await tap('Decline');

        expect(screen.getByText('Joined')).toBeOnTheScreen();
    });
});

describe('an invite’s mail', () => {
    it('is not mentioned when it was sent', async () => {
        await invite(BEN);

        expect(screen.queryByText(/We sent no/)).toBeNull();
    });

    it('is said not to go twice, in a notice and on the row', async () => {
        await invite(BEN);
        await withdraw(BEN);

        await invite(BEN);

        expect(screen.getAllByText(/We sent no new e-mail/)).toHaveLength(2);
    });

    it('is still said not to have gone after a restart, if the address had three that day', async () => {
        for (const tag of ['a', 'b', 'c']) await ben.invite(`dov+${tag}@example.com`);
        await invite('dov@example.com');

        await phone.restart('/friends');

        expect(screen.getByText(/We sent no e-mail, so tell them yourself/)).toBeOnTheScreen();
    });
});

describe('an invite whose reply is lost', () => {
    function loseNextReply(afterwards = () => {}) {
        const reach = phone.network.fetch.getMockImplementation();
        phone.network.fetch.mockImplementationOnce(async (...request) => {
            await reach(...request);
            afterwards();
            throw new TypeError('Network request failed');
        });
    }

    it('shows as Pending, with no message, if the list can be loaded', async () => {
        loseNextReply();

        await invite(BEN);

        expect(screen.getByText('Pending')).toBeOnTheScreen();
        expect(screen.queryByRole('alert')).toBeNull();
    });

    it('counts as sent when it is tried again', async () => {
        loseNextReply(phone.network.goOffline);
        await invite(BEN);
        phone.network.goOnline();

        await tap('Invite');

        expect(screen.getByText('Pending')).toBeOnTheScreen();
        expect(screen.queryByRole('alert')).toBeNull();
        expect(screen.getByLabelText('Friend’s e-mail')).toHaveDisplayValue('');
    });
});

describe('the refusal of a duplicate', () => {
    beforeEach(async () => {
        await invite(BEN);
        await invite('dov@example.com');
        await withdraw('dov@example.com');
        await invite(BEN);
    });

    it('is shown', () => {
        expect(screen.getByRole('alert')).toHaveTextContent(/already invited/);
    });

    it('goes when that invite is withdrawn', async () => {
        await withdraw(BEN);

        expect(screen.queryByRole('alert')).toBeNull();
    });

    it('goes when another address is typed', async () => {
        await type('Friend’s e-mail', CAI);

        expect(screen.queryByRole('alert')).toBeNull();
    });
});
