const MAX_NAME_WORDS = 8;

/** A shorter start of a name, with an area after it, matches too many places to be meant. */
export const MIN_PARTIAL_NAME_LENGTH = 4;

/** One way to read a query: the search key of a name, then the words that say where it is. */
export type QuerySplit = { name: string; where: string[] };

/** Longest name first. */
export function splitsOf(words: string[]): QuerySplit[] {
    const splits: QuerySplit[] = [];
    for (let cut = Math.min(words.length - 1, MAX_NAME_WORDS); cut > 0; cut--) {
        splits.push({ name: words.slice(0, cut).join(''), where: words.slice(cut) });
    }
    return splits;
}
