import { addDays, HOUR_MS, localDate, localTime, MINUTE_MS, momentAt } from '@phaseleaf/astro';
import { hasTime, type Draft } from '../entries/draft';
import { leadTimeSchema, spanOf, type Entry, type LeadTime } from '../entries/entry';
import type { Span } from '../entries/span';

/** When the reminder of an entry without a time comes. */
export const MORNING = '09:00';

const LEAD_MS = { atTime: 0, quarterHourBefore: 15 * MINUTE_MS, hourBefore: HOUR_MS };

export function leadTimesFor(isTimed: boolean): LeadTime[] {
    return isTimed ? leadTimeSchema.options : ['never', 'atTime', 'dayBefore'];
}

/** `usual` is the default for appointments that Settings holds. */
export function leadTimeOfEntry(entry: Entry, usual: LeadTime): LeadTime {
    return resolve(entry, !spanOf(entry).allDay, usual);
}

export function leadTimeOfDraft(draft: Draft, usual: LeadTime): LeadTime {
    return resolve(draft, hasTime(draft), usual);
}

/** The editor, the sheet and the schedule all ask here, so they cannot disagree. */
function resolve({ type, reminder }: Entry | Draft, isTimed: boolean, usual: LeadTime): LeadTime {
    const byDefault = type === 'appointment' ? usual : 'never';
    const leadTime = reminder === 'asInSettings' ? byDefault : reminder;
    return leadTimesFor(isTimed).includes(leadTime) ? leadTime : 'atTime';
}

export function reminderMoment(
    span: Span,
    leadTime: Exclude<LeadTime, 'never'>,
    zone: string,
): Date {
    if (span.allDay) {
        return momentAt(addDays(span.first, leadTime === 'dayBefore' ? -1 : 0), MORNING, zone);
    }
    const start = new Date(span.start);
    if (leadTime !== 'dayBefore') return new Date(start.getTime() - LEAD_MS[leadTime]);
    return momentAt(addDays(localDate(start, zone), -1), localTime(start, zone), zone);
}
