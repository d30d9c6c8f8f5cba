import type { Counter } from '../entities/counter';
import type { Dependencies } from './dependencies';
import { keyedHash } from './hashes';
import type { Refusal } from './refusal';

export type Allowance = {
    name: string;
    max: number;
    /** Periods follow UTC: an hour starts on the hour, and a day at midnight. */
    periodMs: number;
};

export type Quota = Allowance & { refusal: (renewsAt: Date) => Refusal };

export type QuotaService = ReturnType<typeof createQuotaService>;

export function createQuotaService({
    repositories: { counters },
    clock,
    authSecret,
}: Dependencies) {
    const hashOf = (subject: string) => keyedHash(authSecret, subject);

    function periodEnd({ periodMs }: Allowance): Date {
        return new Date((Math.floor(clock().getTime() / periodMs) + 1) * periodMs);
    }

    function currentCounter(allowance: Allowance, subject: string): Counter {
        return { name: allowance.name, subject: hashOf(subject), expiresAt: periodEnd(allowance) };
    }

    /** Throws the quota's refusal if it is used up. Counts nothing. */
    async function requireRoom(quota: Quota, subject: string): Promise<void> {
        const used = await counters.total(currentCounter(quota, subject), clock());
        if (used >= quota.max) throw quota.refusal(periodEnd(quota));
    }

    /** Counts one use, or gives null if none is left. */
    async function tryTake(allowance: Allowance, subject: string) {
        const counter = currentCounter(allowance, subject);
        const wasTaken = await counters.increment(counter, allowance.max);
        return wasTaken ? { giveBack: () => counters.decrement(counter) } : null;
    }

    /** Counts one use, or throws the quota's refusal. */
    async function take(quota: Quota, subject: string) {
        const use = await tryTake(quota, subject);
        if (!use) throw quota.refusal(periodEnd(quota));
        return use;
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

    return { requireRoom, tryTake, take, spendOn, migrateCounters };
}
