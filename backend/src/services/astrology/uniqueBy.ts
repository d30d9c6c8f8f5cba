/** Keeps the first item with each key. */
export function uniqueBy<Item>(items: readonly Item[], keyOf: (item: Item) => string): Item[] {
    const keys = items.map(keyOf);
    return items.filter((_, index) => keys.indexOf(keys[index]) === index);
}
