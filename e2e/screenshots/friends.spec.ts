import { test } from './shoot';

test('Friends', async ({ page, user, shoot }) => {
    await user.signIn('free@phaseleaf.test');
    await user.tap('Friends', 'tab');
    await shoot('friends-empty');
    await user.type('Friend’s e-mail', 'yearly@phaseleaf.test');
    await user.tap('Invite');
    await shoot('friends-pending');
    await user.tap(/^Withdraw/);
    await page.getByText('Pending').waitFor({ state: 'detached' });
    await user.type('Friend’s e-mail', 'yearly@phaseleaf.test');
    await user.tap('Invite');
    await user.tap(/^We sent no new e-mail/);
    await page.getByText(/^We sent no new e-mail/).scrollIntoViewIfNeeded();
    await shoot('friends-not-mailed');
    await user.signOut();
    await user.signIn('yearly@phaseleaf.test');
    await user.tap('Friends', 'tab');
    await user.find('button', 'Decline').scrollIntoViewIfNeeded();
    await shoot('friends-request');
    await user.tap('Accept');
    await shoot('friends');
    await user.tap(/Joined/);
    await shoot('match');
});
