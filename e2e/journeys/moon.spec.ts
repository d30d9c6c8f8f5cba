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

test('the moon stays in one place from sheet to sheet', async ({ page, user }) => {
    // A first launch lifts the sheet's corner, which would move the moon with it.
    await page.reload();
    const moon = user.find('button', /\d%/).getByTestId('moon');
    const place = await moon.boundingBox();

    await user.tap('Next day');

    await expect(page.getByRole('heading', { name: 'Monday 22 March' })).toBeVisible();
    await expect.poll(() => moon.boundingBox()).toEqual(place);
});

for (const [day, phase, shaded] of [
    ['Monday 8 March', 'New moon', ['left', 'middle', 'right']],
    ['Saturday 13 March', 'Waxing crescent', ['left', 'middle']],
    ['Saturday 27 March', 'Waning gibbous', ['right']],
] as const) {
    test(`“${phase}” is shaded at [${shaded}]`, async ({ user }) => {
        await user.tap('Month', 'tab');
        await user.tap(new RegExp(`^${day}`));

        const shade = user.find('button', new RegExp(`^${phase} ·`)).locator('path');
        const places = await shade.evaluate((path: SVGPathElement) =>
            Object.entries({ left: 10, middle: 50, right: 90 })
                .filter(([, x]) => path.isPointInFill(new DOMPoint(x, 50)))
                .map(([name]) => name),
        );

        expect(places).toEqual(shaded);
    });
}
