import { z } from 'zod';
import { TEST_QUESTIONS } from '@/content/testQuestions';
import type { Account } from '../account/account';
import type { StorageServices } from '../services';
import { userKey } from '../storage/keys';
import { createStoredValue } from '../storage/storedValue';
import { scoreAnswers } from './scoring';

const takenSchema = z.object({
    /** The chosen option of each question. The result is worked out from these when it is shown. */
    answers: z.array(z.int().min(0).max(3)).length(TEST_QUESTIONS.length),
    isInProfile: z.boolean(),
});

export type TakenTest = z.infer<typeof takenSchema>;

export function createBirthTest(services: StorageServices, account: Account) {
    const taken = createStoredValue(services, {
        key: userKey(account.storageId, 'birth-test'),
        format: { schema: takenSchema.nullable(), upgrades: [] },
        initial: null,
    });

    /** The test works offline, so its sign may reach the profile later. */
    async function sendSign() {
        const test = await taken.load();
        const profile = account.profile.get();
        // A birth time gives its own sign, so the test's waits while there is one.
        if (!test || profile.birthDate === null || profile.birthTime !== null) return;
        if (test.isInProfile && profile.risingSign !== null) return;

        const { risingSign } = scoreAnswers(test.answers, profile.birthDate, profile.birthPlace);
        await account.changeBirth({ risingSign });
        await taken.update((latest) => (latest === test ? { ...test, isInProfile: true } : latest));
    }

    return {
        ...taken,
        sendSign,
        submit: (answers: number[]) => taken.update(() => ({ answers, isInProfile: false })),
    };
}
