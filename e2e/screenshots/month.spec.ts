import { test } from './shoot';

test('Month', async ({ user, shoot }) => {
    await user.signIn('free@phaseleaf.test');
    await user.addEntry('Dentist', '15:00');
    await user.tap('Month', 'tab');
    await shoot('month');
});
