import { localDate } from '@phaseleaf/astro';
import type { Services } from '../services';
import { createObservable } from '../state/observable';
import { movePad, padOn, type PadMove } from './padMoves';

export type PadStore = ReturnType<typeof createPadStore>;

/** The one owner of the shown day. A move takes effect at once, whenever React gets to draw it. */
export function createPadStore({ readRegion }: Pick<Services, 'readRegion'>) {
    // Read for each move, since a link can arrive before the screens have heard of a new day.
    const today = () => localDate(new Date(), readRegion().zone);
    const state = createObservable(padOn(today()));

    return {
        get: state.get,
        subscribe: state.subscribe,
        today,
        move: (move: PadMove) => state.set(movePad(state.get(), move, today())),
    };
}
