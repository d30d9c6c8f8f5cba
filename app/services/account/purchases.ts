import type { ProductId } from '@phaseleaf/contract';
import { isRefusal, logUnexpected, type Refusal } from '../api/request';
import type { BillingFailure, BillingResult } from '../ports/billing';
import type { Services } from '../services';
import { withTimeLimit } from '../state/withTimeLimit';
import type { Account } from './account';
import { ownedProducts } from './products';
import type { UnsentReceipts } from './unsentReceipts';

const LOOKUP_LIMIT_MS = 10_000;

/** `unsent`: the store has been paid, and our server does not know yet. */
type SendOutcome = 'granted' | 'unsent' | Refusal;

export type PurchaseOutcome = SendOutcome | 'nothingToRestore' | BillingFailure;

/** For the store's calls that never wait for the user. */
function inTime<T>(lookup: Promise<BillingResult<T>>) {
    return withTimeLimit(lookup, LOOKUP_LIMIT_MS, { failure: 'error' });
}

/** Carries receipts from the store to the server. */
export function createPurchases(
    { billing, logError }: Services,
    account: Account,
    unsent: UnsentReceipts,
) {
    const buyer = account.storageId;
    const owned = () => ownedProducts(account.profile.get().entitlement, new Date());
    const ownUnsent = () => (unsent.get() ?? []).filter((one) => one.buyer === buyer);

    // If storage is full the receipt is still sent, and Restore can fetch it again.
    function mark(receipt: string, state: 'unsent' | 'settled') {
        const added = state === 'unsent' ? [{ receipt, buyer }] : [];
        return unsent
            .update((all) => [...all.filter((other) => other.receipt !== receipt), ...added])
            .catch((error) => logError(error, 'A receipt could not be stored'));
    }

    async function send(receipt: string): Promise<SendOutcome> {
        try {
            await account.redeem(receipt);
            return 'granted';
        } catch (error) {
            if (isRefusal(error, 'invalid_receipt', 'receipt_taken')) return error;
            logUnexpected(logError, 'A receipt could not be sent')(error);
            return 'unsent';
        }
    }

    /** The receipt stays on the phone until the server has said yes or no to it. */
    async function keepAndSend(receipt: string): Promise<SendOutcome> {
        await mark(receipt, 'unsent');
        const outcome = await send(receipt);
        if (outcome !== 'unsent') await mark(receipt, 'settled');
        return outcome;
    }

    async function buy(productId: ProductId): Promise<PurchaseOutcome> {
        const bought = await billing.purchase(productId);
        return 'failure' in bought ? bought.failure : keepAndSend(bought.value);
    }

    async function restore(): Promise<PurchaseOutcome> {
        const ownedBefore = owned();
        const restored = await billing.restore();
        if ('failure' in restored) return restored.failure;

        const outcomes = await Promise.all(restored.value.map(keepAndSend));
        // The server also accepts the receipt of a lapsed plan, which unlocks nothing.
        if (owned().some((product) => !ownedBefore.includes(product))) return 'granted';
        return outcomes.find((outcome) => outcome !== 'granted') ?? 'nothingToRestore';
    }

    async function resend(): Promise<PurchaseOutcome> {
        await unsent.load();
        const outcomes = await Promise.all(ownUnsent().map(({ receipt }) => keepAndSend(receipt)));
        return outcomes.find((outcome) => outcome !== 'granted') ?? 'granted';
    }

    /** Only for an account that has had a plan, so that a guest on the phone is handed nobody's. */
    async function sendRenewals() {
        if (account.profile.get().entitlement.expiresAt === null) return;
        const current = await inTime(billing.getEntitlement());
        if ('failure' in current) return;

        const waiting = (await unsent.load()).map(({ receipt }) => receipt);
        await Promise.all(current.value.filter((receipt) => !waiting.includes(receipt)).map(send));
    }

    /** Nothing is offered until our server is there to take a receipt, and knows of any renewal. */
    async function loadOffers() {
        await account.refresh();
        const [offers] = await Promise.all([inTime(billing.getOffers()), sendRenewals()]);
        return offers;
    }

    return {
        hasUnsent: { subscribe: unsent.subscribe, get: () => ownUnsent().length > 0 },
        loadOffers,
        buy,
        restore,
        resend,
        sendRenewals,
    };
}
