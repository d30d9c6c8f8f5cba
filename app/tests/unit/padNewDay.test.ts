import { addDays } from '@phaseleaf/astro';
import { movePad, type PadMove } from '@/services/pad/padMoves';
import { padAtLaunch, type PadState } from '@/services/pad/padState';

const day = (days: number) => addDays('2027-03-18', days);

const jump = (days: number) => ({ type: 'jump', date: day(days) }) as const;
const leave = { type: 'leave' } as const;
const midnight = { type: 'midnight', isWriting: false } as const;
const comeBack = { type: 'return', isWriting: false } as const;
const writing = (move) => ({ ...move, isWriting: true });

const seenOnDay0 = (shownDays: number) => ({ shownDate: day(shownDays), lastToday: day(0) });
const launch = (days: number, lastSeen, isFromLink = false) =>
    padAtLaunch(day(days), { lastSeen, isFromLink });

const onDay = (days: number, pad: PadState, ...moves: PadMove[]) =>
    moves.reduce((last, move) => movePad(last, move, day(days)), pad);

const leftOn = (shownDays: number) => onDay(0, launch(0, seenOnDay0(0)), jump(shownDays));

describe('a launch', () => {
    it('on a later day tears off the sheet last seen', () => {
        expect(launch(3, seenOnDay0(-2)).intro).toEqual({ type: 'tear', date: day(-2) });
    });

    it('lifts the corner for someone who has never seen the pad', () => {
        expect(launch(0, null).intro).toEqual({ type: 'lift' });
    });

    it.each([
        ['on the same day', launch(0, seenOnDay0(-2))],
        ['from a link', launch(1, seenOnDay0(0), true)],
        ['on the sheet last seen', launch(1, seenOnDay0(1))],
        ['on an earlier date, after a flight west', launch(-1, seenOnDay0(0))],
    ])('%s tears nothing', (_name, pad) => {
        expect(pad.intro).toBeNull();
    });
});

describe('midnight', () => {
    it('tears off today', () => {
        const pad = onDay(1, leftOn(0), midnight);

        expect(pad).toMatchObject({ shownDate: day(1), intro: { type: 'tear', date: day(0) } });
    });

    it('leaves another day on top', () => {
        expect(onDay(1, leftOn(-3), midnight).shownDate).toBe(day(-3));
    });

    it('leaves the sheet that one is writing on', () => {
        expect(onDay(1, leftOn(0), writing(midnight)).shownDate).toBe(day(0));
    });

    it('in the background saves the tear for the return', () => {
        expect(onDay(1, leftOn(0), leave, midnight).shownDate).toBe(day(0));
    });

    it('moves on from a day that the midnight before made today', () => {
        expect(onDay(2, onDay(1, leftOn(1), midnight), midnight).shownDate).toBe(day(2));
    });

    it('lets a day that has come onto the pad be turned', () => {
        expect(onDay(1, leftOn(367), midnight).slots).toContain(day(366));
    });
});

describe('coming back', () => {
    it.each([-3, 0, 40])('on a later day tears off day %i from over today', (days) => {
        const pad = onDay(2, leftOn(days), leave, comeBack);

        expect(pad).toMatchObject({ shownDate: day(2), intro: { type: 'tear', date: day(days) } });
    });

    it('on the same day leaves the sheet where it was', () => {
        expect(onDay(0, leftOn(5), leave, comeBack).shownDate).toBe(day(5));
    });

    it('leaves the sheet that one is writing on', () => {
        expect(onDay(1, leftOn(0), leave, writing(comeBack)).shownDate).toBe(day(0));
    });

    it('lands on today in the morning after writing across midnight', () => {
        expect(onDay(1, leftOn(0), writing(midnight), leave, comeBack).shownDate).toBe(day(1));
    });

    it.each([
        ['before', [leave, jump(0), comeBack]],
        ['after', [leave, comeBack, jump(0)]],
    ])('gives way to a link that arrives just %s it', (_name, moves) => {
        const pad = onDay(1, leftOn(0), ...moves, midnight);

        expect(pad).toMatchObject({ shownDate: day(0), intro: null });
    });
});
