import { momentsOf } from '@/services/entries/span';
import type { KeyValueStorage } from '@/services/ports/keyValueStorage';
import type { Permission } from '@/services/ports/permission';
import type { PhoneCalendar, PhoneEvent } from '@/services/ports/phoneCalendar';

type State = { permission: Permission; events: PhoneEvent[]; lastId: number };

const KEY = 'stand-in-calendar';
const EMPTY: State = { permission: 'unasked', events: [], lastId: 0 };
const PERSONAL = { id: 'personal', name: 'Personal', visible: true };

/** A phone with one calendar, kept in `storage`. `allows` answers the permission prompt. */
export function createStandInCalendar(
    storage: KeyValueStorage,
    allows: () => boolean,
): PhoneCalendar {
    const read = async (): Promise<State> =>
        JSON.parse((await storage.getItem(KEY)) ?? 'null') ?? EMPTY;
    const write = (state: State) => storage.setItem(KEY, JSON.stringify(state));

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
        calendars: () => readAllowed().then(() => [PERSONAL]),
        defaultCalendar: () => readAllowed().then(() => PERSONAL),
        async eventsBetween(from, to, zone) {
            return (await readAllowed()).events.filter(({ span }) => {
                const moments = momentsOf(span, zone);
                return moments.from < to && moments.to > from;
            });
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
