import { test } from './shoot';

test('the editor', async ({ user, shoot }) => {
    await user.signIn('free@phaseleaf.test');
    await user.startEntry('Dentist', '15:00');
    await shoot('editor');
});
