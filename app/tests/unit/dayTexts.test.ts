import {
    addDays,
    lunationById,
    moonDay,
    moonEventsBetween,
    SIGNS,
    type CalendarDate,
    type Lunation,
} from '@phaseleaf/astro';

import { FULL_MOON_PIECES } from '@/content/fullMoonPieces';
import { NEW_MOON_PIECES } from '@/content/newMoonPieces';
import { WANING_NOTES } from '@/content/waningNotes';
import { WAXING_NOTES } from '@/content/waxingNotes';
import { pieceFor, signNoteFor, thoughtFor } from '@/services/moon/dayTexts';

const events = moonEventsBetween(new Date('2026-12-01'), new Date('2032-03-01'));

function datesFrom(first: CalendarDate, count: number): CalendarDate[] {
    return Array.from({ length: count }, (_, index) => addDays(first, index));
}

function repeatsInARow<Item>(items: Item[]): Item[] {
    return items.filter((item, index) => item === items[index - 1]);
}

describe('thoughtFor', () => {
    it('has a different thought for each day of a leap year', () => {
        expect(new Set(datesFrom('2028-01-01', 366).map(thoughtFor)).size).toBe(366);
    });

    it('keeps a thought on its date, leap year or not', () => {
        expect(thoughtFor('2028-03-01')).toBe(thoughtFor('2027-03-01'));
    });
});

describe('pieceFor', () => {
    const LUNATIONS_2000_TO_2060 = 755;

    function moonOn(date: CalendarDate): Lunation {
        return moonDay(date, 'UTC', events).lunation!;
    }

    it('gives the Libra full moon of 22 March 2027 the first piece', () => {
        expect(pieceFor(moonOn('2027-03-22'))).toBe(FULL_MOON_PIECES.Libra[0]);
    });

    it('gives the two Cancer new moons of 2028 one piece each', () => {
        const pieces = [pieceFor(moonOn('2028-06-22')), pieceFor(moonOn('2028-07-22'))];

        expect(new Set(pieces)).toEqual(new Set(NEW_MOON_PIECES.Cancer));
    });

    it.each(['new', 'full'])('alternates over the %s moons of each sign, 2000 to 2060', (kind) => {
        const moons = Array.from({ length: LUNATIONS_2000_TO_2060 }, (_, number) =>
            lunationById(`${kind}-${number}`)!,
        );

        for (const sign of SIGNS) {
            const pieces = moons.filter((moon) => moon.sign === sign).map(pieceFor);
            expect(repeatsInARow(pieces)).toEqual([]);
        }
    });

    it.each(['new--100', 'new-2000'])('has a piece for %s, in another century', (id) => {
        const moon = lunationById(id)!;

        expect(NEW_MOON_PIECES[moon.sign]).toContain(pieceFor(moon));
    });
});

describe('signNoteFor', () => {
    const DAYS_2027_TO_2031 = 1826;

    /** Null on a new or full moon day, whose sheet shows its piece instead. */
    function dailyNotesIn(zone: string): (string | null)[] {
        return datesFrom('2027-01-01', DAYS_2027_TO_2031)
            .map((date) => moonDay(date, zone, events))
            .map((day) => (day.lunation ? null : signNoteFor(day)));
    }

    it('takes a waxing note while the moon grows', () => {
        const day = moonDay('2027-03-15', 'Europe/London', events);

        expect(WAXING_NOTES.Gemini).toContain(signNoteFor(day));
    });

    it('takes a waning note after the full moon', () => {
        const day = moonDay('2027-02-21', 'Europe/London', events);

        expect(WANING_NOTES.Virgo).toContain(signNoteFor(day));
    });

    it.each([
        'Etc/GMT+12',
        'Pacific/Pago_Pago',
        'America/Los_Angeles',
        'America/St_Johns',
        'Europe/London',
        'Antarctica/Troll',
        'Asia/Kathmandu',
        'Australia/Lord_Howe',
        'Pacific/Chatham',
        'Pacific/Kiritimati',
    ])('brings no note back within 120 days in %s, over five years', (zone) => {
        const notes = dailyNotesIn(zone);

        const backTooSoon = notes.filter(
            (note, day) => note && notes.slice(day + 1, day + 1 + 120).includes(note),
        );

        expect(backTooSoon).toEqual([]);
    });

    it('uses all 360 notes within five years', () => {
        const notes = dailyNotesIn('Europe/London').filter((note) => note !== null);

        expect(new Set(notes).size).toBe(360);
    });
});
