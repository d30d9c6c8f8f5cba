import type { Counter } from '../entities/counter';
import type { Dependencies } from './dependencies';
import { keyedHash } from './hashes';
import type { Refusal } from './refusal';

export type Quota = {
    name: string;
    max: number;
    /** Periods follow UTC: an hour starts on the hour, and a day at midnight. */
    periodMs: number;
    refusal: (renewsAt: Date) => Refusal;
};

export type QuotaService = ReturnType<typeof createQuotaService>;

export function createQuotaService({
    repositories: { counters },
    clock,
    authSecret,
}: Dependencies) {
    const hashOf = (subject: string) => keyedHash(authSecret, subject);

    function currentCounter({ name, periodMs }: Quota, subject: string): Counter {
        const period = Math.floor(clock().getTime() / periodMs);
        return { name, subject: hashOf(subject), expiresAt: new Date((period + 1) * periodMs) };
    }

    /** Throws the quota's refusal if it is used up. Counts nothing. */
    async function requireRoom(quota: Quota, subject: string): Promise<void> {
        const counter = currentCounter(quota, subject);
        const used = await counters.total(counter, clock());
        if (used >= quota.max) throw quota.refusal(counter.expiresAt);
    }

    /** Counts one use, or throws the quota's refusal. */
    async function take(quota: Quota, subject: string) {
        const counter = currentCounter(quota, subject);
        if (!(await counters.increment(counter, quota.max))) throw quota.refusal(counter.expiresAt);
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

    /**
     * A database of the first release counts by plain e-mail address. Hashing those needs the
     * secret, so it cannot be one of the SQL migrations.
     */
    const migrateCounters = () => counters.hashAddresses(hashOf);

    return { requireRoom, take, spendOn, migrateCounters };
}
