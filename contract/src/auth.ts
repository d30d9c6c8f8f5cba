import { z } from 'zod';
import { emailField } from './email';

export const CODE_MINUTES = 10;

export const codeRequestSchema = z.object({ email: emailField });

export const verifyRequestSchema = z.object({
    email: emailField,
    code: z
        .string()
        .overwrite((typed) => typed.normalize('NFKC').replace(/\D/g, ''))
        .length(6, 'The code has six digits.'),
});

export const sessionSchema = z.object({ token: z.string(), userId: z.string() });

export type Session = z.infer<typeof sessionSchema>;

export const accountParamsSchema = z.object({ userId: z.uuid() });

export const accountStatusSchema = z.object({ exists: z.boolean() });

export const pushTokenRequestSchema = z.object({ token: z.string().regex(/^[!-~]{1,1024}$/) });
