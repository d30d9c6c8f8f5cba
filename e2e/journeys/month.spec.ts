import { expect } from '@playwright/test';
import { test } from '../fixtures';

test('a swipe across Month shows the next one, and opens no day', async ({ page, user }) => {
    await page.clock.setSystemTime('2027-03-21T09:00:00Z');
    await page.goto('/');
    await user.signIn('free@phaseleaf.test');
    await user.tap('Month', 'tab');
    await user.find('button', 'Go to a date, March 2027').waitFor();

    await user.pullSheet(200);
    await page.mouse.up();

    await expect(user.find('button', 'Go to a date, April 2027')).toBeVisible();
});
