// `npm run screenshots` pictures every screen in screenshots/, and the README's in docs/screens/.
import { mock } from 'node:test';
import { test as base } from '../fixtures';

const IN_README = ['today-carried', 'tearing', 'moon', 'journal-search'];

export type ShootOptions = { insets: { top: number; bottom: number }; now: string };

export const test = base.extend<ShootOptions & { shoot: (name: string) => Promise<void> }>({
    insets: [{ top: 0, bottom: 0 }, { option: true }],
    now: ['2027-03-18T09:00:00Z', { option: true }],

    // The server runs in this process, and has to agree with the phone about the date.
    async page({ page, now }, runTest) {
        mock.timers.enable({ apis: ['Date'], now: new Date(now) });
        await page.clock.setSystemTime(now);
        await runTest(page);
        mock.timers.reset();
    },

    async shoot({ page, insets, viewport }, runTest) {
        const browser = await page.context().newCDPSession(page);
        await browser.send('Emulation.setSafeAreaInsetsOverride', { insets });
        await page.goto('/');

        await runTest(async (name) => {
            await page.waitForTimeout(1000);
            await page.screenshot({ path: `screenshots/${viewport?.width}/${name}.png` });
            if (viewport?.width === 390 && IN_README.includes(name)) {
                await page.screenshot({ path: `docs/screens/${name}.jpg`, quality: 85 });
            }
        });
    },
});
