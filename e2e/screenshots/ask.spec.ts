import { test } from './shoot';

test('Ask and Readings', async ({ user, shoot }) => {
    await user.signIn('yearly@phaseleaf.test');
    await user.tap('Ask', 'tab');
    await user.type('What are you planning?', 'A haircut');
    await user.tap('Find the day');
    await shoot('ask');
    await user.tap('Readings');
    await shoot('readings');
    await user.goOffline();
    await user.tap('Year', 'radio');
    await shoot('offline');
});
