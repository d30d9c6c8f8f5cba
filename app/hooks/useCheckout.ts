import type { ProductId } from '@phaseleaf/contract';
import { useState } from 'react';
import { useMembership } from '@/contexts/MemberContext';
import type { PurchaseOutcome } from '@/services/account/purchases';
import { useTask } from './useTask';

type Attempt = () => Promise<PurchaseOutcome>;

type Setback = { outcome: Exclude<PurchaseOutcome, 'granted'>; again: Attempt };

export function useCheckout(onGranted: () => void) {
    const { purchases } = useMembership();
    const [setback, setSetback] = useState<Setback | null>(null);

    const { run, busy, error } = useTask(async (attempt: Attempt) => {
        setSetback(null);
        const outcome = await attempt();
        if (outcome === 'granted') return onGranted();
        // Once the store has been paid, a retry must not buy again.
        setSetback({ outcome, again: outcome === 'unsent' ? purchases.resend : attempt });
    });

    return {
        buy: (product: ProductId) => run(() => purchases.buy(product)),
        restore: () => run(purchases.restore),
        retry: () => setback && run(setback.again),
        outcome: setback?.outcome,
        busy,
        error,
    };
}
