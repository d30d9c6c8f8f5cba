import type { Chart, Sign } from '@phaseleaf/astro';
import type { AskAnswer, ProductId, ReadingDay, ReadingKind } from '@phaseleaf/contract';
import {
    index,
    integer,
    jsonb,
    pgTable,
    primaryKey,
    text,
    timestamp,
    unique,
    uuid,
} from 'drizzle-orm/pg-core';
import type { BirthData } from '../../entities/account';
import type { FriendshipStatus, InviteMail } from '../../entities/friendship';

const moment = (name: string) => timestamp(name, { withTimezone: true });

const owner = () =>
    uuid('account_id')
        .notNull()
        .references(() => accounts.id, { onDelete: 'cascade' });

export const accounts = pgTable('accounts', {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
    birth: jsonb().$type<BirthData>(),
    chart: jsonb().$type<Chart>(),
    risingSign: text('rising_sign').$type<Sign>(),
});

export const codes = pgTable(
    'codes',
    {
        email: text().notNull(),
        clientHash: text('client_hash').notNull(),
        codeHash: text('code_hash').notNull(),
        expiresAt: moment('expires_at').notNull(),
    },
    (table) => [primaryKey({ columns: [table.email, table.clientHash] })],
);

export const sessions = pgTable(
    'sessions',
    {
        tokenHash: text('token_hash').primaryKey(),
        accountId: owner(),
        expiresAt: moment('expires_at').notNull(),
    },
    (table) => [index().on(table.accountId)],
);

export const pushTokens = pgTable(
    'push_tokens',
    {
        token: text().primaryKey(),
        sessionHash: text('session_hash')
            .notNull()
            .references(() => sessions.tokenHash, { onDelete: 'cascade' }),
    },
    (table) => [index().on(table.sessionHash)],
);

export const counters = pgTable(
    'counters',
    {
        subject: text().notNull(),
        name: text().notNull(),
        expiresAt: moment('expires_at').notNull(),
        count: integer().notNull(),
    },
    (table) => [primaryKey({ columns: [table.subject, table.name, table.expiresAt] })],
);

export const purchaseOwners = pgTable(
    'purchase_owners',
    { purchaseId: text('purchase_id').primaryKey(), accountId: owner() },
    (table) => [index().on(table.accountId)],
);

/** A store keeps the id when a plan changes, and a past yearly plan still unlocks the birth time. */
export const purchases = pgTable(
    'purchases',
    {
        purchaseId: text('purchase_id')
            .notNull()
            .references(() => purchaseOwners.purchaseId, { onDelete: 'cascade' }),
        productId: text('product_id').$type<ProductId>().notNull(),
        expiresAt: moment('expires_at'),
    },
    (table) => [primaryKey({ columns: [table.purchaseId, table.productId] })],
);

export const friendships = pgTable(
    'friendships',
    {
        id: uuid().primaryKey(),
        inviter: text()
            .notNull()
            .references(() => accounts.email, { onDelete: 'cascade' }),
        invitee: text().notNull(),
        status: text().$type<FriendshipStatus>().notNull(),
        inviteMail: text('invite_mail').$type<InviteMail>().notNull().default('sent'),
        createdAt: moment('created_at').notNull().defaultNow(),
    },
    (table) => [unique().on(table.inviter, table.invitee), index().on(table.invitee)],
);

export const readings = pgTable(
    'readings',
    {
        accountId: owner(),
        kind: text().$type<ReadingKind>().notNull(),
        inputHash: text('input_hash').notNull(),
        text: text().notNull(),
        days: jsonb().$type<ReadingDay[]>().notNull().default([]),
        createdAt: moment('created_at').notNull(),
    },
    (table) => [primaryKey({ columns: [table.accountId, table.kind] })],
);

export const asks = pgTable(
    'asks',
    {
        id: uuid().primaryKey().defaultRandom(),
        accountId: owner(),
        text: text().notNull(),
        windowDays: integer('window_days').notNull(),
        answer: jsonb().$type<AskAnswer>().notNull(),
        createdAt: moment('created_at').notNull(),
        expiresAt: moment('expires_at').notNull(),
    },
    (table) => [index().on(table.accountId), index().on(table.expiresAt)],
);
