import { createHash, createHmac } from 'node:crypto';

export function hash(text: string): string {
    return createHash('sha256').update(text).digest('hex');
}

/** For values so few that a plain hash could be reversed by trying them all. */
export function keyedHash(secret: string, text: string): string {
    return createHmac('sha256', secret).update(text).digest('hex');
}
