import { addDays } from '@phaseleaf/astro';
import { isBetweenPages, tornPose } from '@/components/day/tear';
import { isOnPad, needsNewSlots, slotsAround } from '@/services/pad/padDates';

const today = '2027-03-18';

describe('the pad', () => {
    it.each([1, -1] as const)('ends 366 days away in direction %i', (step) => {
        expect(isOnPad(addDays(today, 366 * step), today)).toBe(true);
        expect(isOnPad(addDays(today, 367 * step), today)).toBe(false);
    });

    it('has no slot past its end', () => {
        expect(slotsAround(addDays(today, 360), today).at(-1)).toBe(addDays(today, 366));
    });

    it('does not ask for new slots at its end', () => {
        const last = addDays(today, 366);

        expect(needsNewSlots(slotsAround(last, today), last, today)).toBe(false);
    });

    it('gives a day beyond it a single sheet', () => {
        expect(slotsAround('2020-01-01', today)).toEqual(['2020-01-01']);
    });
});

describe('a tearing sheet', () => {
    const pose = (progress: number) => Object.assign({}, ...tornPose(progress, 390));

    it.each([0, 2.999, 3.001])('is at rest at %d', (position) => {
        expect(isBetweenPages(position)).toBe(false);
    });

    it.each([0.5, 3.01])('moves between pages, at %d', (position) => {
        expect(isBetweenPages(position)).toBe(true);
    });

    it('lies still while the one above it goes', () => {
        expect(pose(-0.5)).toEqual(pose(0));
    });

    it('first swings from its corner', () => {
        expect(pose(0.1).translateX).toBeCloseTo(0);
        expect(parseFloat(pose(0.1).rotate)).toBeGreaterThan(3);
    });

    it('ends off the screen', () => {
        expect(pose(1).translateX).toBeCloseTo(-390);
    });
});
