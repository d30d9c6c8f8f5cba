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

const changed = () =>
    new Refusal('friend_changed', 'That friend or invite has changed since you saw it.');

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
        const all = await friendships.listOf(account.email);
        const joined = all.filter(({ status }) => status === 'joined');
        const matches = await matchesWith(
            account,
            joined.map((friendship) => otherSide(account.email, friendship)),
        );

        return all.flatMap((friendship) => {
            const status = statusSeenBy(account.email, friendship);
            if (!status) return [];
            const email = otherSide(account.email, friendship);
            return {
                id: friendship.id,
                email: readableAddress(email),
                status,
                inviteMail: status === 'pending' ? friendship.inviteMail : undefined,
                match: matches.get(email) ?? null,
            };
        });
    }

    /** `seenAs` is null for a friendship that is not in the account's list. */
    async function find(account: Account, id: string) {
        const friendship = await friendships.find(id);
        if (!friendship) throw notFound();
        return { friendship, seenAs: statusSeenBy(account.email, friendship) };
    }

    async function join(friendship: Friendship): Promise<void> {
        if (await friendships.changeStatus(friendship.id, 'pending', 'joined')) {
            await pushes.announceJoin(friendship);
        }
    }

    async function accept(account: Account, id: string): Promise<void> {
        requireBirthData(account);
        const { friendship, seenAs } = await find(account, id);
        if (seenAs === 'joined') return;
        if (seenAs !== 'request') throw notFound();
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
        const { friendship, seenAs } = await find(account, id);
        const isInvitee = friendship.invitee === account.email;
        const isDecline = isInvitee && seenAs !== 'joined' && (expected ?? seenAs) === 'request';
        // Recorded first, so that it holds even if the inviter has just withdrawn the request.
        if (isDecline) await history.record('invite declined', friendship);

        if (!seenAs) throw notFound();
        if (expected && seenAs !== expected) throw changed();

        const ending = isDecline ? 'declined' : 'removed';
        const hasEnded = await friendships.changeStatus(id, friendship.status, ending);
        // The other side acted in between. If they only declined, the withdrawal must still succeed.
        if (!hasEnded) await remove(account, id, seenAs);
    }

    return { list, accept, acceptWaiting, remove };
}
