import type { Purchase } from '@phaseleaf/backend/src/entities/purchase';
import type { PurchaseRepository } from '@phaseleaf/backend/src/repositories/repositories';
import { rowsWhere, type Store } from './store';

const expiryOf = ({ expiresAt }: Purchase) => expiresAt?.getTime() ?? 0;

export function purchaseRepository({ purchases }: Store): PurchaseRepository {
    return {
        async claim(accountId, purchase) {
            const { purchaseId, productId } = purchase;
            const claims = rowsWhere(purchases, (row) => row.purchase.purchaseId === purchaseId);
            if (claims.some((claim) => claim.accountId !== accountId)) return false;

            const key = `${purchaseId} ${productId}`;
            const earlier = purchases.get(key)?.purchase;
            if (!earlier || expiryOf(purchase) > expiryOf(earlier)) {
                purchases.set(key, { accountId, purchase });
            }
            return true;
        },

        async listOf(accountId) {
            const claims = rowsWhere(purchases, (row) => row.accountId === accountId);
            return claims.map(({ purchase }) => purchase);
        },
    };
}
