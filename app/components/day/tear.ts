/** Scroll positions this close to a whole page count as at rest. */
const AT_REST = 0.002;

export function isBetweenPages(position: number): boolean {
    'worklet';
    return Math.abs(position - Math.round(position)) > AT_REST;
}

/**
 * `progress` is the pager's position less a sheet's page. From 0 to 1 the sheet is being torn off,
 * and from -1 to 0 the one above it is.
 *
 * The perforation gives way from the right, so the sheet first swings from its top left corner.
 * Then the corner lets go, and the sheet drops as it is pulled off the screen.
 */
export function tornPose(progress: number, screenWidth: number) {
    'worklet';
    const torn = Math.min(Math.max(progress, 0), 1);
    const free = Math.max(torn - 0.18, 0) / 0.82;
    return [
        { translateX: -screenWidth * free ** 1.35 },
        { translateY: 110 * free ** 1.5 },
        { rotate: `${17 * (1 - (1 - torn) ** 3)}deg` },
    ];
}
