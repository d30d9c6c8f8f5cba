import { test } from './shoot';

test('the sheet', async ({ page, user, shoot }) => {
    await user.signIn('free@phaseleaf.test');
    await user.tap('Add a to-do', 'textbox');
    await shoot('today-empty');
    await user.addEntry('Team stand-up', '09:30');
    await user.addEntry('Dentist', '15:00');
    await user.addEntry('Repot the basil');
    await shoot('today');

    await user.pullSheet(150);
    await shoot('tearing');
    await page.mouse.up();
    await user.tap('Back to today');

    await user.tap('Add a to-do', 'textbox');
    await page.keyboard.type('Put the bins out\nCall Nadia\nRenew passport\nBuy stamps', {
        delay: 20,
    });
    await shoot('today-scrolled');
    await page.mouse.move(160, 300);
    await page.mouse.wheel(0, -2000);
    await shoot('today-more');
    await user.tap('Next day');
    await shoot('line-for-another-day');
    await user.type('Add a to-do', 'Buy stamps and '.repeat(9));
    await shoot('line-too-long');
});
