/** The last group may be smaller. */
export function groupsOf<Item>(size: number, items: readonly Item[]): Item[][] {
    return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
        items.slice(index * size, (index + 1) * size),
    );
}
