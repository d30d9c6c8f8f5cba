import { PRODUCTS } from '@phaseleaf/contract';
import { z } from 'zod';

/** The stand-in store's receipts are this, as JSON. Only the dev server believes them. */
export const standInReceiptSchema = z.object({
    store: z.literal('stand-in'),
    purchaseId: z.string().regex(/^[\w-]{1,100}$/),
    productId: z.enum(PRODUCTS),
    expiresAt: z.iso.datetime().nullable(),
});

export type StandInReceipt = z.infer<typeof standInReceiptSchema>;
