import { birthMoments, localDate } from '@phaseleaf/astro';
import type { ProfileUpdate } from './profile';

const FIRST_BIRTH_DATE = '1900-01-01';

export type BirthProblem = { field: 'birthDate' | 'birthTime'; message: string };

/** The rules that need the clock or the zone tables, for the form and the server alike. */
export function birthProblem(birth: ProfileUpdate, now: Date): BirthProblem | null {
    const { birthDate, birthTime, birthTimeSource, birthPlace } = birth;

    if (birthDate < FIRST_BIRTH_DATE || birthDate > localDate(now, birthPlace.tz)) {
        return { field: 'birthDate', message: 'Choose a birth date between 1900 and today.' };
    }
    if ((birthTime === null) !== (birthTimeSource === 'none')) {
        return { field: 'birthTime', message: 'Choose your birth time, or mark it as unknown.' };
    }
    if (birthTime === null) return null;

    const [first, second = first] = birthMoments(birthDate, birthTime, birthPlace.tz);
    if (!first) {
        const message = `The clocks there skipped ${birthTime} on that date. Check the time on your record.`;
        return { field: 'birthTime', message };
    }
    if ((birth.birthTimeOccurrence === 'second' ? second : first) > now) {
        return { field: 'birthTime', message: 'That time has not come yet at your birthplace.' };
    }
    return null;
}
