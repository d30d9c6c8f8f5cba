import type { CalendarDate } from '@phaseleaf/astro';
import { keepsRepeat, type Draft, type Repeat } from '../entries/draft';
import { onFirstRepeat } from '../entries/editTiming';
import type { Entry, Occurrence } from '../entries/entry';
import { occurrencesOf } from '../entries/entryStore';
import type { Records } from '../storage/recordStore';
import { changesTiming } from './draftTemplate';
import { hasOwnWords } from './followSeries';
import { frequenciesFor } from './repeatDates';
import type { Series } from './series';
import type { SeriesStores } from './topUp';

/** What a change or a deletion applies to. */
export type Scope = 'thisOne' | 'thisAndLater';

export const BOTH_SCOPES: Scope[] = ['thisOne', 'thisAndLater'];

/** The scopes in which a draft can be saved. */
export function scopesFor(draft: Draft): Scope[] {
    if (!keepsRepeat(draft)) return ['thisAndLater'];
    return canLaterOnesFollow(draft) ? BOTH_SCOPES : ['thisOne'];
}

/** A whole series can neither become a daily appointment nor leave the days of its moon. */
function canLaterOnesFollow(draft: Draft): boolean {
    if (!draft.repeat || !frequenciesFor(draft.type).includes(draft.repeat.frequency)) return false;
    return !changesTiming(draft) || onFirstRepeat(draft).startDate === draft.startDate;
}

export function repeatOf(entry: Entry, allSeries: Records<Series>): Repeat | null {
    const series = entry.series && allSeries.byId(entry.series.id);
    return series ? { frequency: series.frequency, until: series.until } : null;
}

/** Where an entry stands in its series, and the occurrences that come after it. */
export type Position = { series: Series; date: CalendarDate; later: Occurrence[] };

export function positionOf(stores: SeriesStores, entryId: string): Position | undefined {
    const entries = stores.entries.get();
    const link = entries.byId(entryId)?.series;
    const series = link && stores.series.get().byId(link.id);
    if (!link || !series) return;
    const later = occurrencesOf(entries, link.id).filter((entry) => entry.series.date > link.date);
    return { series, date: link.date, later };
}

export function countLaterWithOwnWords(stores: SeriesStores, entryId: string): number {
    const position = positionOf(stores, entryId);
    return position?.later.filter((entry) => hasOwnWords(entry, position.series)).length ?? 0;
}
