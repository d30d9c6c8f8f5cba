import type { ProductId } from '@phaseleaf/contract';
import { z } from 'zod';
import type { BillingFailure } from '../billing';
import type { Services } from '../services';
import { userKey } from '../storage';
import { createStoredValue } from '../storedValue';
import type { Account } from './account';
import { isRefusal } from './request';

/** `unsent`: the store has been paid, and our server does not know yet. */
export type PurchaseOutcome = 'granted' | 'unsent' | 'nothingToRestore' | BillingFailure;

/** Carries receipts from the store to the server. One that the server turns down is thrown. */
export function createPurchases({ billing, storage }: Services, account: Account, userId: string) {
    const unsent = createStoredValue({
        storage,
        key: userKey(userId, 'unsent-receipts'),
        schema: z.array(z.string()),
        initial: [],
    });

    // If storage is full the receipt is still sent, and Restore can fetch it again.
    const note = (change: (receipts: string[]) => string[]) =>
        unsent.update(change).catch(() => {});

    async function redeem(receipt: string): Promise<PurchaseOutcome | Error> {
        if (account.get()?.userId !== userId) return 'unsent';
        const outcome = await account.redeem(receipt).then(
            () => 'granted' as const,
            (error) => (isRefusal(error, 'invalid_receipt', 'receipt_taken') ? error : 'unsent'),
        );
        if (outcome !== 'unsent') await note((all) => all.filter((other) => other !== receipt));
        return outcome;
    }

    async function send(receipts: string[]): Promise<PurchaseOutcome> {
        if (receipts.length === 0) return 'nothingToRestore';
        await note((all) => [...new Set([...all, ...receipts])]);

        const outcomes = [];
        for (const receipt of receipts) outcomes.push(await redeem(receipt));
        if (outcomes.includes('unsent')) return 'unsent';
        if (outcomes.includes('granted')) return 'granted';
        throw outcomes[0];
    }

    return {
        async buy(productId: ProductId): Promise<PurchaseOutcome> {
            const bought = await billing.purchase(productId);
            return 'failure' in bought ? bought.failure : send([bought.value]);
        },
        async restore(): Promise<PurchaseOutcome> {
            const restored = await billing.restore();
            return 'failure' in restored ? restored.failure : send(restored.value);
        },
        resend: async () => send(await unsent.load()),
        async sendRenewals() {
            const owned = await billing.getEntitlement();
            if ('value' in owned && account.get()?.entitlement.expiresAt) await send(owned.value);
        },
    };
}
