import type { ReadingDay, ReadingKind } from '@phaseleaf/contract';

export type CachedReading = {
    accountId: string;
    kind: ReadingKind;
    /** A hash of the period and chart that it was written from. */
    inputHash: string;
    /** The part that comes before the days. */
    text: string;
    days: ReadingDay[];
    createdAt: Date;
};
