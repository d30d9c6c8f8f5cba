import { test } from './shoot';

test('the sheet', async ({ page, user, shoot }) => {
    await user.signIn('free@phaseleaf.test');
    await shoot('today-empty');
    await user.addEntry('Team stand-up', '09:30');
    await user.addEntry('Dentist', '15:00');
    await user.addEntry('Repot the basil');
    await shoot('today');
    await user.pullSheet(150);
    await shoot('tearing');
    await page.mouse.up();
});
