import type { Billing } from '@/services/billing';

const unavailable = async () => ({ failure: 'unavailable' }) as const;

/** The app takes no billing library, so nothing can be bought. docs/purchases.md has the rest. */
export const billing: Billing = {
    getOffers: unavailable,
    purchase: unavailable,
    restore: unavailable,
    getEntitlement: unavailable,
};
