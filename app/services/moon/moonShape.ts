import type { Hemisphere } from '@phaseleaf/astro';

/** The moon is drawn in a square of this side, as seen from the northern hemisphere. */
export const MOON_BOX = 100;

const RADIUS = MOON_BOX / 2;

export type MoonLight = { illumination: number; waxing: boolean };

export const QUARTER_LIGHT = {
    new: { illumination: 0, waxing: true },
    firstQuarter: { illumination: 0.5, waxing: true },
    full: { illumination: 1, waxing: true },
    lastQuarter: { illumination: 0.5, waxing: false },
};

/**
 * The SVG path of the lit part: down the bright limb and back up the terminator, which is half an
 * ellipse. The area it encloses is `illumination` of the disc.
 */
export function litPath({ illumination, waxing }: MoonLight): string {
    const terminatorRadius = (RADIUS * Math.abs(1 - 2 * illumination)).toFixed(2);
    const isGibbous = illumination > 0.5;
    const limbSweep = waxing ? 1 : 0;
    const terminatorSweep = isGibbous ? limbSweep : 1 - limbSweep;
    return (
        `M${RADIUS} 0 A${RADIUS} ${RADIUS} 0 0 ${limbSweep} ${RADIUS} ${MOON_BOX} ` +
        `A${terminatorRadius} ${RADIUS} 0 0 ${terminatorSweep} ${RADIUS} 0Z`
    );
}

/** The rest of the disc, which has the shape of the opposite phase. */
export function darkPath({ illumination, waxing }: MoonLight): string {
    return litPath({ illumination: 1 - illumination, waxing: !waxing });
}

/** The SVG transform that rotates the moon for the southern hemisphere. */
export function rotationFor(hemisphere: Hemisphere): string {
    return `rotate(${hemisphere === 'south' ? 180 : 0} ${RADIUS} ${RADIUS})`;
}
