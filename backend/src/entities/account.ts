import { birthTimeForRisingSign, type Chart, type Sign } from '@phaseleaf/astro';
import type { BirthChange, ProfileUpdate } from '@phaseleaf/contract';

export type BirthData = Omit<ProfileUpdate, 'risingSign' | 'joinInvites'>;

export type Account = {
    id: string;
    email: string;
    birth: BirthData | null;
    /** Cast when the birth data is saved, so that a list of friends casts none. */
    chart: Chart | null;
    risingSign: Sign | null;
};

/** Birth data, with the sign that the birth-time test gave. */
export type TestedBirth = BirthData & { risingSign?: Sign | null };

/** Without a known time, the test's sign is what lasts: its time follows the date and place. */
export function withChange(current: TestedBirth, change: BirthChange): TestedBirth {
    const changed = { ...current, ...change };
    if (changed.birthTimeSource === 'known') return changed;

    const { birthDate, birthPlace, birthTimeSource } = changed;
    const untimed = { birthDate, birthPlace, birthTime: null, birthTimeSource: 'none' } as const;
    const risingSign = testedSignAfter(current, change);
    const rising = risingSign && birthTimeForRisingSign(risingSign, birthDate, birthPlace);
    if (!rising) return untimed;
    if (birthTimeSource === 'none') return { ...untimed, risingSign };

    const { birthTime, birthTimeOccurrence } = rising;
    return { birthDate, birthPlace, birthTime, birthTimeOccurrence, birthTimeSource };
}

function testedSignAfter({ birthTimeSource, risingSign }: TestedBirth, change: BirthChange) {
    if (birthTimeSource === 'known') return change.risingSign;
    // A time that is in use gives way to a new result only if the change asks for that.
    if (birthTimeSource === 'test' && !change.birthTimeSource) return risingSign;
    return change.risingSign ?? risingSign;
}
