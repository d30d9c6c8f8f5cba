// A client is a network address. A quota's name is stored, so renaming one resets its counts.
import { DAY_MS, HOUR_MS } from '@phaseleaf/astro';
import type { Allowance, Quota } from './quotaService';
import { Refusal } from './refusal';

const FROM_ONE_CLIENT = {
    periodMs: HOUR_MS,
    refusal: () =>
        new Refusal(
            'too_many_requests',
            'Too many requests came from your network. Try again in an hour.',
        ),
};

/** Generous, because a mobile carrier puts many phones behind one network address. */
export const CLIENT_REQUESTS = {
    code: { ...FROM_ONE_CLIENT, name: 'client code', max: 60 },
    verify: { ...FROM_ONE_CLIENT, name: 'client verify', max: 120 },
    invite: { ...FROM_ONE_CLIENT, name: 'client invite', max: 60 },
} satisfies Record<string, Quota>;

/** An e-mail address's limit. One client can use only its share, so it cannot lock the owner out. */
type SharedQuota = { share: Quota; total: Quota };

export const CODES_SENT: SharedQuota = {
    share: {
        name: 'codes sent for a client',
        max: 10,
        periodMs: HOUR_MS,
        refusal: () =>
            new Refusal(
                'too_many_requests',
                'You have asked for a lot of codes. Try again in an hour.',
            ),
    },
    total: {
        name: 'codes sent',
        max: 50,
        periodMs: HOUR_MS,
        refusal: () =>
            new Refusal(
                'too_many_requests',
                'We have sent that address a lot of codes. Try again in an hour.',
            ),
    },
};

export const WRONG_CODES: SharedQuota = {
    share: {
        name: 'wrong codes from a client',
        max: 10,
        periodMs: DAY_MS,
        refusal: () =>
            new Refusal(
                'too_many_attempts',
                'Too many wrong codes came from your network. Try again in a day, or on another network.',
            ),
    },
    total: {
        name: 'wrong codes',
        max: 50,
        periodMs: DAY_MS,
        refusal: () =>
            new Refusal(
                'too_many_attempts',
                'Too many wrong codes were tried for this address. Try again in a day.',
            ),
    },
};

export const INVITES_MADE: Quota = {
    name: 'invites',
    max: 20,
    periodMs: DAY_MS,
    refusal: () =>
        new Refusal('invite_limit', 'You have used today’s invites. Try again in a day.'),
};

/** It has no refusal: the invite is still made, or strangers could stop a friend from inviting. */
export const INVITE_MAILS_RECEIVED: Allowance = { name: 'invite mails', max: 3, periodMs: DAY_MS };
