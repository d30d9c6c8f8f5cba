import { z } from 'zod';

export const SUBSCRIPTIONS = ['monthly', 'yearlyMonthly', 'yearlyUpfront'] as const;
export const PRODUCTS = [...SUBSCRIPTIONS, 'birthTimeUnlock'] as const;

export type ProductId = (typeof PRODUCTS)[number];

export const entitlementSchema = z.object({
    plan: z.enum(['none', ...SUBSCRIPTIONS]),
    birthTimeUnlocked: z.boolean(),
    expiresAt: z.iso.datetime().nullable(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export type PaidFeature = 'ask' | 'readings' | 'houseLine' | 'birthTime';

export const purchaseRequestSchema = z.object({ receipt: z.string().min(1).max(12_000) });

export function includesBirthTime(product: ProductId | 'none'): boolean {
    return product !== 'none' && product !== 'monthly';
}

/** The plan, or `none` once it has lapsed. */
export function activePlan({ plan, expiresAt }: Entitlement, now: Date): Entitlement['plan'] {
    return expiresAt !== null && now < new Date(expiresAt) ? plan : 'none';
}

/** The birth time stays unlocked after a lapse. All else needs a running plan. */
export function unlocks(entitlement: Entitlement, feature: PaidFeature, now: Date): boolean {
    return feature === 'birthTime'
        ? entitlement.birthTimeUnlocked || includesBirthTime(entitlement.plan)
        : activePlan(entitlement, now) !== 'none';
}
