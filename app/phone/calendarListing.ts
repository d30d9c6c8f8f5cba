import { DAY_MS } from '@phaseleaf/astro';
import {
    AttendeeStatus,
    EventStatus,
    type ExpoCalendar,
    type ExpoCalendarEvent,
} from 'expo-calendar';
import { Platform } from 'react-native';
import { momentsOf, type Span } from '@/services/entries/span';
import type { EventQuery, Listing } from '@/services/ports/phoneCalendar';
import { createQueue } from '@/services/state/queue';
import { fromNativeEvent } from './calendarEvent';

/** Android's module reads on many threads with one date formatter, which is not thread-safe. */
export const enqueueRead = createQueue();

/** Reaches a day further each way, because Android places all-day events in UTC. */
export function eventsAround(calendar: ExpoCalendar, span: Span, zone: string) {
    const { from, to } = momentsOf(span, zone);
    const dayBefore = new Date(from.getTime() - DAY_MS);
    const dayAfter = new Date(to.getTime() + DAY_MS);
    return enqueueRead(() => calendar.listEvents(dayBefore, dayAfter));
}

/** Lists each calendar by itself, since on Android one malformed repeat rule fails a whole listing. */
export async function listEventsIn(
    calendars: ExpoCalendar[],
    { first, last, skipDeclined }: EventQuery,
    zone: string,
): Promise<Listing> {
    const days: Span = { allDay: true, first, last };
    const touchesDays = overlapping(days, zone);
    const { events, failures }: Listing = { events: [], failures: [] };

    for (const calendar of calendars) {
        const fail = (error: unknown) => void failures.push({ calendarId: calendar.id, error });
        const handles = await eventsAround(calendar, days, zone).catch(fail);
        for (const handle of handles ?? []) {
            const event = fromNativeEvent(handle, zone);
            if (handle.status === EventStatus.CANCELED || !touchesDays(event.span)) continue;
            if (skipDeclined && (await isDeclined(handle, calendar).catch(fail))) continue;
            events.push(event);
        }
    }
    return { events, failures };
}

function overlapping(days: Span, zone: string): (span: Span) => boolean {
    const { from, to } = momentsOf(days, zone);
    return (span) => {
        const { from: start, to: end } = momentsOf(span, zone);
        // An event without length counts where it starts.
        return start < to && (end > from || start >= from);
    };
}

/** iOS marks the user among an event's people. Android knows them by the calendar's owner. */
async function isDeclined(event: ExpoCalendarEvent, calendar: ExpoCalendar): Promise<boolean> {
    const isIos = Platform.OS === 'ios';
    const isOwner = (email?: string) =>
        Boolean(email) && email?.toLowerCase() === calendar.ownerAccount?.toLowerCase();
    const isInvitation = isIos
        ? event.organizer && !event.organizer.isCurrentUser
        : event.organizerEmail && !isOwner(event.organizerEmail);
    if (!isInvitation) return false;

    const attendees = await event.getAttendees();
    const user = attendees.find((each) => (isIos ? each.isCurrentUser : isOwner(each.email)));
    return user?.status === AttendeeStatus.DECLINED;
}
