import type { Billing } from '@/services/ports/billing';

const unavailable = async () => ({ failure: 'unavailable' }) as const;

/** The app takes no billing library, so nothing can be bought. See docs/purchases.md. */
export const billing: Billing = {
    getOffers: unavailable,
    purchase: unavailable,
    restore: unavailable,
    getEntitlement: unavailable,
};
