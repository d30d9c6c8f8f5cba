import { logUnexpected } from '../api/request';
import { createBirthTest } from '../birthTime/birthTest';
import type { Services } from '../services';
import type { Account } from './account';
import { createPurchases } from './purchases';
import type { UnsentReceipts } from './unsentReceipts';

export type Outbox = ReturnType<typeof createOutbox>;

/** What a signed-in account keeps on the phone until the server has heard of it. */
export function createOutbox(services: Services, account: Account, unsent: UnsentReceipts) {
    const purchases = createPurchases(services, account, unsent);
    const birthTest = createBirthTest(services, account);
    const log = (message: string) => logUnexpected(services.logError, message);

    async function sendPushToken() {
        const token = await services.push.register();
        if (token) await account.api.savePushToken(token);
    }

    /** Side by side, so that an app store that hangs holds nothing else up. */
    function sendAll() {
        return Promise.all([
            purchases.resend().catch(log('A purchase could not be sent')),
            purchases.sendRenewals().catch(log('A renewal could not be sent')),
            birthTest.sendSign().catch(log('The test’s sign could not be sent')),
            sendPushToken().catch(log('The push token could not be sent')),
        ]);
    }

    /** Whatever fails here is tried again at the next start or return to the foreground. */
    function catchUp() {
        birthTest.load().catch(log('The test’s answers could not be read'));
        unsent.load().catch(log('Unsent purchases could not be read'));
        account.refresh().then(sendAll, log('The profile could not be refreshed'));
    }

    return { purchases, birthTest, catchUp };
}
