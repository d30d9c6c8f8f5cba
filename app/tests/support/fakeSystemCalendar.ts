import { addDays, localDate, localTime, momentAt } from '@phaseleaf/astro';
import { Platform } from 'react-native';
import { timedSpan, type Span } from '@/services/entries/span';
import type { Permission } from '@/services/ports/permission';

export type StoredCalendar = {
    id: string;
    title: string;
    account: string;
    writable: boolean;
    /** iOS's default calendar, or Android's primary one. */
    isDefault: boolean;
    /** Only Android reports these two. */
    visible: boolean;
    synced: boolean;
    /** False where listing fails, as it does on Android after a malformed repeat rule. */
    listable: boolean;
};

export type StoredEvent = {
    id: string;
    calendarId: string;
    title: string | null;
    notes: string | null;
    /** For a series, that of its first occurrence. */
    span: Span;
    timeZone: string;
    location: string | null;
    alarms: { relativeOffset: number }[];
    canceled: boolean;
    /** The user's answer, if someone else invited them. */
    answer: 'accepted' | 'declined' | null;
    weekly: boolean;
    /** Set on an occurrence that was edited on its own. The first week is 0. */
    detachedFrom: { seriesId: string; week: number } | null;
};

/** `afterSaving` stores the change and then rejects, as when the app is ended during the call. */
type WriteFailure = boolean | 'afterSaving';

const MAIN_CALENDAR: StoredCalendar = {
    id: idFrom(1),
    title: 'Personal',
    account: 'ana@example.com',
    writable: true,
    isDefault: true,
    visible: true,
    synced: true,
    listable: true,
};

const noUsage = () => ({ calls: 0, eventsRead: 0, writes: 0 });

function newPhone() {
    return {
        permission: 'unasked' as Permission,
        promptAnswer: 'granted' as Permission,
        prompts: 0,
        zone: 'UTC',
        calendars: [{ ...MAIN_CALENDAR }],
        events: [] as StoredEvent[],
        opened: [] as (StoredEvent & { editable: boolean })[],
        readFailure: false,
        writeFailure: false as WriteFailure,
        lastId: 1,
        /** What the account makes of notes that the app writes. */
        storeNotes: (notes: string) => notes,
        usage: noUsage(),
    };
}

/** What the fake library works on. Tests use `systemCalendar`. */
export const phone = newPhone();

function idFrom(serial: number): string {
    if (Platform.OS === 'android') return String(serial);
    return `CA1E0DA2-0000-4000-8000-${String(serial).padStart(12, '0')}`;
}

function nextId(): string {
    const id = idFrom(++phone.lastId);
    // A fixture's events come with ids of their own.
    return phone.events.some((event) => event.id === id) ? nextId() : id;
}

function withId<T extends { id: string }>(items: T[], id: string): T {
    const item = items.find((each) => each.id === id);
    if (!item) throw new Error(`The system calendar has nothing with the id ${id}.`);
    return item;
}

/** A timed series keeps its clock time in the zone that it was made in. */
export function spanInWeek({ span, timeZone }: StoredEvent, week: number): Span {
    if (week === 0) return span;
    const days = 7 * week;
    if (span.allDay) {
        return { allDay: true, first: addDays(span.first, days), last: addDays(span.last, days) };
    }
    const first = new Date(span.start);
    const date = addDays(localDate(first, timeZone), days);
    const start = momentAt(date, localTime(first, timeZone), timeZone);
    return timedSpan(start, new Date(start.getTime() + Date.parse(span.end) - first.getTime()));
}

/** The phone's calendar app and settings, as their user sees and changes them. */
export const systemCalendar = {
    /** A phone in UTC with one empty calendar, "Personal", whose user will allow access. */
    reset() {
        Object.assign(phone, newPhone());
    },
    setPermission(permission: Permission) {
        phone.permission = permission;
    },
    answerPromptWith(answer: 'granted' | 'denied') {
        phone.promptAnswer = answer;
    },
    setZone(zone: string) {
        phone.zone = zone;
    },
    failReads(failure = true) {
        phone.readFailure = failure;
    },
    failWrites(failure: WriteFailure = true) {
        phone.writeFailure = failure;
    },
    mangleNotes(mangle: (notes: string) => string) {
        phone.storeNotes = mangle;
    },

    mainCalendarId: MAIN_CALENDAR.id,
    addCalendar(details: Partial<StoredCalendar> & { title: string }): string {
        const calendar = { ...MAIN_CALENDAR, id: nextId(), isDefault: false, ...details };
        phone.calendars.push(calendar);
        return calendar.id;
    },
    editCalendar(id: string, changes: Partial<StoredCalendar>) {
        Object.assign(withId(phone.calendars, id), changes);
    },
    deleteCalendar(id: string) {
        phone.calendars = phone.calendars.filter((calendar) => calendar.id !== id);
        phone.events = phone.events.filter((event) => event.calendarId !== id);
    },

    addEvent(details: Partial<StoredEvent> & { span: Span }): string {
        const event: StoredEvent = {
            id: nextId(),
            calendarId: MAIN_CALENDAR.id,
            title: null,
            notes: null,
            timeZone: phone.zone,
            location: null,
            alarms: [],
            canceled: false,
            answer: null,
            weekly: false,
            detachedFrom: null,
            ...details,
        };
        phone.events.push(event);
        return event.id;
    },
    editEvent(id: string, changes: Partial<StoredEvent>) {
        Object.assign(withId(phone.events, id), changes);
    },
    /** "This event only". The first week is 0. Returns the id that the occurrence gets. */
    editOccurrence(seriesId: string, week: number, changes: Partial<StoredEvent>): string {
        const series = withId(phone.events, seriesId);
        return systemCalendar.addEvent({
            ...series,
            id: nextId(),
            span: spanInWeek(series, week),
            weekly: false,
            detachedFrom: { seriesId, week },
            ...changes,
        });
    },
    deleteEvent(id: string) {
        phone.events = phone.events.filter(
            (event) => event.id !== id && event.detachedFrom?.seriesId !== id,
        );
    },
    /** Gives every event a new id, as a full sync of the account does. */
    changeIds() {
        for (const event of phone.events) {
            const id = nextId();
            for (const { detachedFrom } of phone.events) {
                if (detachedFrom?.seriesId === event.id) detachedFrom.seriesId = id;
            }
            event.id = id;
        }
    },
    /** Takes events off the phone, as if the account had not sent them yet. Returns what sends them. */
    holdBack(ids = phone.events.map(({ id }) => id)): () => void {
        const held = phone.events.filter(({ id }) => ids.includes(id));
        phone.events = phone.events.filter((event) => !held.includes(event));
        return () => void phone.events.push(...held);
    },

    /** What the app asks of the library during `task`. */
    async usageOf(task: () => Promise<unknown>) {
        phone.usage = noUsage();
        await task();
        return { ...phone.usage };
    },
    events: (): StoredEvent[] => phone.events.map((event) => ({ ...event })),
    /** What the app had the system show. iOS shows the occurrence, Android its series. */
    opened: () => [...phone.opened],
    promptCount: (): number => phone.prompts,
};
