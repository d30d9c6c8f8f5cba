import { expect } from '@playwright/test';
import { test } from '../fixtures';

test('five to-dos take one tap', async ({ page, user }) => {
    await page.goto('/');
    await user.signIn('free@phaseleaf.test');

    await user.tap('Add a to-do', 'textbox');
    await page.keyboard.type('Milk\nEggs\nStamps\nBread\nApples\n', { delay: 20 });

    await expect(page.getByRole('checkbox')).toHaveCount(5);
});
