import { randomUUID } from 'node:crypto';
import type { Account } from '../entities/account';
import type { Friendship } from '../entities/friendship';
import type { Dependencies } from './dependencies';
import { mailboxOf } from './emailAddress';
import type { InviteHistoryService } from './inviteHistoryService';
import { CLIENT_REQUESTS, INVITE_MAILS_RECEIVED, INVITES_MADE } from './limits';
import type { MailService } from './mailService';
import type { PushService } from './pushService';
import type { QuotaService } from './quotaService';
import { Refusal } from './refusal';
import { requireBirthData } from './requireBirthData';

export function createInviteService(
    { repositories: { friendships } }: Dependencies,
    quotas: QuotaService,
    history: InviteHistoryService,
    mail: MailService,
    pushes: PushService,
) {
    async function newInvite(inviter: string, invitee: string): Promise<Friendship> {
        const pair = { inviter, invitee };
        return {
            ...pair,
            id: randomUUID(),
            status: (await history.has('invite declined', pair)) ? 'declined' : 'pending',
            inviteMail: (await history.has('invite mailed', pair)) ? 'earlier' : 'none',
        };
    }

    /** The inviter learns whether a mail went, so that must not depend on an account or a decline. */
    async function mailIfDue(invite: Friendship): Promise<void> {
        if (invite.inviteMail === 'earlier') return;
        const use = await quotas.tryTake(INVITE_MAILS_RECEIVED, mailboxOf(invite.invitee));
        if (!use) return;

        try {
            await mail.sendInvite(invite.invitee, invite.inviter);
        } catch (error) {
            await use.giveBack();
            // If the invite stayed, trying again would be refused as a duplicate.
            await friendships.discard(invite.id);
            const joinedMeanwhile = (await friendships.find(invite.id)) !== null;
            if (joinedMeanwhile) return;
            throw error;
        }
        await friendships.markMailed(invite.id);
        await history.record('invite mailed', invite);
    }

    async function place(inviter: string, invitee: string): Promise<void> {
        // Inviting someone takes back one's own decline of their invite.
        await history.forget('invite declined', { inviter: invitee, invitee: inviter });

        const { outcome, friendship } = await friendships.invite(await newInvite(inviter, invitee));
        switch (outcome) {
            case 'placed':
                return mailIfDue(friendship);
            case 'joined':
                return pushes.announceJoin(friendship);
            case 'already_invited':
                throw new Refusal('duplicate_invite', 'You have already invited that address.');
            case 'already_friends':
                throw new Refusal('duplicate_invite', 'You two are already friends.');
        }
    }

    return {
        async send(account: Account, invitee: string, client: string): Promise<void> {
            await quotas.take(CLIENT_REQUESTS.invite, client);
            if (invitee === account.email) {
                throw new Refusal('own_email', 'That is your own address. Try a friend’s.');
            }
            requireBirthData(account);
            await quotas.spendOn(INVITES_MADE, account.email, () => place(account.email, invitee));
        },
    };
}
