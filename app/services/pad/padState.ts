import type { CalendarDate } from '@phaseleaf/astro';
import { slotsAround } from './padDates';

/** What the pad plays by itself when next in view: an old sheet tears off, or a corner lifts. */
type Intro = { type: 'tear'; date: CalendarDate } | { type: 'lift' };

export type PadState = {
    /** The day on the top sheet. */
    shownDate: CalendarDate;
    /** The last date that was shown as today, or on which a link opened the app. */
    lastToday: CalendarDate;
    /** The dates that the pager holds. */
    slots: CalendarDate[];
    /** On iOS a pager's children cannot change safely, so new slots come with a new pager. */
    pagerKey: number;
    /** The day that a button has sent the pager to, until it comes to rest. */
    sentTo: CalendarDate | null;
    /** Whether the pager has reported a drag or a slide since it last came to rest. */
    isMoving: boolean;
    /** Whether the app is in the background. */
    isAway: boolean;
    intro: Intro | null;
};

/** The part that is kept from one launch to the next. */
export type LastSeen = Pick<PadState, 'shownDate' | 'lastToday'>;

type Launch = { lastSeen: LastSeen | null; isFromLink: boolean };

export function padAtLaunch(today: CalendarDate, launch: Launch): PadState {
    return {
        shownDate: today,
        lastToday: today,
        slots: slotsAround(today, today),
        pagerKey: 0,
        sentTo: null,
        isMoving: false,
        isAway: false,
        intro: introAtLaunch(today, launch),
    };
}

function introAtLaunch(today: CalendarDate, { lastSeen, isFromLink }: Launch): Intro | null {
    if (!lastSeen) return { type: 'lift' };
    return isFromLink ? null : tearOff(lastSeen, today);
}

/** Nothing tears after a flight west, or when one had already looked ahead to today's sheet. */
export function tearOff({ shownDate, lastToday }: LastSeen, today: CalendarDate): Intro | null {
    return today > lastToday && shownDate !== today ? { type: 'tear', date: shownDate } : null;
}
