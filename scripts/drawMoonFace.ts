// Renders the moon's face into app/assets, since the drawing's filter is too heavy for a phone.
// Usage: npx tsx scripts/drawMoonFace.ts
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { chromiumPath } from './chromium';

const DRAWING = join(__dirname, 'icons/moon-face.svg');
const IMAGE = join(__dirname, '../app/assets/moon-face.png');

/** Enough for the sheet's moon on a screen with four pixels to the point. */
const PIXELS = 336;

async function drawMoonFace(): Promise<void> {
    const browser = await chromium.launch({ executablePath: chromiumPath() });
    try {
        const page = await browser.newPage({ viewport: { width: PIXELS, height: PIXELS } });
        await page.setContent(`<body style="margin: 0">${readFileSync(DRAWING, 'utf8')}</body>`);
        await page.screenshot({ path: IMAGE, omitBackground: true });
    } finally {
        await browser.close();
    }
}

void drawMoonFace();
