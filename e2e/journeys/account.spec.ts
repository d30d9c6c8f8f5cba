import { expect } from '@playwright/test';
import { test } from '../fixtures';

test.beforeEach(({ page }) => page.goto('/'));

test('a new user without a birth time takes the test and unlocks it', async ({ page, user }) => {
    await user.signIn('ana@example.com');
    await user.enterBirth('Berlin', '1990-07-15');
    await user.tap('Continue');
    await user.tap('Take the test');
    await user.takeTestAs('Leo');
    await user.tap('Unlock');
    await user.tap('Buy the birth time');
    await user.tap('Use this time');
    await page.getByText('Your chart uses this time').waitFor();
    await user.tap('Done');
    await user.tap('Settings');

    await expect(user.find('button', /^Birth data/)).toContainText('07:15');
});
