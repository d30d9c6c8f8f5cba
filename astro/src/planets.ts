import { Body, Ecliptic, EclipticGeoMoon, GeoVector, SunPosition } from 'astronomy-engine';

import { angleBetween } from './angles';
import { MINUTE_MS } from './calendarDate';
import { plutoFromEarth } from './pluto';

/** As astrology counts them, with the Sun and the Moon. */
export const PLANETS = [
    'Sun',
    'Moon',
    'Mercury',
    'Venus',
    'Mars',
    'Jupiter',
    'Saturn',
    'Uranus',
    'Neptune',
    'Pluto',
] as const;

export type Planet = (typeof PLANETS)[number];

/** Degrees along the tropical zodiac, as seen from the centre of the Earth. */
export function longitudeOf(planet: Planet, moment: Date): number {
    if (planet === 'Sun') return SunPosition(moment).elon;
    if (planet === 'Moon') return EclipticGeoMoon(moment).lon;
    if (planet === 'Pluto') return Ecliptic(plutoFromEarth(moment)).elon;
    return Ecliptic(GeoVector(Body[planet], moment, true)).elon;
}

export function isRetrograde(planet: Planet, moment: Date): boolean {
    return isRetrogradeFrom(longitudeOf(planet, moment), planet, moment);
}

/** For a caller that already has the planet's longitude at that moment. */
export function isRetrogradeFrom(longitude: number, planet: Planet, moment: Date): boolean {
    if (planet === 'Sun' || planet === 'Moon') return false;

    // A change of direction is dated early by half of this step, so it must stay short.
    const aMinuteLater = longitudeOf(planet, new Date(moment.getTime() + MINUTE_MS));
    return angleBetween(longitude, aMinuteLater) < 0;
}

export function longitudesAt(moment: Date): Record<Planet, number> {
    const entries = PLANETS.map((planet) => [planet, longitudeOf(planet, moment)]);
    return Object.fromEntries(entries);
}
