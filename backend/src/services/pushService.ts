import type { Friendship } from '../entities/friendship';
import type { Dependencies } from './dependencies';
import { readableAddress } from './emailAddress';

export type PushService = ReturnType<typeof createPushService>;

export function createPushService({
    repositories: { sessions },
    push,
    clock,
    logError,
}: Dependencies) {
    const logFailure = (error: unknown) => logError(error, 'A push was not sent');

    async function pushToPhonesOf(email: string, friend: string): Promise<void> {
        if (!push) return;
        const message = {
            title: 'A friend joined',
            body: `See how you and ${readableAddress(friend)} match.`,
        };
        for (const token of await sessions.pushTokensOf(email, clock())) {
            // Not awaited: a slow transport must not hold up the reply.
            push.send({ token, ...message }).catch(logFailure);
        }
    }

    return {
        /** Never rejects, because the join stands whether or not anyone hears of it. */
        async announceJoin({ inviter, invitee }: Friendship): Promise<void> {
            await Promise.all([
                pushToPhonesOf(inviter, invitee),
                pushToPhonesOf(invitee, inviter),
            ]).catch(logFailure);
        },
    };
}
