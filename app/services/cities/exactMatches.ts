import type { CityTable } from './cityTable';
import { calledBy, placesNamed, type Match } from './nameIndex';
import { MIN_PARTIAL_NAME_LENGTH, splitsOf, type QuerySplit } from './querySplits';

/** Places that fit every word: a name, and maybe its county, region or country. Best first. */
export function* exactMatches(table: CityTable, words: string[]): Generator<number> {
    const key = words.join('');
    const splits = splitsOf(words);

    yield* placesNamed(table, key, 'whole');
    yield* placesWithin(table, splits, { name: 'whole', where: 'whole' });
    yield* placesNamed(table, key, 'start');
    yield* placesWithin(table, splits, { name: 'whole', where: 'start' });
}

/** As "Stratford, Warw" is for Stratford-upon-Avon. */
export function partialMatches(table: CityTable, words: string[]): Generator<number> {
    const splits = splitsOf(words).filter(({ name }) => name.length >= MIN_PARTIAL_NAME_LENGTH);
    return placesWithin(table, splits, { name: 'start', where: 'start' });
}

function* placesWithin(
    table: CityTable,
    splits: QuerySplit[],
    match: Record<keyof QuerySplit, Match>,
): Generator<number> {
    for (const { name, where } of splits) {
        const whereKey = where.join('');
        for (const place of placesNamed(table, name, match.name)) {
            if (liesIn(table, place, whereKey, match.where)) yield place;
        }
    }
}

/** `where` may be a region, a country, or a region and then its country. */
function liesIn(table: CityTable, place: number, where: string, match: Match): boolean {
    const region = table.regions[table.places.region[place]];
    const country = table.countries[region.country];
    if ([region, country].some(calledBy(where, match))) return true;

    return region.keys
        .split(',')
        .some((key) => where.startsWith(key) && calledBy(where.slice(key.length), match)(country));
}
