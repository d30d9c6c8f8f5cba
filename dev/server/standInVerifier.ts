import type { PurchaseVerifier } from '@phaseleaf/backend/src/services/dependencies';
import { standInReceiptSchema } from '@phaseleaf/dev-stand-ins/receipt';

/** Believes any well-formed receipt of the stand-in store. */
export const standInVerifier: PurchaseVerifier = {
    async verify(receipt) {
        try {
            const { purchaseId, productId, expiresAt } = standInReceiptSchema.parse(
                JSON.parse(receipt),
            );
            // PostgreSQL has no year 0.
            if (expiresAt?.startsWith('0000')) return null;
            return { purchaseId, productId, expiresAt: expiresAt ? new Date(expiresAt) : null };
        } catch {
            return null;
        }
    },
};
