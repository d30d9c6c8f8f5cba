import { castChart, HOUR_MS } from '@phaseleaf/astro';
import { randomUUID } from 'node:crypto';
import { memoryRepositories } from '../../../dev/server/memory/memoryRepositories';
import type { Account } from '../../src/entities/account';
import type { Purchase } from '../../src/entities/purchase';
import type { Repositories } from '../../src/repositories/repositories';
import { ANA, BEN, CAI, inParallel, NOW, OSLO_BIRTH } from '../support/samples';
import { setUpDatabase } from '../support/testDatabase';

const database = setUpDatabase();

const LATER = new Date(NOW.getTime() + HOUR_MS);
const CODE = { email: ANA, clientHash: 'phone', codeHash: 'code', expiresAt: LATER };
const COUNTER = { name: 'asks', subject: ANA, expiresAt: LATER };
const PURCHASE: Purchase = { purchaseId: 'purchase', productId: 'monthly', expiresAt: LATER };
const READING = {
    kind: 'week',
    inputHash: 'input',
    text: 'First',
    days: [],
    createdAt: NOW,
} as const;

const countTrue = (results: boolean[]) => results.filter(Boolean).length;

describe.each([
    ['PostgreSQL', () => database.repositories],
    ['memory', memoryRepositories],
])('in %s', (_, openStore) => {
    let store: Repositories;
    let ana: Account;
    let ben: Account;

    beforeEach(async () => {
        store = openStore();
        ana = await store.accounts.findOrCreate(ANA);
        ben = await store.accounts.findOrCreate(BEN);
        await store.sessions.create({ tokenHash: 'ana', accountId: ana.id, expiresAt: LATER });
        await store.sessions.create({ tokenHash: 'ben', accountId: ben.id, expiresAt: LATER });
    });

    const invite = (inviter: string, invitee: string) =>
        store.friendships.invite({
            id: randomUUID(),
            inviter,
            invitee,
            status: 'pending',
            inviteMail: 'none',
        });

    describe('an account', () => {
        it('is made once by parallel sign-ins', async () => {
            const accounts = await inParallel(10, () => store.accounts.findOrCreate(CAI));
            expect(new Set(accounts.map(({ id }) => id)).size).toBe(1);
        });

        it('comes back as it was updated', async () => {
            const updated = { ...ana, birth: OSLO_BIRTH, chart: castChart(OSLO_BIRTH) };
            await store.accounts.update(ana.id, () => updated);
            expect(await store.accounts.findByEmails([ANA, CAI])).toEqual([updated]);
        });

        it('is not brought back by an update after its removal', async () => {
            await store.accounts.remove(ana);
            await store.accounts.update(ana.id, () => ana);
            expect(await store.accounts.findByEmails([ANA])).toEqual([]);
        });

        it('is removed with everything that names it', async () => {
            await store.codes.save(CODE);
            await store.purchases.claim(ana.id, PURCHASE);
            await store.readings.save({ ...READING, accountId: ana.id });
            await invite(ANA, CAI);
            await invite(BEN, ANA);

            await store.accounts.remove(ana);

            expect(await store.codes.listLive(ANA, NOW)).toEqual([]);
            expect(await store.purchases.listOf(ana.id)).toEqual([]);
            expect(await store.readings.find(ana.id, 'week')).toBeNull();
            expect(await store.friendships.listOf(ANA)).toEqual([]);
            expect(await store.sessions.find('ana')).toBeNull();
        });
    });

    describe('a code', () => {
        beforeEach(() => store.codes.save(CODE));

        it('is listed after a newer one of another client', async () => {
            const newer = { ...CODE, clientHash: 'other', expiresAt: new Date('2028-01-01') };
            await store.codes.save(newer);
            expect(await store.codes.listLive(ANA, NOW)).toEqual([newer, CODE]);
        });

        it('is not listed once expired', async () => {
            expect(await store.codes.listLive(ANA, LATER)).toEqual([]);
        });

        it('is used by only one caller', async () => {
            expect(countTrue(await inParallel(10, () => store.codes.use(CODE)))).toBe(1);
        });

        it('cannot be used once its client has a newer one', async () => {
            await store.codes.save({ ...CODE, codeHash: 'newer' });
            expect(await store.codes.use(CODE)).toBe(false);
        });
    });

    describe('a counter', () => {
        const countUpTo = async (max: number) =>
            countTrue(await inParallel(50, () => store.counters.increment(COUNTER, max)));

        it('stops at its maximum under parallel use', async () => {
            expect(await countUpTo(20)).toBe(20);
        });

        it('has room for one more after a decrement', async () => {
            await countUpTo(20);
            await store.counters.decrement(COUNTER);
            expect(await countUpTo(20)).toBe(1);
        });

        it('leaves an expired count out of its total', async () => {
            await countUpTo(3);
            await store.counters.increment({ ...COUNTER, expiresAt: NOW }, 1);
            expect(await store.counters.total(COUNTER, NOW)).toBe(3);
        });

        it('is at zero once removed', async () => {
            await countUpTo(3);
            await store.counters.remove(COUNTER);
            expect(await store.counters.total(COUNTER, NOW)).toBe(0);
        });

        it('moves from an address to its hash once, however many instances start', async () => {
            const hashed = { ...COUNTER, subject: 'hash' };
            await countUpTo(3);
            await store.counters.increment(hashed, 1);
            await inParallel(4, () => store.counters.hashAddresses(() => 'hash'));
            expect(await store.counters.total(hashed, NOW)).toBe(4);
        });
    });

    describe('a session', () => {
        it('is found with its account and its latest expiry', async () => {
            const expiresAt = new Date('2028-01-01');
            await store.sessions.extend('ana', expiresAt);
            expect(await store.sessions.find('ana')).toEqual({ account: ana, expiresAt });
        });

        it('keeps only its newest push token', async () => {
            await store.sessions.setPushToken('ana', 'old');
            await store.sessions.setPushToken('ana', 'new');
            expect(await store.sessions.pushTokensOf(ANA, NOW)).toEqual(['new']);
        });

        it('loses a push token to the session that uploads it next', async () => {
            await store.sessions.setPushToken('ana', 'phone');
            await store.sessions.setPushToken('ben', 'phone');
            expect(await store.sessions.pushTokensOf(ANA, NOW)).toEqual([]);
        });

        it('takes its push token along when removed', async () => {
            await store.sessions.setPushToken('ana', 'phone');
            await store.sessions.remove('ana');
            expect(await store.sessions.pushTokensOf(ANA, NOW)).toEqual([]);
        });

        it('offers no push token once expired', async () => {
            await store.sessions.setPushToken('ana', 'phone');
            expect(await store.sessions.pushTokensOf(ANA, LATER)).toEqual([]);
        });
    });

    describe('a purchase', () => {
        it('goes to one of two accounts that claim it at once', async () => {
            const claims = [ana, ben].map(({ id }) => store.purchases.claim(id, PURCHASE));
            expect(countTrue(await Promise.all(claims))).toBe(1);
        });

        it('keeps its latest expiry, in whatever order the receipts come', async () => {
            for (const expiresAt of [NOW, LATER, NOW]) {
                await store.purchases.claim(ana.id, { ...PURCHASE, expiresAt });
            }
            expect(await store.purchases.listOf(ana.id)).toEqual([PURCHASE]);
        });
    });

    describe('a friendship', () => {
        it('is made once by crossed invites', async () => {
            await Promise.all([invite(ANA, BEN), invite(BEN, ANA)]);
            expect(await store.friendships.listOf(ANA)).toMatchObject([{ status: 'joined' }]);
        });

        it('is renewed by an invite after its removal', async () => {
            const { friendship } = await invite(ANA, BEN);
            await store.friendships.changeStatus(friendship.id, 'pending', 'removed');
            await invite(ANA, BEN);
            expect(await store.friendships.listOf(ANA)).toEqual([friendship]);
        });

        it('remembers its mail when it is renewed', async () => {
            const { friendship } = await invite(ANA, BEN);
            await store.friendships.markMailed(friendship.id);
            await store.friendships.changeStatus(friendship.id, 'pending', 'removed');
            await invite(ANA, BEN);
            expect(await store.friendships.listOf(ANA)).toMatchObject([{ inviteMail: 'earlier' }]);
        });

        it('changes status for only one caller', async () => {
            const { friendship } = await invite(ANA, BEN);
            const join = () => store.friendships.changeStatus(friendship.id, 'pending', 'joined');
            expect(countTrue(await inParallel(10, join))).toBe(1);
        });

        it('can be discarded while pending', async () => {
            const { friendship } = await invite(ANA, BEN);
            await store.friendships.discard(friendship.id);
            expect(await store.friendships.find(friendship.id)).toBeNull();
        });

        it('cannot be discarded once joined', async () => {
            await invite(ANA, BEN);
            const { friendship } = await invite(BEN, ANA);
            await store.friendships.discard(friendship.id);
            expect(await store.friendships.find(friendship.id)).toEqual(friendship);
        });
    });

    it('a reading replaces the earlier one of its kind', async () => {
        const newer = { ...READING, accountId: ana.id, text: 'Second' };
        await store.readings.save({ ...READING, accountId: ana.id });
        await store.readings.save(newer);
        expect(await store.readings.find(ana.id, 'week')).toEqual(newer);
    });

    it.each([
        ['keeps what has time left', NOW, true],
        ['removes what has expired', LATER, false],
    ])('the clean-up %s', async (_name, now, isKept) => {
        await store.codes.save(CODE);
        await store.counters.increment(COUNTER, 1);
        await store.removeExpired(now);

        expect({
            code: await store.codes.use(CODE),
            counter: !(await store.counters.increment(COUNTER, 1)),
            session: (await store.sessions.find('ana')) !== null,
        }).toEqual({ code: isKept, counter: isKept, session: isKept });
    });
});
