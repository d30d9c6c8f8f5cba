import {
    EntityTypes,
    ExpoCalendar,
    ExpoCalendarEvent,
    getCalendarPermissions,
    getCalendars,
    getDefaultCalendarSync,
    requestCalendarPermissions,
} from 'expo-calendar';
import { getEventAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { isSameSpan } from '@/services/entries/span';
import type { CalendarInfo, PhoneCalendar, PhoneEvent } from '@/services/ports/phoneCalendar';
import { fromNativeEvent, toNativeEvent } from './calendarEvent';
import { enqueueRead, eventsAround, listEventsIn } from './calendarListing';
import { permissionFrom } from './permission';

const NOT_FOUND_CODE = Platform.OS === 'ios' ? 'ERR_EVENT_NOT_FOUND' : 'E_EVENT_NOT_FOUND';

export const phoneCalendar: PhoneCalendar = {
    async permission() {
        return permissionFrom(await getCalendarPermissions());
    },

    async requestPermission() {
        return permissionFrom(await requestCalendarPermissions());
    },

    async calendars() {
        const calendars = await eventCalendars();
        const defaultId = defaultIdAmong(calendars);
        return calendars.map((calendar) => infoOf(calendar, defaultId));
    },

    async listEvents(query, zone) {
        const wanted = (await eventCalendars()).filter(({ id }) => query.calendarIds.includes(id));
        return listEventsIn(wanted, query, zone);
    },

    async findEvent(id, zone) {
        const found = await lookUp(id);
        if (!found) return null;
        const event = fromNativeEvent(found, zone);
        if (found.endDate) return event;
        // Android stores no end for a recurring event, but lists each occurrence with one.
        const listed = (await handlesAround(event, zone)).at(0);
        return listed ? fromNativeEvent(listed, zone) : event;
    },

    async createEvent(calendarId, fields, zone) {
        const calendar = await ExpoCalendar.get(calendarId);
        const created = await calendar.createEvent(toNativeEvent(fields, zone));
        return created.id;
    },

    async updateEvent(event, fields, zone) {
        const handle = await writableHandleOf(event, zone);
        const details = toNativeEvent(fields, zone);
        await handle.update(details);
        // iOS is given the times before the all-day flag, so it may have rounded them to days.
        if (Platform.OS === 'ios' && event.span.allDay && !fields.span.allDay) {
            await handle.update(details);
        }
    },

    async deleteEvent(event, zone) {
        const handle = await writableHandleOf(event, zone);
        await handle.delete();
    },

    async openEvent(event, zone) {
        const handle = await handleOf(event, zone);
        await handle.openInCalendar({ allowsEditing: true });
    },
};

async function eventCalendars(): Promise<ExpoCalendar[]> {
    // Without the entity type, iOS also demands the Reminders permission.
    const calendars = await getCalendars(EntityTypes.EVENT);
    // Android still names a calendar whose sync is off, but holds none of its events.
    return calendars.filter((calendar) => calendar.isSynced !== false);
}

function infoOf(calendar: ExpoCalendar, defaultId: string | undefined): CalendarInfo {
    return {
        id: calendar.id,
        // On Android the title and the source can be null, whatever their types say.
        name: calendar.title ?? calendar.name ?? '',
        account: calendar.source?.name ?? '',
        visible: calendar.isVisible !== false,
        writable: calendar.allowsModifications,
        isDefault: calendar.id === defaultId,
    };
}

function defaultIdAmong(calendars: ExpoCalendar[]): string | undefined {
    if (Platform.OS === 'android') {
        return calendars.find((calendar) => calendar.isPrimary && calendar.isVisible)?.id;
    }
    try {
        return getDefaultCalendarSync().id;
    } catch {
        // It throws when the phone has no default calendar.
        return undefined;
    }
}

async function lookUp(id: string) {
    // Android fails on an id that is not a row number, such as one that came from an iPhone.
    if (Platform.OS === 'android' && !/^\d+$/.test(id)) return null;
    try {
        // Only the legacy look-up tells a missing event from a failure on both platforms.
        return await enqueueRead(() => getEventAsync(id));
    } catch (error) {
        if (isNotFound(error)) return null;
        throw error;
    }
}

function isNotFound(error: unknown): boolean {
    return error instanceof Object && 'code' in error && error.code === NOT_FOUND_CODE;
}

/** The library's objects for the event's occurrences on and next to its days. */
async function handlesAround(event: PhoneEvent, zone: string): Promise<ExpoCalendarEvent[]> {
    const nearby = await eventsAround(await ExpoCalendar.get(event.calendarId), event.span, zone);
    return nearby.filter(({ id }) => id === event.id);
}

/** The library's object for an event, through which it is changed or opened. */
async function handleOf(event: PhoneEvent, zone: string): Promise<ExpoCalendarEvent> {
    // Unlike a listing, this also reaches into hidden calendars.
    if (Platform.OS === 'android') return enqueueRead(() => ExpoCalendarEvent.get(event.id));

    // On iOS, `get` takes another kind of id than the library hands out.
    const handle = (await handlesAround(event, zone)).find((each) =>
        isSameSpan(fromNativeEvent(each, zone).span, event.span),
    );
    if (!handle) throw new Error('The event has changed since it was read.');
    return handle;
}

async function writableHandleOf(event: PhoneEvent, zone: string): Promise<ExpoCalendarEvent> {
    const handle = await handleOf(event, zone);
    const current = fromNativeEvent(handle, zone);
    if (event.recurring || current.recurring) {
        throw new Error('A recurring event can be changed only in the system calendar.');
    }
    // The user may have edited it meanwhile, or its id may now name another event.
    const unchanged =
        current.title === event.title &&
        current.notes === event.notes &&
        isSameSpan(current.span, event.span);
    if (!unchanged) throw new Error('The event has changed since it was read.');
    return handle;
}
