import { otherSide, settleInvite } from '@phaseleaf/backend/src/entities/friendship';
import type { FriendshipRepository } from '@phaseleaf/backend/src/repositories/repositories';
import { rowsWhere, updateRow, type Store } from './store';

export function friendshipRepository({ friendships }: Store): FriendshipRepository {
    const involving = (email: string) =>
        rowsWhere(friendships, ({ inviter, invitee }) => inviter === email || invitee === email);

    return {
        async invite(invite) {
            const { inviter, invitee } = invite;
            const earlier = involving(inviter).filter((row) => otherSide(inviter, row) === invitee);
            const result = settleInvite(invite, earlier);
            friendships.set(result.friendship.id, result.friendship);
            return result;
        },

        async find(id) {
            return friendships.get(id) ?? null;
        },

        async listOf(email) {
            return involving(email);
        },

        async changeStatus(id, from, to) {
            if (friendships.get(id)?.status !== from) return false;
            updateRow(friendships, id, { status: to });
            return true;
        },

        async markMailed(id) {
            updateRow(friendships, id, { inviteMail: 'sent' });
        },

        async discard(id) {
            if (friendships.get(id)?.status !== 'joined') friendships.delete(id);
        },
    };
}
