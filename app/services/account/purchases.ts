import type { ProductId } from '@phaseleaf/contract';
import { isRefusal, type Refusal } from '../api/request';
import type { BillingFailure } from '../ports/billing';
import type { Services } from '../services';
import type { Account } from './account';
import type { UnsentReceipts } from './unsentReceipts';

/** `unsent`: the store has been paid, and our server does not know yet. */
export type PurchaseOutcome = 'granted' | 'unsent' | 'nothingToRestore' | BillingFailure;

/** Carries receipts from the store to the server. */
export function createPurchases(services: Services, account: Account, unsent: UnsentReceipts) {
    const { billing } = services;
    const buyer = account.storageId;

    const ownUnsent = () =>
        (unsent.get() ?? []).filter((one) => one.buyer === buyer).map(({ receipt }) => receipt);

    // If storage is full the receipt is still sent, and Restore can fetch it again.
    function mark(receipt: string, state: 'unsent' | 'settled') {
        const added = state === 'unsent' ? [{ receipt, buyer }] : [];
        return unsent
            .update((all) => [...all.filter((other) => other.receipt !== receipt), ...added])
            .catch(() => {});
    }

    /** Throws the server's refusal if it turns every receipt down. */
    async function send(receipts: string[]): Promise<PurchaseOutcome> {
        if (receipts.length === 0) return 'nothingToRestore';
        for (const receipt of receipts) await mark(receipt, 'unsent');

        const refusals: Refusal[] = [];
        for (const receipt of receipts) {
            try {
                await account.redeem(receipt);
            } catch (error) {
                if (!isRefusal(error, 'invalid_receipt', 'receipt_taken')) return 'unsent';
                refusals.push(error);
            }
            await mark(receipt, 'settled');
        }
        if (refusals.length === receipts.length) throw refusals[0];
        return 'granted';
    }

    return {
        hasUnsent: { subscribe: unsent.subscribe, get: () => ownUnsent().length > 0 },
        async buy(productId: ProductId): Promise<PurchaseOutcome> {
            const bought = await billing.purchase(productId);
            return 'failure' in bought ? bought.failure : send([bought.value]);
        },
        async restore(): Promise<PurchaseOutcome> {
            const restored = await billing.restore();
            return 'failure' in restored ? restored.failure : send(restored.value);
        },
        resend: () => unsent.load().then(() => send(ownUnsent())),
        async sendRenewals() {
            const owned = await billing.getEntitlement();
            if ('failure' in owned || !account.profile.get().entitlement.expiresAt) return;
            const spokenFor = (await unsent.load()).map(({ receipt }) => receipt);
            await send(owned.value.filter((receipt) => !spokenFor.includes(receipt)));
        },
    };
}
