import { Body, Ecliptic, EclipticGeoMoon, GeoVector, SunPosition } from 'astronomy-engine';

import { turnBetween } from './angles';
import { HOUR_MS } from './calendarDate';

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
    return Ecliptic(GeoVector(Body[planet], moment, true)).elon;
}

export function isRetrograde(planet: Planet, moment: Date): boolean {
    if (planet === 'Sun' || planet === 'Moon') return false;

    // Looking only ahead of the moment would date every turn too early.
    const before = longitudeOf(planet, new Date(moment.getTime() - HOUR_MS));
    const after = longitudeOf(planet, new Date(moment.getTime() + HOUR_MS));
    return turnBetween(before, after) < 0;
}

export function longitudesAt(moment: Date): Record<Planet, number> {
    const entries = PLANETS.map((planet) => [planet, longitudeOf(planet, moment)]);
    return Object.fromEntries(entries);
}
