import { DAY_MS } from '@phaseleaf/astro';
import { DECLINE_DAYS } from '@phaseleaf/contract';
import type { Dependencies } from './dependencies';
import { keyedHash } from './hashes';

type InviteEvent = 'invite declined' | 'invite mailed';

type Pair = { inviter: string; invitee: string };

export type InviteHistoryService = ReturnType<typeof createInviteHistoryService>;

/**
 * What became of one person's invites to another, for as long as a decline holds. It is kept apart
 * from their friendship and under a keyed hash, so that deleting an account does not erase it.
 */
export function createInviteHistoryService({
    repositories: { counters },
    clock,
    authSecret,
}: Dependencies) {
    const keyOf = (event: InviteEvent, { inviter, invitee }: Pair) => ({
        name: event,
        subject: keyedHash(authSecret, `${inviter} ${invitee}`),
    });

    return {
        async record(event: InviteEvent, pair: Pair): Promise<void> {
            const expiresAt = new Date(clock().getTime() + DECLINE_DAYS * DAY_MS);
            await counters.increment({ ...keyOf(event, pair), expiresAt }, 1);
        },

        async has(event: InviteEvent, pair: Pair): Promise<boolean> {
            return (await counters.total(keyOf(event, pair), clock())) > 0;
        },

        forget: (event: InviteEvent, pair: Pair) => counters.remove(keyOf(event, pair)),
    };
}
