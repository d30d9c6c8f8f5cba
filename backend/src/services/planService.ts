import { unlocks, type Entitlement } from '@phaseleaf/contract';
import type { Account } from '../entities/account';
import { entitlementFrom } from '../entities/purchase';
import type { Dependencies } from './dependencies';
import { Refusal } from './refusal';

const LOCKED = {
    ask: 'Asking for a best day needs a monthly or yearly plan.',
    readings: 'Readings need a monthly or yearly plan.',
    birthTime: 'The estimated birth time needs a yearly plan or the one-time unlock.',
};

export type PlanService = ReturnType<typeof createPlanService>;

export function createPlanService({
    repositories: { purchases },
    purchaseVerifier,
    clock,
}: Dependencies) {
    async function entitlementOf(account: Account): Promise<Entitlement> {
        return entitlementFrom(await purchases.listOf(account.id));
    }

    return {
        entitlementOf,

        async requireFeature(account: Account, feature: keyof typeof LOCKED): Promise<void> {
            if (!unlocks(await entitlementOf(account), feature, clock())) {
                throw new Refusal('plan_required', LOCKED[feature]);
            }
        },

        async redeem(account: Account, receipt: string): Promise<void> {
            if (!purchaseVerifier) {
                throw new Refusal('purchases_unavailable', 'Plans cannot be bought right now.');
            }
            const purchase = await purchaseVerifier.verify(receipt);
            if (!purchase) {
                throw new Refusal('invalid_receipt', 'The store did not confirm that purchase.');
            }
            if (!(await purchases.claim(account.id, purchase))) {
                throw new Refusal(
                    'receipt_taken',
                    'That purchase belongs to another Phaseleaf account. Sign in with that one to use it.',
                );
            }
        },
    };
}
