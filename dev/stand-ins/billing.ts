import { DAY_MS } from '@phaseleaf/astro';
import { PRODUCTS, type ProductId } from '@phaseleaf/contract';
import type { Billing } from '@/services/ports/billing';
import type { StandInReceipt } from './receipt';

const PRICES: Record<ProductId, string> = {
    monthly: '£4.99',
    yearlyMonthly: '£3.49',
    yearlyUpfront: '£34.99',
    birthTimeUnlock: '£6.99',
};

const PERIOD_DAYS = { monthly: 30, yearlyMonthly: 365, yearlyUpfront: 365 };

type Subscription = { plan: keyof typeof PERIOD_DAYS; startedAt: number; cancelledAt?: number };

function receiptOf(purchase: Omit<StandInReceipt, 'store'>): string {
    return JSON.stringify({ store: 'stand-in', ...purchase } satisfies StandInReceipt);
}

/** The end of the period that is running, or of the one in which it was cancelled. */
function expiryOf({ plan, startedAt, cancelledAt = Date.now() }: Subscription): Date {
    const periodMs = PERIOD_DAYS[plan] * DAY_MS;
    const periodsPaid = Math.floor((cancelledAt - startedAt) / periodMs) + 1;
    return new Date(startedAt + periodsPaid * periodMs);
}

/**
 * A store that grants each product at once, and remembers it until the app ends. It has one
 * subscription, which keeps its id through renewals and changes of plan.
 */
export function createStandInBilling(): Billing & { cancelSubscription: () => void } {
    const customerId = Math.random().toString(36).slice(2);
    const unlockReceipt = receiptOf({
        purchaseId: `${customerId}-unlock`,
        productId: 'birthTimeUnlock',
        expiresAt: null,
    });
    let hasUnlock = false;
    let subscription: Subscription | undefined;

    const subscriptionReceipt = (of: Subscription) =>
        receiptOf({
            purchaseId: `${customerId}-subscription`,
            productId: of.plan,
            expiresAt: expiryOf(of).toISOString(),
        });

    function receipts({ withLapsed }: { withLapsed: boolean }) {
        const value = hasUnlock ? [unlockReceipt] : [];
        if (subscription && (withLapsed || expiryOf(subscription) > new Date())) {
            value.push(subscriptionReceipt(subscription));
        }
        return { value };
    }

    return {
        getOffers: async () => ({
            value: PRODUCTS.map((productId) => ({ productId, price: PRICES[productId] })),
        }),
        async purchase(productId) {
            if (productId === 'birthTimeUnlock') {
                hasUnlock = true;
                return { value: unlockReceipt };
            }
            subscription = { plan: productId, startedAt: Date.now() };
            return { value: subscriptionReceipt(subscription) };
        },
        restore: async () => receipts({ withLapsed: true }),
        getEntitlement: async () => receipts({ withLapsed: false }),
        /** What the user does in the store's own settings. */
        cancelSubscription() {
            subscription &&= { cancelledAt: Date.now(), ...subscription };
        },
    };
}
