// `npm run screenshots` pictures every screen in screenshots/, and the README's in docs/screens/.
import { mock } from 'node:test';
import { test as base } from './fixtures';

const NOW = new Date('2027-03-18T09:00:00Z');
const IN_README = ['today', 'tearing', 'moon', 'month'];
const PHONES = [
    { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
    { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
];

for (const { viewport, insets } of PHONES) {
    const test = base.extend<{ shoot: (name: string) => Promise<void> }>({
        viewport,
        async shoot({ page }, runTest) {
            const browser = await page.context().newCDPSession(page);
            await browser.send('Emulation.setSafeAreaInsetsOverride', { insets });
            await page.clock.setSystemTime(NOW);
            await page.goto('/');

            await runTest(async (name) => {
                await page.waitForTimeout(1000);
                await page.screenshot({ path: `screenshots/${viewport.width}/${name}.png` });
                if (viewport === PHONES[0].viewport && IN_README.includes(name)) {
                    await page.screenshot({ path: `docs/screens/${name}.jpg`, quality: 85 });
                }
            });
        },
    });

    test.describe(`at ${viewport.width} × ${viewport.height}`, () => {
        // The server runs in this process, and has to agree with the phone about the date.
        test.beforeAll(() => mock.timers.enable({ apis: ['Date'], now: NOW }));
        test.afterAll(() => mock.timers.reset());

        test('the calendar', async ({ page, user, shoot }) => {
            await user.signIn('free@phaseleaf.test');
            await shoot('today-empty');
            await user.addEntry('Team stand-up', '09:30');
            await user.startEntry('Dentist', '15:00');
            await shoot('editor');
            await user.tap('Save');
            await user.addEntry('Repot the basil');
            await shoot('today');
            await user.pullSheet(150);
            await shoot('tearing');
            await page.mouse.up();
            await user.tap('Month', 'tab');
            await shoot('month');
            await user.tap(/^Monday 22 March/);
            await shoot('today-full-moon');
            await user.tap(/Read and reflect/);
            await user.type(
                'Your reflection',
                'I said yes to hosting again. I could ask Sam to take April.',
            );
            await shoot('moon');
            await user.tap('Past reflections');
            await shoot('reflections');
            await user.tap('Back');
            await user.tap('Back');
            await user.tap('Sky', 'tab');
            await shoot('sky');
        });

        test('onboarding and the test', async ({ user, shoot }) => {
            await shoot('sign-in');
            await user.askForCode('ana@example.com');
            await shoot('code');
            await user.enterCode('ana@example.com');
            await user.type('Birthplace', 'Springfield');
            await shoot('birthplace');
            await user.enterBirth('Berlin', '1990-07-15');
            await shoot('birth');
            await user.tap('Continue');
            await shoot('test-offer');
            await user.tap('Take the test');
            await shoot('test');
            await user.takeTestAs('Leo');
            await shoot('result-locked');
            await user.tap('Unlock');
            await shoot('paywall');
            await user.tap('Buy the birth time');
            await shoot('result');
        });

        test('Ask and Friends', async ({ user, shoot }) => {
            await user.signIn('free@phaseleaf.test');
            await user.tap('Friends', 'tab');
            await shoot('friends-empty');
            await user.type('Friend’s e-mail', 'yearly@phaseleaf.test');
            await user.tap('Invite');
            await shoot('friends-pending');
            await user.signOut();
            await user.signIn('yearly@phaseleaf.test');
            await shoot('today-house');
            await user.tap('Friends', 'tab');
            await shoot('friends-request');
            await user.tap('Accept');
            await shoot('friends');
            await user.tap(/Joined/);
            await shoot('match');
            await user.tap('Back');
            await user.tap('Ask', 'tab');
            await user.type('What are you planning?', 'A haircut');
            await user.tap('Find the day');
            await shoot('ask');
            await user.tap('Readings');
            await shoot('readings');
            await user.goOffline();
            await user.tap('Year', 'radio');
            await shoot('offline');
        });

        test('Settings', async ({ user, shoot }) => {
            await user.signIn('yearly@phaseleaf.test');
            await user.tap('Settings');
            await shoot('settings');
            for (const screen of ['Birth data', 'Privacy', 'Credits', 'Delete account']) {
                await user.tap(new RegExp(`^${screen}`));
                await shoot(screen.toLowerCase().replace(' ', '-'));
                await user.tap('Back');
            }
        });
    });
}
