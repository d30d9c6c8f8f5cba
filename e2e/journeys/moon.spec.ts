import { expect } from '@playwright/test';
import { test } from '../fixtures';

test.beforeEach(async ({ page, user }) => {
    await page.clock.setSystemTime('2027-03-21T09:00:00Z');
    await page.goto('/');
    await user.signIn('free@phaseleaf.test');
    await user.find('heading', 'Sunday 21 March').waitFor();
});

test('tearing off a day leads to the full moon’s two questions', async ({ page, user }) => {
    await user.pullSheet(200);
    await page.mouse.up();
    await user.tap(/Read and reflect/);

    await expect(page.getByRole('listitem')).toHaveCount(2);
});
