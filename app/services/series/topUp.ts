import { addDays, localDate, type CalendarDate } from '@phaseleaf/astro';
import { occurrencesOf, type EntryStore } from '../entries/entryStore';
import { PAD_REACH_DAYS } from '../pad/padDates';
import type { RecordStore } from '../storage/recordStore';
import { updateOccurrences } from './followSeries';
import { occurrenceId, occurrenceOn } from './occurrence';
import { followsMoon, repeatDates } from './repeatDates';
import { hasWords, isWanted, templateOn, withChange, withoutWords, type Series } from './series';

export type SeriesStores = { entries: EntryStore; series: RecordStore<Series> };

/**
 * Gives every series its occurrences as far as the pad reaches, and carries out what was changed or
 * deleted in it. It works only from what is stored, so it can be cut short and run again at any time.
 */
export async function topUp(stores: SeriesStores, zone: string): Promise<void> {
    await Promise.all([stores.entries.load(), stores.series.load()]);
    const today = localDate(new Date(), zone);

    for (const { id } of stores.series.get().all()) {
        await stores.series.update(id, (series) => series && afterTravel(series, today, zone));
        const series = stores.series.get().byId(id);
        if (!series) continue;
        // Both are queued at once, so that no later change to the series gets ahead of them.
        await Promise.all([
            updateOccurrences(stores.entries, series),
            addOccurrences(stores.entries, series, today),
        ]);
        if (hasWords(series) && isWhollyDeleted(stores.entries, series)) {
            await stores.series.update(id, (held) => (held === series ? withoutWords(held) : held));
        }
    }
}

/** A moon falls on another sheet in another zone, and what repeats with it goes along. */
function afterTravel(series: Series, today: CalendarDate, sheetZone: string): Series {
    const hasTravelled = templateOn(series, today).sheetZone !== sheetZone;
    return followsMoon(series.frequency) && hasTravelled
        ? withChange(series, today, { sheetZone })
        : series;
}

/** They are stored in order, so the latest one shows how far an earlier top-up got. */
function addOccurrences(entries: EntryStore, series: Series, today: CalendarDate): Promise<void> {
    const lastSheet = addDays(today, PAD_REACH_DAYS);
    // Any beyond the pad were made while the phone's clock was wrong, and may have left a gap.
    const filledTo = occurrencesOf(entries.get(), series.id)
        .map((entry) => entry.series.date)
        .filter((date) => date <= lastSheet)
        .reduce((a, b) => (a > b ? a : b), addDays(today, -PAD_REACH_DAYS - 1));
    const dates = wantedDates(series, addDays(filledTo, 1), lastSheet);
    const missing = new Map(
        dates.map((date) => [occurrenceId(series, date), occurrenceOn(series, date)]),
    );
    return entries.updateEach([...missing.keys()], (held, id) => held ?? missing.get(id));
}

function wantedDates(series: Series, from: CalendarDate, to: CalendarDate): CalendarDate[] {
    const last = series.until !== null && series.until < to ? series.until : to;
    return repeatDates(series, from, last).filter((date) => isWanted(series, date));
}

function isWhollyDeleted(entries: EntryStore, series: Series): boolean {
    if (series.until === null || occurrencesOf(entries.get(), series.id).length > 0) return false;
    return wantedDates(series, series.firstDate, series.until).length === 0;
}
