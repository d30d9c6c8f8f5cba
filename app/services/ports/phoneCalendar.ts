import type { CalendarDate } from '@phaseleaf/astro';
import type { Span } from '../entries/span';
import type { Permission } from './permission';

export type EventFields = { title: string; notes: string; span: Span };

export type PhoneEvent = EventFields & {
    /** Shared by a recurring event's occurrences. It can change, or come to name another event. */
    id: string;
    calendarId: string;
    /** True for every occurrence of a recurring event, also one that was edited on its own. */
    recurring: boolean;
};

export type CalendarInfo = {
    id: string;
    name: string;
    /** The name of the account that holds it, such as "iCloud" or an e-mail address. */
    account: string;
    /** False for a calendar that is hidden in the system's calendar app. It lists no events. */
    visible: boolean;
    writable: boolean;
    /** Whether the system prefers it for new events. */
    isDefault: boolean;
};

export type EventQuery = {
    first: CalendarDate;
    last: CalendarDate;
    calendarIds: string[];
    /** Leaves out invitations that the user declined, at the cost of a call for each invitation. */
    skipDeclined?: boolean;
};

export type Listing = {
    events: PhoneEvent[];
    /** The calendars that could not be read in full, so that some of their events may be missing. */
    failures: { calendarId: string; error: unknown }[];
};

/**
 * The phone's calendar. `zone` is the phone's present zone, which dates are read and written in.
 * A call that cannot do its work says so; it never answers "nothing there" instead.
 */
export type PhoneCalendar = {
    permission(): Promise<Permission>;
    requestPermission(): Promise<Permission>;
    calendars(): Promise<CalendarInfo[]>;
    /** Every occurrence that touches the dates. */
    listEvents(query: EventQuery, zone: string): Promise<Listing>;
    /** Null if the phone has no event with this id. Of a recurring event, the first occurrence. */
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
    /** Opens the event in the system's calendar: this occurrence on iOS, the first on Android. */
    openEvent(event: PhoneEvent, zone: string): Promise<void>;
};
