import type { ReadingKind } from '@phaseleaf/contract';
import type { Account } from '../entities/account';
import type { StoredAsk } from '../entities/ask';
import type { Counter, CounterKey } from '../entities/counter';
import type { Friendship, FriendshipStatus, InviteResult } from '../entities/friendship';
import type { Purchase } from '../entities/purchase';
import type { CachedReading } from '../entities/reading';
import type { SignInCode, StoredSession } from '../entities/signIn';

export type AccountRepository = {
    findOrCreate(email: string): Promise<Account>;
    exists(id: string): Promise<boolean>;
    findByEmails(emails: string[]): Promise<Account[]>;
    /** Stores what `change` makes of the account, one change at a time. Null if it is gone. */
    update(id: string, change: (current: Account) => Account): Promise<Account | null>;
    /** Also removes everything else that names the account or its address. */
    remove(account: Account): Promise<void>;
};

export type CodeRepository = {
    /** Replaces the code that the same client asked for earlier for that address. */
    save(code: SignInCode): Promise<void>;
    /** The address's codes that have not expired, newest first. */
    listLive(email: string, now: Date): Promise<SignInCode[]>;
    /** Removes the code. True for only one caller. */
    use(code: SignInCode): Promise<boolean>;
};

export type SessionRepository = {
    create(session: StoredSession): Promise<void>;
    find(tokenHash: string): Promise<{ account: Account; expiresAt: Date } | null>;
    extend(tokenHash: string, expiresAt: Date): Promise<void>;
    remove(tokenHash: string): Promise<void>;
    /** Replaces the session's push token, and takes it from any other session that has it. */
    setPushToken(tokenHash: string, pushToken: string): Promise<void>;
    pushTokensOf(email: string, now: Date): Promise<string[]>;
};

export type CounterRepository = {
    /** Adds one and gives true, unless the count has reached `max`. */
    increment(counter: Counter, max: number): Promise<boolean>;
    decrement(counter: Counter): Promise<void>;
    /** The sum of the key's counts that have not expired. */
    total(key: CounterKey, now: Date): Promise<number>;
    remove(key: CounterKey): Promise<void>;
    /** Moves each count whose subject holds an e-mail address to that subject's hash. */
    hashAddresses(hashOf: (subject: string) => string): Promise<void>;
};

export type PurchaseRepository = {
    /** False if another account has it. Claimed again, a purchase keeps its later expiry. */
    claim(accountId: string, purchase: Purchase): Promise<boolean>;
    listOf(accountId: string): Promise<Purchase[]>;
};

export type FriendshipRepository = {
    /** Stores what `settleInvite` decides, one invite at a time for each pair. */
    invite(invite: Friendship): Promise<InviteResult>;
    find(id: string): Promise<Friendship | null>;
    /** Those with the address on either side, oldest first. */
    listOf(email: string): Promise<Friendship[]>;
    /** False if the status is no longer `from`. */
    changeStatus(id: string, from: FriendshipStatus, to: FriendshipStatus): Promise<boolean>;
    markMailed(id: string): Promise<void>;
    /** Forgets an invite, unless it has been joined. */
    discard(id: string): Promise<void>;
};

export type ReadingRepository = {
    find(accountId: string, kind: ReadingKind): Promise<CachedReading | null>;
    /** Replaces the account's reading of that kind. */
    save(reading: CachedReading): Promise<void>;
};

export type AskRepository = {
    add(ask: StoredAsk): Promise<void>;
};

/** Each operation is atomic, so a step that can race is a single call. */
export type Repositories = {
    accounts: AccountRepository;
    asks: AskRepository;
    codes: CodeRepository;
    counters: CounterRepository;
    friendships: FriendshipRepository;
    purchases: PurchaseRepository;
    readings: ReadingRepository;
    sessions: SessionRepository;
    /** Rejects while the store is unreachable. */
    ping(): Promise<void>;
    /** Removes the asks, codes, counters and sessions whose time is up. */
    removeExpired(now: Date): Promise<void>;
};
