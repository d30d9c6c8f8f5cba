import { addDays, localDate } from '@phaseleaf/astro';
import type { Reading, ReadingKind } from '@phaseleaf/contract';
import { WEEKLY_KINDS } from '../content/weeklyReadings';
import type { Account } from '../entities/account';
import type { CachedReading } from '../entities/reading';
import type { GentleDay } from './astrology/gentleDays';
import { readingPeriod, type ReadingPeriod } from './astrology/readingPeriod';
import { wholeTextOf, writeReading } from './astrology/readingText';
import type { Dependencies } from './dependencies';
import { hash } from './hashes';
import { createKeyedQueue } from './keyedQueue';
import type { PlanService } from './planService';
import { requireBirthData } from './requireBirthData';

/** The furthest that flying west can set the date back. */
const MOST_DAYS_BETWEEN_ZONES = 2;

export type ReadingService = ReturnType<typeof createReadingService>;

export function createReadingService(
    { repositories: { readings }, clock }: Dependencies,
    plans: PlanService,
) {
    const enqueue = createKeyedQueue();

    async function findOrWrite(
        account: Account,
        kind: ReadingKind,
        zone: string,
    ): Promise<Reading> {
        const { birth, chart } = requireBirthData(account);
        const now = clock();
        const today = localDate(now, zone);
        const period = readingPeriod(kind, today, birth.birthDate);
        const hashFor = ({ periodStart }: ReadingPeriod) =>
            hash(JSON.stringify({ periodStart, chart }));

        // Someone who reads on Monday and then flies back into Sunday keeps Monday's reading.
        const periodAhead = readingPeriod(
            kind,
            addDays(today, MOST_DAYS_BETWEEN_ZONES),
            birth.birthDate,
        );
        const cached = await readings.find(account.id, kind);
        if (cached?.inputHash === hashFor(period)) return readingOf(cached, period);
        if (cached?.inputHash === hashFor(periodAhead)) return readingOf(cached, periodAhead);

        const { overview, days } = writeReading({ kind, ...period, zone, chart });
        const written = {
            accountId: account.id,
            kind,
            inputHash: hashFor(period),
            text: overview,
            days,
            createdAt: now,
        };
        await readings.save(written);
        return readingOf(written, period);
    }

    return {
        async get(account: Account, kind: ReadingKind, zone: string): Promise<Reading> {
            await plans.requireFeature(account, 'readings');
            // Of many requests at once, the first writes the reading and the others then find it.
            return enqueue(`${account.id} ${kind}`, () => findOrWrite(account, kind, zone));
        },

        /** The days that the account's latest readings say to go gently on. */
        async toldGentleDays(account: Account): Promise<GentleDay[]> {
            const told = WEEKLY_KINDS.map(async (reading) => {
                const days = (await readings.find(account.id, reading))?.days ?? [];
                return days
                    .filter(({ isGentle }) => isGentle)
                    .map(({ date }) => ({ date, reading }));
            });
            return (await Promise.all(told)).flat();
        },
    };
}

function readingOf({ kind, text, days, createdAt }: CachedReading, period: ReadingPeriod): Reading {
    const writing = { overview: text, days };
    return {
        kind,
        ...period,
        ...writing,
        text: wholeTextOf(writing),
        createdAt: createdAt.toISOString(),
    };
}
