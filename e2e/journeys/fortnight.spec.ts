import { expect } from '@playwright/test';
import { test } from '../fixtures';

const LINE = 'Swim twice a week, however slowly.';
const REFLECTION = 'I miss the water. The pool is ten minutes away.';

test('a new moon’s line is carried through the fortnight to the full moon', async ({
    page,
    user,
}) => {
    const cardWithLine = page.getByRole('button', { name: LINE });

    async function openOn(date: string) {
        await page.clock.setSystemTime(`${date}T20:00:00Z`);
        await page.goto('/');
    }

    await test.step('write it at the new moon', async () => {
        await openOn('2027-03-08');
        await user.signIn('free@phaseleaf.test');
        await user.tap(/Read and reflect/);
        await user.type('Your reflection', REFLECTION);
        await user.type('A line to carry', LINE);
        await user.tap('Back');
        await expect(cardWithLine).toContainText('Answered');
    });

    await test.step('meet it a week later', async () => {
        await openOn('2027-03-15');
        await expect(cardWithLine).toContainText('Moon in Gemini');
    });

    await test.step('meet it on the eve', async () => {
        await openOn('2027-03-21');
        await expect(cardWithLine).toContainText('Full moon tomorrow, 10:44');
    });

    await test.step('unfold it at the full moon', async () => {
        await openOn('2027-03-22');
        await user.tap(/Read and reflect/);
        await user.tap(/Carried since the new moon/);
        await expect(cardWithLine).toContainText(REFLECTION);
        await expect(page.getByRole('listitem')).toHaveCount(2);
    });
});
