import type { ProductId } from '@phaseleaf/contract';

export type BillingFailure = 'cancelled' | 'unavailable' | 'error';

export type BillingResult<T> = { value: T } | { failure: BillingFailure };

/** `price` is one payment, as the store writes it. */
export type Offer = { productId: ProductId; price: string };

/** The app store's billing. It hands out receipts, and only the server decides what they grant. */
export type Billing = {
    getOffers(): Promise<BillingResult<Offer[]>>;
    purchase(productId: ProductId): Promise<BillingResult<string>>;
    /** Every receipt of this store account. The store may ask the user to sign in. */
    restore(): Promise<BillingResult<string[]>>;
    /** The receipts for what is owned now, renewals included. It never prompts. */
    getEntitlement(): Promise<BillingResult<string[]>>;
};
