import { HOUR_MS, localDate, momentAt } from '@phaseleaf/astro';
import { Platform } from 'react-native';
import { momentsOf, timedSpan, type Span } from '@/services/entries/span';
import type { EventFields, PhoneEvent } from '@/services/ports/phoneCalendar';

/** An event as the native modules return it. The library's own types leave out the nulls. */
type NativeEvent = {
    id: string;
    calendarId: string;
    title?: string | null;
    notes?: string | null;
    allDay: boolean;
    startDate: string | Date;
    /** Empty for an Android series that is looked up by id: its row has a duration instead. */
    endDate: string | Date;
    recurrenceRule?: object | null;
    /** How iOS marks an occurrence that was edited on its own. */
    isDetached?: boolean;
    /** How Android marks it: with the id of the series. */
    originalId?: string | null;
};

/**
 * All-day dates are read this far inside the event's ends. An end is 23:59:59 on iOS and the next
 * midnight on Android, and iOS's midnight is not ours where its zone rules differ from the app's.
 */
const ALL_DAY_INSET_MS = 6 * HOUR_MS;

export function fromNativeEvent(event: NativeEvent, zone: string): PhoneEvent {
    return {
        id: event.id,
        calendarId: event.calendarId,
        title: event.title ?? '',
        notes: event.notes ?? '',
        span: spanOf(event, zone),
        recurring: Boolean(
            event.recurrenceRule || event.isDetached || event.originalId || !event.endDate,
        ),
    };
}

/** Names only what the app owns. An update leaves every other detail as it is. */
export function toNativeEvent({ title, notes, span }: EventFields, zone: string) {
    const timeZone = span.allDay ? allDayZone(zone) : zone;
    const { from, to } = momentsToWrite(span, timeZone);
    return {
        title,
        notes,
        allDay: span.allDay,
        startDate: from,
        endDate: to,
        timeZone,
        endTimeZone: timeZone,
    };
}

function allDayZone(phoneZone: string): string {
    return Platform.OS === 'android' ? 'UTC' : phoneZone;
}

function spanOf({ allDay, startDate, endDate }: NativeEvent, zone: string): Span {
    const start = new Date(startDate).getTime();
    const end = Math.max(start, new Date(endDate || startDate).getTime());
    if (!allDay) return timedSpan(new Date(start), new Date(end));

    const inFirstDay = start + ALL_DAY_INSET_MS;
    const inLastDay = Math.max(inFirstDay, end - ALL_DAY_INSET_MS);
    return {
        allDay: true,
        first: localDate(new Date(inFirstDay), allDayZone(zone)),
        last: localDate(new Date(inLastDay), allDayZone(zone)),
    };
}

function momentsToWrite(span: Span, zone: string): { from: Date; to: Date } {
    if (span.allDay && Platform.OS === 'ios') {
        // iOS takes the whole days that hold the two moments, and can lag behind a change of zone.
        // Noon is then still in the right day, where midnight is not.
        return {
            from: momentAt(span.first, '12:00', zone),
            to: momentAt(span.last, '12:00', zone),
        };
    }
    return momentsOf(span, zone);
}
