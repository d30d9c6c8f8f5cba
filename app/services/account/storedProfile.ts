import { SIGNS } from '@phaseleaf/astro';
import type { Profile } from '@phaseleaf/contract';
import { z } from 'zod';
import type { Format } from '../storage/format';

const identitySchema = z.object({
    userId: z.string(),
    email: z.string(),
    risingSign: z.enum(SIGNS).nullable(),
    entitlement: z.object({
        plan: z.enum(['none', 'monthly', 'yearlyMonthly', 'yearlyUpfront']),
        birthTimeUnlocked: z.boolean(),
        expiresAt: z.string().nullable(),
    }),
});

const withBirthSchema = identitySchema.extend({
    birthDate: z.string(),
    birthTime: z.string().nullable(),
    birthTimeOccurrence: z.enum(['first', 'second']).optional(),
    birthTimeSource: z.enum(['known', 'test', 'none']),
    birthPlace: z.object({ name: z.string(), lat: z.number(), lon: z.number(), tz: z.string() }),
});

const withoutBirthSchema = identitySchema.extend({
    birthDate: z.null(),
    birthTime: z.null(),
    birthTimeSource: z.literal('none'),
    birthPlace: z.null(),
});

/**
 * Written out apart from the API's schema, so that a change there cannot make stored profiles
 * unreadable and sign everyone out. A new required field fails to compile until it has an upgrade.
 */
export const profileFormat: Format<Profile | null> = {
    schema: z.union([withBirthSchema, withoutBirthSchema]).nullable(),
    upgrades: [],
};
