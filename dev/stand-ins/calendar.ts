import { datesOf } from '@/services/entries/span';
import type { KeyValueStorage } from '@/services/ports/keyValueStorage';
import type { Permission } from '@/services/ports/permission';
import type { CalendarInfo, PhoneCalendar, PhoneEvent } from '@/services/ports/phoneCalendar';

type State = {
    permission: Permission;
    calendars: CalendarInfo[];
    events: PhoneEvent[];
    lastId: number;
};

/** Whatever part of the state is stored under this key replaces that of a new phone. */
export const CALENDAR_KEY = 'stand-in-calendar';

const USUAL = { account: 'ana@example.com', visible: true, writable: true, isDefault: false };

const NEW_PHONE: State = {
    permission: 'unasked',
    calendars: [
        { ...USUAL, id: 'personal', name: 'Personal', isDefault: true },
        { ...USUAL, id: 'family', name: 'Family' },
        { ...USUAL, id: 'holidays', name: 'Holidays', account: 'Subscribed', writable: false },
    ],
    events: [],
    lastId: 0,
};

/** A phone's calendars, kept in `storage`. `allows` answers the permission prompt. */
export function createStandInCalendar(
    storage: KeyValueStorage,
    allows: () => boolean,
): PhoneCalendar {
    const read = async (): Promise<State> => ({
        ...NEW_PHONE,
        ...JSON.parse((await storage.getItem(CALENDAR_KEY)) ?? '{}'),
    });
    const write = (state: State) => storage.setItem(CALENDAR_KEY, JSON.stringify(state));

    async function readAllowed() {
        const state = await read();
        if (state.permission !== 'granted') throw new Error('Calendar permission is missing');
        return state;
    }

    async function replace(asRead: PhoneEvent, change: (event: PhoneEvent) => PhoneEvent[]) {
        const state = await readAllowed();
        const found = state.events.find(
            (event) => JSON.stringify(event) === JSON.stringify(asRead),
        );
        if (!found || found.recurring) throw new Error('That event cannot be changed');
        const events = state.events.flatMap((event) => (event === found ? change(event) : [event]));
        await write({ ...state, events });
    }

    return {
        permission: async () => (await read()).permission,
        async requestPermission() {
            const state = await read();
            if (state.permission !== 'unasked') return state.permission;
            const permission = allows() ? 'granted' : 'denied';
            await write({ ...state, permission });
            return permission;
        },
        calendars: async () => (await readAllowed()).calendars,
        async listEvents({ first, last, calendarIds }, zone) {
            const events = (await readAllowed()).events.filter(({ calendarId, span }) => {
                const dates = datesOf(span, zone);
                return (
                    calendarIds.includes(calendarId) && dates.first <= last && dates.last >= first
                );
            });
            return { events, failures: [] };
        },
        findEvent: async (id) =>
            (await readAllowed()).events.find((event) => event.id === id) ?? null,
        async createEvent(calendarId, fields) {
            const state = await readAllowed();
            const lastId = state.lastId + 1;
            const event = { ...fields, id: String(lastId), calendarId, recurring: false };
            await write({ ...state, lastId, events: [...state.events, event] });
            return event.id;
        },
        updateEvent: (event, fields) => replace(event, (found) => [{ ...found, ...fields }]),
        deleteEvent: (event) => replace(event, () => []),
        openEvent: async ({ title }) => console.info(`The system calendar would open “${title}”.`),
    };
}
