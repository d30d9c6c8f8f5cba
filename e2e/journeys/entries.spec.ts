import { expect } from '@playwright/test';
import { test } from '../fixtures';

test.beforeEach(async ({ page, user }) => {
    await page.clock.setSystemTime('2027-03-21T09:00:00Z');
    await page.goto('/');
    await user.signIn('free@phaseleaf.test');
    await user.find('heading', 'Sunday 21 March').waitFor();
});

test('an appointment survives a restart', async ({ page, user }) => {
    await user.addEntry('Dentist', '15:00');
    await user.find('button', /^15:00 Dentist/).waitFor();

    await page.reload();

    await expect(user.find('button', /^15:00 Dentist/)).toBeVisible();
});
