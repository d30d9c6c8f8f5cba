/** Records by id and by group. An index never changes: `withChanges` makes the next one. */
export type RecordIndex<T> = {
    byId: ReadonlyMap<string, T>;
    byGroup: ReadonlyMap<string, readonly T[]>;
};

/** The new record for each id that changed, or undefined where it was removed. */
export type Changes<T> = Map<string, T | undefined>;

export function emptyIndex<T>(): RecordIndex<T> {
    return { byId: new Map(), byGroup: new Map() };
}

/** A group that no change touches stays the same array, so that its readers need not draw again. */
export function withChanges<T>(
    index: RecordIndex<T>,
    changes: Changes<T>,
    groupsOf: (record: T) => string[],
): RecordIndex<T> {
    const byId = new Map(index.byId);
    const byGroup = new Map(index.byGroup);
    const membersOf = (group: string) => byGroup.get(group) ?? [];

    changes.forEach((next, id) => {
        const previous = byId.get(id);
        if (previous) {
            byId.delete(id);
            for (const group of groupsOf(previous)) {
                const others = membersOf(group).filter((member) => member !== previous);
                byGroup.set(group, others);
            }
        }
        if (next) {
            byId.set(id, next);
            for (const group of groupsOf(next)) byGroup.set(group, membersOf(group).concat(next));
        }
    });
    return { byId, byGroup };
}
