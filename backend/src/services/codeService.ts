import { MINUTE_MS } from '@phaseleaf/astro';
import { CODE_MINUTES } from '@phaseleaf/contract';
import { randomInt, timingSafeEqual } from 'node:crypto';
import type { SignInCode } from '../entities/signIn';
import type { Dependencies } from './dependencies';
import { keyedHash } from './hashes';
import { CLIENT_REQUESTS, CODES_SENT, WRONG_CODES } from './limits';
import type { MailService } from './mailService';
import type { QuotaService } from './quotaService';
import { Refusal } from './refusal';

const ATTEMPTS_A_CODE = 5;

/** Each further code that a guess is compared with would improve the odds of guessing. */
const CODES_COMPARED = 2;

const expired = () => new Refusal('code_expired', 'That code no longer works. Ask for a new one.');

const shareOf = (email: string, client: string) => `${email} ${client}`;

export function createCodeService(
    { repositories: { codes, counters }, clock, authSecret }: Dependencies,
    quotas: QuotaService,
    mail: MailService,
) {
    const hashOf = (...parts: string[]) => keyedHash(authSecret, parts.join(' '));

    async function requireGuessesLeft(email: string, client: string): Promise<void> {
        await quotas.requireRoom(WRONG_CODES.total, email);
        await quotas.requireRoom(WRONG_CODES.share, shareOf(email, client));
    }

    async function mailNewCode(email: string, client: string): Promise<void> {
        const code = String(randomInt(1_000_000)).padStart(6, '0');
        // Mailed first, so that a resend that fails leaves the earlier code working.
        await mail.sendCode(email, code);
        await codes.save({
            email,
            clientHash: hashOf(client),
            codeHash: hashOf(email, code),
            expiresAt: new Date(clock().getTime() + CODE_MINUTES * MINUTE_MS),
        });
    }

    async function send(email: string, client: string): Promise<void> {
        await quotas.take(CLIENT_REQUESTS.code, client);
        // A client that would be refused when it enters the code is not mailed one.
        await quotas.requireRoom(CLIENT_REQUESTS.verify, client);
        await requireGuessesLeft(email, client);

        await quotas.spendOn(CODES_SENT.share, shareOf(email, client), () =>
            quotas.spendOn(CODES_SENT.total, email, () => mailNewCode(email, client)),
        );
    }

    /**
     * The client's own code comes first, so that no stranger's request can push it out. The newest
     * of the others follows, because a phone can change networks while it waits for the mail.
     */
    async function codesToCompare(email: string, client: string): Promise<SignInCode[]> {
        const live = await codes.listLive(email, clock());
        const clientHash = hashOf(client);
        const own = live.filter((code) => code.clientHash === clientHash);
        const others = live.filter((code) => code.clientHash !== clientHash);
        return [...own, ...others].slice(0, CODES_COMPARED);
    }

    /** Counts the client's attempt at each code, and gives those at which it had one left. */
    async function spendAttempt(candidates: SignInCode[], client: string): Promise<SignInCode[]> {
        const allowed = [];
        for (const code of candidates) {
            const subject = hashOf(code.codeHash, client);
            const attempts = { name: 'code attempts', subject, expiresAt: code.expiresAt };
            if (await counters.increment(attempts, ATTEMPTS_A_CODE)) allowed.push(code);
        }
        return allowed;
    }

    /** Uses the code up, or throws a refusal. */
    async function redeem(email: string, guess: string, client: string): Promise<void> {
        await quotas.take(CLIENT_REQUESTS.verify, client);
        await requireGuessesLeft(email, client);

        const candidates = await codesToCompare(email, client);
        if (candidates.length === 0) throw expired();
        const allowed = await spendAttempt(candidates, client);
        if (allowed.length === 0) {
            throw new Refusal(
                'too_many_attempts',
                'That code has had too many tries. Ask for a new one.',
            );
        }

        // A guess counts as wrong until it proves right, so parallel ones cannot pass the limits.
        const fromShare = await quotas.take(WRONG_CODES.share, shareOf(email, client));
        const fromTotal = await quotas.take(WRONG_CODES.total, email);
        const guessHash = Buffer.from(hashOf(email, guess));
        const code = allowed.find(({ codeHash }) =>
            timingSafeEqual(Buffer.from(codeHash), guessHash),
        );
        if (!code) {
            throw new Refusal('wrong_code', 'That code is not right. Check the newest e-mail.');
        }
        await fromShare.giveBack();
        await fromTotal.giveBack();

        if (!(await codes.use(code))) throw expired();
    }

    return { send, redeem };
}
