import { expect } from '@playwright/test';
import { test } from '../fixtures';

test.beforeEach(({ page }) => page.goto('/'));

test('an invited friend signs up and opens the match', async ({ page, user }) => {
    await user.signIn('free@phaseleaf.test');
    await user.tap('Friends', 'tab');
    await user.type('Friend’s e-mail', 'ben@example.com');
    await user.tap('Invite');
    await page.getByText('Pending').waitFor();
    await user.signOut();

    await user.signIn('ben@example.com');
    await user.enterBirth('Oslo', '1962-07-21', '17:45');
    await user.tap('Continue');
    await user.tap('Friends', 'tab');
    await user.tap(/Joined/);

    await expect(user.find('img', /^Match \d+ out of 100$/)).toBeVisible();
});
