import { test } from './shoot';

test('Friends', async ({ user, shoot }) => {
    await user.signIn('free@phaseleaf.test');
    await user.tap('Friends', 'tab');
    await shoot('friends-empty');
    await user.type('Friend’s e-mail', 'yearly@phaseleaf.test');
    await user.tap('Invite');
    await shoot('friends-pending');
    await user.signOut();
    await user.signIn('yearly@phaseleaf.test');
    await user.tap('Friends', 'tab');
    await shoot('friends-request');
    await user.tap('Accept');
    await shoot('friends');
    await user.tap(/Joined/);
    await shoot('match');
});
