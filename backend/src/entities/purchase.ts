import { includesBirthTime, type Entitlement, type ProductId } from '@phaseleaf/contract';

export type Purchase = {
    /** The store's id, which stays the same through a subscription's renewals. */
    purchaseId: string;
    productId: ProductId;
    /** Null for the one-time unlock. */
    expiresAt: Date | null;
};

/** Of several subscriptions, the one that runs longest is the plan. */
export function entitlementFrom(purchases: Purchase[]): Entitlement {
    const subscriptions = purchases.flatMap(({ productId, expiresAt }) =>
        productId === 'birthTimeUnlock' || expiresAt === null ? [] : { productId, expiresAt },
    );
    const longest = subscriptions
        .sort((a, b) => a.expiresAt.getTime() - b.expiresAt.getTime())
        .at(-1);

    return {
        plan: longest?.productId ?? 'none',
        birthTimeUnlocked: purchases.some(({ productId }) => includesBirthTime(productId)),
        expiresAt: longest?.expiresAt.toISOString() ?? null,
    };
}
