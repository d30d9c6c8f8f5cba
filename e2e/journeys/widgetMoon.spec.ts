// The Android widget is handed its moon as SVG, which takes a browser to draw.
import { expect, test, type Page } from '@playwright/test';
import { moonSvg } from '../../app/widget/moonSvg';

const SIZE = 100;
const PLACES = { left: 10, middle: 50, right: 90 };

async function litPlaces(page: Page, svg: string): Promise<string[]> {
    await page.setContent(`<body style="margin: 0; width: ${SIZE}px">${svg}</body>`);
    return page.evaluate(
        ({ places, y }) =>
            places
                .filter(([, x]) => document.elementFromPoint(x, y)?.tagName === 'path')
                .map(([name]) => name),
        { places: Object.entries(PLACES), y: SIZE / 2 },
    );
}

for (const [phaseName, illumination, waxing, hemisphere, lit] of [
    ['new', 0, true, 'north', []],
    ['waxingCrescent', 0.25, true, 'north', ['right']],
    ['waxingGibbous', 0.75, true, 'north', ['middle', 'right']],
    ['full', 1, true, 'north', ['left', 'middle', 'right']],
    ['waningGibbous', 0.75, false, 'north', ['left', 'middle']],
    ['waningCrescent', 0.25, false, 'north', ['left']],
    ['waxingCrescent', 0.25, true, 'south', ['left']],
] as const) {
    test(`the widget’s ${phaseName} moon in the ${hemisphere} is lit at [${lit}]`, async ({
        page,
    }) => {
        const svg = moonSvg({ phaseName, illumination, waxing, hemisphere });

        expect(await litPlaces(page, svg)).toEqual(lit);
    });
}
