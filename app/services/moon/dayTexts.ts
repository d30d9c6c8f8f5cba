import {
    daysBetween,
    turnInSign,
    type CalendarDate,
    type Lunation,
    type MoonDay,
} from '@phaseleaf/astro';

import { FULL_MOON_PIECES } from '@/content/fullMoonPieces';
import { NEW_MOON_PIECES } from '@/content/newMoonPieces';
import type { Piece } from '@/content/piece';
import { SIGN_NOTES } from '@/content/signNotes';
import { THOUGHTS } from '@/content/thoughts';

const NOTES_COUNTED_FROM = '1970-01-01';

export function thoughtFor(date: CalendarDate): string {
    const thought = THOUGHTS[date.slice('YYYY-'.length)];
    if (!thought) throw new RangeError(`No thought for ${date}`);
    return thought;
}

export function pieceFor(lunation: Lunation): Piece {
    const pieces = lunation.kind === 'new' ? NEW_MOON_PIECES : FULL_MOON_PIECES;
    return pieces[lunation.sign][turnInSign(lunation)];
}

/** A sign's three notes take turns by date, and the moon spends at most three noons in a sign. */
export function signNoteFor(day: MoonDay): string {
    const notes = SIGN_NOTES[day.moonSign][day.waxing ? 'waxing' : 'waning'];
    const dayNumber = Math.abs(daysBetween(NOTES_COUNTED_FROM, day.date));
    const note = notes[dayNumber % notes.length];
    if (!note) throw new RangeError(`No sign note for ${day.date}`);
    return note;
}
