import { defineConfig } from '@playwright/test';
import { chromiumPath } from '../scripts/chromium';
import { API_PORT } from './fixtures';
import type { ShootOptions } from './screenshots/shoot';

const PREVIEW_PORT = API_PORT + 2;

const PHONES = [
    { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
    { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
];

export default defineConfig<ShootOptions>({
    outputDir: '../test-results',
    reporter: 'list',
    workers: 1,
    // The first page load waits for the bundler.
    timeout: 300_000,
    expect: { timeout: 15_000 },
    projects: [
        { name: 'journeys', testDir: 'journeys' },
        ...PHONES.map((phone) => ({
            name: `screenshots-${phone.viewport.width}`,
            testDir: 'screenshots',
            use: { ...phone, deviceScaleFactor: 2 },
        })),
    ],
    use: {
        baseURL: `http://localhost:${PREVIEW_PORT}`,
        actionTimeout: 15_000,
        viewport: { width: 390, height: 844 },
        locale: 'en-GB',
        timezoneId: 'Europe/London',
        launchOptions: { executablePath: chromiumPath() },
    },
    webServer: {
        command: `npx expo start --offline --port ${PREVIEW_PORT}`,
        cwd: '../dev/preview',
        port: PREVIEW_PORT,
        timeout: 120_000,
        env: { EXPO_PUBLIC_API_URL: `http://127.0.0.1:${API_PORT}`, EXPO_UNSTABLE_HEADLESS: '1' },
    },
});
