import { HOUR_MS } from '@phaseleaf/astro';
import type { Dependencies } from './dependencies';
import { keyedHash } from './hashes';
import type { QuotaService } from './quotaService';
import { Refusal } from './refusal';

/** Generous, because a mobile carrier puts many phones behind one address. */
const MAX_AN_HOUR = { code: 60, verify: 120, invite: 60 };

export type LimitedAction = keyof typeof MAX_AN_HOUR;

const refusal = () =>
    new Refusal(
        'too_many_requests',
        'Too many requests came from your network. Try again in an hour.',
    );

export function createClientLimitService({ authSecret }: Dependencies, quotas: QuotaService) {
    return {
        async count(action: LimitedAction, clientAddress: string): Promise<void> {
            const quota = {
                name: `client ${action}`,
                max: MAX_AN_HOUR[action],
                periodMs: HOUR_MS,
                refusal,
            };
            await quotas.take(quota, keyedHash(authSecret, clientAddress));
        },
    };
}
