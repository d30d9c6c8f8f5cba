import type { ReadingRepository } from '@phaseleaf/backend/src/repositories/repositories';
import type { Store } from './store';

export function readingRepository({ readings }: Store): ReadingRepository {
    return {
        async find(accountId, kind) {
            return readings.get(`${accountId} ${kind}`) ?? null;
        },

        async save(reading) {
            readings.set(`${reading.accountId} ${reading.kind}`, reading);
        },
    };
}
