import { localDate } from '@phaseleaf/astro';
import type { EntryStore } from '../entries/entryStore';
import type { Services } from '../services';
import { createObservable } from '../state/observable';
import { movePad, padOn, type PadMove } from './padMoves';
import { loadTodoLine } from './todoLine';

export type PadStore = Awaited<ReturnType<typeof loadPadStore>>;

type Options = { userId: string; entries: EntryStore };

/** The one owner of the shown day. A move takes effect at once, whenever React gets to draw it. */
export async function loadPadStore(
    services: Pick<Services, 'storage' | 'logError' | 'readRegion'>,
    { userId, entries }: Options,
) {
    const todoLine = await loadTodoLine(services, userId, entries);

    // Read for each move, since a link can arrive before the screens have heard of a new day.
    const today = () => localDate(new Date(), services.readRegion().zone);
    const state = createObservable(padOn(today()));

    return {
        get: state.get,
        subscribe: state.subscribe,
        today,
        move: (move: PadMove) => state.set(movePad(state.get(), move, today())),
        todoLine,
    };
}
