import { cityAt, type Area, type City, type CityTable } from './cityTable';
import { placesNamed, type Match } from './nameIndex';
import { searchKey, searchWords } from './searchKey';

const MAX_RESULTS = 6;
const MAX_QUERY_LENGTH = 200;
const MAX_NAME_WORDS = 8;
const MIN_PARTIAL_NAME_LENGTH = 4;

/** One way to read a query: a name, then the region or country that it lies in. */
type Reading = { name: string; where: string };

export function findCities(table: CityTable, query: string): City[] {
    const text = query.slice(0, MAX_QUERY_LENGTH);
    const matches = firstFew(bestMatchesFirst(table, searchWords(text)));
    const places = matches.length > 0 ? matches : firstFew(ignoringUnknownArea(table, text));
    return places.map((place) => cityAt(table, place));
}

function firstFew(places: Iterable<number>): number[] {
    const found = new Set<number>();
    for (const place of places) {
        found.add(place);
        if (found.size === MAX_RESULTS) break;
    }
    return [...found];
}

function* bestMatchesFirst(table: CityTable, words: string[]): Generator<number> {
    const key = words.join('');
    const readings = readingsOf(words);
    const partialReadings = readings.filter(({ name }) => name.length >= MIN_PARTIAL_NAME_LENGTH);

    yield* placesNamed(table, key, 'whole');
    yield* placesWithin(table, readings, { name: 'whole', where: 'whole' });
    yield* placesNamed(table, key, 'start');
    yield* placesWithin(table, readings, { name: 'whole', where: 'start' });
    yield* placesWithin(table, partialReadings, { name: 'start', where: 'start' });
}

/** The table lacks counties and local region names: "Guildford, Surrey", "München, Bayern". */
function ignoringUnknownArea(table: CityTable, text: string): Iterable<number> {
    const [name, where] = text.split(',').map(searchKey);
    if (!where) return [];

    const areas = [...table.regions, ...Object.values(table.countries)];
    const isKnown = areas.some((area) => isCalled(area, where, 'whole'));
    return isKnown ? [] : placesNamed(table, name, 'whole');
}

/** Longest name first. */
function readingsOf(words: string[]): Reading[] {
    const readings: Reading[] = [];
    for (let cut = Math.min(words.length - 1, MAX_NAME_WORDS); cut > 0; cut--) {
        readings.push({ name: words.slice(0, cut).join(''), where: words.slice(cut).join('') });
    }
    return readings;
}

function* placesWithin(
    table: CityTable,
    readings: Reading[],
    match: Record<keyof Reading, Match>,
): Generator<number> {
    for (const { name, where } of readings) {
        for (const place of placesNamed(table, name, match.name)) {
            if (liesIn(table, place, where, match.where)) yield place;
        }
    }
}

/** `where` may be a region, a country, or a region and then its country. */
function liesIn(table: CityTable, place: number, where: string, match: Match): boolean {
    const region = table.regions[table.places.region[place]];
    const country = table.countries[region.country];
    if (isCalled(region, where, match) || isCalled(country, where, match)) return true;

    return region.keys
        .split(',')
        .some((key) => where.startsWith(key) && isCalled(country, where.slice(key.length), match));
}

function isCalled({ keys }: Area, key: string, match: Match): boolean {
    return keys.includes(match === 'whole' ? `,${key},` : `,${key}`);
}
