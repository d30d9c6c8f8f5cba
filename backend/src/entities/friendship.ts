import type { Friend } from '@phaseleaf/contract';

/** A removed friendship is kept, so that inviting again sends no second mail. */
export type FriendshipStatus = 'pending' | 'declined' | 'joined' | 'removed';

export type InviteMail = NonNullable<Friend['inviteMail']>;

/** Both sides are e-mail addresses, so an invite finds its account whenever that is made. */
export type Friendship = {
    id: string;
    inviter: string;
    invitee: string;
    status: FriendshipStatus;
    inviteMail: InviteMail;
};

export type InviteResult = {
    outcome: 'placed' | 'joined' | 'already_invited' | 'already_friends';
    friendship: Friendship;
};

/** What becomes of a new invite, given the earlier friendships between the same two people. */
export function settleInvite(invite: Friendship, earlier: Friendship[]): InviteResult {
    const live = earlier.find(({ status }) => status !== 'removed');
    if (live?.status === 'joined') return { outcome: 'already_friends', friendship: live };
    if (live?.inviter === invite.inviter) return { outcome: 'already_invited', friendship: live };
    if (live) return { outcome: 'joined', friendship: { ...live, status: 'joined' } };

    const removed = earlier.find(({ inviter }) => inviter === invite.inviter);
    if (!removed) return { outcome: 'placed', friendship: invite };

    const inviteMail = removed.inviteMail === 'none' ? invite.inviteMail : 'earlier';
    return { outcome: 'placed', friendship: { ...invite, id: removed.id, inviteMail } };
}

/** Null hides it. The inviter never sees a decline, which would reveal an account. */
export function statusSeenBy(email: string, friendship: Friendship): Friend['status'] | null {
    const { inviter, invitee, status } = friendship;
    if (status === 'removed' || (email !== inviter && email !== invitee)) return null;
    if (status === 'joined') return 'joined';
    if (email === inviter) return 'pending';
    return status === 'declined' ? null : 'request';
}

export function otherSide(email: string, { inviter, invitee }: Friendship): string {
    return email === inviter ? invitee : inviter;
}
