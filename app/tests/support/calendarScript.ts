// Plays a script of steps on two phones that share one calendar.
import { addDays } from '@phaseleaf/astro';
import { createMemoryStorage } from '@phaseleaf/dev-stand-ins/storage';
import { phoneCalendar } from '@/phone/calendar';
import { collectWriting } from '@/services/backup/transfer';
import { createCalendarPhone, hourOn } from './calendarPhone';
import { phone as system, systemCalendar } from './fakeSystemCalendar';
import { anAppointment } from './records';

const FIRST_DATE = '2027-03-18';
const LAST_DATE = '2027-06-30';

export const ENTRIES = [anAppointment(), anAppointment({ title: 'Flight' })];
export const STRANGER = { title: 'Choir', notes: '', span: hourOn(FIRST_DATE, 19) };

const actions = {
    async typeInApp({ user, entry, field, text, typedInCalendar }) {
        user.texts.delete(entry[field]);
        typedInCalendar.delete(entry[field]);
        // Long enough to be cut, with what HTML would escape.
        const saved = field === 'title' ? text : `${text} & <urgent>\n`.repeat(20).trim();
        user.texts.add(saved);
        await user.phone.save({ ...entry, [field]: saved, updatedAt: new Date().toISOString() });
    },
    moveInApp: ({ user, entry, span }) =>
        user.phone.save({ ...entry, span, updatedAt: new Date().toISOString() }),
    typeInCalendar({ event, field, text, typedInCalendar }) {
        if (!event) return;
        const eventField = field === 'title' ? 'title' : 'notes';
        typedInCalendar.delete(event[eventField]);
        typedInCalendar.add(text);
        event[eventField] = text;
    },
    moveInCalendar: ({ event, span }) => event && systemCalendar.editEvent(event.id, { span }),
    deleteInCalendar({ event, typedInCalendar }) {
        if (!event) return;
        typedInCalendar.delete(event.title);
        typedInCalendar.delete(event.notes);
        systemCalendar.deleteEvent(event.id);
    },
    changeIds: () => systemCalendar.changeIds(),
    swapIds() {
        const ids = system.events.map(({ id }) => id);
        system.events.forEach((event, index) => (event.id = ids.at(index - 1)));
    },
    exportFile: async ({ user, files }) => files.push(await collectWriting(user.phone.diary)),
    async importFile({ user, file }) {
        if (!file) return;
        for (const { title, body } of file.entries) user.texts.add(title).add(body || title);
        await user.phone.importWriting(file);
    },
    foreground: ({ user }) => user.phone.foreground(),
    look: ({ user }) => user.phone.lookAt(FIRST_DATE, LAST_DATE),
    restart: ({ user }) => user.phone.restart(),
};

export const ACTIONS = Object.keys(actions);

/** Makes one of a step's calls to the calendar or to the stored links fail, if it makes so many. */
function createFailures() {
    let step = { failingCall: -1, failsAfterDoingIt: false };
    let calls = 0;
    const flaky =
        (call) =>
        async (...args) => {
            if (calls++ !== step.failingCall) return call(...args);
            if (step.failsAfterDoingIt) await call(...args);
            throw new Error('Injected failure');
        };

    return {
        startStep: (next) => ([step, calls] = [next, 0]),
        services() {
            const methods = Object.entries(phoneCalendar).map(([name, call]) => [
                name,
                flaky(call),
            ]);
            const storage = createMemoryStorage();
            const { setItem } = storage;
            storage.setItem = (key, text) =>
                (key.includes(':link:') ? flaky(setItem) : setItem)(key, text);
            return { calendar: Object.fromEntries(methods), storage };
        },
    };
}

async function createUser(services) {
    const phone = await createCalendarPhone(services);
    return { phone, texts: new Set<string>(), arrivedEvents: new Set() };
}

/** After the script, both phones sync undisturbed and look at every day. */
export async function play(script, mangle: (notes: string) => string) {
    jest.useFakeTimers({ now: new Date(`${FIRST_DATE}T09:00:00Z`) });
    systemCalendar.reset();
    systemCalendar.mangleNotes(mangle);
    systemCalendar.addEvent(STRANGER);
    const failures = createFailures();
    const users = [await createUser(failures.services()), await createUser(failures.services())];
    const typedInCalendar = new Set<string>();
    const files = [];

    for (const [index, step] of script.entries()) {
        const user = users[step.phone];
        const ours = system.events.filter(({ title }) => title !== STRANGER.title);
        // A phone that is behind has yet to receive the events that the other one made.
        const late = ours.filter((event) => step.isBehind && !user.arrivedEvents.has(event));
        const arrive = systemCalendar.holdBack(late.map(({ id }) => id));
        jest.advanceTimersByTime(1000);
        failures.startStep(step);
        await actions[step.action]({
            user,
            entry: user.phone.entry(ENTRIES[step.entry].id) ?? ENTRIES[step.entry],
            event: ours.filter((event) => !late.includes(event)).at(step.entry),
            field: step.field,
            text: `月${index}🌙`,
            span: hourOn(addDays(FIRST_DATE, 2 * index + 1)),
            file: files[step.file % files.length],
            files,
            typedInCalendar,
        });
        system.events.forEach((event) => user.arrivedEvents.add(event));
        arrive();
    }

    async function syncBoth() {
        for (const { phone } of users) {
            jest.advanceTimersByTime(1000);
            await phone.foreground();
            await phone.lookAt(FIRST_DATE, LAST_DATE);
        }
    }

    failures.startStep({ failingCall: -1 });
    await syncBoth();
    await syncBoth();
    return { users, typedInCalendar, syncBoth };
}
