import { addDays, type CalendarDate } from '@phaseleaf/astro';
import { placedAt, type Entry, type SeriesLink } from '../entries/entry';
import { timedSpan, type Span } from '../entries/span';
import { isSkippedByClocks, momentsOfTiming } from '../entries/timing';
import { dayInZone } from './repeatDates';
import { changesOn, templateOn, type Series, type Template } from './series';

/** The series' id with the date as its last digits, so that every phone makes the same one. */
export function occurrenceId(series: Series, date: CalendarDate): string {
    if (date === series.firstDate) return series.firstEntryId;
    const digits = date.replaceAll('-', '');
    return series.id.slice(0, -digits.length) + digits;
}

export function linkTo(series: Series, date: CalendarDate): SeriesLink {
    const appliedChanges = changesOn(series, date).map(({ at }) => at);
    return { id: series.id, date, frequency: series.frequency, appliedChanges };
}

/** The day that the series puts an occurrence on. After travel, a moon's differs from `date`. */
export function dayOf(series: Series, date: CalendarDate): CalendarDate {
    const { times, sheetZone } = templateOn(series, date);
    return dayInZone(series, date, times?.zone ?? sheetZone);
}

export function occurrenceOn(series: Series, date: CalendarDate): Entry {
    const template = templateOn(series, date);
    const fields = {
        id: occurrenceId(series, date),
        title: template.title,
        body: template.body,
        reminder: template.reminder,
        series: linkTo(series, date),
        keptWords: [],
        createdAt: series.createdAt,
        // Never the present time, or in an import it would beat a copy that the user has changed.
        updatedAt: series.createdAt,
    };
    return placedAt(fields, template.type, spanOn(dayOf(series, date), template));
}

function spanOn(startDate: CalendarDate, { times, extraDays }: Template): Span {
    const endDate = addDays(startDate, extraDays);
    if (!times) return { allDay: true, first: startDate, last: endDate };

    const timing = { ...times, startDate, endDate };
    const { start, end } = momentsOfTiming(timing);
    if (end > start && !isSkippedByClocks(startDate, times.startTime, times.zone)) {
        return timedSpan(start, end);
    }
    // A start that the clocks skip comes later, and the appointment keeps its usual length.
    const usual = momentsOfTiming({ ...timing, zone: 'UTC' });
    const length = Math.max(0, usual.end.getTime() - usual.start.getTime());
    return timedSpan(start, new Date(start.getTime() + length));
}
