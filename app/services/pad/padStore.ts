import { localDate } from '@phaseleaf/astro';
import { z } from 'zod';
import type { EntryStore } from '../entries/entryStore';
import { dateSchema } from '../entries/span';
import type { Services } from '../services';
import { createObservable } from '../state/observable';
import { userKey } from '../storage/keys';
import { createStoredValue } from '../storage/storedValue';
import { movePad, type PadMove } from './padMoves';
import { padAtLaunch, type LastSeen } from './padState';
import { loadTodoLine } from './todoLine';

const lastSeenSchema = z.object({ shownDate: dateSchema, lastToday: dateSchema }).nullable();

export type PadStore = Awaited<ReturnType<typeof loadPadStore>>;

type Options = { storageId: string; entries: EntryStore; isFromLink: boolean };

/** The one owner of the shown day. A move takes effect at once, whenever React gets to draw it. */
export async function loadPadStore(
    services: Pick<Services, 'storage' | 'logError' | 'readRegion'>,
    { storageId, entries, isFromLink }: Options,
) {
    const { logError, readRegion } = services;
    const lastSeen = createStoredValue(services, {
        key: userKey(storageId, 'last-seen'),
        format: { schema: lastSeenSchema, upgrades: [] },
        initial: null,
    });
    const [todoLine] = await Promise.all([
        loadTodoLine(services, storageId, entries),
        lastSeen.load().catch((error) => logError(error, 'The sheet last seen could not be read')),
    ]);

    // Read for each move, since a link can arrive before the screens have heard of a new day.
    const today = () => localDate(new Date(), readRegion().zone);
    const state = createObservable(
        padAtLaunch(today(), { lastSeen: lastSeen.get() ?? null, isFromLink }),
    );

    return {
        get: state.get,
        subscribe: state.subscribe,
        today,
        move: (move: PadMove) => state.set(movePad(state.get(), move, today())),
        remember: (seen: LastSeen) =>
            lastSeen
                .update(() => seen)
                .catch((error) => logError(error, 'The sheet last seen could not be stored')),
        /** The id of a row that has just been saved or opened, until the top sheet has scrolled to it. */
        rowToShow: createObservable<string | null>(null),
        todoLine,
        /** Whether the to-do line holds text for the sheet on top. */
        isWriting: () => todoLine.get().date === state.get().shownDate,
    };
}
