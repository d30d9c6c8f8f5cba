import { existsSync } from 'node:fs';
import { z } from 'zod';

export const settingsSchema = z.object({
    DATABASE_URL: z
        .string('is not set')
        .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
    SMTP_URL: z.string('is not set').regex(/^smtps?:\/\/./, 'must start with smtp:// or smtps://'),
    MAIL_FROM: z.string('is not set').includes('@', 'must hold an e-mail address'),
    AUTH_SECRET: z.string('is not set').min(32, 'must have at least 32 characters'),
    PORT: z
        .string('is not set')
        .refine((port) => /^\d+$/.test(port) && Number(port) <= 65_535, 'must be a port number')
        .transform(Number),
    HOST: z.string().default('0.0.0.0'),
    TRUST_PROXY: z.string().optional(),
    APP_DOWNLOAD_URL: z.httpUrl('must be a web address, starting with https://').optional(),
    OPERATOR_NAME: z.string().optional(),
    OPERATOR_EMAIL: z.string().includes('@', 'must be an e-mail address').optional(),
});

/**
 * Reads the environment, and `.env` for what that lacks. Throws one error that names every missing
 * or bad setting, and none of their values.
 */
export function readConfig() {
    if (existsSync('.env')) process.loadEnvFile('.env');
    const given = Object.fromEntries(
        Object.entries(process.env).filter(([, value]) => value !== ''),
    );
    const { data, error } = settingsSchema.safeParse(given);
    if (!error) return data;
    throw new Error(
        error.issues.map(({ path, message }) => `${path.join('.')} ${message}.`).join('\n'),
    );
}
