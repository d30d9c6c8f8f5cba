import type { CalendarDate } from '@phaseleaf/astro';
import { characterCount } from '@phaseleaf/contract';
import { z } from 'zod';
import { TITLE_LIMIT } from '../entries/checkDraft';
import type { EntryStore } from '../entries/entryStore';
import { addTodo } from '../entries/todos';
import type { StorageServices } from '../services';
import { createObservable } from '../state/observable';
import { createQueue } from '../state/queue';
import { userKey } from '../storage/keys';
import { createStoredValue } from '../storage/storedValue';

const typedSchema = z.object({
    text: z.string(),
    /** The day that the text is for: the one on which it was begun. A blank line has none. */
    date: z.iso.date().nullable(),
});

type Typed = z.infer<typeof typedSchema>;

/** What storage has refused: the to-do itself, or the spare copy of the text. */
type Refused = 'todo' | 'copy' | null;

const BLANK: Typed = { text: '', date: null };

/** Pasted text can bring line breaks, which a title does not have. */
const titleIn = (text: string) => text.replace(/\s+/g, ' ').trim();

export const titleLength = (text: string) => characterCount(titleIn(text));

/** The line at the sheet's foot, with a spare copy in storage until its text is a to-do. */
export async function loadTodoLine(
    services: StorageServices,
    storageId: string,
    entries: EntryStore,
) {
    const { logError } = services;
    const copy = createStoredValue(services, {
        key: userKey(storageId, 'todo-line'),
        format: { schema: typedSchema, upgrades: [] },
        initial: BLANK,
    });
    await copy.load().catch((error) => logError(error, 'The to-do line could not be read'));

    const typed = createObservable(copy.get() ?? BLANK);
    const refused = createObservable<Refused>(null);
    // One queue for both kinds of write, so that the copy outlasts the storing of its to-do.
    const enqueue = createQueue();

    async function storeCopy() {
        try {
            await enqueue(() => copy.update(typed.get));
            if (refused.get() === 'copy') refused.set(null);
        } catch (error) {
            if (refused.get()) return;
            logError(error, 'The to-do line could not be stored');
            refused.set('copy');
        }
    }

    function change(next: Typed) {
        typed.set(next);
        if (refused.get() === 'todo') refused.set(null);
        return storeCopy();
    }

    /** Resolves with whether the text has become a to-do. If not, it is still in the line. */
    async function add(id: string): Promise<boolean> {
        const { text, date } = typed.get();
        if (!date || titleLength(text) > TITLE_LIMIT) return false;

        const adding = enqueue(async () => {
            try {
                await addTodo(entries, { id, date, title: titleIn(text) });
                return true;
            } catch (error) {
                logError(error, 'A to-do could not be stored');
                const next = typed.get().text;
                typed.set({ text: next === '' ? text : `${text}, ${next}`, date });
                refused.set('todo');
                return false;
            }
        });
        // The line is emptied at once, since the next to-do may be begun before this one is stored.
        await change(BLANK);
        return adding;
    }

    return {
        get: typed.get,
        subscribe: typed.subscribe,
        refused,
        type: (text: string, shownDate: CalendarDate) =>
            change({ text, date: text.trim() === '' ? null : (typed.get().date ?? shownDate) }),
        moveTo: (date: CalendarDate) => change({ ...typed.get(), date }),
        clear: () => change(BLANK),
        add,
    };
}
