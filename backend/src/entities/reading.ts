import type { ReadingKind } from '@phaseleaf/contract';

export type CachedReading = {
    accountId: string;
    kind: ReadingKind;
    /** A hash of the period, zone and chart that the text was written from. */
    inputHash: string;
    text: string;
    createdAt: Date;
};
