export type City = {
    name: string;
    /** Empty where the place has none. */
    region: string;
    country: string;
    lat: number;
    lon: number;
    tz: string;
};

/** Gives at most six places, best match and largest first. */
export type CityFinder = (query: string) => City[];

/** `keys` holds each search key between commas, as in `,oregon,or,`. */
export type Area = { name: string; keys: string };

/** Places are columns of whole numbers, which Hermes stores far smaller than objects. */
export type CityTable = {
    places: { name: string[]; lat: number[]; lon: number[]; region: number[] };
    /** A region that spans time zones, or counties that addresses name, is listed once for each. */
    regions: (Area & { country: string; tz: string })[];
    countries: Record<string, Area>;
    /** The index lines that begin with each letter, likeliest place first. */
    index: Record<string, string>;
};

/** A step is about a kilometre, or under three seconds of birth time. */
export const STEPS_PER_DEGREE = 100;

export function cityAt({ places, regions, countries }: CityTable, place: number): City {
    const region = regions[places.region[place]];
    return {
        name: places.name[place],
        region: region.name,
        country: countries[region.country].name,
        lat: places.lat[place] / STEPS_PER_DEGREE,
        lon: places.lon[place] / STEPS_PER_DEGREE,
        tz: region.tz,
    };
}
