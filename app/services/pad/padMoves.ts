import { daysBetween, type CalendarDate } from '@phaseleaf/astro';
import { isOnPad, needsNewSlots, slotsAround } from './padDates';
import { tearOff, type PadState } from './padState';

type PagerMove = { pagerKey: number } & (
    { type: 'motion' } | { type: 'swipe'; date: CalendarDate } | { type: 'rest' }
);

export type PadMove =
    | PagerMove
    | { type: 'button'; date: CalendarDate }
    | { type: 'jump'; date: CalendarDate }
    | { type: 'midnight' | 'return'; isWriting: boolean }
    | { type: 'leave' }
    | { type: 'introPlayed' };

export function movePad(pad: PadState, move: PadMove, today: CalendarDate): PadState {
    const next = afterMove(pad, move, today);
    return next.shownDate === today ? { ...next, lastToday: today } : next;
}

function afterMove(pad: PadState, move: PadMove, today: CalendarDate): PadState {
    // A pager that has been replaced may still have events on their way.
    if ('pagerKey' in move && move.pagerKey !== pad.pagerKey) return pad;

    const wasOnToday = pad.shownDate === pad.lastToday;

    switch (move.type) {
        case 'motion':
            return { ...pad, isMoving: true, intro: null };
        case 'swipe':
            // Android's new pager reports its first page late, perhaps after a button has sent it on.
            return pad.sentTo && !pad.isMoving ? pad : { ...pad, shownDate: move.date };
        case 'rest':
            return withEnoughSlots({ ...pad, sentTo: null, isMoving: false }, today);
        case 'button':
            return turnTo({ ...pad, intro: null }, move.date, today);
        case 'jump': {
            // A link arrives just before the app returns, and the return must not undo it.
            const lastToday = pad.isAway ? today : pad.lastToday;
            return jumpTo({ ...pad, lastToday, intro: null }, move.date, today);
        }
        case 'midnight':
            if (pad.isAway) return pad;
            return wasOnToday && !move.isWriting ? landOn(pad, today) : withEnoughSlots(pad, today);
        case 'leave':
            return { ...pad, isAway: true };
        case 'return': {
            const lands = (wasOnToday || today > pad.lastToday) && !move.isWriting;
            return { ...(lands ? landOn(pad, today) : pad), isAway: false };
        }
        case 'introPlayed':
            return { ...pad, intro: null };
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

function landOn(pad: PadState, today: CalendarDate): PadState {
    return { ...jumpTo(pad, today, today), intro: tearOff(pad, today) ?? pad.intro };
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
