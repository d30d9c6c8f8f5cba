/** Android writes `GMT+05:30`, and iOS `GMT+0530`. */
const NAME = /^GMT([+-])(0?\d|1[0-4])(?::?([0-5]\d))?$/;

/** The name of a zone whose clocks never change. Both phones' calendars accept it. */
export function fixedOffsetZone(minutesAhead: number): string {
    const twoDigits = (count: number) => String(count).padStart(2, '0');
    const minutes = Math.abs(minutesAhead);
    const sign = minutesAhead < 0 ? '-' : '+';
    return `GMT${sign}${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
}

/** How many minutes such a zone is ahead of UTC, or null for any other name. */
export function fixedOffsetOf(zone: string): number | null {
    const match = NAME.exec(zone);
    if (!match) return null;
    const [, sign, hours, minutes = '0'] = match;
    return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}
