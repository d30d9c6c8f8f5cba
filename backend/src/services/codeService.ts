import { DAY_MS, HOUR_MS, MINUTE_MS } from '@phaseleaf/astro';
import { CODE_MINUTES } from '@phaseleaf/contract';
import { randomInt, timingSafeEqual } from 'node:crypto';
import type { Dependencies } from './dependencies';
import { keyedHash } from './hashes';
import type { MailService } from './mailService';
import type { Quota, QuotaService } from './quotaService';
import { Refusal } from './refusal';

const ATTEMPTS_A_CODE = 5;

const CODES_SENT: Quota = {
    name: 'codes sent',
    max: 10,
    periodMs: HOUR_MS,
    refusal: () =>
        new Refusal(
            'too_many_requests',
            'We have sent that address a lot of codes. Try again in an hour.',
        ),
};

const WRONG_CODES: Quota = {
    name: 'wrong codes',
    max: 10,
    periodMs: DAY_MS,
    refusal: () =>
        new Refusal(
            'too_many_attempts',
            'Too many wrong codes were tried for this address. Try again in a day.',
        ),
};

const expired = () => new Refusal('code_expired', 'That code no longer works. Ask for a new one.');

export function createCodeService(
    { repositories: { codes }, clock, authSecret }: Dependencies,
    quotas: QuotaService,
    mail: MailService,
) {
    const hashOf = (email: string, code: string) => keyedHash(authSecret, `${email} ${code}`);

    return {
        async send(email: string): Promise<void> {
            await quotas.spendOn(CODES_SENT, email, async () => {
                const code = String(randomInt(1_000_000)).padStart(6, '0');
                const expiresAt = new Date(clock().getTime() + CODE_MINUTES * MINUTE_MS);
                // Mailed first, so that a resend that fails leaves the earlier code working.
                await mail.sendCode(email, code);
                await codes.save({ email, codeHash: hashOf(email, code), attempts: 0, expiresAt });
            });
        },

        /** Uses the code up, or throws a refusal. */
        async redeem(email: string, guess: string): Promise<void> {
            const code = await codes.countAttempt(email);
            if (!code || code.expiresAt <= clock()) throw expired();
            if (code.attempts > ATTEMPTS_A_CODE) {
                throw new Refusal(
                    'too_many_attempts',
                    'That code has had too many tries. Ask for a new one.',
                );
            }

            // A guess counts as wrong until it proves right, so parallel ones cannot pass the cap.
            const failure = await quotas.take(WRONG_CODES, email);
            if (!timingSafeEqual(Buffer.from(code.codeHash), Buffer.from(hashOf(email, guess)))) {
                throw new Refusal('wrong_code', 'That code is not right. Check the newest e-mail.');
            }
            await failure.giveBack();

            if (!(await codes.use(code))) throw expired();
        },
    };
}
