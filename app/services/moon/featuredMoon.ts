import {
    addDays,
    adjacentLunationId,
    daysBetween,
    localDate,
    type CalendarDate,
    type Lunation,
} from '@phaseleaf/astro';
import type { MoonCache } from './moonCache';

/** The new or full moon that a day leads to, and when it falls as seen from that day. */
export type FeaturedMoon = {
    lunation: Lunation;
    date: CalendarDate;
    when: 'tomorrow' | 'today' | 'yesterday' | 'earlier';
};

const LONGEST_FORTNIGHT_DAYS = 16;

/** A moon is featured from its eve until the eve of the next. */
export function featuredMoonOn(day: CalendarDate, zone: string, moon: MoonCache): FeaturedMoon {
    const recent = moon.lunations(addDays(day, -LONGEST_FORTNIGHT_DAYS), addDays(day, 1), zone);
    const lunation = recent[recent.length - 1];
    const date = localDate(lunation.moment, zone);
    return { lunation, date, when: whenIs(daysBetween(day, date)) };
}

function whenIs(daysAhead: number): FeaturedMoon['when'] {
    if (daysAhead === 1) return 'tomorrow';
    if (daysAhead === 0) return 'today';
    return daysAhead === -1 ? 'yesterday' : 'earlier';
}

/** The id of the new moon whose line the day carries. A line lasts through the full moon's day. */
export function carriedFrom({ lunation, when }: FeaturedMoon): string | null {
    if (lunation.kind === 'new') return when === 'tomorrow' ? null : lunation.id;
    return when === 'tomorrow' || when === 'today' ? adjacentLunationId(lunation, -1) : null;
}
