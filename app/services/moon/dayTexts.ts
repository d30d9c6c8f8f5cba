import {
    daysBetween,
    lunationVariant,
    type CalendarDate,
    type Lunation,
    type MoonDay,
} from '@phaseleaf/astro';

import { FULL_MOON_PIECES } from '@/content/fullMoonPieces';
import { NEW_MOON_PIECES } from '@/content/newMoonPieces';
import type { Piece } from '@/content/piece';
import { THOUGHTS } from '@/content/thoughts';
import { WANING_NOTES } from '@/content/waningNotes';
import { WAXING_NOTES } from '@/content/waxingNotes';

const NOTES_COUNTED_FROM = '1970-01-01';

export function thoughtFor(date: CalendarDate): string {
    const thought = THOUGHTS[date.slice('YYYY-'.length)];
    if (!thought) throw new RangeError(`No thought for ${date}`);
    return thought;
}

export function pieceFor(lunation: Lunation): Piece {
    const pieces = lunation.kind === 'new' ? NEW_MOON_PIECES : FULL_MOON_PIECES;
    return pieces[lunation.sign][lunationVariant(lunation)];
}

/**
 * A sign's 15 notes go round by date, so two days share a note only if they are a multiple of 15
 * days apart with the moon in the same sign. The moon comes back to a sign every 27.3 days and stays
 * about two and a half, and the first multiple to fit that is 135 days. A longer list is not always
 * safer: one of 16 would repeat after 80 days.
 */
export function signNoteFor(day: MoonDay): string {
    const notes = (day.waxing ? WAXING_NOTES : WANING_NOTES)[day.moonSign];
    const dayNumber = Math.abs(daysBetween(NOTES_COUNTED_FROM, day.date));
    const note = notes[dayNumber % notes.length];
    if (!note) throw new RangeError(`No sign note for ${day.date}`);
    return note;
}
