import { addDays, localDate, startOfDay } from '@phaseleaf/astro';
import { Platform } from 'react-native';
import { timedSpan, type Span } from '@/services/entries/span';
import { phone, spanInWeek, type StoredEvent } from './fakeSystemCalendar';

export type WrittenDetails = Partial<
    Pick<StoredEvent, 'title' | 'notes' | 'location' | 'alarms'>
> & {
    allDay: boolean;
    startDate: Date;
    endDate: Date;
    timeZone?: string;
    endTimeZone?: string;
};

const isIos = Platform.OS === 'ios';
const HOST = 'ben@example.com';

function nativeMoments(span: Span): { start: Date; end: Date } {
    if (!span.allDay) return { start: new Date(span.start), end: new Date(span.end) };
    const dayAfter = addDays(span.last, 1);
    if (!isIos) return { start: new Date(span.first), end: new Date(dayAfter) };
    const lastSecond = new Date(startOfDay(dayAfter, phone.zone).getTime() - 1000);
    return { start: startOfDay(span.first, phone.zone), end: lastSecond };
}

const ownerOf = ({ calendarId }: StoredEvent) =>
    phone.calendars.find(({ id }) => id === calendarId)?.account;

/** Another guest has always declined. iOS marks the user, and Android gives only addresses. */
export function attendeesOf(event: StoredEvent) {
    if (!event.answer) return [];
    return [
        { status: 'declined', ...(isIos ? { isCurrentUser: false } : { email: 'cy@example.com' }) },
        { status: event.answer, ...(isIos ? { isCurrentUser: true } : { email: ownerOf(event) }) },
    ];
}

/** After `CalendarNextModule.swift` and `ExpoCalendarEventMapper.kt`. */
export function propertiesOf(event: StoredEvent) {
    const { id, calendarId, title, notes, location, alarms, span, detachedFrom, answer } = event;
    const { start, end } = nativeMoments(span);
    const usualStatus = isIos ? 'none' : null;
    return {
        id,
        calendarId,
        title,
        notes,
        location,
        alarms,
        allDay: span.allDay,
        startDate: start.toISOString(),
        endDate: end.toISOString(),
        recurrenceRule: event.weekly ? { frequency: 'weekly' } : null,
        status: event.canceled ? 'canceled' : usualStatus,
        ...(isIos
            ? { isDetached: detachedFrom !== null, organizer: answer && { isCurrentUser: false } }
            : {
                  originalId: detachedFrom?.seriesId ?? null,
                  organizerEmail: answer ? HOST : ownerOf(event),
              }),
    };
}

/** `Conversions.swift` leaves out what is nil. Android has no status, and no end for a series. */
export function legacyPropertiesOf(event: StoredEvent) {
    const properties = propertiesOf(event);
    if (isIos) {
        return Object.fromEntries(Object.entries(properties).filter(([, value]) => value !== null));
    }
    return { ...properties, status: undefined, endDate: event.weekly ? '' : properties.endDate };
}

/** The occurrences that overlap or touch the range, by the moments that the platform holds. */
export function occurrencesOf(event: StoredEvent, from: Date, to: Date): StoredEvent[] {
    const occurrences: StoredEvent[] = [];
    for (let week = 0; week === 0 || event.weekly; week++) {
        const span = spanInWeek(event, week);
        const { start, end } = nativeMoments(span);
        if (start > to) break;
        if (end >= from && !isDetached(event, week)) occurrences.push({ ...event, span });
    }
    return occurrences;
}

function isDetached(series: StoredEvent, week: number): boolean {
    return phone.events.some(
        ({ detachedFrom }) => detachedFrom?.seriesId === series.id && detachedFrom.week === week,
    );
}

/** What the system stores of a write. Details that are left out stay as they are. */
export function changesFrom(details: WrittenDetails, wasAllDay: boolean) {
    const { allDay, startDate, endDate, endTimeZone, ...others } = details;
    const span = isIos ? iosSpanFrom(details, wasAllDay) : androidSpanFrom(details);
    return { ...others, span, ...(others.notes && { notes: phone.storeNotes(others.notes) }) };
}

function iosSpanFrom({ allDay, startDate, endDate }: WrittenDetails, wasAllDay: boolean): Span {
    const first = localDate(startDate, phone.zone);
    const wholeDays: Span = { allDay: true, first, last: localDate(endDate, phone.zone) };
    if (allDay) return wholeDays;
    if (!wasAllDay) return timedSpan(startDate, endDate);
    // The library sets the times while the event is still all-day. Apple does not say whether
    // they survive that, so this assumes that they do not.
    const { start, end } = nativeMoments(wholeDays);
    return timedSpan(start, end);
}

function androidSpanFrom({ allDay, startDate, endDate, timeZone }: WrittenDetails): Span {
    if (!allDay) return timedSpan(startDate, endDate);
    if (timeZone !== 'UTC') throw new Error('An all-day event must be in UTC.');
    const last = addDays(localDate(endDate, 'UTC'), -1);
    return { allDay: true, first: localDate(startDate, 'UTC'), last };
}
