import { localDate } from '@phaseleaf/astro';
import type { Reading, ReadingKind } from '@phaseleaf/contract';
import type { Account } from '../entities/account';
import { readingPeriod } from './astrology/readingPeriod';
import { writeReading } from './astrology/readingText';
import type { Dependencies } from './dependencies';
import { hash } from './hashes';
import type { PlanService } from './planService';
import { requireBirthData } from './requireBirthData';

export function createReadingService(
    { repositories: { readings }, clock }: Dependencies,
    plans: PlanService,
) {
    return {
        async get(account: Account, kind: ReadingKind, zone: string): Promise<Reading> {
            await plans.requireFeature(account, 'readings');
            const { birth, chart } = requireBirthData(account);

            const now = clock();
            const period = readingPeriod(kind, localDate(now, zone), birth.birthDate);
            const input = { kind, ...period, zone, chart };
            const inputHash = hash(JSON.stringify(input));

            let reading = await readings.find(account.id, kind);
            if (reading?.inputHash !== inputHash) {
                const text = writeReading(input);
                reading = { accountId: account.id, kind, inputHash, text, createdAt: now };
                await readings.save(reading);
            }
            return {
                kind,
                ...period,
                text: reading.text,
                createdAt: reading.createdAt.toISOString(),
            };
        },
    };
}
