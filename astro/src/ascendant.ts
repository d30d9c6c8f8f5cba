import { DEG2RAD, e_tilt, MakeTime, RAD2DEG, SiderealTime } from 'astronomy-engine';

import { wrapDegrees } from './angles';
import type { BirthPlace } from './birth';

const DEGREES_PER_HOUR = 15;

/** The longitude at which the zodiac crosses the eastern horizon. */
export function ascendantAt(moment: Date, { lat, lon }: BirthPlace): number {
    const time = MakeTime(moment);
    const meridian = (SiderealTime(time) * DEGREES_PER_HOUR + lon) * DEG2RAD;
    const obliquity = e_tilt(time).tobl * DEG2RAD;
    const lean = Math.tan(lat * DEG2RAD) * Math.sin(obliquity);

    const crossing = Math.atan2(
        Math.cos(meridian),
        -(Math.sin(meridian) * Math.cos(obliquity) + lean),
    );
    // Inside the polar circles, the formula gives the western crossing for part of each day.
    const isWestern = Math.cos(obliquity) + lean * Math.sin(meridian) < 0;
    return wrapDegrees(crossing * RAD2DEG + (isWestern ? 180 : 0));
}
