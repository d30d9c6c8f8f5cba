import { test } from './shoot';

test('Settings', async ({ user, shoot }) => {
    await user.signIn('yearly@phaseleaf.test');
    await user.tap('Settings');
    await shoot('settings');
    for (const screen of ['Birth data', 'Privacy', 'Credits', 'Delete account']) {
        await user.tap(new RegExp(`^${screen}`));
        await shoot(screen.toLowerCase().replace(' ', '-'));
        await user.tap('Back');
    }
});
