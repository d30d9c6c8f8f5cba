import { expect } from '@playwright/test';
import { test } from '../fixtures';

test.beforeEach(({ page }) => page.goto('/'));

test('a subscriber’s spoken question ends as an entry', async ({ user }) => {
    await user.signIn('monthly@phaseleaf.test');
    await user.tap('Ask', 'tab');
    await user.tap('Speak your question');
    await user.tap('Add to calendar');
    await user.tap(/Open that day/);

    await expect(user.find('button', /^All day Haircut/)).toBeVisible();
});
