import { cityAt, type City, type CityTable } from './cityTable';
import { exactMatches, partialMatches } from './exactMatches';
import { looseMatches } from './looseMatches';
import { firstPlaces } from './nameIndex';
import { searchWords } from './searchKey';

const MAX_RESULTS = 6;
const MAX_QUERY_LENGTH = 200;

export function findCities(table: CityTable, query: string): City[] {
    const text = query.slice(0, MAX_QUERY_LENGTH);
    return firstPlaces(bestMatchesFirst(table, text), MAX_RESULTS).map((place) =>
        cityAt(table, place),
    );
}

function* bestMatchesFirst(table: CityTable, text: string): Generator<number> {
    const words = searchWords(text);
    const exact = firstPlaces(exactMatches(table, words), MAX_RESULTS);
    yield* exact;
    yield* partialMatches(table, words);
    if (exact.length === 0) yield* looseMatches(table, text);
}
