import { test } from './shoot';

for (const plan of ['monthly', 'yearly']) {
    test(`Plans for a ${plan} subscriber`, async ({ user, shoot }) => {
        await user.signIn(`${plan}@phaseleaf.test`);
        await user.tap('Settings');
        await user.tap(/^Plan/);
        await user.find('button', 'Restore purchases').scrollIntoViewIfNeeded();
        await shoot(`plans-${plan}`);
    });
}

test('a result beside a known time', async ({ user, shoot }) => {
    await user.signIn('yearly@phaseleaf.test');
    await user.tap('Settings');
    await user.tap(/^Birth data/);
    await user.tap(/^Birth-time test/);
    await user.takeTestAs('Leo');
    await user.find('button', 'Use this time').scrollIntoViewIfNeeded();
    await shoot('result-known-time');
});

test('deleting an account that has no birth data', async ({ user, shoot }) => {
    await user.signIn('anastasia.papadopoulou@example.com');
    await user.tap('Account options');
    await user.find('button', /^Delete account/).scrollIntoViewIfNeeded();
    await shoot('account-options');
    await user.tap(/^Delete account/);
    await user.tap('Delete my account');
    await shoot('deleted');
});

test('asking for a code offline', async ({ user, shoot }) => {
    await user.type('Your e-mail', 'ana@example.com');
    await user.goOffline();
    await user.tap('Send me a code');
    await user.find('button', 'I have the code').scrollIntoViewIfNeeded();
    await shoot('sign-in-offline');
});

test('deleting offline', async ({ user, shoot }) => {
    await user.signIn('free@phaseleaf.test');
    await user.tap('Settings');
    await user.tap('Delete account');
    await user.goOffline();
    await user.tap('Delete my account');
    await user.find('button', 'Retry').scrollIntoViewIfNeeded();
    await shoot('delete-offline');
});
