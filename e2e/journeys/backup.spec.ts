import { expect } from '@playwright/test';
import { test } from '../fixtures';

test.beforeEach(async ({ page, user }) => {
    await page.clock.setSystemTime('2027-03-21T09:00:00Z');
    await page.goto('/');
    await user.signIn('free@phaseleaf.test');
    await user.find('heading', 'Sunday 21 March').waitFor();
});

test('an export brings the writing back after the account is deleted', async ({ page, user }) => {
    await user.addEntry('Repot the basil');
    await user.tap('Settings');
    await user.tap('Delete account');
    const [download] = await Promise.all([
        page.waitForEvent('download'),
        user.tap('Export my writing first'),
    ]);
    await user.tap('Delete my account');

    await user.signIn('monthly@phaseleaf.test');
    await user.tap('Settings');
    await user.importFile(await download.path());
    await user.tap('Back');

    await expect(user.find('button', 'Repot the basil')).toBeVisible();
});
