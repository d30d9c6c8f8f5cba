import { aspectsAmong, type Aspect } from './aspects';
import { isRetrogradeFrom, longitudesAt, PLANETS, type Planet } from './planets';
import { signAt, type Sign } from './signs';

export type Sky = { moonSign: Sign; retrogrades: Planet[]; aspects: Aspect[] };

const MAX_ORB = 3;

export function skyAt(moment: Date): Sky {
    const longitudes = longitudesAt(moment);
    return {
        moonSign: signAt(longitudes.Moon),
        retrogrades: PLANETS.filter((planet) =>
            isRetrogradeFrom(longitudes[planet], planet, moment),
        ),
        aspects: aspectsAmong(longitudes, MAX_ORB),
    };
}
