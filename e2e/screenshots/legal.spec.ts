import { test } from './shoot';

test('Terms', async ({ user, shoot }) => {
    await user.find('button', 'Privacy').scrollIntoViewIfNeeded();
    await shoot('sign-in-links');
    await user.tap('Terms');
    await shoot('terms');
    await user.tap('Back');
    await user.signIn('free@phaseleaf.test');
    await user.tap('Ask', 'tab');
    await user.find('button', 'Privacy').scrollIntoViewIfNeeded();
    await shoot('paywall-links');
});
