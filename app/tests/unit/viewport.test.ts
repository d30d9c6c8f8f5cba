import { countRowsBelow, offsetShowing } from '@/services/pad/viewport';

const viewport = { offset: 100, height: 400 };

it.each([
    ['below the view comes up to its edge', { top: 600, bottom: 650 }, 250],
    ['above the view comes down to its edge', { top: 40, bottom: 90 }, 40],
    ['in view stays where it is', { top: 200, bottom: 250 }, 100],
    ['taller than the view shows its top', { top: 600, bottom: 1400 }, 600],
])('a row %s', (_name, row, offset) => {
    expect(offsetShowing(row, viewport)).toBe(offset);
});

it('counts a row as hidden while only a sliver of it shows', () => {
    expect(countRowsBelow([{ top: 490, bottom: 540 }], viewport)).toBe(1);
});

it('does not count a long note whose first lines show', () => {
    expect(countRowsBelow([{ top: 400, bottom: 900 }], viewport)).toBe(0);
});
