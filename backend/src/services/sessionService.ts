import { DAY_MS, HOUR_MS } from '@phaseleaf/astro';
import type { Session } from '@phaseleaf/contract';
import { randomBytes } from 'node:crypto';
import type { Account } from '../entities/account';
import type { Dependencies } from './dependencies';
import { hash } from './hashes';
import { Refusal } from './refusal';

const IDLE_LIMIT_MS = 90 * DAY_MS;

export type Caller = { account: Account; tokenHash: string };

export const signedOut = () => new Refusal('unauthorized', 'Please sign in again.');

export function createSessionService({
    repositories: { accounts, sessions },
    clock,
}: Dependencies) {
    const newExpiry = () => new Date(clock().getTime() + IDLE_LIMIT_MS);

    return {
        async start(email: string): Promise<Session> {
            const { id } = await accounts.findOrCreate(email);
            const token = randomBytes(32).toString('base64url');
            await sessions.create({
                tokenHash: hash(token),
                accountId: id,
                expiresAt: newExpiry(),
            });
            return { token, userId: id };
        },

        async authenticate(token: string): Promise<Caller> {
            const tokenHash = hash(token);
            const session = await sessions.find(tokenHash);
            if (!session || session.expiresAt <= clock()) throw signedOut();

            // Extending at most hourly spares most requests a write.
            const expiresAt = newExpiry();
            if (expiresAt.getTime() - session.expiresAt.getTime() >= HOUR_MS) {
                await sessions.extend(tokenHash, expiresAt);
            }
            return { account: session.account, tokenHash };
        },

        end: ({ tokenHash }: Caller) => sessions.remove(tokenHash),

        setPushToken: ({ tokenHash }: Caller, token: string) =>
            sessions.setPushToken(tokenHash, token),
    };
}
