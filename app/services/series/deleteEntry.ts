import type { Draft } from '../entries/draft';
import { isOccurrence, type Occurrence } from '../entries/entry';
import type { RecordStore } from '../storage/recordStore';
import { isWorthKeeping } from './followSeries';
import { positionOf, type Scope } from './scope';
import { endedBefore, type Series } from './series';
import type { SeriesStores } from './topUp';

type Stores = SeriesStores & { drafts: RecordStore<Draft> };

/**
 * Deletes an entry and its draft. An occurrence's series remembers the deletion, so that nothing
 * brings it back, and `topUp` removes any later ones.
 */
export async function deleteEntry(stores: Stores, id: string, scope: Scope): Promise<void> {
    const entry = stores.entries.get().byId(id);
    if (entry && isOccurrence(entry)) await deleteInSeries(stores, entry, scope);
    await stores.drafts.remove(id);
    await stores.entries.remove(id);
}

async function deleteInSeries(stores: Stores, entry: Occurrence, scope: Scope) {
    await stores.series.load();
    const position = positionOf(stores, entry.id);
    if (!position) return;
    const { series, date, later } = position;
    if (scope === 'thisOne') return stores.series.save(withDeleted(series, [entry]));

    // Ending a series would leave these behind as single entries.
    const worthKeeping = [entry, ...later].filter((each) => isWorthKeeping(each, series));
    await stores.series.save(withDeleted(endedBefore(series, date), worthKeeping));
    await stores.drafts.updateEach(
        later.map(({ id }) => id),
        () => undefined,
    );
}

function withDeleted(series: Series, entries: Occurrence[]): Series {
    const deleted = entries.map((entry) => [entry.series.date, entry.updatedAt]);
    return { ...series, deleted: { ...series.deleted, ...Object.fromEntries(deleted) } };
}
