import { errorSchema, type ErrorCode } from '@phaseleaf/contract';
import type { LogError } from '../ports/logError';
import { parseJson } from '../storage/parseJson';

const TIMEOUT_MS = 10_000;

export type Server = { url: string; fetch: typeof fetch };

export type Call = {
    method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
    path: string;
    body?: object;
};

/** Our server could not be reached in time. */
export class Offline extends Error {}

/** Our server said no. The message is fit to show. */
export class Refusal extends Error {
    readonly code: string;

    constructor({ code, message }: { code: string; message: string }) {
        super(message);
        this.code = code;
    }
}

export function isRefusal(error: unknown, ...codes: ErrorCode[]): error is Refusal {
    return error instanceof Refusal && codes.some((code) => code === error.code);
}

/** Returns an error handler. Being offline or refused is part of ordinary use, and is not logged. */
export function logUnexpected(logError: LogError, message: string) {
    return (error: unknown) => {
        if (!(error instanceof Offline || error instanceof Refusal)) logError(error, message);
    };
}

export async function request(server: Server, call: Call, token: string | null): Promise<unknown> {
    const { ok, text } = await exchange(server, call, token);
    const reply = parseJson(text);
    if (ok && (text === '' || reply !== undefined)) return reply;

    // Anything but our own refusal comes from a proxy or from a Wi-Fi's sign-in page.
    const refusal = errorSchema.safeParse(reply).data;
    throw refusal ? new Refusal(refusal) : new Offline();
}

async function exchange(
    { url, fetch }: Server,
    { method, path, body }: Call,
    token: string | null,
) {
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), TIMEOUT_MS);
    try {
        const response = await fetch(url.replace(/\/$/, '') + path, {
            method,
            headers: {
                ...(body && { 'content-type': 'application/json' }),
                ...(token && { authorization: `Bearer ${token}` }),
            },
            body: body && JSON.stringify(body),
            signal: timeout.signal,
        });
        return { ok: response.ok, text: await response.text() };
    } catch {
        throw new Offline();
    } finally {
        clearTimeout(timer);
    }
}
