import { MINUTE_MS } from '@phaseleaf/astro';
import type { ProductId } from '@phaseleaf/contract';
import { useState } from 'react';
import { useOutbox } from '@/contexts/ProfileContext';
import { useServices } from '@/contexts/ServicesContext';
import type { PurchaseOutcome } from '@/services/account/purchases';
import { withTimeLimit } from '@/services/state/withTimeLimit';
import { useObservable } from './useObservable';
import { useTask } from './useTask';

/** Long enough to pay in the store's own sheet. An answer that comes later still counts. */
const STORE_LIMIT_MS = MINUTE_MS;

type Action = 'buy' | 'restore' | 'resend';

type Failure = { action: Action; problem: Exclude<PurchaseOutcome, 'granted'> | 'noAnswer' };

/** A retry repeats the action and not its product, so only what is `selected` is ever bought. */
export function useCheckout(selected: ProductId | undefined, onGranted: () => void) {
    const { logError } = useServices();
    const { purchases } = useOutbox();
    const hasUnsent = useObservable(purchases.hasUnsent);
    const [lastFailure, setLastFailure] = useState<Failure | null>(null);

    function finish(action: Action, outcome: PurchaseOutcome) {
        const isFailure = outcome !== 'granted' && outcome !== 'unsent';
        setLastFailure(isFailure ? { action, problem: outcome } : null);
        if (outcome === 'granted') onGranted();
    }

    const { run, busy } = useTask(async (action: Action, work: () => Promise<PurchaseOutcome>) => {
        setLastFailure(null);
        const answer = work().catch((error): PurchaseOutcome => {
            logError(error, 'A purchase failed');
            return 'error';
        });
        const outcome = await withTimeLimit(answer, STORE_LIMIT_MS, null);
        if (outcome) return finish(action, outcome);

        setLastFailure({ action, problem: 'noAnswer' });
        answer.then((lateOutcome) => finish(action, lateOutcome));
    });

    const actions = {
        buy: selected && (() => run('buy', () => purchases.buy(selected))),
        restore: () => run('restore', purchases.restore),
        resend: () => run('resend', purchases.resend),
    };

    // Once the store has been paid, even on an earlier visit, a retry must not buy again.
    const failure: Failure | null =
        hasUnsent && !busy ? { action: 'resend', problem: 'unsent' } : lastFailure;

    return {
        buy: actions.buy,
        restore: actions.restore,
        failure: failure && { problem: failure.problem, retry: actions[failure.action] },
        busy,
    };
}
