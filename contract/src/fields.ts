import { isZone } from '@phaseleaf/astro';
import { z } from 'zod';

export const zoneField = z.string().refine(isZone, 'That is not a time zone we know.');

/** Drops NUL and halves of surrogate pairs, which PostgreSQL cannot store. */
export const textField = z
    .string()
    .overwrite((text) => text.replace(/[\0\p{Surrogate}]/gu, '').trim());
