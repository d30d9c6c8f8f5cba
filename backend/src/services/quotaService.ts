import type { Dependencies } from './dependencies';
import type { Refusal } from './refusal';

export type Quota = {
    name: string;
    max: number;
    /** Periods follow UTC: an hour starts on the hour, and a day at midnight. */
    periodMs: number;
    refusal: (renewsAt: Date) => Refusal;
};

export type QuotaService = ReturnType<typeof createQuotaService>;

export function createQuotaService({ repositories: { counters }, clock }: Dependencies) {
    /** Counts one use, or throws the quota's refusal. */
    async function take({ name, max, periodMs, refusal }: Quota, subject: string) {
        const period = Math.floor(clock().getTime() / periodMs);
        const counter = { name, subject, expiresAt: new Date((period + 1) * periodMs) };
        if (!(await counters.increment(counter, max))) throw refusal(counter.expiresAt);
        return { giveBack: () => counters.decrement(counter) };
    }

    /** Counts first, so that parallel requests cannot overshoot. Work that fails costs nothing. */
    async function spendOn<T>(quota: Quota, subject: string, work: () => Promise<T>): Promise<T> {
        const use = await take(quota, subject);
        try {
            return await work();
        } catch (error) {
            await use.giveBack();
            throw error;
        }
    }

    return { take, spendOn };
}
