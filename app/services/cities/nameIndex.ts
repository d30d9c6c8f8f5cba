import type { Area, CityTable } from './cityTable';

export type Match = 'whole' | 'start';

const ALIAS_MARK = '*';

/** Nearly every large city has some foreign name that starts with these few letters. */
const TOO_SHORT_FOR_ALIASES = /^[a-z]{1,3}$/;

/** An alias is a former, local or foreign name. */
export function indexLine(key: string, place: number, isAlias: boolean): string {
    return `\n${key}:${place.toString(36)}${isAlias ? ALIAS_MARK : ''}`;
}

/** Searches the index as text, so that nothing has to be parsed or built on loading. */
export function* placesNamed({ index }: CityTable, key: string, match: Match): Generator<number> {
    const lines = index[key.charAt(0)] ?? '';
    const wanted = match === 'whole' ? `\n${key}:` : `\n${key}`;
    const skipsAliases = match === 'start' && TOO_SHORT_FOR_ALIASES.test(key);

    for (let at = lines.indexOf(wanted); at !== -1; at = lines.indexOf(wanted, at + 1)) {
        const end = lines.indexOf('\n', at + 1);
        const place = lines.slice(lines.indexOf(':', at) + 1, end === -1 ? undefined : end);
        if (skipsAliases && place.endsWith(ALIAS_MARK)) continue;
        yield parseInt(place, 36);
    }
}

/** Returns a test for areas, which may be run on thousands of them. */
export function calledBy(key: string, match: Match): (area: Area) => boolean {
    const wanted = match === 'whole' ? `,${key},` : `,${key}`;
    return ({ keys }) => keys.includes(wanted);
}

/** Without repeats, and without searching further than it must. */
export function firstPlaces(places: Iterable<number>, count: number): number[] {
    const found = new Set<number>();
    for (const place of places) {
        found.add(place);
        if (found.size === count) break;
    }
    return [...found];
}
