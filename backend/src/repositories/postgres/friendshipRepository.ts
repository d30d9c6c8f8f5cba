import { and, eq, inArray, ne, or, sql } from 'drizzle-orm';
import { settleInvite } from '../../entities/friendship';
import type { FriendshipRepository } from '../repositories';
import { friendships } from './tables';
import { inTransaction, type Database } from './transaction';

const columns = {
    id: friendships.id,
    inviter: friendships.inviter,
    invitee: friendships.invitee,
    status: friendships.status,
    inviteMail: friendships.inviteMail,
};

export function friendshipRepository(db: Database): FriendshipRepository {
    return {
        invite(invite) {
            const pair = [invite.inviter, invite.invitee].sort();
            return inTransaction(db, async (tx) => {
                // Crossed invites have no row to lock yet, so lock the pair of addresses.
                await tx.execute(
                    sql`select pg_advisory_xact_lock(hashtextextended(${pair.join(' ')}, 0))`,
                );
                const earlier = await tx
                    .select(columns)
                    .from(friendships)
                    .where(
                        and(inArray(friendships.inviter, pair), inArray(friendships.invitee, pair)),
                    )
                    .orderBy(friendships.id)
                    .for('update');

                const { outcome, friendship } = settleInvite(invite, earlier);
                await tx
                    .insert(friendships)
                    .values(friendship)
                    .onConflictDoUpdate({ target: friendships.id, set: friendship });
                return { outcome, friendship };
            });
        },

        async find(id) {
            const [friendship] = await db
                .select(columns)
                .from(friendships)
                .where(eq(friendships.id, id));
            return friendship ?? null;
        },

        async listOf(email) {
            return db
                .select(columns)
                .from(friendships)
                .where(or(eq(friendships.inviter, email), eq(friendships.invitee, email)))
                .orderBy(friendships.createdAt);
        },

        async changeStatus(id, from, to) {
            const { rowCount } = await db
                .update(friendships)
                .set({ status: to })
                .where(and(eq(friendships.id, id), eq(friendships.status, from)));
            return rowCount === 1;
        },

        async markMailed(id) {
            await db.update(friendships).set({ inviteMail: 'sent' }).where(eq(friendships.id, id));
        },

        async discard(id) {
            await db
                .delete(friendships)
                .where(and(eq(friendships.id, id), ne(friendships.status, 'joined')));
        },
    };
}
