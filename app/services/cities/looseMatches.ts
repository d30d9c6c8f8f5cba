import type { CityTable } from './cityTable';
import { firstPlaces, placesNamed } from './nameIndex';
import { MIN_PARTIAL_NAME_LENGTH, splitsOf, type QuerySplit } from './querySplits';
import { searchKey, searchWords } from './searchKey';
import {
    fitOf,
    isArea,
    isInOrNearArea,
    isLargeCity,
    surroundingsIn,
    type Surroundings,
} from './surroundings';

const MAX_WHERE_WORDS = 6;
const MAX_LONGER_NAMES = 20;

/**
 * For an address that the table would write differently: a borough and its city, a postal county,
 * a country across today's border, or an area that the table has never heard of.
 */
export function* looseMatches(table: CityTable, text: string): Generator<number> {
    const split = likeliestSplit(table, text);
    if (!split) return;

    const phrases = surroundingsIn(table, split.where.slice(0, MAX_WHERE_WORDS));
    const namesakes = [...placesNamed(table, split.name, 'whole')];
    const longerNames =
        split.name.length < MIN_PARTIAL_NAME_LENGTH
            ? []
            : firstPlaces(placesNamed(table, split.name, 'start'), MAX_LONGER_NAMES);

    const best = bestFitting(table, [...new Set([...namesakes, ...longerNames])], phrases);
    const city = enclosingCity(table, phrases);
    // The table lacks many districts, and their city gives the same chart.
    if (city.fit > best.fit) yield city.places[0];
    if (best.fit > 0) yield* best.places;
    else if (!isArea(phrases[phrases.length - 1])) yield* namesakes;
}

/** The name ends at the first comma. Without one, it is the longest known, or precedes a known one. */
function likeliestSplit(table: CityTable, text: string): QuerySplit | undefined {
    const [beforeComma, ...rest] = text.split(',');
    const atComma = { name: searchKey(beforeComma), where: searchWords(rest.join()) };
    if (atComma.name !== '' && atComma.where.length > 0) return atComma;

    const splits = splitsOf(searchWords(text));
    const isName = (key: string) => !placesNamed(table, key, 'whole').next().done;
    const startsWithName = (words: string[]) =>
        isName(words.join('')) || splitsOf(words).some(({ name }) => isName(name));
    return (
        splits.find(({ name }) => isName(name)) ??
        splits.findLast(({ where }) => startsWithName(where))
    );
}

/** The places that fit the phrases best, and how well. */
function bestFitting(table: CityTable, candidates: number[], phrases: Surroundings[]) {
    const fits = candidates.map((place) =>
        phrases.reduce((sum, phrase) => sum + fitOf(table, place, phrase), 0),
    );
    const fit = Math.max(0, ...fits);
    return { fit, places: candidates.filter((_, index) => fits[index] === fit) };
}

/** After a village, "Norfolk" means the county and not the city in Virginia. */
function enclosingCity(table: CityTable, phrases: Surroundings[]) {
    const [first] = phrases;
    const cities = first.cities
        .filter(isLargeCity)
        .filter((city) => !isArea(first) || isInOrNearArea(table, city, first));
    return bestFitting(table, cities, phrases);
}
