import { randomUUID } from 'node:crypto';
import type { Account } from '../entities/account';
import type { Friendship } from '../entities/friendship';
import type { Dependencies } from './dependencies';
import { CLIENT_REQUESTS, INVITES_MADE } from './limits';
import type { MailService } from './mailService';
import type { PushService } from './pushService';
import type { QuotaService } from './quotaService';
import { Refusal } from './refusal';
import { requireBirthData } from './requireBirthData';

export function createInviteService(
    { repositories: { friendships } }: Dependencies,
    quotas: QuotaService,
    mail: MailService,
    pushes: PushService,
) {
    async function mailOrDiscard({ id, inviter, invitee }: Friendship): Promise<void> {
        try {
            await mail.sendInvite(invitee, inviter);
        } catch (error) {
            // Otherwise the next try would be refused as a duplicate.
            await friendships.discard(id);
            const joinedMeanwhile = (await friendships.find(id)) !== null;
            if (!joinedMeanwhile) throw error;
        }
    }

    async function place(invite: Friendship): Promise<void> {
        const { outcome, friendship } = await friendships.invite(invite);
        switch (outcome) {
            case 'created':
                return mailOrDiscard(friendship);
            case 'renewed':
                return;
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
            const inviter = account.email;
            if (invitee === inviter) {
                throw new Refusal('own_email', 'That is your own address. Try a friend’s.');
            }
            requireBirthData(account);
            const invite: Friendship = { id: randomUUID(), inviter, invitee, status: 'pending' };
            await quotas.spendOn(INVITES_MADE, inviter, () => place(invite));
        },
    };
}
