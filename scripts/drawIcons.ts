// Renders the icons and the splash image into app/assets.
// Usage: npx tsx scripts/drawIcons.ts
import { chromium } from '@playwright/test';
import { join } from 'node:path';
import { chromiumPath } from './chromium';
import { colorMark, nightSky, silhouette } from './icons/mark';

const ASSETS = join(__dirname, '../app/assets');

/** Keeps the mark inside the circle, 66 of 108 dp, that no Android launcher crops. */
const ADAPTIVE_SCALE = 0.6;

const PICTURES = [
    { file: 'icon.png', pixels: 1024, drawing: nightSky + colorMark(1.04) },
    { file: 'adaptive-foreground.png', pixels: 1024, drawing: colorMark(ADAPTIVE_SCALE) },
    { file: 'adaptive-monochrome.png', pixels: 1024, drawing: silhouette(ADAPTIVE_SCALE) },
    { file: 'notification.png', pixels: 96, drawing: silhouette(1.25) },
    { file: 'splash.png', pixels: 1024, drawing: colorMark(1) },
];

async function drawIcons(): Promise<void> {
    const browser = await chromium.launch({ executablePath: chromiumPath() });
    try {
        for (const { file, pixels, drawing } of PICTURES) {
            const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
            await page.setContent(
                `<body style="margin: 0"><svg viewBox="-50 -50 100 100">${drawing}</svg></body>`,
            );
            await page.screenshot({ path: join(ASSETS, file), omitBackground: true });
            console.log(`Drew ${file}`);
        }
    } finally {
        await browser.close();
    }
}

void drawIcons();
