import { act, screen } from '@testing-library/react-native';
import { allowLogged } from '../support/errorLog';
import { enterBirth, signIn, signOut } from '../support/flows';
import { openApp } from '../support/phone';
import { aBirth } from '../support/records';
import { openTab, settle, tap, type } from '../support/user';

const ME = 'free@phaseleaf.test';
const BEN = 'ben@example.com';

let phone;

const shownScore = () => screen.getByLabelText(/^Match \d+ out of 100$/).props.children;

async function invite(email: string) {
    await type('Friend’s e-mail', email);
    await tap('Invite');
}

async function benSignsUpElsewhere() {
    await invite(BEN);
    const ben = await phone.network.elsewhereAs(BEN);
    await ben.savePushToken('bens-phone');
    await ben.saveProfile(aBirth({ birthDate: '1988-02-29' }));
    act(() => phone.push.deliver());
    await settle();
    return ben;
}

async function benStartsSignUpHere() {
    await invite(BEN);
    await signOut();
    await signIn(phone, BEN);
    await enterBirth('Oslo', 'Norway', '1962-07-21', '17:45');
}

beforeEach(async () => {
    phone = await openApp({ url: '/friends' });
});

it('shows an invite as pending', async () => {
    await invite(BEN);

    expect(screen.getByText('Pending')).toBeOnTheScreen();
});

describe('once the invited friend signs up', () => {
    beforeEach(async () => {
        await benStartsSignUpHere();
        await tap('Continue');
        await openTab('Friends');
    });

    it('they see the joined status', () => {
        expect(screen.getByText('Joined')).toBeOnTheScreen();
    });

    it('the inviter sees it too, with the same score', async () => {
        const bensScore = shownScore();

        await signOut();
        await signIn(phone, ME);
        await openTab('Friends');

        expect(screen.getByText('Joined')).toBeOnTheScreen();
        expect(shownScore()).toBe(bensScore);
    });
});

it('lets a new user untick who invited them', async () => {
    await benStartsSignUpHere();

    await tap(ME, 'switch');
    await tap('Continue');
    await openTab('Friends');

    expect(screen.getByText('Invited you')).toBeOnTheScreen();
});

it('shows the refusal of one’s own address', async () => {
    await invite(ME.toUpperCase());

    expect(screen.getByRole('alert')).toHaveTextContent(/own/);
});

it('joins a request that is accepted', async () => {
    await (await phone.network.elsewhereAs('yearly@phaseleaf.test')).invite(ME);
    await openTab('Today');
    await openTab('Friends');

    await tap('Accept');

    expect(screen.getByText('Joined')).toBeOnTheScreen();
});

it('pushes the news of a join to both phones', async () => {
    await benSignsUpElsewhere();

    const tokens = phone.backend.pushes.map(({ token }) => token);
    expect(tokens.sort()).toEqual(['bens-phone', await phone.push.register()]);
});

it('works when push registration fails', async () => {
    jest.spyOn(phone.push, 'register').mockRejectedValue(new Error('No Firebase'));
    allowLogged(/No Firebase/);

    await phone.restart('/friends');

    expect(screen.getByText('Friends you invite will appear here.')).toBeOnTheScreen();
});

it('opens a match with its three sub-scores and text', async () => {
    const [{ match }] = await (await benSignsUpElsewhere()).friends();

    await tap(/Joined/);

    const values = screen.getAllByRole('progressbar').map((bar) => bar.props['aria-valuenow']);
    expect(values).toEqual(Object.values(match.subScores));
    expect(screen.getByText(match.text)).toBeOnTheScreen();
});

it('removes a match for both', async () => {
    const ben = await benSignsUpElsewhere();
    await tap(/Joined/);

    await tap('Remove friend');

    expect(screen.getByText('Friends you invite will appear here.')).toBeOnTheScreen();
    expect(await ben.friends()).toEqual([]);
});

it('says so when offline', async () => {
    phone.network.goOffline();

    await phone.restart('/friends');

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
});
