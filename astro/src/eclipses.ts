import { EclipticGeoMoon, SearchGlobalSolarEclipse, SearchLunarEclipse } from 'astronomy-engine';

import { DAY_MS } from './calendarDate';
import type { Lunation } from './lunations';

/** No eclipse is possible with the moon more degrees than this from the ecliptic. */
const ECLIPSE_LATITUDE_LIMIT = 1.8;

export function eclipseAt({ kind, moment }: Lunation): 'solar' | 'lunar' | null {
    // This spares most moons the search, which runs on for months until it finds an eclipse.
    if (Math.abs(EclipticGeoMoon(moment).lat) > ECLIPSE_LATITUDE_LIMIT) return null;

    const search = kind === 'new' ? SearchGlobalSolarEclipse : SearchLunarEclipse;
    const { peak } = search(new Date(moment.getTime() - DAY_MS));
    if (peak.date.getTime() > moment.getTime() + DAY_MS) return null;
    return kind === 'new' ? 'solar' : 'lunar';
}
