import { eq, sql } from 'drizzle-orm';
import type { PurchaseRepository } from '../repositories';
import { purchaseOwners, purchases } from './tables';
import { inTransaction, type Database } from './transaction';

export function purchaseRepository(db: Database): PurchaseRepository {
    return {
        claim(accountId, purchase) {
            return inTransaction(db, async (tx) => {
                const { rowCount } = await tx
                    .insert(purchaseOwners)
                    .values({ purchaseId: purchase.purchaseId, accountId })
                    .onConflictDoUpdate({
                        target: purchaseOwners.purchaseId,
                        set: { accountId },
                        setWhere: eq(purchaseOwners.accountId, accountId),
                    });
                if (rowCount === 0) return false;

                await tx
                    .insert(purchases)
                    .values(purchase)
                    .onConflictDoUpdate({
                        target: [purchases.purchaseId, purchases.productId],
                        set: {
                            expiresAt: sql`greatest(${purchases.expiresAt}, excluded.expires_at)`,
                        },
                    });
                return true;
            });
        },

        async listOf(accountId) {
            const rows = await db
                .select({ purchase: purchases })
                .from(purchases)
                .innerJoin(purchaseOwners, eq(purchaseOwners.purchaseId, purchases.purchaseId))
                .where(eq(purchaseOwners.accountId, accountId));
            return rows.map(({ purchase }) => purchase);
        },
    };
}
