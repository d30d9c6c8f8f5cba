import { DAY_MS } from '@phaseleaf/astro';
import {
    EntityTypes,
    EventStatus,
    ExpoCalendar,
    ExpoCalendarEvent,
    getCalendarPermissions,
    getCalendars,
    getDefaultCalendarSync,
    requestCalendarPermissions,
} from 'expo-calendar';
import { getEventAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { isSameSpan, momentsOf, type Span } from '@/services/entries/span';
import type { CalendarInfo, PhoneCalendar, PhoneEvent } from '@/services/ports/phoneCalendar';
import { createQueue } from '@/services/state/queue';
import { fromNativeEvent, toNativeEvent } from './calendarEvent';
import { permissionFrom } from './permission';

const NOT_FOUND_CODE = Platform.OS === 'ios' ? 'ERR_EVENT_NOT_FOUND' : 'E_EVENT_NOT_FOUND';

// Android's module reads on many threads with one date formatter, which is not thread-safe.
const readInTurn = createQueue();

export const phoneCalendar: PhoneCalendar = {
    async permission() {
        return permissionFrom(await getCalendarPermissions());
    },

    async requestPermission() {
        return permissionFrom(await requestCalendarPermissions());
    },

    async calendars() {
        return (await eventCalendars()).map(infoOf);
    },

    async defaultCalendar() {
        const usable = (await eventCalendars()).filter(
            (calendar) => calendar.allowsModifications && isVisible(calendar),
        );
        if (usable.length === 0) return null;
        return infoOf(usable.find(isSystemDefault) ?? usable[0]);
    },

    async eventsBetween(from, to, zone) {
        const calendars = await eventCalendars();
        const lists = await Promise.all(calendars.map((each) => eventsAround(each, from, to)));
        return lists
            .flat()
            .filter((event) => event.status !== EventStatus.CANCELED)
            .map((event) => fromNativeEvent(event, zone))
            .filter((event) => overlaps(event.span, from, to, zone));
    },

    async findEvent(id, zone) {
        // Android fails on an id that is not a row number, such as one that came from an iPhone.
        if (Platform.OS === 'android' && !/^\d+$/.test(id)) return null;
        try {
            // Only the legacy look-up tells a missing event from a failure on both platforms.
            return fromNativeEvent(await readInTurn(() => getEventAsync(id)), zone);
        } catch (error) {
            if (isNotFound(error)) return null;
            throw error;
        }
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
        // Android requires the argument, though its type is optional.
        await handle.openInCalendar({});
    },
};

/** Without the entity type, iOS also demands the Reminders permission. */
function eventCalendars(): Promise<ExpoCalendar[]> {
    return getCalendars(EntityTypes.EVENT);
}

function infoOf(calendar: ExpoCalendar): CalendarInfo {
    // Android's title can be null, whatever its type says.
    const name = calendar.title ?? calendar.name ?? '';
    return { id: calendar.id, name, visible: isVisible(calendar) };
}

/** Android lists no events of a calendar that is hidden or not synced. iOS has neither flag. */
function isVisible(calendar: ExpoCalendar): boolean {
    return calendar.isVisible !== false && calendar.isSynced !== false;
}

function isSystemDefault(calendar: ExpoCalendar): boolean {
    if (Platform.OS === 'android') return calendar.isPrimary === true;
    try {
        return getDefaultCalendarSync().id === calendar.id;
    } catch {
        // It throws when the phone has no default calendar.
        return false;
    }
}

/** Reaches a day further each way, because Android places all-day events in UTC. */
function eventsAround(calendar: ExpoCalendar, from: Date, to: Date): Promise<ExpoCalendarEvent[]> {
    const dayBefore = new Date(from.getTime() - DAY_MS);
    const dayAfter = new Date(to.getTime() + DAY_MS);
    return readInTurn(() => calendar.listEvents(dayBefore, dayAfter));
}

function overlaps(span: Span, from: Date, to: Date, zone: string): boolean {
    const { from: start, to: end } = momentsOf(span, zone);
    // An event without length counts where it starts.
    return start < to && (end > from || start >= from);
}

function isNotFound(error: unknown): boolean {
    return error instanceof Object && 'code' in error && error.code === NOT_FOUND_CODE;
}

/** The library's object for an event, through which it is changed or opened. */
async function handleOf(event: PhoneEvent, zone: string): Promise<ExpoCalendarEvent> {
    // Unlike a listing, this also reaches into hidden calendars.
    if (Platform.OS === 'android') return readInTurn(() => ExpoCalendarEvent.get(event.id));

    // On iOS, `get` takes another kind of id than the library hands out.
    const { from, to } = momentsOf(event.span, zone);
    const nearby = await eventsAround(await ExpoCalendar.get(event.calendarId), from, to);
    const handle = nearby.find(
        (each) => each.id === event.id && isSameSpan(fromNativeEvent(each, zone).span, event.span),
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
