import { isZone } from '@phaseleaf/astro';
import { z } from 'zod';

const BAD_EMAIL = 'That does not look like an e-mail address.';

export const emailField = z
    .string(BAD_EMAIL)
    .trim()
    .toLowerCase()
    .max(254, BAD_EMAIL)
    .pipe(z.email(BAD_EMAIL));

export const zoneField = z.string().refine(isZone, 'That is not a time zone we know.');

/** Drops NUL and halves of surrogate pairs, which PostgreSQL cannot store. */
export const textField = z
    .string()
    .overwrite((text) => text.replace(/[\0\p{Surrogate}]/gu, '').trim());
