import type { EventQuery, PhoneCalendar, PhoneEvent } from '../ports/phoneCalendar';
import { rangesToList, startOf, type DateRange } from './dateRanges';
import { isPlaced, type KnownLink } from './links';
import { markerIn } from './marker';

export type EventReader = ReturnType<typeof createEventReader>;

type Options = {
    calendar: PhoneCalendar;
    zone: string;
    /** The calendars that are listed unless others are named. */
    calendarIds: string[];
    onFailure: (calendarId: string | undefined, error: unknown) => void;
};

/** Reads events for one sync and holds on to them, so that each read serves every entry. */
export function createEventReader({ calendar, zone, calendarIds, onFailure }: Options) {
    const byId = new Map<string, PhoneEvent>();
    const markedByEntryId = new Map<string, PhoneEvent[]>();
    const unmarkedByStart = new Map<string, PhoneEvent[]>();
    const failedIds = new Set<string | undefined>();

    function hold(event: PhoneEvent) {
        if (byId.has(event.id)) return;
        byId.set(event.id, event);
        const marker = markerIn(event.notes);
        if (marker) append(markedByEntryId, marker.id, event);
        else append(unmarkedByStart, startOf(event.span), event);
    }

    function fail(calendarId: string | undefined, error: unknown) {
        failedIds.add(calendarId);
        onFailure(calendarId, error);
    }

    return {
        async list(ranges: DateRange[], query: Partial<EventQuery> = {}): Promise<PhoneEvent[]> {
            const lists: PhoneEvent[][] = [];
            for (const range of rangesToList(ranges)) {
                const listing = await calendar.listEvents(
                    { ...range, calendarIds, ...query },
                    zone,
                );
                listing.failures.forEach(({ calendarId, error }) => fail(calendarId, error));
                listing.events.forEach(hold);
                lists.push(listing.events);
            }
            return lists.flat();
        },

        /** Of a recurring event, the first occurrence then takes the place of a listed one. */
        async lookUp(eventId: string, calendarId: string | undefined) {
            try {
                const event = await calendar.findEvent(eventId, zone);
                if (!event) return;
                hold(event);
                byId.set(eventId, event);
            } catch (error) {
                fail(calendarId, error);
            }
        },

        /** The events read so far that could belong to the link's entry. */
        candidatesFor(link: KnownLink): PhoneEvent[] {
            const withId = isPlaced(link) ? byId.get(link.eventId) : undefined;
            const others = [
                ...(markedByEntryId.get(link.id) ?? []),
                ...(unmarkedByStart.get(startOf(link.lastSeen.span)) ?? []),
            ];
            return withId ? [withId, ...others.filter(({ id }) => id !== withId.id)] : others;
        },

        events: () => [...byId.values()],
        hasFailed: (calendarId: string | undefined) => failedIds.has(calendarId),
    };
}

function append(groups: Map<string, PhoneEvent[]>, key: string, event: PhoneEvent) {
    groups.set(key, [...(groups.get(key) ?? []), event]);
}
