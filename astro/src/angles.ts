/** The same direction as an angle from 0° up to, but not including, 360°. */
export function wrapDegrees(angle: number): number {
    return ((angle % 360) + 360) % 360;
}

/** Splits the circle evenly among `sectors`, starting at 0°, and gives the one holding `angle`. */
export function sectorAt<Sector>(angle: number, sectors: readonly Sector[]): Sector {
    const sector = sectors[Math.floor(wrapDegrees(angle) / (360 / sectors.length))];
    if (sector === undefined) throw new RangeError(`Not an angle: ${angle}`);
    return sector;
}

/** The shorter way round from one angle to another, from -180° to 180°. Forwards is positive. */
export function angleBetween(from: number, to: number): number {
    return wrapDegrees(to - from + 180) - 180;
}
