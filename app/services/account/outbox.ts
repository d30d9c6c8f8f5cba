import { createBirthTest } from '../birthTime/birthTest';
import type { Services } from '../services';
import type { Account } from './account';
import { createPurchases } from './purchases';

export type Outbox = ReturnType<typeof createOutbox>;

/** What a signed-in account keeps on the phone until the server has heard of it. */
export function createOutbox(services: Services, account: Account, userId: string) {
    const purchases = createPurchases(services, account, userId);
    const birthTest = createBirthTest(services, account, userId);

    async function sendPushToken() {
        const token = await services.push.register();
        if (token) await account.api.savePushToken(token);
    }

    /** Whatever fails here is tried again at the next start or return to the foreground. */
    async function catchUp() {
        const steps = [purchases.resend, purchases.sendRenewals, birthTest.sendSign, sendPushToken];
        const [profile] = await Promise.allSettled([account.refresh(), birthTest.load()]);
        if (profile.status === 'rejected') return;
        for (const step of steps) await step().catch(() => {});
    }

    return { purchases, birthTest, catchUp };
}
