import {
    activePlan,
    PRODUCTS,
    unlocks,
    type Entitlement,
    type ProductId,
} from '@phaseleaf/contract';

export function ownedProducts(entitlement: Entitlement, now: Date): ProductId[] {
    return PRODUCTS.filter((product) =>
        product === 'birthTimeUnlock'
            ? unlocks(entitlement, 'birthTime', now)
            : product === activePlan(entitlement, now),
    );
}

/** Only what would add something. A running yearly plan includes all that the others do. */
export function productsForSale(entitlement: Entitlement, now: Date): ProductId[] {
    const owned = ownedProducts(entitlement, now);
    if (owned.includes('yearlyMonthly') || owned.includes('yearlyUpfront')) return [];
    return PRODUCTS.filter((product) => !owned.includes(product));
}
