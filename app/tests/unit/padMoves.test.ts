import { addDays } from '@phaseleaf/astro';
import fc from 'fast-check';
import { movePad, type PadMove } from '@/services/pad/padMoves';
import { padAtLaunch } from '@/services/pad/padState';

const TODAY = '2027-03-18';
const day = (days: number) => addDays(TODAY, days);

const drag = { type: 'motion', pagerKey: 0 } as const;
const rest = { type: 'rest', pagerKey: 0 } as const;
const swipe = (days: number) => ({ type: 'swipe', pagerKey: 0, date: day(days) }) as const;
const button = (days: number) => ({ type: 'button', date: day(days) }) as const;
const jump = (days: number) => ({ type: 'jump', date: day(days) }) as const;

const after = (...moves: PadMove[]) =>
    moves.reduce(
        (pad, move) => movePad(pad, move, TODAY),
        padAtLaunch(TODAY, { lastSeen: null, isFromLink: false }),
    );

describe('a swipe', () => {
    it('shows its day', () => {
        expect(after(drag, swipe(1)).shownDate).toBe(day(1));
    });

    it('sends the pager nowhere', () => {
        expect(after(drag, swipe(1), swipe(2))).toMatchObject({ sentTo: null, pagerKey: 0 });
    });

    it('counts without a drag, as a screen reader makes it', () => {
        expect(after(swipe(1)).shownDate).toBe(day(1));
    });

    it('does not count from a pager that has been replaced', () => {
        expect(after(drag, jump(9), swipe(1)).shownDate).toBe(day(9));
    });
});

describe('a button', () => {
    it('sends a pager at rest to the next day', () => {
        expect(after(button(1))).toMatchObject({ sentTo: day(1), pagerKey: 0 });
    });

    it('sends it again once it has come to rest', () => {
        expect(after(button(1), rest, button(2))).toMatchObject({ sentTo: day(2), pagerKey: 0 });
    });

    it.each([
        ['a slide', button(1)],
        ['a drag', drag],
    ])('mounts a new pager during %s', (_name, earlier) => {
        const pad = after(earlier, swipe(1), button(2));

        expect(pad).toMatchObject({ shownDate: day(2), sentTo: null, pagerKey: 1 });
    });

    it('is not undone by a late report of the first page', () => {
        expect(after(button(1), swipe(0)).shownDate).toBe(day(1));
    });

    it('stops at the end of the pad', () => {
        expect(after(jump(366), button(367)).shownDate).toBe(day(366));
    });

    it('leads back onto the pad from the day after its end', () => {
        expect(after(jump(367), button(366)).slots).toContain(day(365));
    });
});

describe('a jump', () => {
    it('mounts a new pager even for one day, since a covered one can slide too far on iOS', () => {
        expect(after(jump(1))).toMatchObject({ sentTo: null, pagerKey: 1 });
    });

    it('to the shown day keeps the pager, and so the scroll', () => {
        expect(after(jump(0)).pagerKey).toBe(0);
    });
});

describe('near the last slot', () => {
    it('the pager stays under a finger', () => {
        expect(after(drag, swipe(28)).pagerKey).toBe(0);
    });

    it('coming to rest brings more slots', () => {
        expect(after(drag, swipe(28), rest).slots).toContain(day(50));
    });
});

it('has a slot for the shown day after any buttons and jumps', () => {
    const days = fc.oneof(fc.integer({ min: -3, max: 3 }), fc.integer({ min: 364, max: 369 }));
    const moves = fc.array(fc.oneof(days.map(button), days.map(jump), fc.constant(rest)));

    fc.assert(
        fc.property(moves, (script) => {
            const pad = after(...script);
            expect(pad.slots).toContain(pad.shownDate);
        }),
        { seed: 2027, numRuns: 200 },
    );
});
