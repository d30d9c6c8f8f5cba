import type { ProductId } from '@phaseleaf/contract';
import { useState } from 'react';
import { useOutbox } from '@/contexts/ProfileContext';
import type { PurchaseOutcome } from '@/services/account/purchases';
import { useObservable } from './useObservable';
import { useTask } from './useTask';

type Attempt = () => Promise<PurchaseOutcome>;

type Setback = { outcome: Exclude<PurchaseOutcome, 'granted'>; again: Attempt };

export function useCheckout(onGranted: () => void) {
    const { purchases } = useOutbox();
    const hasUnsent = useObservable(purchases.hasUnsent);
    const [fromStore, setFromStore] = useState<Setback | null>(null);

    const { run, busy, error } = useTask(async (attempt: Attempt) => {
        setFromStore(null);
        const outcome = await attempt();
        if (outcome === 'granted') onGranted();
        else if (outcome !== 'unsent') setFromStore({ outcome, again: attempt });
    });

    // Once the store has been paid, even on an earlier visit, a retry must not buy again.
    const setback: Setback | null =
        hasUnsent && !busy ? { outcome: 'unsent', again: purchases.resend } : fromStore;

    return {
        buy: (product: ProductId) => run(() => purchases.buy(product)),
        restore: () => run(purchases.restore),
        retry: () => setback && run(setback.again),
        outcome: setback?.outcome,
        busy,
        error,
    };
}
