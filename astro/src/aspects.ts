import { angleBetween } from './angles';
import { PLANETS, type Planet } from './planets';

const ASPECT_ANGLES = [
    { name: 'conjunction', degrees: 0 },
    { name: 'sextile', degrees: 60 },
    { name: 'square', degrees: 90 },
    { name: 'trine', degrees: 120 },
    { name: 'opposition', degrees: 180 },
] as const;

export type AspectName = (typeof ASPECT_ANGLES)[number]['name'];

/** The orb is how many degrees the two planets are from the exact angle. */
export type Aspect = { planets: [Planet, Planet]; name: AspectName; orb: number };

/** The nearest aspect whose orb is under `maxOrb` degrees. */
export function aspectBetween(
    longitudeA: number,
    longitudeB: number,
    maxOrb: number,
): { name: AspectName; orb: number } | null {
    const separation = Math.abs(angleBetween(longitudeA, longitudeB));
    let nearest: { name: AspectName; orb: number } | null = null;
    for (const { name, degrees } of ASPECT_ANGLES) {
        const orb = Math.abs(separation - degrees);
        if (orb < (nearest?.orb ?? maxOrb)) nearest = { name, orb };
    }
    return nearest;
}

/** Tightest first, with each pair in the order of `PLANETS`. */
export function aspectsAmong(longitudes: Record<Planet, number>, maxOrb: number): Aspect[] {
    const aspects: Aspect[] = [];
    for (const [index, first] of PLANETS.entries()) {
        for (const second of PLANETS.slice(index + 1)) {
            const aspect = aspectBetween(longitudes[first], longitudes[second], maxOrb);
            if (aspect) aspects.push({ planets: [first, second], ...aspect });
        }
    }
    return aspects.sort((a, b) => a.orb - b.orb);
}
