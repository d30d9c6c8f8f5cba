import palette from '@/theme/palette.json';

/** Relative luminance and contrast as WCAG 2 defines them. */
function luminance(hex: string) {
    const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
        const value = parseInt(pair, 16) / 255;
        return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
    });
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(ink: string, surface: string) {
    const [dark, light] = [ink, surface]
        .map((name) => luminance(palette[name]))
        .sort((a, b) => a - b);
    return (light + 0.05) / (dark + 0.05);
}

const DARK_SURFACES = ['ground', 'glow', 'inset', 'card', 'field', 'chip', 'tabBar', 'sheetTop'];

it.each([
    ['text', [...DARK_SURFACES, 'indigo']],
    ['muted', DARK_SURFACES],
    ['gold', DARK_SURFACES],
    ['lavender', DARK_SURFACES],
    ['error', DARK_SURFACES],
    ['onGold', ['gold', 'goldLight', 'goldDark']],
])('%s reaches 4.5:1 on each surface it is used on', (ink, surfaces) => {
    expect(surfaces.filter((surface) => contrast(ink, surface) < 4.5)).toEqual([]);
});
