import { addDays, isZone, type CalendarDate } from '@phaseleaf/astro';
import { z } from 'zod';
import {
    entryTypeSchema,
    frequencySchema,
    reminderSchema,
    storedTextSchema,
} from '../entries/entry';
import { dateSchema, momentSchema } from '../entries/span';
import { timeSchema } from '../entries/timing';
import type { StorageServices } from '../services';
import type { Format } from '../storage/format';
import { userKey } from '../storage/keys';
import { createRecordStore, type RecordStore } from '../storage/recordStore';
import { LONGEST_GAP_DAYS } from './repeatDates';

const zoneSchema = z.string().refine(isZone);

const templateSchema = z.object({
    type: entryTypeSchema,
    title: storedTextSchema,
    body: storedTextSchema,
    reminder: reminderSchema,
    /** Null unless it is an appointment with a time. */
    times: z.object({ startTime: timeSchema, endTime: timeSchema, zone: zoneSchema }).nullable(),
    /** How many days after its start an appointment ends. */
    extraDays: z.int().min(0).max(LONGEST_GAP_DAYS.year),
    /** Where the phone is, for a repeat with no time that has to stay on its moon's sheet. */
    sheetZone: zoneSchema,
});

/** What an occurrence is made from. */
export type Template = z.infer<typeof templateSchema>;

const changeSchema = z.object({
    at: momentSchema,
    from: dateSchema,
    fields: templateSchema.partial(),
});

/** What "This and later" did to the template, for the occurrences from a date on. */
export type SeriesChange = z.infer<typeof changeSchema>;

const seriesSchema = z.object({
    id: z.uuid(),
    createdAt: momentSchema,
    frequency: frequencySchema,
    firstDate: dateSchema,
    zone: zoneSchema,
    /** The entry that was made to repeat keeps its id, and with that its event in the calendar. */
    firstEntryId: z.uuid(),
    template: templateSchema,
    /** Oldest first. */
    changes: z.array(changeSchema),
    until: z.iso.date().nullable(),
    untilSetAt: momentSchema,
    /** For each date that is left out, the `updatedAt` of the occurrence that the user deleted. */
    deleted: z.record(z.iso.date(), momentSchema),
});

/**
 * A repeat, whose occurrences are ordinary entries. Its dates never change: another frequency or
 * day makes another series. The rest only grows or is dated, so two copies merge in any order.
 */
export type Series = z.infer<typeof seriesSchema>;

export const seriesFormat: Format<Series> = { schema: seriesSchema, upgrades: [] };

export function createSeriesStore(
    services: StorageServices,
    storageId: string,
): RecordStore<Series> {
    return createRecordStore(services, {
        name: userKey(storageId, 'series'),
        format: seriesFormat,
    });
}

export function changesOn(series: Series, date: CalendarDate): SeriesChange[] {
    return series.changes.filter(({ from }) => from <= date);
}

export function templateOn(series: Series, date: CalendarDate): Template {
    return changesOn(series, date).reduce(
        (template, { fields }) => ({ ...template, ...fields }),
        series.template,
    );
}

/** Whether one of the repeat's dates is neither deleted nor past the end. */
export function isWanted({ until, deleted }: Series, date: CalendarDate): boolean {
    return !(date in deleted) && (until === null || date <= until);
}

export function withChange(series: Series, from: CalendarDate, fields: Partial<Template>): Series {
    if (Object.keys(fields).length === 0) return series;
    const at = nowOrJustAfter(series.changes.at(-1)?.at ?? series.createdAt);
    return { ...series, changes: [...series.changes, { at, from, fields }] };
}

export function withUntil(series: Series, until: CalendarDate | null): Series {
    return { ...series, until, untilSetAt: nowOrJustAfter(series.untilSetAt) };
}

export function endedBefore(series: Series, date: CalendarDate): Series {
    const hasEnded = series.until !== null && series.until < date;
    return hasEnded ? series : withUntil(series, addDays(date, -1));
}

export function hasWords({ template }: Series): boolean {
    return template.title !== '' || template.body !== '';
}

/** What stays of a deleted series, so that an earlier export cannot bring it back. */
export function withoutWords(series: Series): Series {
    return { ...series, template: { ...series.template, title: '', body: '' }, changes: [] };
}

/** Has every change and deletion of both copies, and the end that was set last. */
export function mergeSeries(held: Series, offered: Series): Series {
    const { until, untilSetAt } = offered.untilSetAt > held.untilSetAt ? offered : held;
    const { template } = hasWords(held) ? held : offered;
    const changes = [...held.changes, ...changesMissingFrom(held, offered)].sort(
        (a, b) => Date.parse(a.at) - Date.parse(b.at),
    );
    const deleted = { ...offered.deleted, ...held.deleted };
    return { ...held, template, changes, until, untilSetAt, deleted };
}

export function changesMissingFrom(copy: Series, other: Series): SeriesChange[] {
    return other.changes.filter(({ at }) => !copy.changes.some((change) => change.at === at));
}

/** Changes are ordered by their times, also after the phone's clock has been set back. */
function nowOrJustAfter(moment: string): string {
    return new Date(Math.max(Date.now(), Date.parse(moment) + 1)).toISOString();
}
