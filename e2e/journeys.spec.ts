import { expect } from '@playwright/test';
import { test } from './fixtures';

test.describe('the calendar', () => {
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

    test('an appointment survives a restart', async ({ page, user }) => {
        await user.addEntry('Dentist', '15:00');
        await user.find('button', /^15:00 Dentist/).waitFor();

        await page.reload();

        await expect(user.find('button', /^15:00 Dentist/)).toBeVisible();
    });

    test('an export brings the writing back after the account is deleted', async ({
        page,
        user,
    }) => {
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
        const [chooser] = await Promise.all([
            page.waitForEvent('filechooser'),
            user.tap(/^Import/),
        ]);
        await chooser.setFiles(await download.path());
        await user.tap('Back');

        await expect(user.find('button', 'Repot the basil')).toBeVisible();
    });
});

test.describe('the account', () => {
    test.beforeEach(({ page }) => page.goto('/'));

    test('a new user without a birth time takes the test and unlocks it', async ({
        page,
        user,
    }) => {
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

    test('a subscriber’s spoken question ends as an entry', async ({ user }) => {
        await user.signIn('monthly@phaseleaf.test');
        await user.tap('Ask', 'tab');
        await user.tap('Speak your question');
        await user.tap('Add to calendar');
        await user.tap(/Open that day/);

        await expect(user.find('button', 'All day Haircut')).toBeVisible();
    });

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
});
