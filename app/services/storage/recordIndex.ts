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
    const outgoing = new Set<T>();
    /** For each group that a change touches, the records that enter it. */
    const incoming = new Map<string, T[]>();

    function touch(group: string): T[] {
        const records = incoming.get(group) ?? [];
        incoming.set(group, records);
        return records;
    }

    changes.forEach((next, id) => {
        const previous = byId.get(id);
        if (previous) {
            byId.delete(id);
            outgoing.add(previous);
            groupsOf(previous).forEach(touch);
        }
        if (next) {
            byId.set(id, next);
            for (const group of groupsOf(next)) touch(group).push(next);
        }
    });

    const byGroup = new Map(index.byGroup);
    incoming.forEach((records, group) => {
        const staying = (byGroup.get(group) ?? []).filter((member) => !outgoing.has(member));
        byGroup.set(group, staying.concat(records));
    });
    return { byId, byGroup };
}
