import { EclipticGeoMoon, SearchGlobalSolarEclipse, SearchLunarEclipse } from 'astronomy-engine';

import { DAY_MS } from './calendarDate';
import type { Lunation } from './lunations';

/** Degrees from the ecliptic. From 1900 to 2100 it is in doubt only between 1.42 and 1.59. */
const ECLIPSE_LATITUDE = { certainUnder: 1.4, impossibleOver: 1.6 };

export function eclipseAt(lunation: Lunation): 'solar' | 'lunar' | null {
    if (!isEclipse(lunation)) return null;
    return lunation.kind === 'new' ? 'solar' : 'lunar';
}

function isEclipse({ kind, moment }: Lunation): boolean {
    // The limits spare most moons the search, which runs on for months until it finds an eclipse.
    const latitude = Math.abs(EclipticGeoMoon(moment).lat);
    if (latitude < ECLIPSE_LATITUDE.certainUnder) return true;
    if (latitude > ECLIPSE_LATITUDE.impossibleOver) return false;

    const search = kind === 'new' ? SearchGlobalSolarEclipse : SearchLunarEclipse;
    const { peak } = search(new Date(moment.getTime() - DAY_MS));
    return peak.date.getTime() < moment.getTime() + DAY_MS;
}
