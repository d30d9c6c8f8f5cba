import type { AskAnswer } from '@phaseleaf/contract';

export type StoredAsk = {
    accountId: string;
    text: string;
    windowDays: number;
    answer: AskAnswer;
    createdAt: Date;
    expiresAt: Date;
};
