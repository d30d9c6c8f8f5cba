import { STEPS_PER_DEGREE, type CityTable } from './cityTable';
import { calledBy, placesNamed } from './nameIndex';

const KM_PER_STEP = 111 / STEPS_PER_DEGREE;
const MAX_PHRASE_WORDS = 4;

/** Reaches a city's outer boroughs, and towns that their postal county no longer governs. */
const NEARBY_KM = 40;

/** A large city this near a border may have been across it, or be thought of that way. */
const BORDER_KM = 300;

/** Places are listed largest first, and this many have at least about 100,000 and 20,000 people. */
const LARGE_CITIES = 5000;
const TOWNS = 20_000;

/** What a phrase after a place's name can mean: "Surrey" is a county and a city in Canada. */
export type Surroundings = {
    cities: number[];
    /** The table's regions that make up each county, region or country of that name. */
    regions: Set<number>;
    /** The towns in those regions, largest first, which stand for their outline. */
    towns: number[];
};

export const isLargeCity = (place: number) => place < LARGE_CITIES;

export const isArea = ({ regions }: Surroundings) => regions.size > 0;

function surroundingsCalled(table: CityTable, key: string): Surroundings {
    const isCalled = calledBy(key, 'whole');
    const countries = Object.keys(table.countries).filter((code) =>
        isCalled(table.countries[code]),
    );
    const regions = new Set<number>();
    table.regions.forEach((region, index) => {
        if (countries.includes(region.country) || isCalled(region)) regions.add(index);
    });

    const towns: number[] = [];
    for (let place = 0; place < TOWNS && regions.size > 0; place++) {
        if (regions.has(table.places.region[place])) towns.push(place);
    }
    return { cities: [...placesNamed(table, key, 'whole')], regions, towns };
}

/** One for each phrase. The longest that the table knows is taken, so "New Mexico" is not Mexico. */
export function surroundingsIn(table: CityTable, words: string[]): Surroundings[] {
    for (let count = Math.min(words.length, MAX_PHRASE_WORDS); count > 0; count--) {
        const named = surroundingsCalled(table, words.slice(0, count).join(''));
        const isKnown = named.cities.length > 0 || isArea(named);
        if (isKnown || count === 1) return [named, ...surroundingsIn(table, words.slice(count))];
    }
    return [];
}

export function isInOrNearArea(table: CityTable, place: number, { regions, towns }: Surroundings) {
    return regions.has(table.places.region[place]) || isWithin(table, NEARBY_KM, place, towns);
}

/** From 0 to 1: how well the phrase says where the place is. */
export function fitOf(table: CityTable, place: number, phrase: Surroundings): number {
    if (isInOrNearArea(table, place, phrase)) return 1;
    if (isWithin(table, NEARBY_KM, place, phrase.cities)) return 1;
    return isLargeCity(place) && isWithin(table, BORDER_KM, place, phrase.towns) ? 0.5 : 0;
}

/** Takes the earth as flat, which is close enough over a few hundred kilometres. */
function isWithin(
    { places: { lat, lon } }: CityTable,
    km: number,
    place: number,
    others: number[],
) {
    const steps = km / KM_PER_STEP;
    const lonScale = Math.cos((lat[place] / STEPS_PER_DEGREE) * (Math.PI / 180));
    return others.some((other) => {
        const north = lat[other] - lat[place];
        if (north > steps || north < -steps) return false;
        const east = (lon[other] - lon[place]) * lonScale;
        return north * north + east * east < steps * steps;
    });
}
