import type { Friend, Match } from '@phaseleaf/contract';
import type { Account } from '../entities/account';
import { otherSide, statusSeenBy, type Friendship } from '../entities/friendship';
import { matchCharts } from './astrology/match';
import type { Dependencies } from './dependencies';
import { readableAddress } from './emailAddress';
import type { InviteHistoryService } from './inviteHistoryService';
import type { PushService } from './pushService';
import { Refusal } from './refusal';
import { requireBirthData } from './requireBirthData';

const notFound = () => new Refusal('not_found', 'That friend or invite is no longer there.');

export type FriendService = ReturnType<typeof createFriendService>;

export function createFriendService(
    { repositories: { accounts, friendships } }: Dependencies,
    history: InviteHistoryService,
    pushes: PushService,
) {
    async function matchesWith(account: Account, emails: string[]): Promise<Map<string, Match>> {
        const matches = new Map<string, Match>();
        for (const { email, chart } of await accounts.findByEmails(emails)) {
            if (account.chart && chart) matches.set(email, matchCharts(account.chart, chart));
        }
        return matches;
    }

    async function list(account: Account): Promise<Friend[]> {
        const friends = (await friendships.listOf(account.email)).flatMap((friendship) => {
            const status = statusSeenBy(account.email, friendship);
            if (!status) return [];
            const inviteMail = status === 'pending' ? friendship.inviteMail : undefined;
            return {
                id: friendship.id,
                email: otherSide(account.email, friendship),
                status,
                inviteMail,
            };
        });
        const joined = friends
            .filter(({ status }) => status === 'joined')
            .map(({ email }) => email);
        const matches = await matchesWith(account, joined);
        return friends.map((friend) => ({
            ...friend,
            email: readableAddress(friend.email),
            match: matches.get(friend.email) ?? null,
        }));
    }

    async function findVisible(account: Account, id: string) {
        const friendship = await friendships.find(id);
        const seenAs = friendship && statusSeenBy(account.email, friendship);
        if (!friendship || !seenAs) throw notFound();
        return { friendship, seenAs };
    }

    async function join(friendship: Friendship): Promise<void> {
        if (await friendships.changeStatus(friendship.id, 'pending', 'joined')) {
            await pushes.announceJoin(friendship);
        }
    }

    async function accept(account: Account, id: string): Promise<void> {
        requireBirthData(account);
        const { friendship, seenAs } = await findVisible(account, id);
        if (seenAs === 'pending') throw notFound();
        await join(friendship);
    }

    /** Accepts the requests with these ids, or all of them if no list is given. */
    async function acceptWaiting(account: Account, ids?: string[]): Promise<void> {
        for (const friendship of await friendships.listOf(account.email)) {
            const isRequest = statusSeenBy(account.email, friendship) === 'request';
            const isChosen = ids?.includes(friendship.id) ?? true;
            if (isRequest && isChosen) await join(friendship);
        }
    }

    /** Withdraws an invite, declines a request or ends a friendship, whichever the row is. */
    async function remove(
        account: Account,
        id: string,
        expected?: Friend['status'],
    ): Promise<void> {
        const { friendship, seenAs } = await findVisible(account, id);
        if (expected && seenAs !== expected) {
            throw new Refusal(
                'friend_changed',
                'That friend or invite has changed since you saw it.',
            );
        }

        const ending = seenAs === 'request' ? 'declined' : 'removed';
        if (ending === 'declined') await history.record('invite declined', friendship);
        const ended = await friendships.changeStatus(id, friendship.status, ending);
        // The other side acted in between. If they only declined, the withdrawal must still succeed.
        if (!ended) await remove(account, id, seenAs);
    }

    return { list, accept, acceptWaiting, remove };
}
