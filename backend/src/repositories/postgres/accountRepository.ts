import { eq, inArray, or } from 'drizzle-orm';
import type { AccountRepository } from '../repositories';
import { accounts, codes, friendships } from './tables';
import { inTransaction, type Database } from './transaction';

export function accountRepository(db: Database): AccountRepository {
    return {
        async findOrCreate(email) {
            // An update that changes nothing, because DO NOTHING would return no row.
            const [account] = await db
                .insert(accounts)
                .values({ email })
                .onConflictDoUpdate({ target: accounts.email, set: { email } })
                .returning();
            return account;
        },

        async exists(id) {
            return (await db.$count(accounts, eq(accounts.id, id))) > 0;
        },

        async findByEmails(emails) {
            if (emails.length === 0) return [];
            return db.select().from(accounts).where(inArray(accounts.email, emails));
        },

        update(id, change) {
            return inTransaction(db, async (tx) => {
                const hasId = eq(accounts.id, id);
                const [current] = await tx
                    .select()
                    .from(accounts)
                    .where(hasId)
                    .for('no key update');
                if (!current) return null;

                const { birth, chart, risingSign } = change(current);
                await tx.update(accounts).set({ birth, chart, risingSign }).where(hasId);
                return { ...current, birth, chart, risingSign };
            });
        },

        async remove({ id, email }) {
            await inTransaction(db, async (tx) => {
                // Whatever locks several friendships does so in the order of their ids. Otherwise two
                // friends who leave together could each hold one row and wait for the other.
                await tx
                    .select({ id: friendships.id })
                    .from(friendships)
                    .where(or(eq(friendships.inviter, email), eq(friendships.invitee, email)))
                    .orderBy(friendships.id)
                    .for('update');
                await tx.delete(accounts).where(eq(accounts.id, id));
                // These can name an address that has no account, so no foreign key removes them.
                await tx.delete(friendships).where(eq(friendships.invitee, email));
                await tx.delete(codes).where(eq(codes.email, email));
            });
        },
    };
}
