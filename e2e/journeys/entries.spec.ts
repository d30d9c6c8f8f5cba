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

test('a missed daily to-do is not left over, since today has its own', async ({ page, user }) => {
    await user.startEntry('Stretch');
    await user.choose('Repeat', 'Every day');
    await user.tap('Save');
    await user.addEntry('Renew passport');
    await user.find('button', 'Renew passport').waitFor();

    await page.clock.setSystemTime('2027-03-26T09:00:00Z');
    await page.reload();
    await user.tap('1 left from earlier days');
    await user.tap('Move it to today');

    await expect(page.getByRole('checkbox')).toHaveCount(2);
});
