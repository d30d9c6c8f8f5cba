import type { Chart, Sign } from '@phaseleaf/astro';
import type { ProfileUpdate } from '@phaseleaf/contract';

export type BirthData = Omit<ProfileUpdate, 'risingSign' | 'joinInvites'>;

export type Account = {
    id: string;
    email: string;
    birth: BirthData | null;
    /** Cast when the birth data is saved, so that a list of friends casts none. */
    chart: Chart | null;
    risingSign: Sign | null;
};
