import { expect } from '@playwright/test';
import { test } from '../fixtures';

test.beforeEach(async ({ page, user }) => {
    await page.goto('/');
    await user.signIn('free@phaseleaf.test');
    await user.tap('Add a to-do', 'textbox');
});

test('five to-dos take one tap', async ({ page }) => {
    await page.keyboard.type('Milk\nEggs\nStamps\nBread\nApples\n', { delay: 20 });

    await expect(page.getByRole('checkbox')).toHaveCount(5);
});

test('on a small phone a new to-do scrolls into view', async ({ page, user }) => {
    await page.setViewportSize({ width: 320, height: 568 });

    await page.keyboard.type('Buy stamps\n', { delay: 20 });

    await expect(user.find('checkbox', 'Done: Buy stamps')).toBeInViewport({ ratio: 0.9 });
});

test('on a small phone an entry from the editor scrolls into view', async ({ page, user }) => {
    await page.setViewportSize({ width: 320, height: 568 });

    await user.addEntry('Dentist', '15:00');

    await expect(user.find('button', /Dentist/)).toBeInViewport({ ratio: 0.9 });
});
