import { useRef, useSyncExternalStore } from 'react';
import type { Observable } from '@/services/state/observable';

/** Renders again only when the selected part changes. */
export function useSelector<T, Part>(source: Observable<T>, select: (value: T) => Part): Part {
    return useSyncExternalStore(source.subscribe, () => select(source.get()));
}

/** The same for a list that `select` builds anew each time: only a change of its items counts. */
export function useListSelector<T, Item>(
    source: Observable<T>,
    select: (value: T) => Item[],
): Item[] {
    const last = useRef<Item[]>([]);

    return useSelector(source, (value) => {
        const list = select(value);
        if (!hasSameItems(list, last.current)) last.current = list;
        return last.current;
    });
}

function hasSameItems<Item>(a: Item[], b: Item[]): boolean {
    return a.length === b.length && a.every((item, index) => item === b[index]);
}
