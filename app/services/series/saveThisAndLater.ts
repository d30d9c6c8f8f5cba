import type { CalendarDate } from '@phaseleaf/astro';
import { keepsRepeat, type Draft, type Repeat } from '../entries/draft';
import { onFirstRepeat } from '../entries/editTiming';
import { saveDraft } from '../entries/saveDraft';
import { changedFields, changesTiming, templateOf, timingFieldsOf } from './draftTemplate';
import { isWorthKeeping } from './followSeries';
import { dayOf, linkTo } from './occurrence';
import { positionOf, type Position } from './scope';
import { endedBefore, templateOn, withChange, withUntil, type Series } from './series';
import type { SeriesStores } from './topUp';

/**
 * Starts, changes or ends a repeat. It stores the series and the draft's own entry, and leaves the
 * other occurrences to `topUp`.
 */
export async function saveThisAndLater(stores: SeriesStores, draft: Draft, newSeriesId: string) {
    await Promise.all([stores.entries.load(), stores.series.load()]);
    const position = positionOf(stores, draft.id);
    if (position && keepsDates(draft, position)) return changeSeries(stores, draft, position);

    const first = onFirstRepeat(draft);
    const started = first.repeat && startSeries(newSeriesId, first, first.repeat);
    const series = started && position ? carryOver(position, started, first) : started;
    // The new series is stored first: a save that is cut short may show both, but never neither.
    if (series) await stores.series.save(series);
    await endOtherSeries(stores, draft, newSeriesId);
    await saveDraft(stores.entries, first, { series: series && linkTo(series, series.firstDate) });
}

function keepsDates(draft: Draft, { series, date }: Position): boolean {
    const keepsDay = !changesTiming(draft) || draft.startDate === dayOf(series, date);
    return keepsDay && draft.repeat?.frequency === series.frequency;
}

async function changeSeries(stores: SeriesStores, draft: Draft, { series, date }: Position) {
    const changed = withChange(series, date, changedFields(draft));
    const next = keepsRepeat(draft) ? changed : withUntil(changed, untilOf(draft, date));
    await stores.series.save(next);
    await saveDraft(stores.entries, draft, { series: linkTo(next, date) });
}

function startSeries(id: string, draft: Draft, { frequency }: Repeat): Series {
    const now = new Date().toISOString();
    return {
        id,
        createdAt: now,
        frequency,
        firstDate: draft.startDate,
        zone: draft.zone,
        firstEntryId: draft.id,
        template: templateOf(draft),
        changes: [],
        until: untilOf(draft, draft.startDate),
        untilSetAt: now,
        deleted: {},
    };
}

/** A series never ends before the occurrence that is being saved, wherever that was moved to. */
function untilOf({ repeat }: Draft, date: CalendarDate): CalendarDate | null {
    if (!repeat?.until) return null;
    return repeat.until < date ? date : repeat.until;
}

/**
 * A series that takes over from another keeps its words. It leaves out the dates that were deleted,
 * and those on which an occurrence stays behind.
 */
function carryOver({ series: old, date, later }: Position, started: Series, draft: Draft): Series {
    const staying = later.filter((entry) => isWorthKeeping(entry, old));
    const leftOut = [...Object.keys(old.deleted), ...staying.map((entry) => entry.series.date)];
    const inherited = {
        ...started,
        template: templateOn(old, date),
        changes: old.changes.filter(({ from }) => from > date),
        deleted: Object.fromEntries(
            leftOut
                .filter((each) => each > started.firstDate)
                .map((each) => [each, started.createdAt]),
        ),
    };
    const fields = { ...changedFields(draft), ...timingFieldsOf(draft) };
    return withChange(inherited, started.firstDate, fields);
}

/** Ends the series that the entry leaves, and any that an earlier try at this save began. */
async function endOtherSeries(stores: SeriesStores, draft: Draft, newSeriesId: string) {
    const position = positionOf(stores, draft.id);
    const ids = stores.series
        .get()
        .all()
        .map(({ id }) => id);
    await stores.series.updateEach(ids, (series, id) => {
        if (!series || id === newSeriesId) return series;
        if (id === position?.series.id) return endedBefore(series, position.date);
        return series.firstEntryId === draft.id ? endedBefore(series, series.firstDate) : series;
    });
}
