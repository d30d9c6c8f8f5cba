import { SIGNS } from '@phaseleaf/astro';
import { z } from 'zod';
import { textField, zoneField } from './fields';
import { entitlementSchema } from './plans';

const birthPlaceSchema = z.object(
    {
        name: textField.min(1).max(200),
        lat: z.number().gt(-90).lt(90),
        lon: z.number().min(-180).max(180),
        tz: zoneField,
    },
    'Choose your birthplace from the list.',
);

const birthSchema = z.object({
    birthDate: z.iso.date('Choose your birth date.'),
    birthTime: z.iso.time({ precision: -1, error: 'A birth time is written as HH:MM.' }).nullable(),
    /** Which one it was, where the clocks showed that time twice. The first, if left out. */
    birthTimeOccurrence: z.enum(['first', 'second']).optional(),
    birthTimeSource: z.enum(['known', 'test', 'none']),
    birthPlace: birthPlaceSchema,
});

export const profileUpdateSchema = birthSchema.extend({
    /** The birth-time test's result. A birth time gives its own sign instead. */
    risingSign: z.enum(SIGNS).nullish(),
    /** The ids of the invites to join. If it is left out, the first save joins them all. */
    joinInvites: z.array(z.uuid()).max(200).optional(),
});

export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;

/** Only what the user changed, so that a stale or late request undoes nothing else. */
export const birthChangeSchema = birthSchema
    .extend({ risingSign: z.enum(SIGNS) })
    .partial()
    .refine(
        ({ birthTime, birthTimeSource }) => Boolean(birthTime) === (birthTimeSource === 'known'),
        'A birth time and the source "known" are sent together.',
    );

export type BirthChange = z.infer<typeof birthChangeSchema>;

const accountFields = {
    userId: z.string(),
    email: z.string(),
    risingSign: z.enum(SIGNS).nullable(),
    entitlement: entitlementSchema,
};

const fullProfileSchema = birthSchema.extend(accountFields);

const newProfileSchema = z.object({
    ...accountFields,
    birthDate: z.null(),
    birthTime: z.null(),
    birthTimeSource: z.literal('none'),
    birthPlace: z.null(),
});

export const profileSchema = z.union([fullProfileSchema, newProfileSchema]);

/** `birthDate` is null until the account first saves its birth data. */
export type Profile = z.infer<typeof profileSchema>;

export type FullProfile = z.infer<typeof fullProfileSchema>;
