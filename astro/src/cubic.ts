/**
 * Reads off the cubic (in Lagrange's form) through four evenly spaced values. `t` runs from 0 at the
 * second value to 1 at the third.
 */
export function cubicThrough([a, b, c, d]: [number, number, number, number], t: number): number {
    return (
        (-a * t * (t - 1) * (t - 2)) / 6 +
        (b * (t + 1) * (t - 1) * (t - 2)) / 2 -
        (c * (t + 1) * t * (t - 2)) / 2 +
        (d * (t + 1) * t * (t - 1)) / 6
    );
}
