import type { Span } from '../entries/span';
import type { Permission } from './permission';

export type EventFields = { title: string; notes: string; span: Span };

export type PhoneEvent = EventFields & {
    /** Shared by a recurring event's occurrences. It can change, or come to name another event. */
    id: string;
    calendarId: string;
    /** True for every occurrence of a series, also one that was edited on its own. */
    recurring: boolean;
};

export type CalendarInfo = {
    id: string;
    name: string;
    /** False for a calendar that the user has hidden in the system's calendar app. */
    visible: boolean;
};

/**
 * The phone's calendar. `zone` is the phone's present zone, which all-day events are read and
 * written in. A call that cannot do its work rejects; it never answers "nothing there" instead.
 */
export type PhoneCalendar = {
    permission(): Promise<Permission>;
    requestPermission(): Promise<Permission>;
    calendars(): Promise<CalendarInfo[]>;
    /** Where new events go, or null if the phone has no calendar that can be written to. */
    defaultCalendar(): Promise<CalendarInfo | null>;
    /** Every occurrence that overlaps the two moments, in all calendars. */
    eventsBetween(from: Date, to: Date, zone: string): Promise<PhoneEvent[]>;
    /** Null if the phone has no event with this id, or the user has deleted it. */
    findEvent(id: string, zone: string): Promise<PhoneEvent | null>;
    /** Returns the new event's id. */
    createEvent(calendarId: string, fields: EventFields, zone: string): Promise<string>;
    /**
     * Keeps the event's other details, such as alarms and location. Refuses a recurring event, and
     * one that has changed or gone since it was read.
     */
    updateEvent(event: PhoneEvent, fields: EventFields, zone: string): Promise<void>;
    /** Refuses the same events as `updateEvent`. */
    deleteEvent(event: PhoneEvent, zone: string): Promise<void>;
    /** Shows the event in the system's calendar: this occurrence on iOS, the series on Android. */
    openEvent(event: PhoneEvent, zone: string): Promise<void>;
};
