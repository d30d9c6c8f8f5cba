import { daysBetween, type CalendarDate } from '@phaseleaf/astro';
import { isOnPad, needsNewSlots, slotsAround } from './padDates';

export type PadState = {
    /** The day on the top sheet. */
    shownDate: CalendarDate;
    /** The last date that was shown as today. */
    lastToday: CalendarDate;
    /** The dates that the pager holds. */
    slots: CalendarDate[];
    /** On iOS a pager's children cannot change safely, so new slots come with a new pager. */
    pagerKey: number;
    /** The day that a button has sent the pager to, until it comes to rest. */
    sentTo: CalendarDate | null;
    /** Whether the pager has reported a drag or a slide since it last came to rest. */
    isMoving: boolean;
};

type PagerMove = { pagerKey: number } & (
    { type: 'motion' } | { type: 'swipe'; date: CalendarDate } | { type: 'rest' }
);

export type PadMove =
    | PagerMove
    | { type: 'button'; date: CalendarDate }
    | { type: 'jump'; date: CalendarDate }
    | { type: 'midnight' };

export function padOn(today: CalendarDate): PadState {
    return {
        shownDate: today,
        lastToday: today,
        slots: slotsAround(today, today),
        pagerKey: 0,
        sentTo: null,
        isMoving: false,
    };
}

export function movePad(pad: PadState, move: PadMove, today: CalendarDate): PadState {
    const next = afterMove(pad, move, today);
    return next.shownDate === today ? { ...next, lastToday: today } : next;
}

function afterMove(pad: PadState, move: PadMove, today: CalendarDate): PadState {
    // A pager that has been replaced may still have events on their way.
    if ('pagerKey' in move && move.pagerKey !== pad.pagerKey) return pad;

    switch (move.type) {
        case 'motion':
            return { ...pad, isMoving: true };
        case 'swipe':
            // Android's new pager reports its first page late, perhaps after a button has sent it on.
            return pad.sentTo && !pad.isMoving ? pad : { ...pad, shownDate: move.date };
        case 'rest':
            return withEnoughSlots({ ...pad, sentTo: null, isMoving: false }, today);
        case 'button':
            return turnTo(pad, move.date, today);
        case 'jump':
            return jumpTo(pad, move.date, today);
        case 'midnight':
            return pad.shownDate === pad.lastToday
                ? jumpTo(pad, today, today)
                : withEnoughSlots(pad, today);
    }
}

/** iOS loses a page that is asked for during a slide, so only a pager at rest is sent on. */
function turnTo(pad: PadState, date: CalendarDate, today: CalendarDate): PadState {
    if (!isOnPad(date, today)) return pad;
    const isAtRest = !pad.sentTo && !pad.isMoving;
    const isNextSlot = pad.slots.includes(date) && Math.abs(daysBetween(pad.shownDate, date)) === 1;
    if (isAtRest && isNextSlot) return { ...pad, shownDate: date, sentTo: date };
    return jumpTo(pad, date, today);
}

function jumpTo(pad: PadState, date: CalendarDate, today: CalendarDate): PadState {
    return date === pad.shownDate ? pad : withNewPager({ ...pad, shownDate: date }, today);
}

function withEnoughSlots(pad: PadState, today: CalendarDate): PadState {
    return needsNewSlots(pad.slots, pad.shownDate, today) ? withNewPager(pad, today) : pad;
}

function withNewPager(pad: PadState, today: CalendarDate): PadState {
    const slots = slotsAround(pad.shownDate, today);
    return { ...pad, slots, pagerKey: pad.pagerKey + 1, sentTo: null, isMoving: false };
}
