import { DAY_MS } from '@phaseleaf/astro';
import { PRODUCTS, type ProductId } from '@phaseleaf/contract';
import type { Billing } from '@/services/ports/billing';
import type { StandInReceipt } from './receipt';

const SHELF: Record<ProductId, { price: string; days: number | null }> = {
    monthly: { price: '£4.99', days: 30 },
    yearlyMonthly: { price: '£3.49', days: 365 },
    yearlyUpfront: { price: '£34.99', days: 365 },
    birthTimeUnlock: { price: '£6.99', days: null },
};

/** A store that grants each product at once, and remembers it until the app ends. */
export function createStandInBilling(): Billing {
    const receipts: string[] = [];
    const owned = async () => ({ value: [...receipts] });

    return {
        getOffers: async () => ({
            value: PRODUCTS.map((productId) => ({ productId, price: SHELF[productId].price })),
        }),
        async purchase(productId) {
            const { days } = SHELF[productId];
            const receipt = JSON.stringify({
                store: 'stand-in',
                purchaseId: Math.random().toString(36).slice(2),
                productId,
                expiresAt:
                    days === null ? null : new Date(Date.now() + days * DAY_MS).toISOString(),
            } satisfies StandInReceipt);
            receipts.push(receipt);
            return { value: receipt };
        },
        restore: owned,
        getEntitlement: owned,
    };
}
