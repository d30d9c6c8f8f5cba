import { Platform } from 'react-native';
import {
    attendeesOf,
    changesFrom,
    legacyPropertiesOf,
    occurrencesOf,
    propertiesOf,
    type WrittenDetails,
} from './fakeExpoCalendarEvent';
import { phone, systemCalendar, type StoredCalendar, type StoredEvent } from './fakeSystemCalendar';

export { systemCalendar };

const isIos = Platform.OS === 'ios';

function codedError(code: string): Error {
    return Object.assign(new Error(`The native call was rejected with ${code}.`), { code });
}

/** Android answers null, on which the library's JavaScript trips. */
function lookUpError(iosCode: string): Error {
    return isIos ? codedError(iosCode) : new TypeError('Cannot set the prototype of null.');
}

function requirePermission() {
    phone.usage.calls += 1;
    if (phone.permission !== 'granted') throw new Error('Calendar permission is required.');
}

function requireReadable() {
    requirePermission();
    if (phone.readFailure) throw new Error('The calendar could not be read.');
}

function write<T>(change: () => T): T {
    requirePermission();
    phone.usage.writes += 1;
    if (!phone.writeFailure) return change();
    if (phone.writeFailure === 'afterSaving') change();
    throw new Error('The calendar could not be written.');
}

function permissionResponse() {
    phone.usage.calls += 1;
    const status = phone.permission === 'unasked' ? 'undetermined' : phone.permission;
    return { status, granted: status === 'granted', expires: 'never' };
}

function storedEvent(id: string): StoredEvent | undefined {
    return phone.events.find((event) => event.id === id);
}

function eventObject(event: StoredEvent) {
    phone.usage.eventsRead += 1;
    return {
        ...propertiesOf(event),
        async getAttendees() {
            requireReadable();
            return attendeesOf(event);
        },
        async update(details: WrittenDetails) {
            const wasAllDay = storedEvent(event.id)?.span.allDay ?? false;
            write(() => systemCalendar.editEvent(event.id, changesFrom(details, wasAllDay)));
        },
        async delete() {
            write(() => systemCalendar.deleteEvent(event.id));
        },
        async openInCalendar(options?: { allowsEditing?: boolean }) {
            if (!isIos && !options) throw new Error('openInCalendar expects one argument.');
            // Android's intent names only the row.
            const shown = isIos ? event : { ...event, ...storedEvent(event.id) };
            phone.opened.push({ ...shown, editable: !isIos || options?.allowsEditing === true });
        },
    };
}

function calendarObject(calendar: StoredCalendar) {
    const { id, title, account, writable, isDefault, visible, synced, listable } = calendar;
    return {
        id,
        title,
        source: { name: account },
        allowsModifications: writable,
        ...(!isIos && {
            name: title,
            ownerAccount: account,
            isPrimary: isDefault,
            isVisible: visible,
            isSynced: synced,
        }),
        async listEvents(from: Date, to: Date) {
            requireReadable();
            if (!listable) throw new Error('A repeat rule could not be parsed.');
            if (!isIos && !(visible && synced)) return [];
            return phone.events
                .filter((event) => event.calendarId === id)
                .flatMap((event) => occurrencesOf(event, from, to))
                .map(eventObject)
                .sort((a, b) => Date.parse(a.startDate) - Date.parse(b.startDate));
        },
        async createEvent(details: WrittenDetails) {
            if (isIos && !writable) throw new Error('The calendar is read only.');
            const event = { ...changesFrom(details, false), calendarId: id };
            write(() => systemCalendar.addEvent(event));
            return eventObject(phone.events[phone.events.length - 1]);
        },
    };
}

/** Stands in for `expo-calendar`, as its Swift or Kotlin answers on the platform under test. */
export const fakeExpoCalendar = {
    EntityTypes: { EVENT: 'event', REMINDER: 'reminder' },
    AttendeeStatus: { DECLINED: 'declined' },
    EventStatus: { CANCELED: 'canceled' },

    async getCalendarPermissions() {
        return permissionResponse();
    },

    async requestCalendarPermissions() {
        // iOS asks only once. Android asks again after a refusal.
        if (phone.permission === 'unasked' || (!isIos && phone.permission === 'denied')) {
            phone.prompts += 1;
            phone.permission = phone.promptAnswer;
        }
        return permissionResponse();
    },

    async getCalendars(entityType?: string) {
        requireReadable();
        if (isIos && entityType !== 'event') throw new Error('Reminders permission is required.');
        return phone.calendars.map(calendarObject);
    },

    getDefaultCalendarSync() {
        if (!isIos) throw codedError('ERR_UNAVAILABLE');
        requireReadable();
        const calendar = phone.calendars.find((each) => each.isDefault);
        if (!calendar) throw codedError('ERR_DEFAULT_CALENDAR_NOT_FOUND');
        return calendarObject(calendar);
    },

    ExpoCalendar: {
        async get(id: string) {
            requireReadable();
            const calendar = phone.calendars.find((each) => each.id === id);
            if (!calendar) throw lookUpError('ERR_CALENDAR_ID_NOT_FOUND');
            return calendarObject(calendar);
        },
    },

    ExpoCalendarEvent: {
        async get(id: string) {
            requireReadable();
            // iOS looks for an `eventIdentifier`, but hands out only `calendarItemIdentifier`s.
            const event = isIos ? undefined : storedEvent(id);
            if (!event) throw lookUpError('ERR_EVENT_NOT_FOUND');
            const found = eventObject(event);
            // The row of a series has no end, so its start stands in.
            return event.weekly ? { ...found, endDate: found.startDate } : found;
        },
    },
};

/** Stands in for `expo-calendar/legacy`. */
export const fakeExpoCalendarLegacy = {
    async getEventAsync(id: string) {
        requireReadable();
        if (!isIos && !/^\d+$/.test(id)) throw new Error('java.lang.NumberFormatException');
        const event = storedEvent(id);
        if (!event) throw codedError(isIos ? 'ERR_EVENT_NOT_FOUND' : 'E_EVENT_NOT_FOUND');
        return legacyPropertiesOf(event);
    },
};
